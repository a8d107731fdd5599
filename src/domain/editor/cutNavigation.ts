import type { Segment } from '../segments';
import { findRangeIndex } from '../timeRange';

/** How much is played before a seam. */
const LEAD_IN_MS = 1500;
/** A second tap on "previous" within this time goes one cut further back. */
const REPEAT_WINDOW_MS = 700;

/** Returns the cut that contains `timeMs`, or else the next one. */
export function findUpcomingCut(
  segments: Segment[],
  timeMs: number,
): Segment | undefined {
  const index = findRangeIndex(segments, timeMs);
  return segments[index]?.keep ? segments[index + 1] : segments[index];
}

/** Returns, for each cut, the time from which playback reveals its seam. */
function listLeadInTimes(segments: Segment[]): number[] {
  return segments.flatMap((segment, index) => {
    const keptStartMs = segments[index - 1]?.startMs ?? 0;
    return segment.keep
      ? []
      : [Math.max(segment.startMs - LEAD_IN_MS, keptStartMs)];
  });
}

/** Wraps around to the first cut. Undefined if there is no cut. */
export function findNextLeadIn(
  segments: Segment[],
  timeMs: number,
): number | undefined {
  const leadInTimes = listLeadInTimes(segments);
  return leadInTimes.find(leadInMs => leadInMs > timeMs) ?? leadInTimes[0];
}

/** Stops at the first cut. Undefined if there is no cut. */
export function findPreviousLeadIn(
  segments: Segment[],
  timeMs: number,
): number | undefined {
  const leadInTimes = listLeadInTimes(segments);
  const earlierTimes = leadInTimes.filter(
    leadInMs => leadInMs < timeMs - REPEAT_WINDOW_MS,
  );
  return earlierTimes.at(-1) ?? leadInTimes[0];
}
