import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  expectStats,
  expectText,
  getSlider,
  performAccessibilityAction,
  pressBackButton,
  queryHeading,
  setSlider,
  tapButton,
} from './support/actions';
import { relaunchApp } from './support/renderApp';
import {
  DEFAULT_STATS,
  ERRORS,
  openAnalyzedEditor,
  PROJECT_ROW,
} from './support/scenarios';

const UNCUT_STATS = '2:00, 2:00 kept, 0 cuts';

let fakes;

beforeEach(async () => {
  fakes = await openAnalyzedEditor();
});

describe('sensitivity', () => {
  test('updates the stats and the shading during a drag', async () => {
    await dragSlider('Sensitivity', -60);

    expectStats(UNCUT_STATS);
    expect(screen.getByTestId('removed-ranges').props.d).toBe('');
  });

  test('raises the threshold line with the threshold', async () => {
    const getLineY = () => screen.getByTestId('threshold-line').props.y1;
    const previousY = getLineY();

    await dragSlider('Sensitivity', -20);

    expect(getLineY()).toBeLessThan(previousY);
  });

  test('writes nothing until the slider is released', async () => {
    const { writeCount } = fakes.keyValueStore;

    await dragSlider('Sensitivity', -30);
    await setSlider('Sensitivity', -20);

    expect(fakes.keyValueStore.writeCount).toBe(writeCount + 1);
  });

  test('decodes no audio', async () => {
    await setSlider('Sensitivity', -20);

    expect(fakes.engine.loudnessRequests).toHaveLength(1);
  });

  test("stores a screen reader's adjustment", async () => {
    await performAccessibilityAction(getSlider('Sensitivity'), 'increment');

    await relaunchApp(fakes);
    await tapButton(PROJECT_ROW);

    expect(getSlider('Sensitivity')).toHaveAccessibilityValue({ now: -41 });
  });

  test("stops a screen reader's adjustment at the end of the range", async () => {
    await setSlider('Sensitivity', -60);

    await performAccessibilityAction(getSlider('Sensitivity'), 'decrement');

    expect(getSlider('Sensitivity')).toHaveAccessibilityValue({ now: -60 });
  });

  test('shows a toast and the previous value when the write fails', async () => {
    fakes.keyValueStore.isWriteFailing = true;

    await setSlider('Sensitivity', -20);

    expectText(ERRORS.STORAGE_FAILED);
    expect(getSlider('Sensitivity')).toHaveAccessibilityValue({ now: -42 });
    expectStats(DEFAULT_STATS);
  });

  test('returns an exported project to Ready', async () => {
    await tapButton('Export');
    await tapButton('Start export');
    await tapButton('Back');

    await setSlider('Sensitivity', -30);

    await tapButton('Back');
    expectText('Ready');
  });
});

describe('Advanced', () => {
  beforeEach(() => tapButton('Advanced'));

  test.each([
    ['Minimum silence length', { min: 200, max: 2000, now: 400 }],
    ['Padding', { min: 0, max: 500, now: 150 }],
    ['Fade', { min: 5, max: 30, now: 10 }],
  ])('offers %s with its range and default', (name, value) => {
    expect(getSlider(name)).toHaveAccessibilityValue(value);
  });

  test('updates the kept duration during a drag, without a write', async () => {
    const { writeCount } = fakes.keyValueStore;

    await dragSlider('Padding', 500);

    expectText('2:00 → 1:30 · 15 cuts');
    expect(fakes.keyValueStore.writeCount).toBe(writeCount);
  });

  test('passes the fade to the export', async () => {
    await setSlider('Fade', 25);

    await tapButton('Close');
    await tapButton('Export');
    await tapButton('Start export');

    expect(fakes.engine.renderRequests).toMatchObject([{ fadeMs: 25 }]);
  });

  test('restores the defaults on Reset', async () => {
    await setSlider('Padding', 0);

    await tapButton('Reset');

    expect(getSlider('Padding')).toHaveAccessibilityValue({ now: 150 });
  });

  test('shows a toast and the previous value when the write fails', async () => {
    await setSlider('Padding', 300);
    fakes.keyValueStore.isWriteFailing = true;

    await setSlider('Padding', 500);

    expectText(ERRORS.STORAGE_FAILED);
    expect(getSlider('Padding')).toHaveAccessibilityValue({ now: 300 });
  });

  test('closes on the back button, and stays in the Editor', async () => {
    await pressBackButton();

    expect(queryHeading('Advanced')).not.toBeOnTheScreen();
    expectStats(DEFAULT_STATS);
  });
});
