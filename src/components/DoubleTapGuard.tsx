import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * Absorbs touches for a moment after it mounts, so that the second half of a
 * double tap misses a button that has replaced the one that was tapped.
 */
export function DoubleTapGuard({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const [isAbsorbing, setIsAbsorbing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsAbsorbing(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      {...viewProps}
      // Keeps the native view, so that its children are not moved afterwards.
      collapsable={false}
      style={[style, isAbsorbing && styles.absorbing]}
    />
  );
}

const styles = StyleSheet.create({
  absorbing: { pointerEvents: 'box-only' },
});
