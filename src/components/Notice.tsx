import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, tones, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: ReactNode;
}

/** An inline banner that stays for as long as its condition holds. */
export function Notice({
  tone,
  icon,
  title,
  detail,
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(title);
  const { color, fill } = tones[tone];
  return (
    <Row
      gap={spacing.md}
      style={[styles.notice, { backgroundColor: fill, borderColor: fill }]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.message}>
        <AppText variant="caption" weight={detail ? 'semibold' : 'regular'}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderWidth: 1,
    borderRadius: radii.card,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1, paddingVertical: 2 },
  action: { maxWidth: '40%' },
});
