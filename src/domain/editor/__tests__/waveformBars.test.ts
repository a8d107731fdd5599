import fc from 'fast-check';
import { buildLoudness, LOUD_DB, SILENT_DB } from '../../__tests__/builders';
import { createLoudness, getWindowCount } from '../../loudness';
import { computeBars } from '../waveformBars';

/** Holds four bars. */
const WIDTH = 20;
const LOUDNESS = buildLoudness(
  [SILENT_DB, 1500],
  [LOUD_DB, 20],
  [SILENT_DB, 38_480],
);

test("shows a fine bar's loudest window", () => {
  expect(computeBars(LOUDNESS, { startMs: 0, endMs: 4000 }, WIDTH)).toEqual([
    { centerMs: 500, levelDb: SILENT_DB },
    { centerMs: 1500, levelDb: LOUD_DB },
    { centerMs: 2500, levelDb: SILENT_DB },
    { centerMs: 3500, levelDb: SILENT_DB },
  ]);
});

test("shows a coarse bar's mean, which one loud moment barely raises", () => {
  const [bar] = computeBars(LOUDNESS, { startMs: 0, endMs: 40_000 }, WIDTH);

  expect(bar.levelDb).toBeCloseTo(SILENT_DB + 0.5);
});

test('keeps the bars on their grid when the viewport moves', () => {
  const bars = computeBars(LOUDNESS, { startMs: 700, endMs: 4700 }, WIDTH);

  expect(bars.map(bar => bar.centerMs)).toEqual([1500, 2500, 3500, 4500]);
});

test('gives each bar the level of a constant recording, up to its end', () => {
  const property = fc.property(
    fc.integer({ min: 4000, max: 3_600_000 }),
    fc.double({ min: 0, max: 0.99, noNaN: true }),
    fc.integer({ min: 200, max: 700 }),
    (durationMs, startFraction, width) => {
      const levelsDb = new Float32Array(getWindowCount(durationMs)).fill(
        LOUD_DB,
      );
      const viewport = {
        startMs: Math.floor(startFraction * durationMs),
        endMs: durationMs,
      };
      const bars = computeBars(
        createLoudness(levelsDb, durationMs),
        viewport,
        width,
      );
      return bars.every(bar => bar.levelDb === LOUD_DB);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 30 });
});
