import {
  findNextLeadIn,
  findPreviousLeadIn,
  findUpcomingCut,
} from '../cutNavigation';
import { buildSegments, SEGMENTS, UNCUT_SEGMENTS } from './builders';

describe('findUpcomingCut', () => {
  test.each([
    ['the next cut from a kept range', 1000, 5000],
    ['the cut that contains the time', 7999, 5000],
    ['the following cut from the end of a cut', 8000, 13_000],
    ['nothing after the last cut', 16_000, undefined],
    ['nothing at the end of the recording', 20_000, undefined],
  ])('returns %s', (_, timeMs, expectedStartMs) => {
    expect(findUpcomingCut(SEGMENTS, timeMs)?.startMs).toBe(expectedStartMs);
  });
});

describe('findNextLeadIn', () => {
  test('returns 1.5 s before the next cut', () => {
    expect(findNextLeadIn(SEGMENTS, 0)).toBe(3500);
  });

  test('advances from one lead-in to the next', () => {
    expect(findNextLeadIn(SEGMENTS, 3500)).toBe(11_500);
  });

  test('wraps around after the last cut', () => {
    expect(findNextLeadIn(SEGMENTS, 18_000)).toBe(3500);
  });

  test('does not start inside the previous cut', () => {
    const segments = buildSegments(0, 5000, 8000, 8400, 10_000, 12_000);

    expect(findNextLeadIn(segments, 6000)).toBe(8000);
  });

  test('returns nothing without a cut', () => {
    expect(findNextLeadIn(UNCUT_SEGMENTS, 0)).toBeUndefined();
  });
});

describe('findPreviousLeadIn', () => {
  test('repeats the seam that was just played', () => {
    expect(findPreviousLeadIn(SEGMENTS, 17_000)).toBe(11_500);
  });

  test('goes one cut further back just after a lead-in', () => {
    expect(findPreviousLeadIn(SEGMENTS, 11_900)).toBe(3500);
  });

  test('stops at the first cut', () => {
    expect(findPreviousLeadIn(SEGMENTS, 3500)).toBe(3500);
  });

  test('returns nothing without a cut', () => {
    expect(findPreviousLeadIn(UNCUT_SEGMENTS, 9000)).toBeUndefined();
  });
});
