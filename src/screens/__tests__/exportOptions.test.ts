import { screen } from '@testing-library/react-native';
import {
  expectText,
  getButton,
  getRadio,
  returnToApp,
  tapButton,
  tapElement,
} from './support/actions';
import {
  createProbe,
  ERRORS,
  openExportOptions,
  removeFiles,
  startExport,
} from './support/scenarios';

const ALREADY_VERTICAL = /^This video is already 9:16 or narrower/;

test.each([
  [1920, 1080, '608 × 1080'],
  [2400, 1080, '608 × 1080'],
  [1280, 720, '406 × 720'],
])(
  'offers both aspects of %i × %i with their dimensions',
  async (width, height, verticalSize) => {
    await openExportOptions({ probe: createProbe({ width, height }) });

    expect(getRadio(`Original 16:9, ${width} × ${height}`)).toBeChecked();
    expect(
      getRadio(`Vertical 9:16 centre crop, ${verticalSize}`),
    ).not.toBeChecked();
  },
);

test('shows no crop frame for the original aspect', async () => {
  await openExportOptions();

  expect(screen.queryByTestId('crop-frame')).not.toBeOnTheScreen();
});

test('shows the crop frame for the vertical aspect', async () => {
  await openExportOptions();

  await tapElement(getRadio(/^Vertical/));

  expect(screen.getByTestId('crop-frame')).toBeOnTheScreen();
});

test('notes that a portrait source is exported without a crop', async () => {
  await openExportOptions({
    probe: createProbe({ width: 1080, height: 2400 }),
  });

  await tapElement(getRadio('Vertical 9:16 centre crop, 1080 × 2400'));

  expectText(ALREADY_VERTICAL);
  expect(screen.queryByTestId('crop-frame')).not.toBeOnTheScreen();
});

test('shows the estimated duration and size', async () => {
  await openExportOptions();

  expectText('1:20');
  expectText('about 81 MB');
});

test('estimates the size for the selected aspect', async () => {
  await openExportOptions();

  await tapElement(getRadio(/^Vertical/));

  expectText('about 26 MB');
});

test('exports the selected aspect', async () => {
  const { engine } = await openExportOptions();
  await tapElement(getRadio(/^Vertical/));

  await tapButton('Start export');

  expect(engine.renderRequests).toMatchObject([
    { crop: { x: 656, width: 608, height: 1080 } },
  ]);
});

test('disables Start export when the source is missing', async () => {
  removeFiles(await openExportOptions(), '/originals');

  await returnToApp();

  expectText(ERRORS.SOURCE_MISSING);
  expect(getButton('Start export')).toBeDisabled();
});

test('shows a toast and stays on the options when the write fails', async () => {
  const { keyValueStore } = await openExportOptions();
  keyValueStore.isWriteFailing = true;

  await tapButton('Start export');

  expectText(ERRORS.STORAGE_FAILED);
  expect(getButton('Start export')).toBeEnabled();
});

test('offers the options again for an exported project', async () => {
  await startExport();
  await tapButton('Back');

  await tapButton('Export');

  expect(getButton('Start export')).toBeEnabled();
});
