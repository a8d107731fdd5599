import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import type { SelectedRange } from '../../domain/editor/rangeSelection';
import { computeBars } from '../../domain/editor/waveformBars';
import {
  BAR_WIDTH,
  buildRangesPath,
  buildWaveformPaths,
  getLevelY,
  RANGE_RADIUS,
  type Plot,
} from '../../domain/editor/waveformPaths';
import type { Loudness } from '../../domain/loudness';
import { colors } from '../../theme/tokens';
import type { Edit } from './EditProvider';

interface WaveformPlotProps {
  loudness: Loudness | null;
  edit: Pick<Edit, 'segments' | 'settings'>;
  plot: Plot;
  selectedRange: SelectedRange | undefined;
}

export function WaveformPlot({
  loudness,
  edit: { segments, settings },
  plot,
  selectedRange,
}: WaveformPlotProps): ReactElement {
  const { viewport, width, height } = plot;
  const bars = useMemo(
    () => (loudness ? computeBars(loudness, viewport, width) : []),
    [loudness, viewport, width],
  );
  const paths = buildWaveformPaths(bars, segments, settings.thresholdDb, plot);
  const thresholdY = getLevelY(settings.thresholdDb, height);

  return (
    <Svg width={width} height={height} style={styles.plot}>
      <Path testID="removed-ranges" d={paths.cuts} fill={colors.removedRange} />
      <Path
        testID="forced-keep-ranges"
        d={buildRangesPath(settings.forcedKeepRanges, plot, RANGE_RADIUS)}
        fill={colors.successTint}
        stroke={colors.success}
        strokeDasharray="2 3"
      />
      <G strokeWidth={BAR_WIDTH} strokeLinecap="round">
        <Path
          testID="kept-bars"
          d={paths.keptBars}
          stroke={colors.accentText}
        />
        <Path d={paths.removedBars} stroke={colors.removed} />
      </G>
      <Line
        testID="threshold-line"
        x1={0}
        x2={width}
        y1={thresholdY}
        y2={thresholdY}
        stroke={colors.text}
        strokeWidth={1.25}
        strokeDasharray="5 4"
      />
      {selectedRange && (
        <Path
          d={buildRangesPath([selectedRange], plot, RANGE_RADIUS)}
          fill="none"
          stroke={selectedRange.isForcedKeep ? colors.success : colors.removed}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the measured size can shrink as well as grow.
  plot: { position: 'absolute' },
});
