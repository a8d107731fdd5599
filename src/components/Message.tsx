import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface MessageProps {
  illustration?: ReactNode;
  title: string;
  detail: string;
  /** For a message inside a card rather than one that fills a screen. */
  isCompact?: boolean;
}

/** A centred explanation of an empty, finished or failed state. */
export function Message({
  illustration,
  title,
  detail,
  isCompact = false,
}: MessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={[styles.message, isCompact && styles.compactMessage]}>
      {illustration && (
        <View style={{ marginBottom: isCompact ? spacing.xs : spacing.lg }}>
          {illustration}
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'body' : 'title'}
        weight={isCompact ? 'semibold' : 'bold'}
        isCentered
      >
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        color="textMuted"
        isCentered
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  compactMessage: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
