import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** The actions move below a message that would be narrower than this. */
const MIN_MESSAGE_WIDTH = 150;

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
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row role="alert" style={styles.pill}>
      <Row style={[styles.message, { flexBasis }]}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={22}
          color={isError ? 'removed' : 'success'}
        />
        <AppText variant="caption" weight="semibold">
          {message}
        </AppText>
      </Row>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.button,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.black,
    borderColor: colors.borderStrong,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
