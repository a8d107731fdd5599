import { fireEvent } from '@testing-library/react-native';
import {
  doubleTapButton,
  expectText,
  getButton,
  getRadio,
  queryButton,
  tapButton,
  tapElement,
} from './support/actions';
import { advanceTime, relaunchApp } from './support/renderApp';
import {
  ERRORS,
  listGalleryUris,
  openExportOptions,
  PROJECT_ROW,
  removeFiles,
  startExport,
} from './support/scenarios';

const SAVED = 'Saved to Movies/Lullcut';

describe('after a successful export', () => {
  let fakes;

  beforeEach(async () => {
    fakes = await startExport();
  });

  test('keeps the toast with Play and Share while the screen is open', async () => {
    await advanceTime(60_000);

    expectText(SAVED);
    expect(getButton('Play')).toBeEnabled();
    expect(getButton('Share')).toBeEnabled();
  });

  test('shares the saved video', async () => {
    await tapButton('Share');

    expect(fakes.shareSheet.sharedUris).toEqual(listGalleryUris(fakes));
  });

  test('opens one share sheet for a double tap', async () => {
    const shareVideo = jest
      .spyOn(fakes.shareSheet, 'shareVideo')
      .mockReturnValue(new Promise(() => {}));

    await doubleTapButton('Share');

    expect(shareVideo).toHaveBeenCalledTimes(1);
  });

  test('opens one Player for a double tap', async () => {
    const playButton = getButton('Play');
    fireEvent.press(playButton);
    await tapElement(playButton);

    await tapButton('Back');

    expectText(SAVED);
  });

  test.each(['Play', 'Share'])(
    'explains on %s that the video has left the gallery',
    async name => {
      removeFiles(fakes, '/gallery');

      await tapButton(name);

      expectText(ERRORS.EXPORT_MISSING);
    },
  );

  test('returns to Projects on Done', async () => {
    await tapButton('Done');

    expect(getButton(PROJECT_ROW)).toHaveAccessibleName(/, Exported$/);
  });
});

test('says so when the video is saved without the album', async () => {
  await startExport({ isInAlbum: false });

  expectText(/The Lullcut album needs full access/);
});

test.each([
  ['renderVideo', 'RENDER_FAILED'],
  ['renderVideo', 'NO_SPACE'],
  ['renderVideo', 'SOURCE_DAMAGED'],
  ['saveToGallery', 'SAVE_FAILED'],
])(
  'explains a failure of %s with %s, and offers only Retry',
  async (method, code) => {
    await startExport({ faults: { [method]: code } });

    expectText(ERRORS[code]);
    expect(getButton('Retry')).toBeEnabled();
    expect(queryButton('Open settings')).not.toBeOnTheScreen();
  },
);

test('fails an export that the app was killed during', async () => {
  await relaunchApp(await startExport({ faults: { renderVideo: 'hang' } }));

  await tapButton(/, Export failed$/);
  await tapButton('Export');

  expectText(ERRORS.INTERRUPTED);
});

describe('after a failed render', () => {
  let engine;

  beforeEach(async () => {
    ({ engine } = await openExportOptions({
      faults: { renderVideo: 'generic' },
    }));
    await tapElement(getRadio(/^Vertical/));
    await tapButton('Start export');
  });

  test('saves the same aspect on Retry', async () => {
    engine.faults = {};

    await tapButton('Retry');

    expectText(SAVED);
    expectText(/608 × 1080/);
  });

  test('returns to the options with the same aspect', async () => {
    await tapButton('Change export options');

    expect(getRadio(/^Vertical/)).toBeChecked();
  });

  test('shows a second failure after the options were changed', async () => {
    await tapButton('Change export options');

    await tapButton('Start export');

    expectText(ERRORS.RENDER_FAILED);
  });
});

describe('after the save permission is refused', () => {
  let fakes;

  beforeEach(async () => {
    fakes = await openExportOptions();
    fakes.permissions.isGranted = false;
    await tapButton('Start export');
  });

  test('explains it and opens the system settings', async () => {
    await tapButton('Open settings');

    expectText(ERRORS.PERMISSION_DENIED);
    expect(fakes.permissions.openSettingsCount).toBe(1);
  });

  test('saves on Retry without rendering again', async () => {
    fakes.permissions.isGranted = true;

    await tapButton('Retry');

    expectText(SAVED);
    expect(fakes.engine.renderRequests).toHaveLength(1);
  });

  test('saves the kept render although the source is gone', async () => {
    fakes.permissions.isGranted = true;
    removeFiles(fakes, '/originals');
    await tapButton('Back');

    await tapButton('Export');
    await tapButton('Retry');

    expectText(SAVED);
  });
});
