import { processColor } from 'react-native';
import { colors, tones } from '../tokens';

/** WCAG 2 level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns `[alpha, red, green, blue]`, each from 0 to 1. */
function parseColor(color: string) {
  const argb = new DataView(new ArrayBuffer(4));
  argb.setInt32(0, processColor(color));
  return [...new Uint8Array(argb.buffer)].map(byte => byte / 255);
}

/** Returns the relative luminance of `layers`, painted first to last. */
function computeLuminance(layers: string[]) {
  return layers
    .map(parseColor)
    .reduce(
      (below, [alpha, ...channels]) =>
        channels.map(
          (value, index) => alpha * value + (1 - alpha) * below[index],
        ),
      [0, 0, 0],
    )
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    )
    .reduce((sum, value, index) => sum + LUMINANCE_WEIGHTS[index] * value, 0);
}

function computeContrastRatio(textColor: string, fills: string[]) {
  const levels = [[...fills, textColor], fills].map(
    layers => computeLuminance(layers) + 0.05,
  );
  return Math.max(...levels) / Math.min(...levels);
}

function expectReadable(textColor: string, fills: string[]) {
  expect(computeContrastRatio(textColor, fills)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
}

test('measures the reference ratio of #767676 on white', () => {
  expect(computeContrastRatio('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each(['background', 'surface'])('over the %s', baseName => {
  const baseFill = colors[baseName];

  test.each([
    'text',
    'textSecondary',
    'textMuted',
    'accentText',
    'success',
    'warning',
    'removed',
  ])('%s is readable', textName => {
    expectReadable(colors[textName], [baseFill]);
  });

  test.each([
    ['text', 'accent'],
    ['text', 'destructive'],
    ['text', 'control'],
    ['background', 'text'],
    ['textMuted', 'accentTint'],
  ])('%s is readable on %s', (textName, fillName) => {
    expectReadable(colors[textName], [baseFill, colors[fillName]]);
  });

  test.each(Object.entries(tones))(
    'badges and notices of the %s tone are readable',
    (_, { color, fill }) => {
      expectReadable(colors[color], [baseFill, fill]);
      expectReadable(colors.textSecondary, [baseFill, fill]);
    },
  );
});
