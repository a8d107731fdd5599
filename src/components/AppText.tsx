import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  fontFamilies,
  textVariants,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular numerals, so that a changing number keeps its width. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'text',
  isCentered = false,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize, lineHeight, maxScale } = textVariants[variant];
  const fontFamily = fontFamilies[weight];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        styles.text,
        { fontFamily, fontSize, lineHeight, color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
