import {
  addForcedKeepRange,
  createProjectSettings,
  editSettingsSchema,
  isSameEdit,
  removeForcedKeepRange,
} from '../settings';
import { DEFAULT_PREFERENCES, getDefaultSettings } from '../preferences';
import { buildRanges, PROJECT_ID, SETTINGS } from './builders';

function buildSettings(...forcedPairs) {
  return { ...SETTINGS, forcedKeepRanges: buildRanges(...forcedPairs) };
}

describe.each([
  ['thresholdDb', -60, -10],
  ['minSilenceMs', 200, 2000],
  ['paddingMs', 0, 500],
  ['fadeMs', 5, 30],
])('%s', (name, min, max) => {
  it.each([
    [min - 1, false],
    [min, true],
    [max, true],
    [max + 1, false],
  ])('at %i has validity %s', (value, isValid) => {
    const result = editSettingsSchema.safeParse({ ...SETTINGS, [name]: value });
    expect(result.success).toBe(isValid);
  });
});

describe('createProjectSettings', () => {
  it('starts uncalibrated at -40 dB, 400 ms, 150 ms and 10 ms', () => {
    const defaults = getDefaultSettings(DEFAULT_PREFERENCES);
    expect(createProjectSettings(PROJECT_ID, defaults)).toEqual({
      projectId: PROJECT_ID,
      thresholdDb: -40,
      minSilenceMs: 400,
      paddingMs: 150,
      fadeMs: 10,
      forcedKeepRanges: [],
      calibrated: false,
    });
  });
});

describe('isSameEdit', () => {
  it('ignores the calibrated flag', () => {
    expect(isSameEdit(SETTINGS, { ...buildSettings(), calibrated: true })).toBe(
      true,
    );
  });

  it('compares the forced keep ranges', () => {
    expect(isSameEdit(buildSettings([0, 20]), buildSettings([0, 40]))).toBe(
      false,
    );
  });
});

describe('addForcedKeepRange', () => {
  const cut = { startMs: 1150, endMs: 3850 };

  it('adds the silent run before padding', () => {
    expect(addForcedKeepRange(SETTINGS, cut, 9000)).toEqual(
      buildRanges([1000, 4000]),
    );
  });

  it('limits the range to the source', () => {
    const wholeSource = { startMs: 0, endMs: 9000 };
    expect(addForcedKeepRange(SETTINGS, wholeSource, 9000)).toEqual([
      wholeSource,
    ]);
  });

  it('keeps the ranges sorted', () => {
    expect(addForcedKeepRange(buildSettings([5000, 6000]), cut, 9000)).toEqual(
      buildRanges([1000, 4000], [5000, 6000]),
    );
  });

  it('adds a range only once', () => {
    expect(addForcedKeepRange(buildSettings([1000, 4000]), cut, 9000)).toEqual(
      buildRanges([1000, 4000]),
    );
  });

  it('preserves an earlier range that the new one overlaps', () => {
    expect(addForcedKeepRange(buildSettings([3900, 6000]), cut, 9000)).toEqual(
      buildRanges([1000, 3900], [3900, 6000]),
    );
  });
});

describe('removeForcedKeepRange', () => {
  it('leaves an adjacent range', () => {
    const settings = buildSettings([1000, 2000], [2000, 3000]);
    expect(
      removeForcedKeepRange(settings, { startMs: 1000, endMs: 2000 }),
    ).toEqual(buildRanges([2000, 3000]));
  });
});
