import { screen } from '@testing-library/react-native';
import {
  doubleTapButton,
  expectStats,
  expectText,
  getButton,
  performAccessibilityAction,
  pressBackButton,
  queryButton,
  queryHeading,
  tapButton,
} from './support/actions';
import { advanceTime } from './support/renderApp';
import {
  DEFAULT_STATS,
  ERRORS,
  openExportOptions,
  PROJECT_ROW,
  startExport,
} from './support/scenarios';

const RUNNING_BANNER = 'Exporting “Night circuit final”, 40%';
const SAVED = 'Saved to Movies/Lullcut';
const RENDER_MS = 20_000;

async function startSlowExport(faults = {}) {
  const { engine } = await openExportOptions({ faults });
  engine.stepDelayMs = RENDER_MS / 10;
  await tapButton('Start export');
}

test('estimates the time left', async () => {
  await startSlowExport();

  await advanceTime(0.2 * RENDER_MS);

  expectText('About 16 seconds left');
});

test('shows Saving, which cannot be cancelled', async () => {
  await startExport({ faults: { saveToGallery: 'hang' } });

  expectText('Saving to your gallery');
  expect(getButton('Cancel')).toBeDisabled();
});

test('keeps exporting after a double tap that lands on Cancel', async () => {
  await openExportOptions({ faults: { renderVideo: 'hang' } });

  await doubleTapButton('Start export', 'Cancel');

  expectText('40%');
});

describe('at 40%', () => {
  let fakes;

  beforeEach(async () => {
    fakes = await startExport({ faults: { renderVideo: 'hang' } });
  });

  test('shows the percentage and asks to keep the app open', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
    expectText('Keep the app open during export');
  });

  test('returns to the options on Cancel', async () => {
    await tapButton('Cancel');

    expect(getButton('Start export')).toBeEnabled();
  });

  test('does not restart after a double tap on Cancel', async () => {
    await doubleTapButton('Cancel', 'Start export');

    expect(fakes.engine.renderRequests).toHaveLength(1);
  });

  test('shows the export in the Editor after the back button', async () => {
    await pressBackButton();

    expectStats(DEFAULT_STATS);
    expect(getButton(RUNNING_BANNER)).toBeOnTheScreen();
  });

  describe('on Projects', () => {
    beforeEach(async () => {
      await pressBackButton();
      await pressBackButton();
    });

    test('leads back to the progress from the banner', async () => {
      await tapButton(RUNNING_BANNER);

      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
        now: 40,
      });
    });

    test("blocks another project's export", async () => {
      await tapButton('Import video');
      await tapButton('Remove silence');

      await tapButton('Export');

      expectText(ERRORS.EXPORT_RUNNING);
      expect(getButton('Start export')).toBeDisabled();
    });

    test('warns that deleting the project cancels the export', async () => {
      await performAccessibilityAction(getButton(PROJECT_ROW), 'delete');

      expectText(/its running export cancelled/);
    });

    test('drops the banner with the deleted project', async () => {
      await performAccessibilityAction(getButton(PROJECT_ROW), 'delete');

      await tapButton('Delete');

      expectText('No projects yet');
      expect(queryButton(RUNNING_BANNER)).not.toBeOnTheScreen();
    });
  });
});

describe('when the export ends on another screen', () => {
  test('shows a toast for a saved video', async () => {
    await startSlowExport();
    await pressBackButton();

    await advanceTime(RENDER_MS);

    expectText(SAVED);
  });

  test('shows a toast for a failure', async () => {
    await startSlowExport({ renderVideo: 'NO_SPACE' });
    await pressBackButton();

    await advanceTime(0.4 * RENDER_MS);

    expectText(ERRORS.NO_SPACE);
  });

  test('leaves the Player on the back button, although a sheet is open below', async () => {
    await startSlowExport();
    await pressBackButton();
    await tapButton('Advanced');
    await advanceTime(RENDER_MS);
    await tapButton('Play');

    await pressBackButton();

    expect(queryHeading('Advanced')).toBeOnTheScreen();
  });
});
