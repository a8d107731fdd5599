import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PlaybackTime } from '../../components/PlaybackTime';
import { PlayButton } from '../../components/PlayButton';
import { Row } from '../../components/Row';
import {
  findNextLeadIn,
  findPreviousLeadIn,
} from '../../domain/editor/cutNavigation';
import type { SegmentStats } from '../../domain/segments';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import { spacing } from '../../theme/tokens';

interface TransportBarProps {
  playback: PlaybackController;
  stats: SegmentStats | null;
  isSourceMissing: boolean;
}

export function TransportBar({
  playback,
  stats,
  isSourceMissing,
}: TransportBarProps): ReactElement {
  const { t } = useTranslation();
  const isSkippingCuts = useStore(
    playback.state,
    state => state.isSkippingCuts,
  );
  const canPreview = !isSourceMissing && stats !== null && stats.keptMs > 0;
  const hasSeams = canPreview && stats.cutCount > 0;

  function previewKept(): void {
    playback.setSkippingCuts(true);
    playback.play();
  }

  function playSeam(findLeadIn: typeof findNextLeadIn): void {
    const leadInMs = findLeadIn(
      playback.getSegments(),
      playback.state.getState().positionMs,
    );
    if (leadInMs !== undefined) {
      playback.seekTo(leadInMs);
      previewKept();
    }
  }

  return (
    <Row gap={0} style={styles.bar}>
      <View style={styles.side}>
        <PlaybackTime playback={playback} />
      </View>
      <IconButton
        icon="play-skip-back"
        size={18}
        label={t('editor.previousCut')}
        disabled={!hasSeams}
        onPress={() => playSeam(findPreviousLeadIn)}
      />
      <PlayButton playback={playback} disabled={isSourceMissing} />
      <IconButton
        icon="play-skip-forward"
        size={18}
        label={t('editor.nextCut')}
        disabled={!hasSeams}
        onPress={() => playSeam(findNextLeadIn)}
      />
      <View style={[styles.side, styles.end]}>
        <Button
          size="small"
          variant={isSkippingCuts ? 'primary' : 'outline'}
          label={t('editor.previewKept')}
          aria-selected={isSkippingCuts}
          disabled={!canPreview && !isSkippingCuts}
          onPress={() =>
            isSkippingCuts ? playback.setSkippingCuts(false) : previewKept()
          }
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.sm },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  end: { flexBasis: 108, alignItems: 'flex-end' },
});
