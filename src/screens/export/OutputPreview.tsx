import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ScreenBody } from '../../components/Screen';
import { Thumbnail } from '../../components/Thumbnail';
import type { Size } from '../../domain/crop';
import type { ExportJob } from '../../domain/exportJob';
import type { Project } from '../../domain/project';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, spacing } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { fitSize } from '../../utils/fitSize';
import { getOutputSize } from '../../utils/format';

const MIN_BOX_HEIGHT = 140;
const MAX_BOX_HEIGHT = 420;
const RING_WIDTH = 4;
/** From the still frame's edge to the ring's outer edge. */
const RING_INSET = 10;

/** A rounded rectangle that fills clockwise from its top centre. */
function ProgressRing({
  width,
  height,
  progress,
}: Size & { progress: number }): ReactElement {
  const edge = RING_WIDTH / 2;
  const radius = radii.card + RING_INSET - edge;
  const [right, bottom] = [width - edge, height - edge];
  const corner = `a${radius} ${radius} 0 0 1`;
  const path =
    `M${width / 2} ${edge}H${right - radius}${corner} ${radius} ${radius}` +
    `V${bottom - radius}${corner} -${radius} ${radius}` +
    `H${edge + radius}${corner} -${radius} -${radius}` +
    `V${edge + radius}${corner} ${radius} -${radius}Z`;
  const length =
    2 * (width + height - 2 * RING_WIDTH) - (8 - 2 * Math.PI) * radius;
  return (
    <Svg
      width={width}
      height={height}
      fill="none"
      strokeWidth={RING_WIDTH}
      style={styles.centered}
    >
      <Path d={path} stroke={colors.control} />
      <Path
        d={path}
        stroke={colors.accentText}
        strokeLinecap="round"
        strokeDasharray={[length, length]}
        strokeDashoffset={length * (1 - progress)}
      />
    </Svg>
  );
}

interface OutputPreviewProps {
  project: Project;
  job: ExportJob;
  /** From 0 to 1. Draws a ring around the frame. */
  progress?: number;
  /** Shown over the frame, which it dims. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A still frame in the shape of the job's output, above `children`. */
export function OutputPreview({
  project,
  job,
  progress,
  overlay,
  children,
}: OutputPreviewProps): ReactElement {
  const [box, measureLayout] = useLayoutSize();
  const output = getOutputSize(job);
  const frame = fitSize(output, {
    width: box.width - 2 * RING_INSET,
    height: box.height - 2 * RING_INSET,
  });
  const maxHeight = clamp(
    fitSize(output, { width: box.width, height: Infinity }).height + RING_INSET,
    MIN_BOX_HEIGHT,
    MAX_BOX_HEIGHT,
  );
  const opacity = overlay ? 0.3 : 0.5 + 0.5 * (progress ?? 1);
  return (
    <ScreenBody style={styles.body}>
      <View onLayout={measureLayout} style={[styles.box, { maxHeight }]}>
        <Thumbnail
          project={project}
          style={[styles.centered, styles.frame, frame, { opacity }]}
        />
        {progress !== undefined && frame.width > 0 && (
          <ProgressRing
            width={frame.width + 2 * RING_INSET}
            height={frame.height + 2 * RING_INSET}
            progress={progress}
          />
        )}
        {overlay}
      </View>
      <View style={styles.caption}>{children}</View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.sm },
  box: {
    flexGrow: 1,
    minHeight: MIN_BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centered: { position: 'absolute' },
  frame: { borderRadius: radii.card },
  caption: { minHeight: 96 },
});
