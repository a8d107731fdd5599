import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { colors, sizes, spacing } from '../theme/tokens';

interface ScreenProps {
  children: ReactNode;
  /** A sheet or a dialog. While present, screen readers reach only this. */
  overlay?: ReactNode;
}

/** Keeps content inside the safe area, and centres it on wide displays. */
export function Screen({ children, overlay }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: useBottomPadding(),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.screen}>
      <View
        aria-hidden={Boolean(overlay)}
        // Otherwise the native view exists only while it is hidden, and each
        // overlay would re-parent the children, including a video's surface.
        collapsable={false}
        style={[styles.column, safeAreaPadding]}
      >
        {children}
      </View>
      {overlay}
    </View>
  );
}

/** The part of a screen that takes the spare height, and scrolls on overflow. */
export function ScreenBody({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      {...viewProps}
      contentContainerStyle={[styles.body, style]}
    />
  );
}

/** The part of a screen that stays at the bottom. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  body: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
