import { z } from 'zod';
import { aspectSchema } from './crop';
import {
  advancedSettingsSchema,
  SETTING_RANGES,
  type AdvancedSettings,
} from './settings';

export const LANGUAGE_PREFERENCES = ['system', 'en', 'zh', 'ja'] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export const preferencesSchema = z.object({
  defaultAspect: aspectSchema,
  defaultMinSilenceMs: advancedSettingsSchema.shape.minSilenceMs,
  defaultPaddingMs: advancedSettingsSchema.shape.paddingMs,
  defaultFadeMs: advancedSettingsSchema.shape.fadeMs,
  language: z.enum(LANGUAGE_PREFERENCES),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  defaultAspect: 'landscape_16_9',
  defaultMinSilenceMs: SETTING_RANGES.minSilenceMs.defaultValue,
  defaultPaddingMs: SETTING_RANGES.paddingMs.defaultValue,
  defaultFadeMs: SETTING_RANGES.fadeMs.defaultValue,
  language: 'system',
};

export function getDefaultSettings(preferences: Preferences): AdvancedSettings {
  return {
    minSilenceMs: preferences.defaultMinSilenceMs,
    paddingMs: preferences.defaultPaddingMs,
    fadeMs: preferences.defaultFadeMs,
  };
}
