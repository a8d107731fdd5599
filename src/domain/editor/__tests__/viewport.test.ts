import fc from 'fast-check';
import {
  createInitialViewport,
  followTime,
  getFractionAtTime,
  getTimeAtFraction,
  MIN_SPAN_MS,
  zoomViewport,
} from '../viewport';

const DURATION_MS = 120_000;
const VIEWPORT = { startMs: 40_000, endMs: 60_000 };

test('starts with the whole of a recording of up to a minute', () => {
  expect(createInitialViewport(60_000)).toEqual({ startMs: 0, endMs: 60_000 });
});

test('starts with the first 30 s of a longer recording', () => {
  expect(createInitialViewport(3_600_000)).toEqual({
    startMs: 0,
    endMs: 30_000,
  });
});

test('converts between times and fractions of the width', () => {
  expect(getTimeAtFraction(VIEWPORT, 0.25)).toBe(45_000);
  expect(getFractionAtTime(VIEWPORT, 45_000)).toBe(0.25);
});

describe('zoomViewport', () => {
  test('keeps the time under the focal point in position', () => {
    expect(zoomViewport(VIEWPORT, 2, 0.25, DURATION_MS)).toEqual({
      startMs: 42_500,
      endMs: 52_500,
    });
  });

  test('stops at the minimum span', () => {
    const { startMs, endMs } = zoomViewport(VIEWPORT, 100, 0.5, DURATION_MS);

    expect(endMs - startMs).toBe(MIN_SPAN_MS);
  });

  test('stops at the whole recording', () => {
    expect(zoomViewport(VIEWPORT, 0.01, 0.5, DURATION_MS)).toEqual({
      startMs: 0,
      endMs: DURATION_MS,
    });
  });

  test('stays inside a recording of any length', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 3_600_000 }),
      fc.double({ min: 0.001, max: 1000, noNaN: true }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (durationMs, scale, fraction) => {
        const viewport = createInitialViewport(durationMs);
        const { startMs, endMs } = zoomViewport(
          viewport,
          scale,
          fraction,
          durationMs,
        );
        return startMs >= 0 && startMs < endMs && endMs <= durationMs;
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('followTime', () => {
  test.each([40_000, 60_000])(
    'returns the same object at the edge %i ms',
    timeMs => {
      expect(followTime(VIEWPORT, timeMs, DURATION_MS)).toBe(VIEWPORT);
    },
  );

  test('puts a time outside the viewport near the left edge', () => {
    expect(followTime(VIEWPORT, 61_000, DURATION_MS)).toEqual({
      startMs: 58_000,
      endMs: 78_000,
    });
  });

  test('ends the last viewport at the end of the recording', () => {
    expect(followTime(VIEWPORT, 119_000, DURATION_MS)).toEqual({
      startMs: 100_000,
      endMs: DURATION_MS,
    });
  });
});
