import { findAdjacentRange, findRangeNear } from '../rangeSelection';
import { buildSegments, SEGMENTS } from './builders';

const FORCED_KEEP_RANGES = [{ startMs: 10_000, endMs: 11_000 }];

describe('findRangeNear', () => {
  test('returns the cut that contains the time', () => {
    expect(findRangeNear(SEGMENTS, [], 6000, 0)).toEqual({
      startMs: 5000,
      endMs: 8000,
      isForcedKeep: false,
    });
  });

  test('returns the forced keep range that contains the time', () => {
    expect(findRangeNear(SEGMENTS, FORCED_KEEP_RANGES, 10_500, 0)).toEqual({
      startMs: 10_000,
      endMs: 11_000,
      isForcedKeep: true,
    });
  });

  test.each([4900, 8100])(
    'reaches a cut within the tolerance of %i ms',
    timeMs => {
      expect(findRangeNear(SEGMENTS, [], timeMs, 100)?.startMs).toBe(5000);
    },
  );

  test('returns nothing beyond the tolerance', () => {
    expect(findRangeNear(SEGMENTS, [], 4899, 100)).toBeUndefined();
  });

  test('prefers the nearer of two cuts', () => {
    const segments = buildSegments(0, 1000, 2000, 2300, 3000, 4000);

    expect(findRangeNear(segments, [], 2200, 500)?.startMs).toBe(2300);
  });
});

describe('findAdjacentRange', () => {
  test.each([
    ['next', 0, 5000],
    ['next', 6500, 10_000],
    ['next', 14_500, undefined],
    ['previous', 14_500, 10_000],
    ['previous', 10_500, 5000],
    ['previous', 6500, undefined],
  ])(
    'the %s range from %i ms starts at %s',
    (direction, timeMs, expectedStartMs) => {
      expect(
        findAdjacentRange(SEGMENTS, FORCED_KEEP_RANGES, timeMs, direction)
          ?.startMs,
      ).toBe(expectedStartMs);
    },
  );
});
