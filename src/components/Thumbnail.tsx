import { useState, type ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../context/ServicesContext';
import type { Project } from '../domain/project';
import { colors } from '../theme/tokens';
import { Icon } from './Icon';

interface ThumbnailProps {
  project: Project;
  blurRadius?: number;
  style: StyleProp<ViewStyle>;
}

/** The project's still frame, scaled to cover `style` and centred. */
export function Thumbnail({
  project,
  blurRadius,
  style,
}: ThumbnailProps): ReactElement {
  const uri = useServices().files.getThumbnailUri(project);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && !hasFailed ? (
        <Image
          source={{ uri }}
          blurRadius={blurRadius}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="film-outline" size={28} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
});
