import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  doubleTapButton,
  expectNoText,
  expectStats,
  expectText,
  getButton,
  getSlider,
  pressBackButton,
  setSlider,
  tapButton,
} from './support/actions';
import {
  createProbe,
  DEFAULT_STATS,
  ERRORS,
  openAnalyzedEditor,
  openEditor,
} from './support/scenarios';

const LITTLE_CONTRAST = 'Little contrast in audio; adjust the slider by hand';

test('asks for Remove silence and disables Export before analysis', async () => {
  await openEditor();

  expectText('Ready to find the silence');
  expect(getButton('Export')).toBeDisabled();
});

describe('Remove silence', () => {
  test('shows the kept duration and the number of cuts', async () => {
    await openAnalyzedEditor();

    expectStats(DEFAULT_STATS);
  });

  test('calibrates a project that never was', async () => {
    await openAnalyzedEditor();

    expect(getSlider('Sensitivity')).toHaveAccessibilityValue({
      text: '−42 dB',
    });
  });

  test("keeps the user's threshold on a calibrated project", async () => {
    await openAnalyzedEditor();
    await setSlider('Sensitivity', -25);

    await tapButton('Remove silence');

    expect(getSlider('Sensitivity')).toHaveAccessibilityValue({ now: -25 });
  });

  test('finishes with one decode after a double tap that lands on Cancel', async () => {
    const { engine } = await openEditor({ stepDelayMs: 30 });

    await doubleTapButton('Remove silence', 'Cancel');

    expectStats(DEFAULT_STATS);
    expect(engine.loudnessRequests).toHaveLength(1);
  });
});

test('Calibrate moves the slider to its suggestion', async () => {
  await openAnalyzedEditor();
  await setSlider('Sensitivity', -25);

  await tapButton('Calibrate');

  expect(getSlider('Sensitivity')).toHaveAccessibilityValue({ now: -42 });
});

describe('during analysis', () => {
  beforeEach(() => openAnalyzedEditor({ faults: { measureLoudness: 'hang' } }));

  test('shows the progress', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('returns to the unanalysed state on Cancel', async () => {
    await tapButton('Cancel');

    expectText('Ready to find the silence');
  });

  test('cancels on the back button, and stays in the Editor', async () => {
    await pressBackButton();

    expectText('Ready to find the silence');
  });
});

describe('after a failed analysis', () => {
  let engine;

  beforeEach(async () => {
    ({ engine } = await openAnalyzedEditor({
      faults: { measureLoudness: 'generic' },
    }));
  });

  test('says what to do next', () => {
    expectText('Analysis failed');
    expectText(ERRORS.DECODE_FAILED);
  });

  test('succeeds on the next attempt', async () => {
    engine.faults = {};

    await tapButton('Remove silence');

    expectStats(DEFAULT_STATS);
    expectNoText('Analysis failed');
  });
});

describe('without audio', () => {
  beforeEach(() => openEditor({ probe: createProbe({ hasAudio: false }) }));

  test('says so and disables analysis', () => {
    expectText(ERRORS.NO_AUDIO);
    expect(getButton('Remove silence')).toBeDisabled();
    expect(getButton('Calibrate')).toBeDisabled();
    expect(getSlider('Sensitivity')).toBeDisabled();
  });

  test('exports the whole video', async () => {
    await tapButton('Export');
    await tapButton('Start export');

    expectText(/^2:00 · 1920 × 1080/);
  });
});

test('warns of little contrast', async () => {
  await openAnalyzedEditor({ loudnessProfile: 'littleContrast' });

  expectText(LITTLE_CONTRAST);
});

test('drops the contrast warning once the slider is adjusted', async () => {
  await openAnalyzedEditor({ loudnessProfile: 'littleContrast' });

  await setSlider('Sensitivity', -45);

  expectNoText(LITTLE_CONTRAST);
});

test('allows Export when no cut is found', async () => {
  await openAnalyzedEditor({ loudnessProfile: 'noPause' });

  expectText(/^No silence found/);
  expect(getButton('Export')).toBeEnabled();
});

test('disables Export when nothing would be kept', async () => {
  await openAnalyzedEditor({ loudnessProfile: 'silent' });

  expectText(ERRORS.NOTHING_KEPT);
  expect(getButton('Export')).toBeDisabled();
});

test('announces that nothing would be kept to screen readers', async () => {
  await openAnalyzedEditor({ loudnessProfile: 'silent' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    ERRORS.NOTHING_KEPT,
  );
});
