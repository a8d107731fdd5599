import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', border: 'transparent', text: 'text' },
  secondary: { fill: 'control', border: 'transparent', text: 'text' },
  light: { fill: 'text', border: 'transparent', text: 'background' },
  outline: { fill: 'accentTint', border: 'accent', text: 'accentText' },
  destructive: { fill: 'destructive', border: 'transparent', text: 'text' },
  link: { fill: 'transparent', border: 'transparent', text: 'accentText' },
  warningLink: { fill: 'transparent', border: 'transparent', text: 'warning' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends TouchableProps {
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  iconColor?: ColorName;
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isBusy = false,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { fill, border, text } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable aria-busy={isBusy} {...touchableProps}>
      <View
        style={[
          styles.pill,
          styles[size],
          fill === 'transparent' && styles.unfilled,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        {isBusy && <ActivityIndicator color={colors[text]} />}
        {icon && !isBusy && (
          <Icon
            name={icon}
            size={isLarge ? 20 : 16}
            color={iconColor ?? text}
          />
        )}
        <AppText
          variant={isLarge ? 'headline' : 'caption'}
          weight="semibold"
          color={text}
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {touchableProps.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  small: { minHeight: 34, gap: 6, paddingHorizontal: spacing.md },
  unfilled: { paddingHorizontal: 0 },
});
