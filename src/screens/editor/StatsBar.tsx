import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { spacing } from '../../theme/tokens';
import { formatDuration, formatPercent } from '../../utils/format';
import { useEdit } from './EditProvider';

interface StatsBarProps {
  durationMs: number;
}

export function StatsBar({ durationMs }: StatsBarProps): ReactElement {
  const { t } = useTranslation();
  const { stats } = useEdit();
  const durationText = formatDuration(durationMs);
  const keptText = stats && formatDuration(stats.keptMs);
  const cutsText = stats && t('editor.cutCount', { count: stats.cutCount });
  const descriptions = [
    durationText,
    keptText && t('projects.kept', { duration: keptText }),
    cutsText,
  ];
  return (
    <Row
      accessible
      role="summary"
      aria-label={descriptions.filter(Boolean).join(', ')}
      isSpread
      style={styles.bar}
    >
      <Row gap={6}>
        <AppText weight="semibold" color="textMuted" isNumeric>
          {durationText}
        </AppText>
        <Icon name="arrow-forward" size={15} color="textMuted" />
        <AppText
          testID="kept-duration"
          variant="title"
          weight="semibold"
          color={stats ? 'text' : 'textMuted'}
          isNumeric
        >
          {keptText ?? '–:––'}
        </AppText>
        {stats && stats.cutCount > 0 && (
          <Badge
            tone={stats.keptMs > 0 ? 'success' : 'error'}
            label={formatPercent(stats.keptMs / durationMs - 1)}
          />
        )}
      </Row>
      {cutsText && (
        <Row gap={spacing.xs}>
          <Icon name="cut-outline" size={17} color="removed" />
          <AppText variant="caption" weight="semibold">
            {cutsText}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', paddingVertical: spacing.sm },
});
