import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectStats,
  expectText,
  getButton,
  getRadio,
  performAccessibilityAction,
  pressBackButton,
  queryButton,
  returnToApp,
  tapButton,
  tapElement,
} from './support/actions';
import { getVideo } from './support/platform';
import { relaunchApp, renderApp } from './support/renderApp';
import {
  DEFAULT_STATS,
  ERRORS,
  listGalleryUris,
  openAnalyzedEditor,
  openEditor,
  PROJECT_ROW,
  removeFiles,
  startExport,
} from './support/scenarios';

const LAST_EXPORT_CHIP = 'Last export · Today';

describe('rows', () => {
  test('lists the newest project first', async () => {
    const { picker } = await openEditor();
    await tapButton('Back');
    picker.fileName = 'Canyon.mp4';
    await tapButton('Import video');

    await tapButton('Back');

    const rows = screen.getAllByRole('button', { name: /, Imported$/ });
    expect(rows[0]).toHaveAccessibleName('Canyon, 2:00, Imported');
    expect(rows[1]).toHaveAccessibleName('Night circuit final, 2:00, Imported');
  });

  test('shows the kept duration of an analysed project', async () => {
    await openAnalyzedEditor();

    await tapButton('Back');

    expectText('2:00 → 1:20');
    expectText('Ready');
  });

  test('shows a name with markup and placeholders as typed', async () => {
    const name = '<b>"R&D" {{name}} $t(common.back) 100% 🎮';
    const { picker } = await renderApp();
    picker.fileName = `${name}.mp4`;
    await tapButton('Import video');
    await tapButton('Back');

    await performAccessibilityAction(getButton(/, Imported$/), 'delete');

    expect(screen.getByText(`“${name}”`, { exact: false })).toBeOnTheScreen();
  });

  test('marks a project whose source was deleted outside the app', async () => {
    const fakes = await openEditor();
    await tapButton('Back');
    removeFiles(fakes, '/originals');

    await returnToApp();

    expectText('Source missing');
  });

  test('opens the Editor', async () => {
    await relaunchApp(await openAnalyzedEditor());

    await tapButton(PROJECT_ROW);

    expectStats(DEFAULT_STATS);
  });

  test('reads no loudness file', async () => {
    const fakes = await openAnalyzedEditor();
    const readFile = jest.spyOn(fakes.fileSystem, 'readFileAsBase64');

    await relaunchApp(fakes);

    expectText('Ready');
    expect(readFile).not.toHaveBeenCalled();
  });
});

describe('deletion', () => {
  let fakes;

  beforeEach(async () => {
    fakes = await openEditor();
    await tapButton('Back');
  });

  test('asks for confirmation after a long press', () => {
    fireEvent(getButton(PROJECT_ROW), 'longPress');

    expectText('Delete this project?');
  });

  describe("from the screen reader's action", () => {
    beforeEach(() =>
      performAccessibilityAction(getButton(PROJECT_ROW), 'delete'),
    );

    test('hides the list from screen readers while it asks', () => {
      expect(queryButton(PROJECT_ROW)).not.toBeOnTheScreen();
    });

    test('removes the row on Delete', async () => {
      await tapButton('Delete');

      expectText('No projects yet');
    });

    test('keeps the row on Cancel', async () => {
      await tapButton('Cancel');

      expect(getButton(PROJECT_ROW)).toBeOnTheScreen();
    });

    test('keeps the row on the back button', async () => {
      await pressBackButton();

      expect(getButton(PROJECT_ROW)).toBeOnTheScreen();
    });

    test('shows a toast and keeps the row when the write fails', async () => {
      fakes.keyValueStore.isWriteFailing = true;

      await tapButton('Delete');

      expectText(ERRORS.STORAGE_FAILED);
      expect(getButton(PROJECT_ROW)).toBeOnTheScreen();
    });
  });
});

describe('exports', () => {
  let fakes;

  beforeEach(async () => {
    fakes = await startExport();
    await tapButton('Done');
  });

  test('lists every export of the project, newest first', async () => {
    await tapButton(PROJECT_ROW);
    await tapButton('Export');
    await tapElement(getRadio(/^Vertical/));
    await tapButton('Start export');
    await tapButton('Done');

    await tapButton(LAST_EXPORT_CHIP);

    const summaries = screen.getAllByText(/ × 1080/);
    expect(summaries[0]).toHaveTextContent(/608 × 1080/);
    expect(summaries[1]).toHaveTextContent(/1920 × 1080/);
  });

  test('plays an export', async () => {
    await tapButton(LAST_EXPORT_CHIP);

    await tapButton('Play');

    expect([getVideo().props.src.uri]).toEqual(listGalleryUris(fakes));
  });

  test('shares an export', async () => {
    await tapButton(LAST_EXPORT_CHIP);

    await tapButton('Share');

    expect(fakes.shareSheet.sharedUris).toEqual(listGalleryUris(fakes));
  });

  test('replaces the actions of an export that has left the gallery', async () => {
    removeFiles(fakes, '/gallery');

    await tapButton(LAST_EXPORT_CHIP);

    expectText('No longer in your gallery');
    expect(queryButton('Play')).not.toBeOnTheScreen();
  });
});
