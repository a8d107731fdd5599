import { z } from 'zod';
import { WINDOW_MS, WINDOWS_PER_BLOCK, type Loudness } from './loudness';
import type { EditSettings } from './settings';
import {
  getDurationMs,
  subtractRanges,
  timeRangeSchema,
  type TimeRange,
} from './timeRange';

/** A shorter cut is kept, which merges the kept ranges on both its sides. */
const MIN_CUT_MS = 100;

export const segmentSchema = timeRangeSchema.extend({ keep: z.boolean() });
export type Segment = z.infer<typeof segmentSchema>;

export interface SegmentStats {
  keptMs: number;
  cutCount: number;
}

/** Returns every maximal run of silent windows that lasts `minRunMs`. */
function findSilentRuns(
  loudness: Loudness,
  thresholdDb: number,
  minRunMs: number,
): TimeRange[] {
  const { durationMs, levelsDb, blockPeaksDb } = loudness;
  const blockCount = blockPeaksDb.length;
  const windowCount = levelsDb.length;
  // Metro's inline requires make each use of an import a function call.
  const windowMs = WINDOW_MS;
  const windowsPerBlock = WINDOWS_PER_BLOCK;
  const runs: TimeRange[] = [];
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    if (blockPeaksDb[blockIndex] >= thresholdDb) {
      continue;
    }
    let startIndex = blockIndex * windowsPerBlock;
    while (blockIndex < blockCount && blockPeaksDb[blockIndex] < thresholdDb) {
      blockIndex++;
    }
    let endIndex = blockIndex * windowsPerBlock;

    // The run can reach into the loud block on each side.
    while (startIndex > 0 && levelsDb[startIndex - 1] < thresholdDb) {
      startIndex--;
    }
    while (endIndex < windowCount && levelsDb[endIndex] < thresholdDb) {
      endIndex++;
    }
    if ((endIndex - startIndex) * windowMs >= minRunMs) {
      runs.push({
        startMs: startIndex * windowMs,
        endMs: Math.min(endIndex * windowMs, durationMs),
      });
    }
  }
  return runs;
}

/**
 * Returns sorted, contiguous segments that alternate between kept and removed
 * and cover `[0, durationMs]`.
 */
export function computeSegments(
  loudness: Loudness,
  settings: Omit<EditSettings, 'fadeMs'>,
): Segment[] {
  const { durationMs } = loudness;
  const { thresholdDb, minSilenceMs, paddingMs, forcedKeepRanges } = settings;
  const minRunMs = Math.max(minSilenceMs, MIN_CUT_MS + 2 * paddingMs);
  const runs = subtractRanges(
    findSilentRuns(loudness, thresholdDb, Math.min(minRunMs, durationMs)),
    forcedKeepRanges,
  );

  // Tested before padding, which would keep a silent fragment at each end.
  if (runs.length === 1 && getDurationMs(runs[0]) === durationMs) {
    return [{ startMs: 0, endMs: durationMs, keep: false }];
  }

  const segments: Segment[] = [];
  let keptStartMs = 0;
  for (const run of runs) {
    if (getDurationMs(run) < minRunMs) {
      continue;
    }
    const startMs = run.startMs + paddingMs;
    const endMs = run.endMs - paddingMs;
    if (startMs > keptStartMs) {
      segments.push({ startMs: keptStartMs, endMs: startMs, keep: true });
    }
    segments.push({ startMs, endMs, keep: false });
    keptStartMs = endMs;
  }
  if (keptStartMs < durationMs) {
    segments.push({ startMs: keptStartMs, endMs: durationMs, keep: true });
  }
  return segments;
}

export function createUncutSegments(durationMs: number): Segment[] {
  return [{ startMs: 0, endMs: durationMs, keep: true }];
}

export function computeStats(segments: Segment[]): SegmentStats {
  let keptMs = 0;
  let cutCount = 0;
  for (const segment of segments) {
    if (segment.keep) {
      keptMs += getDurationMs(segment);
    } else {
      cutCount++;
    }
  }
  return { keptMs, cutCount };
}

export function coversDuration(
  segments: Segment[],
  durationMs: number,
): boolean {
  let expectedStartMs = 0;
  for (const { startMs, endMs } of segments) {
    if (startMs !== expectedStartMs || endMs <= startMs) {
      return false;
    }
    expectedStartMs = endMs;
  }
  return expectedStartMs === durationMs;
}
