import type { Segment } from '../segments';
import { findRangeIndex, type TimeRange } from '../timeRange';

/** A cut, which can be kept, or a forced keep range, which can be cut again. */
export interface SelectedRange extends TimeRange {
  isForcedKeep: boolean;
}

export function getCenterMs(range: TimeRange): number {
  return (range.startMs + range.endMs) / 2;
}

function getDistanceMs(range: TimeRange, timeMs: number): number {
  return Math.max(range.startMs - timeMs, timeMs - range.endMs, 0);
}

function listSelectableRanges(
  segments: Segment[],
  forcedKeepRanges: TimeRange[],
): SelectedRange[] {
  return [
    ...segments
      .filter(segment => !segment.keep)
      .map(({ startMs, endMs }) => ({ startMs, endMs, isForcedKeep: false })),
    ...forcedKeepRanges.map(range => ({ ...range, isForcedKeep: true })),
  ].sort((first, second) => first.startMs - second.startMs);
}

/** Returns the selectable range nearest to `timeMs`, within `toleranceMs`. */
export function findRangeNear(
  segments: Segment[],
  forcedKeepRanges: TimeRange[],
  timeMs: number,
  toleranceMs: number,
): SelectedRange | undefined {
  const index = findRangeIndex(segments, timeMs);
  const neighbors = segments.slice(Math.max(index - 1, 0), index + 2);
  return listSelectableRanges(neighbors, forcedKeepRanges)
    .filter(range => getDistanceMs(range, timeMs) <= toleranceMs)
    .sort(
      (first, second) =>
        getDistanceMs(first, timeMs) - getDistanceMs(second, timeMs),
    )[0];
}

/** Returns the selectable range that lies wholly after or before `timeMs`. */
export function findAdjacentRange(
  segments: Segment[],
  forcedKeepRanges: TimeRange[],
  timeMs: number,
  direction: 'next' | 'previous',
): SelectedRange | undefined {
  const ranges = listSelectableRanges(segments, forcedKeepRanges);
  return direction === 'next'
    ? ranges.find(range => range.startMs >= timeMs)
    : ranges.filter(range => range.endMs <= timeMs).at(-1);
}
