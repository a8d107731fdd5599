import { createEditSummary, isExportable, validateSource } from '../project';
import { buildProject, buildRanges, SOURCE } from './builders';

describe('validateSource', () => {
  it.each([1, 3_600_000, 3_600_300])('accepts %i ms', durationMs => {
    expect(validateSource({ ...SOURCE, durationMs }).durationMs).toBe(
      durationMs,
    );
  });

  it('refuses a source beyond 60 minutes plus the codec tolerance', () => {
    expect(() => validateSource({ ...SOURCE, durationMs: 3_600_301 })).toThrow(
      expect.objectContaining({ code: 'SOURCE_TOO_LONG' }),
    );
  });

  it.each([
    ['durationMs', 0],
    ['width', 1],
    ['fps', NaN],
  ])('refuses %s %d as unsupported', (name, value) => {
    expect(() => validateSource({ ...SOURCE, [name]: value })).toThrow(
      expect.objectContaining({ code: 'UNSUPPORTED_SOURCE' }),
    );
  });
});

describe('isExportable', () => {
  it.each([
    ['an analysed project', {}, true],
    ['a project that is not analysed', { editSummary: null }, false],
    ['a project that keeps nothing', { editSummary: { keptMs: 0 } }, false],
    ['a project without audio', { hasAudio: false, editSummary: null }, true],
  ])('of %s', (_, overrides, expected) => {
    expect(isExportable(buildProject(overrides))).toBe(expected);
  });
});

describe('createEditSummary', () => {
  it('merges cuts that start within a tenth of the duration', () => {
    const segments = buildRanges(
      [0, 200],
      [200, 500],
      [500, 800],
      [800, 9000],
      [9000, 10_000],
    ).map((range, index) => ({ ...range, keep: index % 2 === 1 }));
    expect(createEditSummary(segments, 10_000)).toEqual({
      keptMs: 8500,
      cutCount: 3,
      cuts: buildRanges([0, 500], [9000, 10_000]),
    });
  });
});
