import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { colors, opacities, sizes } from '../theme/tokens';
import { clamp } from '../utils/clamp';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueSliderProps {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  range: { min: number; max: number; step: number };
  disabled?: boolean;
  /** Called on every step. */
  onChange(value: number): void;
  /** Called on release, and after each adjustment by a screen reader. */
  onCommit?(value: number): void;
}

/**
 * The wrapper is the accessibility element, because the native slider reports
 * no release when a screen reader adjusts it, and announces only a percentage.
 */
export function ValueSlider({
  label,
  value,
  valueText,
  range: { min, max, step },
  disabled = false,
  onChange,
  onCommit,
}: ValueSliderProps): ReactElement {
  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    const nextValue = clamp(value + change, min, max);
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={disabled ? undefined : adjustValue}
      style={disabled && styles.disabled}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={disabled}
          // The native sliders hold 32-bit floats, so a step can be inexact.
          onValueChange={nextValue => onChange(Math.round(nextValue))}
          onSlidingComplete={nextValue => onCommit?.(Math.round(nextValue))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    // The library styles only its wrapper. In a row, Android's native view
    // stretches to this height; in a column, it is only as high as its thumb.
    flexDirection: Platform.OS === 'android' ? 'row' : 'column',
  },
  disabled: { opacity: opacities.disabled },
});
