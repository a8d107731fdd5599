import { z } from 'zod';
import { clamp } from '../utils/clamp';
import { getWindowCount, type Loudness } from './loudness';
import { SETTING_RANGES } from './settings';

const MAX_SAMPLED_MS = 30_000;
const NOISE_FLOOR_PERCENTILE = 20;
const ACTION_LEVEL_PERCENTILE = 90;
/** The threshold's position between the noise floor and the action level. */
const THRESHOLD_FRACTION = 0.35;
const MIN_CONTRAST_DB = 6;

export const calibrationSchema = z.object({
  projectId: z.uuid(),
  sampledMs: z.int().positive(),
  noiseFloorDb: z.number(),
  actionLevelDb: z.number(),
  suggestedDb: z.number(),
  at: z.iso.datetime(),
});
export type Calibration = z.infer<typeof calibrationSchema>;
export type CalibrationLevels = Omit<Calibration, 'projectId' | 'at'>;

/** Uses the nearest-rank method. */
function getPercentile(sortedValues: Float32Array, percentile: number): number {
  return sortedValues[Math.ceil((percentile * sortedValues.length) / 100) - 1];
}

export function computeCalibration(loudness: Loudness): CalibrationLevels {
  const sampledMs = Math.min(MAX_SAMPLED_MS, loudness.durationMs);
  const sortedDb = loudness.levelsDb.slice(0, getWindowCount(sampledMs)).sort();
  const noiseFloorDb = getPercentile(sortedDb, NOISE_FLOOR_PERCENTILE);
  const actionLevelDb = getPercentile(sortedDb, ACTION_LEVEL_PERCENTILE);
  const exactDb =
    noiseFloorDb + THRESHOLD_FRACTION * (actionLevelDb - noiseFloorDb);
  const { min, max } = SETTING_RANGES.thresholdDb;
  const suggestedDb = clamp(Math.round(exactDb), min, max);
  return { sampledMs, noiseFloorDb, actionLevelDb, suggestedDb };
}

export function hasLittleContrast(levels: CalibrationLevels): boolean {
  return levels.actionLevelDb - levels.noiseFloorDb < MIN_CONTRAST_DB;
}
