import { estimateRemainingMs, extendSpan } from '../remainingTime';

/** `samples` maps ascending times in milliseconds to the progress. */
function estimateFromSamples(samples: Record<number, number>) {
  const span = Object.entries(samples)
    .map(([timeMs, progress]) => ({ timeMs: Number(timeMs), progress }))
    .reduce(extendSpan, null);
  return estimateRemainingMs(span);
}

test('extrapolates the mean rate', () => {
  expect(estimateFromSamples({ 0: 0, 1000: 0.2, 2000: 0.25 })).toBe(6000);
});

test('gives no estimate in the first second', () => {
  expect(estimateFromSamples({ 0: 0, 1000: 0.2 })).toBeNull();
});

test('gives no estimate without progress', () => {
  expect(estimateFromSamples({ 0: 0.2, 3000: 0.2 })).toBeNull();
});

test('excludes the time that the job spent paused', () => {
  expect(estimateFromSamples({ 0: 0, 60_000: 0.25, 62_000: 0.5 })).toBe(4000);
});

test('measures again when the job restarts', () => {
  expect(estimateFromSamples({ 0: 0.7, 1000: 0, 3000: 0.25 })).toBe(6000);
});
