import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { colors, radii, sizes, spacing, TRANSITION_MS } from '../theme/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Row } from './Row';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
  /** False for running work, which a stray tap or drag must not cancel. */
  isDismissible?: boolean;
  /** True if the screen behind shows the effect of the sheet's controls. */
  keepsScreenVisible?: boolean;
  onClose(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

/**
 * A bottom sheet for `Screen`'s overlay. It is not a native modal, because one
 * would cover toasts and, on iOS, block the picker and the share sheet.
 */
export function Sheet({
  title,
  accessory,
  children,
  isDismissible = true,
  keepsScreenVisible = false,
  onClose,
  onLayout,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  useAnnouncement(title);

  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    enabled: isDismissible,
    activeOffsetY: 8,
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: TRANSITION_MS }));
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <>
      <Backdrop
        isLight={keepsScreenVisible}
        onPress={isDismissible ? onClose : undefined}
        onBack={onClose}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={onLayout}
        entering={SlideInDown.duration(TRANSITION_MS)}
        exiting={SlideOutDown.duration(TRANSITION_MS)}
        style={[styles.container, keepsScreenVisible && styles.lowContainer]}
      >
        <Animated.View style={[styles.panel, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={[styles.handle, !isDismissible && styles.hidden]} />
              <Row style={styles.titleRow}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                {accessory}
                {isDismissible && (
                  <IconButton
                    icon="close"
                    color="textMuted"
                    label={t('common.close')}
                    onPress={onClose}
                    style={styles.closeButton}
                  />
                )}
              </Row>
            </View>
          </GestureDetector>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    maxHeight: '85%',
  },
  lowContainer: { maxHeight: '58%' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  hidden: { opacity: 0 },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
  content: { paddingHorizontal: spacing.xl, gap: spacing.sm },
});
