import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  expectNoText,
  expectText,
  getButton,
  pressBackButton,
  tapButton,
} from './support/actions';
import { relaunchApp, renderApp } from './support/renderApp';
import { openEditor, PROJECT_ROW, startExport } from './support/scenarios';

test('shows no empty state while the stored projects load', async () => {
  const fakes = await openEditor();
  jest
    .spyOn(fakes.keyValueStore, 'getItem')
    .mockReturnValue(new Promise(() => {}));

  await relaunchApp(fakes);

  expectNoText('No projects yet');
});

test('shows the empty state when the stored projects are corrupt', async () => {
  const fakes = await openEditor();
  fakes.keyValueStore.values.set('projects', '{"version":');

  await relaunchApp(fakes);

  expectText('No projects yet');
});

test('keeps an export running when Android recreates the activity', async () => {
  const fakes = await startExport({ faults: { renderVideo: 'hang' } });

  screen.unmount();
  await renderApp(fakes);

  expect(getButton('Exporting “Night circuit final”, 40%')).toBeOnTheScreen();
});

test('leaves the app on the back button from Projects', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await renderApp();

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

describe('after a rendering error', () => {
  let getFileUri;
  let logError;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    logError = jest.spyOn(console, 'error').mockImplementation();
    const { fileSystem } = await openEditor();
    await tapButton('Back');
    getFileUri = jest.spyOn(fileSystem, 'getFileUri').mockImplementation(() => {
      throw new Error('Simulated failure of getFileUri');
    });
    await tapButton(PROJECT_ROW);
  });

  afterEach(() => logError.mockRestore());

  test('shows the error boundary', () => {
    expectText('Something went wrong');
  });

  test('returns to the projects', async () => {
    getFileUri.mockRestore();

    await tapButton('Back to projects');

    expect(getButton(PROJECT_ROW)).toBeOnTheScreen();
  });
});
