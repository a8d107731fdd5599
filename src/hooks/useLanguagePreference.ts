import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getPreferences } from '../domain/records';
import { resolveLanguage } from '../i18n/createI18n';
import { useRecords } from './useRecords';

/** Keeps the app's language in sync with the stored preference. */
export function useLanguagePreference(systemLanguageTags: string[]): void {
  const { i18n } = useTranslation();
  const preference = useRecords(records => getPreferences(records).language);
  const language = resolveLanguage(preference, systemLanguageTags);
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);
}
