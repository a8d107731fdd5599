import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { AdvancedSettingsForm } from '../../components/AdvancedSettingsForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { getDefaultSettings } from '../../domain/preferences';
import { getPreferences } from '../../domain/records';
import {
  ADVANCED_SETTING_NAMES,
  advancedSettingsSchema,
} from '../../domain/settings';
import { useRecords } from '../../hooks/useRecords';
import { formatDuration } from '../../utils/format';
import { useEdit } from './EditProvider';

interface AdvancedSheetProps {
  durationMs: number;
  onClose(): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function AdvancedSheet({
  durationMs,
  ...sheetProps
}: AdvancedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { storedSettings, stats, previewSettings, saveSettings } = useEdit();
  const defaults = useRecords(records =>
    getDefaultSettings(getPreferences(records)),
  );
  const resetButton = (
    <Button
      size="small"
      variant="link"
      label={t('advanced.reset')}
      onPress={() => saveSettings(defaults)}
    />
  );
  return (
    <Sheet
      {...sheetProps}
      keepsScreenVisible
      title={t('advanced.title')}
      accessory={resetButton}
    >
      {stats && (
        <AppText variant="caption" color="textMuted" isNumeric>
          {`${formatDuration(durationMs)} → `}
          <AppText variant="caption" weight="semibold" isNumeric>
            {formatDuration(stats.keptMs)}
          </AppText>
          {` · ${t('editor.cutCount', { count: stats.cutCount })}`}
        </AppText>
      )}
      <AdvancedSettingsForm
        names={ADVANCED_SETTING_NAMES}
        values={advancedSettingsSchema.parse(storedSettings)}
        onPreview={previewSettings}
        onSave={saveSettings}
      />
    </Sheet>
  );
}
