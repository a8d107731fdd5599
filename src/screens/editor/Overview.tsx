import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { CutStrip } from '../../components/CutStrip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { getCenterMs } from '../../domain/editor/rangeSelection';
import { getFractionAtTime, MIN_SPAN_MS } from '../../domain/editor/viewport';
import { buildOverviewPath } from '../../domain/editor/waveformPaths';
import { getDurationMs } from '../../domain/timeRange';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import { colors, sizes, spacing } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { useEdit } from './EditProvider';
import type { ViewportControls } from './useViewport';
import { useWaveformGesture } from './useWaveformGesture';

const ZOOM_STEP = 2;
const MIN_WINDOW_WIDTH = 14;

interface OverviewProps {
  playback: PlaybackController;
  controls: ViewportControls;
}

function OverviewStrip({ durationMs }: { durationMs: number }): ReactElement {
  const { segments } = useEdit();
  const path = useMemo(
    () => buildOverviewPath(segments, durationMs),
    [segments, durationMs],
  );
  return <CutStrip path={path} style={styles.strip} />;
}

/** The whole recording with the visible part framed, between zoom buttons. */
export function Overview({
  playback,
  controls: { viewport, zoomBy, centerOn },
}: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const { durationMs } = playback;
  const [{ width }, measureLayout] = useLayoutSize();

  function moveTo(fraction: number): void {
    centerOn(fraction * durationMs);
    playback.seekTo(fraction * durationMs);
  }
  const gesture = useWaveformGesture(width, { onTap: moveTo, onDrag: moveTo });

  function zoomAtPlayhead(scale: number): void {
    const { positionMs } = playback.state.getState();
    zoomBy(scale, clamp(getFractionAtTime(viewport, positionMs), 0, 1));
  }

  const spanMs = getDurationMs(viewport);
  const windowWidth = Math.max((spanMs / durationMs) * width, MIN_WINDOW_WIDTH);
  const windowLeft =
    (getCenterMs(viewport) / durationMs) * width - windowWidth / 2;

  return (
    <Row gap={0} style={styles.row}>
      <IconButton
        icon="remove"
        size={18}
        color="textSecondary"
        label={t('editor.zoomOut')}
        disabled={spanMs >= durationMs}
        onPress={() => zoomAtPlayhead(1 / ZOOM_STEP)}
      />
      <GestureDetector gesture={gesture}>
        <View testID="overview" onLayout={measureLayout} style={styles.track}>
          <OverviewStrip durationMs={durationMs} />
          {spanMs < durationMs && (
            <View
              style={[styles.window, { left: windowLeft, width: windowWidth }]}
            />
          )}
        </View>
      </GestureDetector>
      <IconButton
        icon="add"
        size={18}
        color="textSecondary"
        label={t('editor.zoomIn')}
        disabled={spanMs <= MIN_SPAN_MS}
        onPress={() => zoomAtPlayhead(ZOOM_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  strip: { height: 8 },
  window: {
    position: 'absolute',
    height: 16,
    borderWidth: 2,
    borderRadius: 5,
    borderColor: colors.text,
  },
});
