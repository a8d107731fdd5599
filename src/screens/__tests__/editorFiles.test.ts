import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectStats,
  expectText,
  getButton,
  getSlider,
  returnToApp,
  setSlider,
  tapButton,
} from './support/actions';
import { emitVideoEvent } from './support/platform';
import { relaunchApp, waitUntilSettled } from './support/renderApp';
import {
  DEFAULT_STATS,
  openAnalyzedEditor,
  openEditor,
  PROJECT_ROW,
  removeFiles,
} from './support/scenarios';

describe('when the source is missing', () => {
  let restoreSource;

  beforeEach(async () => {
    restoreSource = removeFiles(await openAnalyzedEditor(), '/originals');
    await returnToApp();
  });

  test('says so and disables analysis, playback and export', () => {
    expectText('Source missing');
    for (const name of ['Remove silence', 'Calibrate', 'Play', 'Export']) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  test('keeps the cuts on screen', () => {
    expectStats(DEFAULT_STATS);
  });

  test('recovers when the source returns', async () => {
    restoreSource();

    await returnToApp();

    expectNoText('Source missing');
    expect(getButton('Export')).toBeEnabled();
  });
});

test('reports a source that vanished just before analysis', async () => {
  removeFiles(await openEditor(), '/originals');

  await tapButton('Remove silence');

  expectText('Source missing');
});

test('reports a source that the player cannot play, and allows Export', async () => {
  await openAnalyzedEditor();

  emitVideoEvent('Error', { error: {} });
  await waitUntilSettled();

  expectText('Preview unavailable');
  expect(getButton('Export')).toBeEnabled();
});

describe('when the loudness cache is purged', () => {
  let fakes;

  beforeEach(async () => {
    fakes = await openAnalyzedEditor();
    removeFiles(fakes, '/cache');
  });

  test('keeps the open Editor working', async () => {
    await setSlider('Sensitivity', -60);

    expectStats('2:00, 2:00 kept, 0 cuts');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('shows the stored cuts and the progress during the rebuild', async () => {
    fakes.engine.faults.measureLoudness = 'hang';
    await relaunchApp(fakes);

    await tapButton(PROJECT_ROW);

    expectText('Loading the waveform · 40%');
    expectStats(DEFAULT_STATS);
  });

  test('enables the slider after the rebuild', async () => {
    await relaunchApp(fakes);

    await tapButton(PROJECT_ROW);

    expect(getSlider('Sensitivity')).toBeEnabled();
  });

  test('rebuilds the waveform when a missing source returns', async () => {
    const restoreSource = removeFiles(fakes, '/originals');
    await relaunchApp(fakes);
    await tapButton(PROJECT_ROW);
    restoreSource();

    await returnToApp();

    expect(screen.getByTestId('kept-bars').props.d).toMatch(/^M/);
  });
});
