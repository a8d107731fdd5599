import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Message } from '../../components/Message';
import { PlaybackTime } from '../../components/PlaybackTime';
import { PlayButton } from '../../components/PlayButton';
import { Row } from '../../components/Row';
import { RunningExportBanner } from '../../components/RunningExportBanner';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VideoSurface } from '../../components/VideoSurface';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePlayback } from '../../hooks/usePlayback';
import { useProject } from '../../hooks/useRecords';
import { useShareExport } from '../../hooks/useShareExport';
import type { RouteProps } from '../../navigation/routes';
import { colors, radii, spacing } from '../../theme/tokens';
import { fitSize } from '../../utils/fitSize';
import { formatExportSummary, getOutputSize } from '../../utils/format';
import { SeekBar } from './SeekBar';

export function PlayerScreen({ route }: RouteProps<'Player'>): ReactElement {
  const { savedExport } = route.params;
  const { t } = useTranslation();
  const project = useProject(savedExport.projectId);
  const playback = usePlayback(savedExport.outputDurationMs);
  const { shareExport, isSharing } = useShareExport(savedExport);
  const [videoArea, measureVideoArea] = useLayoutSize();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  useEffect(() => playback.play(), [playback]);

  return (
    <Screen>
      <ScreenHeader title={project?.name ?? t('export.title')} />
      <RunningExportBanner />
      <View onLayout={measureVideoArea} style={styles.videoArea}>
        {hasFailed ? (
          <Message
            illustration={
              <IconTile icon="film-outline" tone="error" size={64} />
            }
            title={t('player.failedTitle')}
            detail={t('player.failedDetail')}
          />
        ) : (
          <View
            style={[
              styles.frame,
              fitSize(getOutputSize(savedExport), videoArea),
            ]}
          >
            <VideoSurface
              uri={savedExport.outputUri}
              playback={playback}
              onError={handleError}
            />
          </View>
        )}
      </View>
      <ScreenFooter>
        {!hasFailed && (
          <Row gap={spacing.md}>
            <PlayButton playback={playback} />
            <View style={styles.seekBar}>
              <SeekBar playback={playback} />
            </View>
            <PlaybackTime playback={playback} />
          </Row>
        )}
        <AppText variant="caption" color="textMuted" isCentered>
          {formatExportSummary(savedExport)}
        </AppText>
        <Button
          icon="share-outline"
          label={t('common.share')}
          isBusy={isSharing}
          onPress={() => {
            playback.pause();
            shareExport();
          }}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  videoArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  seekBar: { flex: 1 },
});
