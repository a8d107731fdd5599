import { toByteArray } from 'base64-js';
import { z } from 'zod';

export const WINDOW_MS = 20;
export const FLOOR_DB = -100;

/**
 * The shortest `minSilenceMs` spans 10 windows, so every run that can become a
 * cut contains a whole aligned block of 5.
 */
export const WINDOWS_PER_BLOCK = 5;

export const loudnessCacheSchema = z.object({
  projectId: z.uuid(),
  windowMs: z.literal(WINDOW_MS),
  /** Relative to the cache directory. */
  fileUri: z.string().regex(/^loudness\/[\w-]+\.f32$/),
  count: z.int().positive(),
});
export type LoudnessCache = z.infer<typeof loudnessCacheSchema>;

export interface Loudness {
  durationMs: number;
  /** One dBFS value per window. */
  levelsDb: Float32Array;
  /** The maximum of each block, so that scans read a fifth of the values. */
  blockPeaksDb: Float32Array;
}

export function getWindowCount(durationMs: number): number {
  return Math.ceil(durationMs / WINDOW_MS);
}

/** Returns the maximum of `levelsDb` from `startIndex` up to `endIndex`. */
export function findPeakDb(
  levelsDb: Float32Array,
  startIndex: number,
  endIndex: number,
): number {
  let peakDb = FLOOR_DB;
  for (let index = startIndex; index < endIndex; index++) {
    const levelDb = levelsDb[index];
    if (levelDb > peakDb) {
      peakDb = levelDb;
    }
  }
  return peakDb;
}

export function createLoudness(
  levelsDb: Float32Array,
  durationMs: number,
): Loudness {
  const windowCount = levelsDb.length;
  const blockCount = Math.ceil(windowCount / WINDOWS_PER_BLOCK);
  const blockPeaksDb = new Float32Array(blockCount);
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const startIndex = blockIndex * WINDOWS_PER_BLOCK;
    const endIndex = Math.min(startIndex + WINDOWS_PER_BLOCK, windowCount);
    blockPeaksDb[blockIndex] = findPeakDb(levelsDb, startIndex, endIndex);
  }
  return { durationMs, levelsDb, blockPeaksDb };
}

/** Decodes a loudness file, or returns null if its length is wrong. */
export function decodeLoudness(
  base64: string,
  durationMs: number,
): Loudness | null {
  const bytes = toByteArray(base64);
  const expectedBytes =
    getWindowCount(durationMs) * Float32Array.BYTES_PER_ELEMENT;
  if (bytes.length !== expectedBytes) {
    return null;
  }
  // The file is little-endian, as is every CPU that React Native supports.
  return createLoudness(new Float32Array(bytes.buffer), durationMs);
}
