import { computeCalibration, hasLittleContrast } from '../calibration';
import { buildLoudness } from './builders';

function getSuggestedDb(noiseFloorDb, actionLevelDb) {
  const loudness = buildLoudness([noiseFloorDb, 1000], [actionLevelDb, 1000]);
  return computeCalibration(loudness).suggestedDb;
}

describe('computeCalibration', () => {
  it.each([
    [10, -9, -2],
    [11, -9, -2],
    [100, -81, -11],
  ])(
    'takes nearest-rank percentiles of %i windows',
    (windowCount, noiseFloorDb, actionLevelDb) => {
      const runs = Array.from({ length: windowCount }, (_, index) => [
        -1 - index,
        20,
      ]);
      expect(computeCalibration(buildLoudness(...runs))).toMatchObject({
        noiseFloorDb,
        actionLevelDb,
      });
    },
  );

  it('suggests 35% of the way from the noise floor to the action level', () => {
    expect(getSuggestedDb(-60, -20)).toBe(-46);
  });

  it.each([
    [-59, -46],
    [-59.25, -46],
    [-58.5, -45],
  ])(
    'rounds the suggestion for a floor of %d dB to %i',
    (floorDb, expectedDb) => {
      expect(getSuggestedDb(floorDb, -20.5)).toBe(expectedDb);
    },
  );

  it('clamps the suggestion to -60 dB', () => {
    expect(getSuggestedDb(-100, -20)).toBe(-60);
  });

  it('clamps the suggestion to -10 dB', () => {
    expect(getSuggestedDb(-8, -2)).toBe(-10);
  });

  it('samples only the first 30 s', () => {
    const loudness = buildLoudness([-50, 30_000], [-5, 60_000]);
    expect(computeCalibration(loudness)).toMatchObject({
      sampledMs: 30_000,
      actionLevelDb: -50,
    });
  });

  it('samples all of a source shorter than one window', () => {
    expect(computeCalibration(buildLoudness([-30, 7]))).toEqual({
      sampledMs: 7,
      noiseFloorDb: -30,
      actionLevelDb: -30,
      suggestedDb: -30,
    });
  });

  it('leaves the levels in their order', () => {
    const loudness = buildLoudness([-10, 20], [-50, 20]);
    computeCalibration(loudness);
    expect([...loudness.levelsDb]).toEqual([-10, -50]);
  });
});

describe('hasLittleContrast', () => {
  it.each([
    [-34.1, true],
    [-34, false],
  ])('from -40 to %d dB is %s', (actionLevelDb, expected) => {
    expect(hasLittleContrast({ noiseFloorDb: -40, actionLevelDb })).toBe(
      expected,
    );
  });
});
