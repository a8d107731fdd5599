// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { LanguagePreference } from '../domain/preferences';
import en from './locales/en.json';
import ja from './locales/ja.json';
import zh from './locales/zh.json';

const RESOURCES = {
  en: { translation: en },
  zh: { translation: zh },
  ja: { translation: ja },
};
const DEFAULT_LANGUAGE = 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)['en'];
  }
}

export function resolveLanguage(
  preference: LanguagePreference,
  systemLanguageTags: string[],
): string {
  if (preference !== 'system') {
    return preference;
  }
  const languages = systemLanguageTags.map(tag => tag.split('-')[0]);
  return languages.find(language => language in RESOURCES) ?? DEFAULT_LANGUAGE;
}

/** Starts in the system's language, until the stored preference is loaded. */
export function createI18n(systemLanguageTags: string[]): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: resolveLanguage('system', systemLanguageTags),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React Native renders text, not HTML, so names must stay unescaped.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
