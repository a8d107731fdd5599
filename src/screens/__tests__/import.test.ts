import { AppError } from '../../domain/errors';
import {
  doubleTapButton,
  expectNoText,
  expectText,
  getButton,
  queryHeading,
  returnToApp,
  tapButton,
} from './support/actions';
import { renderApp } from './support/renderApp';
import { createProbe, ERRORS, openEditor } from './support/scenarios';

const PERMISSION_BANNER = /^Allow photo and video access so/;

test('shows the empty state on a fresh install', async () => {
  await renderApp();

  expectText('No projects yet');
  expect(getButton('Import video')).toBeEnabled();
});

test('opens the Editor for a picked video', async () => {
  await openEditor();

  expect(queryHeading('Night circuit final')).toBeOnTheScreen();
});

test('stays on Projects when the picker is dismissed', async () => {
  const { picker } = await renderApp();
  picker.outcome = 'dismissed';

  await tapButton('Import video');

  expectText('No projects yet');
});

test('opens one picker for a double tap', async () => {
  const { picker } = await renderApp();
  const pickVideo = jest
    .spyOn(picker, 'pickVideo')
    .mockReturnValue(new Promise(() => {}));

  await doubleTapButton('Import video');

  expect(pickVideo).toHaveBeenCalledTimes(1);
});

test('shows progress while the video is read', async () => {
  await openEditor({ faults: { probeVideo: 'hang' } });

  expect(queryHeading('Importing')).toBeOnTheScreen();
});

test('returns to the empty state when the import is cancelled', async () => {
  await openEditor({ faults: { probeVideo: 'hang' } });

  await tapButton('Cancel');

  expectText('No projects yet');
});

test.each(['SOURCE_EMPTY', 'SOURCE_DAMAGED', 'UNSUPPORTED_SOURCE', 'NO_VIDEO'])(
  'explains the refusal %s',
  async code => {
    await openEditor({ faults: { probeVideo: code } });

    expectText(ERRORS[code]);
  },
);

test('refuses a video that is longer than 60 minutes', async () => {
  await openEditor({ probe: createProbe({ durationMs: 61 * 60_000 }) });

  expectText(ERRORS.SOURCE_TOO_LONG);
});

test('imports another video from a refusal', async () => {
  const { engine } = await openEditor({ faults: { probeVideo: 'NO_VIDEO' } });
  engine.faults = {};

  await tapButton('Choose another');

  expect(queryHeading('Night circuit final')).toBeOnTheScreen();
});

test('shows a toast and adds no project when the write fails', async () => {
  const { keyValueStore } = await renderApp();
  keyValueStore.isWriteFailing = true;

  await tapButton('Import video');

  expectText(ERRORS.STORAGE_FAILED);
  expectText('No projects yet');
});

test('shows the permission banner when the picker reports a denial', async () => {
  const { picker } = await renderApp();
  picker.outcome = new AppError('PERMISSION_DENIED', 'The picker was refused');

  await tapButton('Import video');

  expectText(PERMISSION_BANNER);
});

describe('after access is refused', () => {
  let permissions;

  beforeEach(async () => {
    ({ permissions } = await renderApp());
    permissions.isGranted = false;
    await tapButton('Import video');
  });

  test('opens the system settings from the banner', async () => {
    await tapButton('Open settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('keeps the banner when the user returns without access', async () => {
    await returnToApp();

    expectText(PERMISSION_BANNER);
  });

  test('clears the banner when the user returns with access', async () => {
    permissions.isGranted = true;

    await returnToApp();

    expectNoText(PERMISSION_BANNER);
  });
});
