import type { Segment } from './segments';
import { findRangeIndex, type TimeRange } from './timeRange';

/**
 * Returns the cuts that overlap `range`, for drawing. Cuts that start within
 * `resolutionMs` of each other become one range of their total duration, which
 * bounds the result's length and preserves the removed share.
 */
export function summarizeCuts(
  segments: Segment[],
  range: TimeRange,
  resolutionMs: number,
): TimeRange[] {
  const summary: TimeRange[] = [];
  const firstIndex = findRangeIndex(segments, range.startMs);
  let group: TimeRange | undefined;
  for (let index = firstIndex; index < segments.length; index++) {
    const { startMs, endMs, keep } = segments[index];
    if (startMs >= range.endMs) {
      break;
    }
    if (keep) {
      continue;
    }
    if (group && startMs - group.startMs < resolutionMs) {
      group.endMs += endMs - startMs;
    } else {
      group = { startMs, endMs };
      summary.push(group);
    }
  }
  return summary;
}

/** Returns the cuts of the whole recording as at most `maxCount` ranges. */
export function summarizeAllCuts(
  segments: Segment[],
  durationMs: number,
  maxCount: number,
): TimeRange[] {
  const range = { startMs: 0, endMs: durationMs };
  return summarizeCuts(segments, range, durationMs / maxCount);
}
