import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  findAdjacentRange,
  findRangeNear,
  getCenterMs,
} from '../../domain/editor/rangeSelection';
import { getTimeAtFraction } from '../../domain/editor/viewport';
import type { Loudness } from '../../domain/loudness';
import { getDurationMs, hasOverlap } from '../../domain/timeRange';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import { formatDuration } from '../../utils/format';
import { useEdit } from './EditProvider';
import { Playhead } from './Playhead';
import { RangeAction } from './RangeAction';
import type { ViewportControls } from './useViewport';
import { useWaveformGesture } from './useWaveformGesture';
import { WaveformPlot } from './WaveformPlot';

/** A tap this many points beside a narrow range still selects it. */
const TAP_TOLERANCE = 6;

export interface WaveformProps {
  projectId: string;
  loudness: Loudness | null;
  playback: PlaybackController;
  controls: ViewportControls;
}

export function Waveform({
  projectId,
  loudness,
  playback,
  controls: { viewport, zoomBy },
}: WaveformProps): ReactElement {
  const { t } = useTranslation();
  const [size, measureLayout] = useLayoutSize();
  const plot = { ...size, viewport };
  const edit = useEdit();
  const { segments } = edit;
  const { forcedKeepRanges } = edit.settings;

  // A time rather than a range, since ranges change as the sliders move.
  const [selectedMs, setSelectedMs] = useState<number>();
  const selectedRange =
    loudness && selectedMs !== undefined
      ? findRangeNear(segments, forcedKeepRanges, selectedMs, 0)
      : undefined;

  const gesture = useWaveformGesture(size.width, {
    onTap: fraction => {
      const timeMs = getTimeAtFraction(viewport, fraction);
      const toleranceMs =
        (getDurationMs(viewport) * TAP_TOLERANCE) / size.width;
      const range = findRangeNear(
        segments,
        forcedKeepRanges,
        timeMs,
        toleranceMs,
      );
      setSelectedMs(range && getCenterMs(range));
      playback.seekTo(timeMs);
    },
    onDrag: fraction => {
      // Setting an unchanged value can still render once.
      if (selectedMs !== undefined) {
        setSelectedMs(undefined);
      }
      playback.pause();
      playback.seekTo(getTimeAtFraction(viewport, fraction));
    },
    onPinch: zoomBy,
  });

  function selectAdjacentRange(event: AccessibilityActionEvent): void {
    const range = findAdjacentRange(
      segments,
      forcedKeepRanges,
      playback.state.getState().positionMs,
      event.nativeEvent.actionName === 'increment' ? 'next' : 'previous',
    );
    if (range) {
      setSelectedMs(getCenterMs(range));
      playback.seekTo(getCenterMs(range));
    }
  }

  const spokenRange = selectedRange ?? viewport;
  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          testID="waveform"
          accessible
          accessibilityRole="adjustable"
          aria-label={t('editor.waveform')}
          accessibilityHint={t('editor.waveformHint')}
          aria-valuetext={t('editor.timeRange', {
            start: formatDuration(spokenRange.startMs),
            end: formatDuration(spokenRange.endMs),
          })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={selectAdjacentRange}
          onLayout={measureLayout}
          style={styles.fill}
        >
          {size.width > 0 && (
            <WaveformPlot
              loudness={loudness}
              edit={edit}
              plot={plot}
              selectedRange={selectedRange}
            />
          )}
          <Playhead
            playback={playback}
            viewport={viewport}
            width={size.width}
          />
        </View>
      </GestureDetector>
      {selectedRange && hasOverlap(selectedRange, viewport) && (
        <RangeAction
          projectId={projectId}
          range={selectedRange}
          viewport={viewport}
          onDone={() => setSelectedMs(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
