import { computeSegments, computeStats, coversDuration } from '../segments';
import {
  buildLoudness,
  buildRanges,
  LOUD_DB,
  SETTINGS,
  SILENT_DB,
} from './builders';

function findCuts(loudness, overrides = {}) {
  return computeSegments(loudness, { ...SETTINGS, ...overrides })
    .filter(segment => !segment.keep)
    .map(segment => [segment.startMs, segment.endMs]);
}

/** The pause starts at 1000 ms. */
function buildPause(pauseMs, levelDb = SILENT_DB) {
  return buildLoudness([LOUD_DB, 1000], [levelDb, pauseMs], [LOUD_DB, 1000]);
}

describe('computeSegments', () => {
  it('removes a pause, less the padding at both ends', () => {
    expect(computeSegments(buildPause(3000), SETTINGS)).toEqual([
      { startMs: 0, endMs: 1150, keep: true },
      { startMs: 1150, endMs: 3850, keep: false },
      { startMs: 3850, endMs: 5000, keep: true },
    ]);
  });

  it('keeps windows exactly at the threshold', () => {
    expect(findCuts(buildPause(3000, -40))).toEqual([]);
  });

  it('removes windows just below the threshold', () => {
    expect(findCuts(buildPause(3000, -40.01))).toEqual([[1150, 3850]]);
  });

  it('keeps a silent run shorter than minSilenceMs', () => {
    expect(findCuts(buildPause(380), { paddingMs: 0 })).toEqual([]);
  });

  it('removes a silent run of exactly minSilenceMs', () => {
    expect(findCuts(buildPause(400), { paddingMs: 0 })).toEqual([[1000, 1400]]);
  });

  it.each([20, 40, 60, 80, 100])(
    'finds the shortest removable run when it starts at %i ms',
    startMs => {
      const loudness = buildLoudness(
        [LOUD_DB, startMs],
        [SILENT_DB, 200],
        [LOUD_DB, 200],
      );
      expect(findCuts(loudness, { minSilenceMs: 200, paddingMs: 0 })).toEqual([
        [startMs, startMs + 200],
      ]);
    },
  );

  it('removes a range that padding leaves at exactly 100 ms', () => {
    expect(findCuts(buildPause(400))).toEqual([[1150, 1250]]);
  });

  it('merges kept ranges that padding leaves under 100 ms apart', () => {
    const settings = { ...SETTINGS, paddingMs: 151 };
    expect(computeSegments(buildPause(400), settings)).toEqual([
      { startMs: 0, endMs: 2400, keep: true },
    ]);
  });

  it('splits a run at a single loud window', () => {
    const loudness = buildLoudness(
      [SILENT_DB, 500],
      [LOUD_DB, 20],
      [SILENT_DB, 500],
    );
    expect(findCuts(loudness, { paddingMs: 0 })).toEqual([
      [0, 500],
      [520, 1020],
    ]);
  });

  it('pads at the start and the end of the file too', () => {
    const loudness = buildLoudness(
      [SILENT_DB, 1000],
      [LOUD_DB, 1000],
      [SILENT_DB, 1000],
    );
    expect(findCuts(loudness)).toEqual([
      [150, 850],
      [2150, 2850],
    ]);
  });

  it('measures a final run to the duration, not to the end of its window', () => {
    const loudness = buildLoudness([LOUD_DB, 1000], [SILENT_DB, 399]);
    expect(findCuts(loudness, { paddingMs: 0 })).toEqual([]);
  });

  it.each([7, 300, 5000])('keeps nothing of %i ms of silence', durationMs => {
    expect(findCuts(buildLoudness([SILENT_DB, durationMs]))).toEqual([
      [0, durationMs],
    ]);
  });

  describe('with forced keep ranges', () => {
    it('keeps a forced run', () => {
      const forcedKeepRanges = buildRanges([1000, 4000]);
      expect(findCuts(buildPause(3000), { forcedKeepRanges })).toEqual([]);
    });

    it('pads the silence on both sides of a forced range', () => {
      const forcedKeepRanges = buildRanges([2000, 3000]);
      expect(findCuts(buildPause(3000), { forcedKeepRanges })).toEqual([
        [1150, 1850],
        [3150, 3850],
      ]);
    });

    it('keeps a remainder shorter than minSilenceMs', () => {
      const forcedKeepRanges = buildRanges([1380, 4000]);
      expect(
        findCuts(buildPause(3000), { forcedKeepRanges, paddingMs: 0 }),
      ).toEqual([]);
    });

    it('keeps a forced range of a silent file', () => {
      const forcedKeepRanges = buildRanges([0, 1000]);
      const loudness = buildLoudness([SILENT_DB, 3000]);
      expect(findCuts(loudness, { forcedKeepRanges })).toEqual([[1150, 2850]]);
    });
  });
});

describe('computeStats', () => {
  it('sums the kept ranges and counts the removed ones', () => {
    const segments = computeSegments(buildPause(3000), SETTINGS);
    expect(computeStats(segments)).toEqual({ keptMs: 2300, cutCount: 1 });
  });
});

describe('coversDuration', () => {
  it('accepts contiguous segments', () => {
    expect(coversDuration(buildRanges([0, 40], [40, 100]), 100)).toBe(true);
  });

  it.each([
    ['no segment', []],
    [
      'a gap',
      [
        [0, 40],
        [50, 100],
      ],
    ],
    [
      'an overlap',
      [
        [0, 60],
        [50, 100],
      ],
    ],
    [
      'an empty segment',
      [
        [0, 40],
        [40, 40],
        [40, 100],
      ],
    ],
    ['an early end', [[0, 99]]],
  ])('rejects %s', (_, pairs) => {
    expect(coversDuration(buildRanges(...pairs), 100)).toBe(false);
  });
});
