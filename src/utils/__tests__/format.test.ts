import { formatBytes, formatDuration, formatPercent } from '../format';

test.each([
  [0, '0:00'],
  [7499, '0:07'],
  [59_500, '1:00'],
  [3_600_000, '60:00'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0 kB'],
  [999_499, '999 kB'],
  [999_500, '1.0 MB'],
  [4_260_000, '4.3 MB'],
  [81_400_000, '81 MB'],
  [3_600_000_000, '3.6 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatBytes(sizeBytes)).toBe(expectedText);
});

test.each([
  [0.4, '40%'],
  [-0.337, '−34%'],
  [-0.001, '0%'],
])('formats the fraction %d as %s', (fraction, expectedText) => {
  expect(formatPercent(fraction)).toBe(expectedText);
});
