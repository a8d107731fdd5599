/** A longer interval between samples means that the job was paused. */
const MAX_SAMPLE_INTERVAL_MS = 5000;
/** A rate measured over less time is too noisy to show. */
const MIN_MEASUREMENT_MS = 1500;

export interface ProgressSample {
  timeMs: number;
  /** From 0 to 1. */
  progress: number;
}

/** The first and last sample since the latest pause or restart. */
export interface ProgressSpan {
  first: ProgressSample;
  last: ProgressSample;
}

export function extendSpan(
  span: ProgressSpan | null,
  sample: ProgressSample,
): ProgressSpan {
  const isContinuous =
    span !== null &&
    sample.progress >= span.last.progress &&
    sample.timeMs - span.last.timeMs <= MAX_SAMPLE_INTERVAL_MS;
  return { first: isContinuous ? span.first : sample, last: sample };
}

/** Returns null until `span` is long enough to give a rate. */
export function estimateRemainingMs({
  first,
  last,
}: ProgressSpan): number | null {
  const elapsedMs = last.timeMs - first.timeMs;
  const progressDelta = last.progress - first.progress;
  if (elapsedMs < MIN_MEASUREMENT_MS || progressDelta <= 0) {
    return null;
  }
  return ((1 - last.progress) * elapsedMs) / progressDelta;
}
