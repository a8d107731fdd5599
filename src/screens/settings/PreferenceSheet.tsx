import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdvancedSettingsForm } from '../../components/AdvancedSettingsForm';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { ASPECTS } from '../../domain/crop';
import {
  getDefaultSettings,
  LANGUAGE_PREFERENCES,
  type Preferences,
} from '../../domain/preferences';
import type { AdvancedSettings } from '../../domain/settings';
import { useActionRunner } from '../../hooks/useActionRunner';
import { ChoiceSheet } from './ChoiceSheet';

export type PreferenceName = keyof AdvancedSettings | 'aspect' | 'language';

interface PreferenceSheetProps {
  name: PreferenceName;
  preferences: Preferences;
  onClose(): void;
}

/** Edits one preference, and stores each change at once. */
export function PreferenceSheet({
  name,
  preferences,
  onClose,
}: PreferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const saveChanges = (changes: Partial<Preferences>): Promise<boolean> =>
    runAction(services.preferences.updatePreferences(changes));

  switch (name) {
    case 'aspect':
      return (
        <ChoiceSheet
          title={t('settings.aspect')}
          options={ASPECTS}
          selectedOption={preferences.defaultAspect}
          getLabel={aspect => t(`aspect.${aspect}`)}
          onSelect={defaultAspect => saveChanges({ defaultAspect })}
          onClose={onClose}
        />
      );
    case 'language':
      return (
        <ChoiceSheet
          title={t('settings.language')}
          options={LANGUAGE_PREFERENCES}
          selectedOption={preferences.language}
          getLabel={language => t(`language.${language}`)}
          onSelect={language => saveChanges({ language })}
          onClose={onClose}
        />
      );
    default:
      return (
        <Sheet title={t('settings.defaults')} onClose={onClose}>
          <AdvancedSettingsForm
            names={[name]}
            values={getDefaultSettings(preferences)}
            onSave={values =>
              saveChanges({
                defaultMinSilenceMs: values.minSilenceMs,
                defaultPaddingMs: values.paddingMs,
                defaultFadeMs: values.fadeMs,
              })
            }
          />
        </Sheet>
      );
  }
}
