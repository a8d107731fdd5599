import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Thumbnail } from '../../components/Thumbnail';
import type { Crop } from '../../domain/crop';
import type { Project } from '../../domain/project';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, TRANSITION_MS } from '../../theme/tokens';
import { fitSize } from '../../utils/fitSize';

const MIN_HEIGHT = 110;
const TIMING = { duration: TRANSITION_MS };

interface CropPreviewProps {
  project: Project;
  crop: Crop;
}

/** A still frame, with what the crop leaves out dimmed. */
export function CropPreview({ project, crop }: CropPreviewProps): ReactElement {
  const [box, measureLayout] = useLayoutSize();
  const maxHeight = Math.max(
    (box.width * project.height) / project.width,
    MIN_HEIGHT,
  );
  const marginPercent = (100 * crop.x) / project.width;
  const marginStyle = useAnimatedStyle(() => ({
    width: withTiming(`${marginPercent}%`, TIMING),
  }));
  return (
    <View onLayout={measureLayout} style={[styles.box, { maxHeight }]}>
      <View style={[styles.frame, fitSize(project, box)]}>
        <Thumbnail project={project} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.margin, marginStyle]} />
        <View style={styles.output}>
          {crop.x > 0 && <View testID="crop-frame" style={styles.outline} />}
        </View>
        <Animated.View style={[styles.margin, marginStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    position: 'absolute',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  margin: { backgroundColor: colors.backdrop },
  output: { flex: 1 },
  outline: {
    flex: 1,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colors.text,
  },
});
