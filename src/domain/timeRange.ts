import { z } from 'zod';

export const timeRangeSchema = z.object({
  startMs: z.int().nonnegative(),
  endMs: z.int().positive(),
});

/** Includes `startMs` and excludes `endMs`. */
export type TimeRange = z.infer<typeof timeRangeSchema>;

export function getDurationMs(range: TimeRange): number {
  return range.endMs - range.startMs;
}

export function containsTime(range: TimeRange, timeMs: number): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/**
 * Returns the index of the first of the sorted `ranges` that ends after
 * `timeMs`, or `ranges.length` if none does.
 */
export function findRangeIndex(ranges: TimeRange[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = ranges.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (ranges[middleIndex].endMs > timeMs) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** Both arguments and the result are sorted and free of overlaps. */
export function subtractRanges(
  ranges: TimeRange[],
  exclusions: TimeRange[],
): TimeRange[] {
  if (exclusions.length === 0) {
    return ranges;
  }
  const remainders: TimeRange[] = [];
  let firstIndex = 0;
  for (const range of ranges) {
    while (exclusions[firstIndex]?.endMs <= range.startMs) {
      firstIndex++;
    }
    let startMs = range.startMs;
    for (
      let index = firstIndex;
      exclusions[index]?.startMs < range.endMs;
      index++
    ) {
      if (exclusions[index].startMs > startMs) {
        remainders.push({ startMs, endMs: exclusions[index].startMs });
      }
      startMs = exclusions[index].endMs;
    }
    if (startMs < range.endMs) {
      remainders.push({ startMs, endMs: range.endMs });
    }
  }
  return remainders;
}
