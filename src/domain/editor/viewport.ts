import { clamp } from '../../utils/clamp';
import { containsTime, getDurationMs, type TimeRange } from '../timeRange';

export const MIN_SPAN_MS = 4000;
const INITIAL_SPAN_MS = 30_000;
/** A recording up to this length is readable whole. */
const MAX_UNZOOMED_MS = 60_000;
/** The playhead's position after `followTime`, as a fraction of the width. */
const FOLLOW_FRACTION = 0.15;

/**
 * Returns the viewport of `spanMs` that has `timeMs` at `fraction` of its
 * width, moved and resized as needed to stay inside the recording.
 */
export function createViewport(
  anchor: { timeMs: number; fraction: number },
  spanMs: number,
  durationMs: number,
): TimeRange {
  const clampedSpanMs = Math.round(clamp(spanMs, MIN_SPAN_MS, durationMs));
  const startMs = clamp(
    Math.round(anchor.timeMs - anchor.fraction * clampedSpanMs),
    0,
    durationMs - clampedSpanMs,
  );
  return { startMs, endMs: startMs + clampedSpanMs };
}

export function createInitialViewport(durationMs: number): TimeRange {
  const endMs = durationMs <= MAX_UNZOOMED_MS ? durationMs : INITIAL_SPAN_MS;
  return { startMs: 0, endMs };
}

export function getTimeAtFraction(
  viewport: TimeRange,
  fraction: number,
): number {
  return viewport.startMs + fraction * getDurationMs(viewport);
}

export function getFractionAtTime(viewport: TimeRange, timeMs: number): number {
  'worklet';
  return (timeMs - viewport.startMs) / (viewport.endMs - viewport.startMs);
}

/** Magnifies by `scale`, and keeps the time at `fraction` where it is. */
export function zoomViewport(
  viewport: TimeRange,
  scale: number,
  fraction: number,
  durationMs: number,
): TimeRange {
  const timeMs = getTimeAtFraction(viewport, fraction);
  const spanMs = getDurationMs(viewport) / scale;
  return createViewport({ timeMs, fraction }, spanMs, durationMs);
}

/** Returns the same object if it shows `timeMs`, or else one that does. */
export function followTime(
  viewport: TimeRange,
  timeMs: number,
  durationMs: number,
): TimeRange {
  if (containsTime(viewport, timeMs) || timeMs === viewport.endMs) {
    return viewport;
  }
  const anchor = { timeMs, fraction: FOLLOW_FRACTION };
  return createViewport(anchor, getDurationMs(viewport), durationMs);
}
