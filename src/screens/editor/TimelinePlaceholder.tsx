import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Message } from '../../components/Message';
import type { ErrorCode } from '../../domain/errors';
import { spacing } from '../../theme/tokens';

const APPEARANCES = {
  notAnalyzed: { icon: 'pulse', tone: 'accent' },
  noAudio: { icon: 'volume-mute', tone: 'warning' },
  unavailable: { icon: 'pulse', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

interface TimelinePlaceholderProps {
  hasAudio: boolean;
  isSourceMissing: boolean;
  failureCode: ErrorCode | null;
}

function getState({
  hasAudio,
  isSourceMissing,
  failureCode,
}: TimelinePlaceholderProps): keyof typeof APPEARANCES {
  if (isSourceMissing) {
    return 'unavailable';
  }
  if (!hasAudio) {
    return 'noAudio';
  }
  return failureCode && failureCode !== 'CANCELLED' ? 'failed' : 'notAnalyzed';
}

/** Says why there is no waveform, and what to do next. */
export function TimelinePlaceholder(
  props: TimelinePlaceholderProps,
): ReactElement {
  const { t } = useTranslation();
  const state = getState(props);
  const detail =
    state === 'failed'
      ? t(`errors.${props.failureCode ?? 'UNEXPECTED'}`)
      : t(`editor.${state}.detail`);
  return (
    <View style={styles.placeholder}>
      <Message
        isCompact
        illustration={<IconTile {...APPEARANCES[state]} size={36} />}
        title={t(`editor.${state}.title`)}
        detail={detail}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
});
