import { decodeLoudness, getWindowCount } from '../loudness';

// The little-endian Float32 values -100 and -23.5.
const TWO_WINDOWS = Buffer.from('0000c8c20000bcc1', 'hex');

describe('getWindowCount', () => {
  it.each([
    [1, 1],
    [20, 1],
    [21, 2],
    [3_600_000, 180_000],
  ])('of %i ms is %i', (durationMs, expected) => {
    expect(getWindowCount(durationMs)).toBe(expected);
  });
});

describe('decodeLoudness', () => {
  it('reads little-endian Float32 values', () => {
    const { levelsDb } = decodeLoudness(TWO_WINDOWS.toString('base64'), 40);
    expect([...levelsDb]).toEqual([-100, -23.5]);
  });

  it.each([0, 4, 7])('returns null for %i of 8 bytes', byteCount => {
    expect(
      decodeLoudness(TWO_WINDOWS.toString('base64', 0, byteCount), 40),
    ).toBeNull();
  });

  it('returns null for a file that is too long', () => {
    expect(decodeLoudness(TWO_WINDOWS.toString('base64'), 20)).toBeNull();
  });
});
