import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { formatPercent } from '../utils/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';

interface ProgressSheetProps {
  title: string;
  detail: string;
  /** From 0 to 1. Omit it for work of unknown length. */
  progress?: number;
  onCancel(): void;
}

export function ProgressSheet({
  title,
  detail,
  progress,
  onCancel,
}: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const accessory =
    progress === undefined ? (
      <ActivityIndicator color={colors.accentText} />
    ) : (
      <AppText variant="title" color="accentText" isNumeric>
        {formatPercent(progress)}
      </AppText>
    );
  return (
    <Sheet
      title={title}
      accessory={accessory}
      isDismissible={false}
      onClose={onCancel}
    >
      <DoubleTapGuard style={styles.content}>
        <AppText color="textMuted">{detail}</AppText>
        {progress !== undefined && (
          <ProgressBar label={title} progress={progress} />
        )}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </DoubleTapGuard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
