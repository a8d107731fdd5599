import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface ToastPillProps {
  message: string;
  isError?: boolean;
  actions?: ReactNode;
}

export function ToastPill({
  message,
  isError = false,
  actions,
}: ToastPillProps): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="alert" style={styles.pill}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'removed' : 'success'}
      />
      <AppText variant="caption" weight="semibold" style={styles.message}>
        {message}
      </AppText>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.button,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.black,
    borderColor: colors.borderStrong,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
