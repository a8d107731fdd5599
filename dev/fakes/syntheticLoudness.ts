import { FLOOR_DB, getWindowCount, WINDOW_MS } from '../../src/domain/loudness';

const SOUND_MS = 5000;
const PAUSE_MS = 3000;

/** A deterministic, irregular variation between -1 and 1. */
function getVariation(timeMs: number): number {
  return (Math.sin(timeMs / 310) + Math.sin(timeMs / 731 + 1)) / 2;
}

function getSoundDb(timeMs: number): number {
  return -22 + 9 * getVariation(timeMs);
}

/** Each profile maps a time to its level in dBFS. */
export const LOUDNESS_PROFILES = {
  /** Repeats 5 s of sound and a 3 s pause. */
  pauses: (timeMs: number): number =>
    timeMs % (SOUND_MS + PAUSE_MS) < SOUND_MS
      ? getSoundDb(timeMs)
      : -56 + 2 * getVariation(timeMs),
  /** Dips for 200 ms each second, which is too short to cut by default. */
  noPause: (timeMs: number): number =>
    timeMs % 1000 < 800 ? getSoundDb(timeMs) : -56,
  littleContrast: (timeMs: number): number => -30 + 2 * getVariation(timeMs),
  silent: (): number => FLOOR_DB,
};

export type LoudnessProfile = keyof typeof LOUDNESS_PROFILES;

export function createSyntheticLevels(
  profile: LoudnessProfile,
  durationMs: number,
): Float32Array {
  return Float32Array.from({ length: getWindowCount(durationMs) }, (_, index) =>
    LOUDNESS_PROFILES[profile](index * WINDOW_MS),
  );
}
