import fc from 'fast-check';
import { WINDOW_MS } from '../loudness';
import { createEditSummary, projectSchema } from '../project';
import { computeSegments, computeStats, coversDuration } from '../segments';
import { addForcedKeepRange } from '../settings';
import { hasOverlap } from '../timeRange';
import { buildLoudness } from './builders';

const PARAMETERS = { seed: 20260301, numRuns: 1000 };

const levelArbitrary = fc.integer({ min: -100, max: 0 });
const thresholdArbitrary = fc.integer({ min: -60, max: -10 });
const runArbitrary = fc.tuple(
  levelArbitrary,
  fc.integer({ min: 1, max: 60 }).map(count => count * WINDOW_MS),
);
const loudnessArbitrary = fc
  .tuple(
    fc.array(runArbitrary, { maxLength: 60, size: 'max' }),
    fc.tuple(levelArbitrary, fc.integer({ min: 1, max: 1000 })),
  )
  .map(([runs, lastRun]) => buildLoudness(...runs, lastRun));

/** Pairs up sorted window indexes, so that no two ranges overlap. */
const forcedRangesArbitrary = fc
  .uniqueArray(fc.nat(1000), { maxLength: 6 })
  .map(indexes => {
    const timesMs = indexes
      .map(index => index * WINDOW_MS)
      .sort((a, b) => a - b);
    return Array.from(
      { length: Math.floor(timesMs.length / 2) },
      (_, index) => ({
        startMs: timesMs[2 * index],
        endMs: timesMs[2 * index + 1],
      }),
    );
  });
const settingsArbitrary = fc.record({
  thresholdDb: thresholdArbitrary,
  minSilenceMs: fc.integer({ min: 200, max: 2000 }),
  paddingMs: fc.integer({ min: 0, max: 500 }),
  forcedKeepRanges: forcedRangesArbitrary,
});

/** Applies the rules literally, one window at a time. */
function findReferenceCuts({ levelsDb, durationMs }, settings) {
  const { thresholdDb, minSilenceMs, paddingMs, forcedKeepRanges } = settings;
  const windows = [...levelsDb].map((levelDb, index) => {
    const startMs = index * WINDOW_MS;
    const endMs = Math.min(startMs + WINDOW_MS, durationMs);
    const isForced = forcedKeepRanges.some(range =>
      hasOverlap(range, { startMs, endMs }),
    );
    return { startMs, endMs, isSilent: levelDb < thresholdDb && !isForced };
  });
  if (windows.every(({ isSilent }) => isSilent)) {
    return [{ startMs: 0, endMs: durationMs, keep: false }];
  }

  const runs = [];
  for (const { startMs, endMs } of windows.filter(({ isSilent }) => isSilent)) {
    if (runs.at(-1)?.endMs === startMs) {
      runs.at(-1).endMs = endMs;
    } else {
      runs.push({ startMs, endMs });
    }
  }
  return runs
    .filter(run => run.endMs - run.startMs >= minSilenceMs)
    .map(run => ({
      startMs: run.startMs + paddingMs,
      endMs: run.endMs - paddingMs,
      keep: false,
    }))
    .filter(cut => cut.endMs - cut.startMs >= 100);
}

function findCuts(loudness, settings) {
  return computeSegments(loudness, settings).filter(({ keep }) => !keep);
}

function assertProperty(predicate) {
  fc.assert(
    fc.property(
      loudnessArbitrary,
      settingsArbitrary,
      thresholdArbitrary,
      predicate,
    ),
    PARAMETERS,
  );
}

describe('for any loudness and settings', () => {
  it('segments cover the duration without gap or overlap', () => {
    assertProperty((loudness, settings) => {
      const segments = computeSegments(loudness, settings);
      expect(coversDuration(segments, loudness.durationMs)).toBe(true);
    });
  });

  it('segments alternate between kept and removed', () => {
    assertProperty((loudness, settings) => {
      const flags = computeSegments(loudness, settings).map(({ keep }) => keep);
      expect(flags.slice(1)).toEqual(flags.slice(0, -1).map(keep => !keep));
    });
  });

  it('cuts equal those of the window-by-window reference', () => {
    assertProperty((loudness, settings) => {
      expect(findCuts(loudness, settings)).toEqual(
        findReferenceCuts(loudness, settings),
      );
    });
  });

  it('raising the threshold never lengthens the kept duration', () => {
    assertProperty((loudness, settings, otherThresholdDb) => {
      const [lowKeptMs, highKeptMs] = [settings.thresholdDb, otherThresholdDb]
        .sort((a, b) => a - b)
        .map(thresholdDb =>
          computeSegments(loudness, { ...settings, thresholdDb }),
        )
        .map(segments => computeStats(segments).keptMs);
      expect(highKeptMs).toBeLessThanOrEqual(lowKeptMs);
    });
  });

  it('a cut that was forced stays kept at every threshold', () => {
    assertProperty((loudness, settings, thresholdDb) => {
      const [cut] = findCuts(loudness, settings);
      fc.pre(cut !== undefined);
      const forcedKeepRanges = addForcedKeepRange(
        settings,
        cut,
        loudness.durationMs,
      );
      const cuts = findCuts(loudness, {
        ...settings,
        thresholdDb,
        forcedKeepRanges,
      });
      expect(cuts.filter(other => hasOverlap(other, cut))).toEqual([]);
    });
  });

  it('the edit summary is a valid stored value', () => {
    assertProperty((loudness, settings) => {
      const segments = computeSegments(loudness, settings);
      const summary = createEditSummary(segments, loudness.durationMs);
      expect(projectSchema.shape.editSummary.parse(summary)).toEqual(summary);
    });
  });
});
