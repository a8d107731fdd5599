import { screen } from '@testing-library/react-native';
import {
  expectStats,
  expectText,
  getButton,
  getSlider,
  performAccessibilityAction,
  queryButton,
  setSlider,
  tapButton,
  tapWaveform,
} from './support/actions';
import {
  DEFAULT_STATS,
  ERRORS,
  FIRST_CUT_FRACTION,
  openAnalyzedEditor,
} from './support/scenarios';

const KEEP_PART = 'Keep this part · 2.7 s';

let fakes;

beforeEach(async () => {
  fakes = await openAnalyzedEditor();
});

function expectSpokenRange(text: string) {
  expect(getSlider('Waveform')).toHaveAccessibilityValue({ text });
}

test('offers nothing for a tap on a kept range', async () => {
  await tapWaveform(FIRST_CUT_FRACTION);

  await tapWaveform(0.1);

  expect(queryButton(KEEP_PART)).not.toBeOnTheScreen();
});

test('shows a toast and keeps the cut when the write fails', async () => {
  fakes.keyValueStore.isWriteFailing = true;
  await tapWaveform(FIRST_CUT_FRACTION);

  await tapButton(KEEP_PART);

  expectText(ERRORS.STORAGE_FAILED);
  expectStats(DEFAULT_STATS);
});

describe('after Keep this part', () => {
  beforeEach(async () => {
    await tapWaveform(FIRST_CUT_FRACTION);
    await tapButton(KEEP_PART);
  });

  test('has one cut fewer', () => {
    expectStats('2:00, 1:22 kept, 14 cuts');
  });

  test('marks the range', () => {
    expect(screen.getByTestId('forced-keep-ranges').props.d).toMatch(/^M50 /);
  });

  test('keeps the range when the slider moves', async () => {
    await setSlider('Sensitivity', -45);

    expectStats(/14 cuts$/);
  });

  test('cuts the range again', async () => {
    await tapWaveform(FIRST_CUT_FRACTION);

    await tapButton(/^Cut this part again/);

    expectStats(DEFAULT_STATS);
  });
});

describe('with a screen reader', () => {
  function adjustWaveform(actionName: string) {
    return performAccessibilityAction(getSlider('Waveform'), actionName);
  }

  test('selects the next cut and offers to keep it', async () => {
    await adjustWaveform('increment');

    expectSpokenRange('0:05 to 0:08');
    expect(getButton(KEEP_PART)).toBeOnTheScreen();
  });

  test('selects the previous cut', async () => {
    await adjustWaveform('increment');
    await adjustWaveform('increment');

    await adjustWaveform('decrement');

    expectSpokenRange('0:05 to 0:08');
  });

  test('reaches a cut beyond the visible range', async () => {
    await tapWaveform(0.9);
    await adjustWaveform('increment');

    await adjustWaveform('increment');

    expectSpokenRange('0:37 to 0:40');
    expect(getButton(KEEP_PART)).toBeOnTheScreen();
  });
});

test('Zoom in halves the visible range', async () => {
  await tapButton('Zoom in');

  expectSpokenRange('0:00 to 0:15');
});

test('Zoom out stops at the whole recording', async () => {
  await tapButton('Zoom out');
  await tapButton('Zoom out');

  expectSpokenRange('0:00 to 2:00');
  expect(getButton('Zoom out')).toBeDisabled();
});
