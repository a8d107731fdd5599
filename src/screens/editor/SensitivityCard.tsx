import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ValueSlider } from '../../components/ValueSlider';
import { SETTING_RANGES } from '../../domain/settings';
import { spacing } from '../../theme/tokens';
import { formatSigned } from '../../utils/format';
import { useEdit } from './EditProvider';

const RANGE = SETTING_RANGES.thresholdDb;

interface SensitivityCardProps {
  canAdjust: boolean;
  canCalibrate: boolean;
  onCalibrate(): void;
}

function useThresholdText(): string {
  const { t } = useTranslation();
  return t('units.db', { value: formatSigned(useEdit().settings.thresholdDb) });
}

function ThresholdText(): string {
  return useThresholdText();
}

function ThresholdSlider({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { settings, previewSettings, saveSettings } = useEdit();
  const valueText = useThresholdText();
  return (
    <ValueSlider
      label={t('editor.sensitivity')}
      value={settings.thresholdDb}
      valueText={valueText}
      range={RANGE}
      disabled={disabled}
      onChange={thresholdDb => previewSettings({ thresholdDb })}
      onCommit={thresholdDb => saveSettings({ thresholdDb })}
    />
  );
}

export function SensitivityCard({
  canAdjust,
  canCalibrate,
  onCalibrate,
}: SensitivityCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <Row aria-hidden style={styles.title}>
          <AppText weight="semibold">{t('editor.sensitivity')}</AppText>
          <AppText
            weight="semibold"
            color={canAdjust ? 'accentText' : 'textMuted'}
            isNumeric
          >
            <ThresholdText />
          </AppText>
        </Row>
        <Button
          size="small"
          variant="secondary"
          icon="sparkles"
          iconColor="accentText"
          label={t('editor.calibrate')}
          disabled={!canCalibrate}
          onPress={onCalibrate}
        />
      </Row>
      <View style={styles.slider}>
        <ThresholdSlider disabled={!canAdjust} />
      </View>
      <Row aria-hidden isSpread style={styles.scale}>
        <AppText variant="micro" color="textMuted">
          {`${formatSigned(RANGE.min)} · ${t('editor.keepMore')}`}
        </AppText>
        <AppText variant="micro" color="textMuted">
          {`${t('editor.cutMore')} · ${formatSigned(RANGE.max)}`}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { flexShrink: 1, flexWrap: 'wrap' },
  // The slider's touch target is much taller than its track.
  slider: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  scale: { pointerEvents: 'none' },
});
