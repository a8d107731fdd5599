import { SETTING_RANGES } from '../../settings';
import {
  buildOverviewPath,
  buildRangesPath,
  buildWaveformPaths,
  getLevelY,
} from '../waveformPaths';
import { buildSegments, SEGMENTS } from './builders';

const PLOT = {
  viewport: { startMs: 0, endMs: 10_000 },
  width: 100,
  height: 50,
};
const THRESHOLD_DB = -40;
const HOUR_MS = 3_600_000;
/** Has 5,000 cuts. */
const DENSE_SEGMENTS = buildSegments(
  ...Array.from({ length: 10_001 }, (_, index) => index * 360),
);

/** Returns the x coordinate at which each shape of `path` starts. */
function listShapeXs(path: string) {
  return [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x));
}

describe('getLevelY', () => {
  test('puts every threshold inside the plot, the louder one higher', () => {
    const { min, max } = SETTING_RANGES.thresholdDb;

    expect(getLevelY(max, 100)).toBeGreaterThan(0);
    expect(getLevelY(max, 100)).toBeLessThan(getLevelY(min, 100));
    expect(getLevelY(min, 100)).toBeLessThan(100);
  });

  test('clamps digital silence and full scale to the edges', () => {
    expect([getLevelY(-100, 100), getLevelY(0, 100)]).toEqual([100, 0]);
  });
});

describe('buildRangesPath', () => {
  test.each([
    ['draws a range over the full height', 2000, 3000, 'M20 0H30V50H20Z'],
    ['clips a range at the edge', 9000, 15_000, 'M90 0H100V50H90Z'],
    ['widens a narrow range to 1', 2000, 2010, 'M20 0H21V50H20Z'],
    ['omits a range outside the viewport', 10_000, 11_000, ''],
  ])('%s', (_, startMs, endMs, expectedPath) => {
    expect(buildRangesPath([{ startMs, endMs }], PLOT, 0)).toBe(expectedPath);
  });
});

describe('buildWaveformPaths', () => {
  test('shades only the visible cuts', () => {
    const { cuts } = buildWaveformPaths([], SEGMENTS, THRESHOLD_DB, PLOT);

    expect(listShapeXs(cuts)).toEqual([50]);
  });

  test('draws as removed only the quiet bars inside a cut', () => {
    const bars = [
      { centerMs: 1000, levelDb: -60 },
      { centerMs: 5100, levelDb: -20 },
      { centerMs: 6000, levelDb: -60 },
    ];

    const paths = buildWaveformPaths(bars, SEGMENTS, THRESHOLD_DB, PLOT);

    expect(listShapeXs(paths.keptBars)).toEqual([10, 51]);
    expect(listShapeXs(paths.removedBars)).toEqual([60]);
  });

  test('bounds the number of shapes by the width', () => {
    const plot = { ...PLOT, viewport: { startMs: 0, endMs: HOUR_MS } };

    const { cuts } = buildWaveformPaths([], DENSE_SEGMENTS, THRESHOLD_DB, plot);

    expect(listShapeXs(cuts).length).toBeLessThan(plot.width / 5);
  });
});

describe('buildOverviewPath', () => {
  test('draws each cut of the whole recording', () => {
    expect(buildOverviewPath(SEGMENTS, 20_000)).toBe(
      'M75 0H120V1H75ZM195 0H240V1H195Z',
    );
  });

  test('draws 5,000 cuts as 40 shapes', () => {
    expect(
      listShapeXs(buildOverviewPath(DENSE_SEGMENTS, HOUR_MS)),
    ).toHaveLength(40);
  });
});
