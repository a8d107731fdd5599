import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { colors, radii } from '../../theme/tokens';

const WIDTH = 272;
const HEIGHT = 116;
const CENTER_Y = 68;
const BAR_PITCH = 8;
const CUT_WIDTH = 64;
const BADGE_SIZE = 40;
/** Bar heights from the outer edge to the cut. */
const LEFT_HEIGHTS = [22, 50, 58, 42, 44, 34, 26, 28, 18, 50, 32, 40];
const RIGHT_HEIGHTS = [18, 24, 34, 50, 28, 32, 52, 40, 36, 22, 58, 44];
const SILENT_BAR_COUNT = 7;

function renderBar(
  x: number,
  height: number,
  color: string,
  opacity: number,
): ReactElement {
  return (
    <Line
      key={x}
      x1={x}
      x2={x}
      y1={CENTER_Y - height / 2}
      y2={CENTER_Y + height / 2}
      stroke={color}
      strokeOpacity={opacity}
    />
  );
}

function renderSoundBars(
  heights: number[],
  isMirrored: boolean,
): ReactElement[] {
  return heights.map((height, index) => {
    const offset = (index + 1) * BAR_PITCH;
    const x = isMirrored ? WIDTH - offset : offset;
    return renderBar(
      x,
      height,
      colors.accentText,
      Math.min(1, (index + 1) / 4),
    );
  });
}

export function EmptyIllustration(): ReactElement {
  const cutX = (WIDTH - CUT_WIDTH) / 2;
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        strokeWidth={4.5}
        strokeLinecap="round"
      >
        {renderSoundBars(LEFT_HEIGHTS, false)}
        {renderSoundBars(RIGHT_HEIGHTS, true)}
        <Rect
          x={cutX}
          y={BADGE_SIZE / 2 + 1}
          width={CUT_WIDTH}
          height={HEIGHT - BADGE_SIZE / 2 - 2}
          rx={radii.thumbnail}
          fill={colors.removedTint}
          stroke={colors.removed}
          strokeWidth={1}
          strokeDasharray="4 4"
        />
        {Array.from({ length: SILENT_BAR_COUNT }, (_, index) =>
          renderBar(cutX + (index + 1) * BAR_PITCH, 1, colors.removed, 1),
        )}
      </Svg>
      <View style={styles.badge}>
        <Icon name="cut" color="background" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
