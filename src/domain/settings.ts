import { z } from 'zod';
import { clamp } from '../utils/clamp';
import {
  hasOverlap,
  subtractRanges,
  timeRangeSchema,
  type TimeRange,
} from './timeRange';

export interface SettingRange {
  min: number;
  max: number;
  /** The slider's increment. The schemas accept any value in the range. */
  step: number;
  defaultValue: number;
}

export const SETTING_RANGES = {
  thresholdDb: { min: -60, max: -10, step: 1, defaultValue: -40 },
  minSilenceMs: { min: 200, max: 2000, step: 50, defaultValue: 400 },
  paddingMs: { min: 0, max: 500, step: 10, defaultValue: 150 },
  fadeMs: { min: 5, max: 30, step: 1, defaultValue: 10 },
} as const satisfies Record<string, SettingRange>;

function createRangeSchema({ min, max }: SettingRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const advancedSettingsSchema = z.object({
  minSilenceMs: createRangeSchema(SETTING_RANGES.minSilenceMs).int(),
  paddingMs: createRangeSchema(SETTING_RANGES.paddingMs).int(),
  fadeMs: createRangeSchema(SETTING_RANGES.fadeMs).int(),
});
export type AdvancedSettings = z.infer<typeof advancedSettingsSchema>;
export const ADVANCED_SETTING_NAMES = advancedSettingsSchema.keyof().options;

export const editSettingsSchema = advancedSettingsSchema.extend({
  thresholdDb: createRangeSchema(SETTING_RANGES.thresholdDb),
  /** Sorted ranges whose windows count as not silent. */
  forcedKeepRanges: z.array(timeRangeSchema),
});
/** The settings that determine the exported file. */
export type EditSettings = z.infer<typeof editSettingsSchema>;
const EDIT_SETTING_NAMES = editSettingsSchema.keyof().options;

export const projectSettingsSchema = editSettingsSchema.extend({
  projectId: z.uuid(),
  calibrated: z.boolean(),
});
export type ProjectSettings = z.infer<typeof projectSettingsSchema>;

export function createProjectSettings(
  projectId: string,
  defaults: AdvancedSettings,
): ProjectSettings {
  return {
    ...defaults,
    projectId,
    thresholdDb: SETTING_RANGES.thresholdDb.defaultValue,
    forcedKeepRanges: [],
    calibrated: false,
  };
}

export function isSameEdit(first: EditSettings, second: EditSettings): boolean {
  return EDIT_SETTING_NAMES.every(
    name => JSON.stringify(first[name]) === JSON.stringify(second[name]),
  );
}

export function removeForcedKeepRange(
  settings: EditSettings,
  range: TimeRange,
): TimeRange[] {
  return settings.forcedKeepRanges.filter(other => !hasOverlap(other, range));
}

/**
 * Returns `forcedKeepRanges` plus the whole silent run of `cut`. Forcing only
 * the cut would leave its padding silent, to be cut at other settings.
 */
export function addForcedKeepRange(
  settings: EditSettings,
  cut: TimeRange,
  durationMs: number,
): TimeRange[] {
  const silentRun = {
    startMs: clamp(cut.startMs - settings.paddingMs, 0, durationMs),
    endMs: clamp(cut.endMs + settings.paddingMs, 0, durationMs),
  };
  const { forcedKeepRanges } = settings;
  return [
    ...forcedKeepRanges,
    ...subtractRanges([silentRun], forcedKeepRanges),
  ].sort((first, second) => first.startMs - second.startMs);
}
