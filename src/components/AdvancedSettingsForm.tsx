import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  advancedSettingsSchema,
  SETTING_RANGES,
  type AdvancedSettings,
} from '../domain/settings';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';
import { ValueSlider } from './ValueSlider';

interface AdvancedSettingsFormProps {
  names: (keyof AdvancedSettings)[];
  /** The stored values, to which the form returns if `onSave` fails. */
  values: AdvancedSettings;
  /** Called on every slider step. */
  onPreview?(changes: Partial<AdvancedSettings>): void;
  /** Called on release. Resolves with false if the values were not stored. */
  onSave(values: AdvancedSettings): Promise<boolean>;
}

export function AdvancedSettingsForm({
  names,
  values,
  onPreview,
  onSave,
}: AdvancedSettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(advancedSettingsSchema),
    values,
  });
  const submitForm = handleSubmit(async nextValues => {
    if (!(await onSave(nextValues))) {
      reset();
    }
  });

  return (
    <View style={styles.form}>
      {names.map(name => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field }) => {
            const label = t(`advanced.${name}.label`);
            const valueText = t('units.ms', { value: field.value });
            return (
              <View>
                <Row isSpread style={styles.titleRow}>
                  <AppText weight="semibold">{label}</AppText>
                  <AppText weight="semibold" color="accentText" isNumeric>
                    {valueText}
                  </AppText>
                </Row>
                <AppText variant="caption" color="textMuted">
                  {t(`advanced.${name}.hint`)}
                </AppText>
                <ValueSlider
                  label={label}
                  value={field.value}
                  valueText={valueText}
                  range={SETTING_RANGES[name]}
                  onChange={value => {
                    field.onChange(value);
                    onPreview?.({ [name]: value });
                  }}
                  onCommit={value => {
                    field.onChange(value);
                    submitForm();
                  }}
                />
              </View>
            );
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexWrap: 'wrap' },
  form: { paddingTop: spacing.xs },
});
