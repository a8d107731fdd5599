import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { colors, TRANSITION_MS } from '../theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';

interface BackdropProps {
  /** Leaves the screen behind readable. */
  isLight?: boolean;
  onPress?(): void;
  /** Called for Android's back button, in place of leaving the screen. */
  onBack(): void;
}

/** Dims and blocks the screen behind a sheet or a dialog. */
export function Backdrop({
  isLight = false,
  onPress,
  onBack,
}: BackdropProps): ReactElement {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(TRANSITION_MS)}
      exiting={FadeOut.duration(TRANSITION_MS)}
      style={[StyleSheet.absoluteFill, isLight ? styles.light : styles.dark]}
    >
      <DoubleTapGuard style={StyleSheet.absoluteFill}>
        <Pressable
          tabIndex={-1}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      </DoubleTapGuard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  light: { backgroundColor: colors.backdropLight },
  dark: { backgroundColor: colors.backdrop },
});
