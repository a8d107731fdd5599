import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../theme/tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A labelled touch target of the minimum size, with pressed and disabled looks. */
export function Touchable({
  label,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
