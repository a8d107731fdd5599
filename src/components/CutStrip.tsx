import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { STRIP_WIDTH } from '../domain/editor/waveformPaths';
import { colors, radii } from '../theme/tokens';

interface CutStripProps {
  /** From `buildStripPath`. */
  path: string;
  style: StyleProp<ViewStyle>;
}

/** A thin bar for a whole recording, with its cuts in dark red. */
export function CutStrip({ path, style }: CutStripProps): ReactElement {
  return (
    <View aria-hidden style={[styles.strip, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${STRIP_WIDTH} 1`}
        preserveAspectRatio="none"
      >
        <Path d={path} fill={colors.removedStrip} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
});
