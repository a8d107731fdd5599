import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { colors, radii, spacing, TRANSITION_MS } from '../theme/tokens';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Message } from './Message';
import { Row } from './Row';

interface DialogProps {
  icon: IconName;
  title: string;
  detail: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A two-button dialog for `Screen`'s overlay. */
export function Dialog({
  icon,
  title,
  detail,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const tone = isDestructive ? 'error' : 'warning';
  return (
    <>
      <Backdrop onPress={onCancel} onBack={onCancel} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onCancel}
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={styles.container}
      >
        <ScrollView
          bounces={false}
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          <Message
            illustration={<IconTile icon={icon} tone={tone} size={56} />}
            title={title}
            detail={detail}
          />
          <Row>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </Row>
        </ScrollView>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.xxl, padding: spacing.lg, paddingTop: spacing.xxl },
  button: { flexGrow: 1, flexShrink: 1 },
});
