import { createFakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import {
  expectStats,
  expectText,
  getButton,
  getRadio,
  getSlider,
  pressBackButton,
  queryHeading,
  setSlider,
  tapButton,
  tapElement,
} from './support/actions';
import { relaunchApp, renderApp } from './support/renderApp';
import {
  DEFAULT_STATS,
  ERRORS,
  openAnalyzedEditor,
  PROJECT_ROW,
} from './support/scenarios';

async function openSettings() {
  const fakes = await renderApp();
  await tapButton('Settings');
  return fakes;
}

async function chooseOption(rowName: RegExp, optionName: string) {
  await tapButton(rowName);
  await tapElement(getRadio(optionName));
}

test('states that processing happens on the device', async () => {
  await openSettings();

  expectText(/analysed and exported on the device/);
});

test('closes a sheet on the back button, and stays in Settings', async () => {
  await openSettings();
  await tapButton(/^Language/);

  await pressBackButton();

  expect(getButton('Language, System default')).toBeOnTheScreen();
});

describe('defaults', () => {
  test.each([
    ['Minimum silence length', 1000],
    ['Padding', 0],
    ['Fade', 30],
  ])('applies %s to a new project', async (name, valueMs) => {
    await openSettings();
    await tapButton(new RegExp(`^${name}`));
    await setSlider(name, valueMs);
    await tapButton('Close');
    await tapButton('Back');

    await tapButton('Import video');
    await tapButton('Advanced');

    expect(getSlider(name)).toHaveAccessibilityValue({ now: valueMs });
  });

  test('preselects the default aspect in Export', async () => {
    await openSettings();
    await chooseOption(/^Aspect/, 'Vertical 9:16 centre crop');
    await tapButton('Back');

    await tapButton('Import video');
    await tapButton('Remove silence');
    await tapButton('Export');

    expect(getRadio(/^Vertical/)).toBeChecked();
  });

  test('shows a toast and the previous value when the write fails', async () => {
    const { keyValueStore } = await openSettings();
    await tapButton(/^Padding/);
    keyValueStore.isWriteFailing = true;

    await setSlider('Padding', 400);

    expectText(ERRORS.STORAGE_FAILED);
    expect(getSlider('Padding')).toHaveAccessibilityValue({ now: 150 });
  });
});

describe('language', () => {
  test('follows the system by default', async () => {
    await renderApp({
      ...createFakeDependencies(),
      getSystemLanguageTags: () => ['ja-JP'],
    });

    expect(getButton('設定')).toBeOnTheScreen();
  });

  test.each([
    ['日本語', '設定'],
    ['简体中文', '设置'],
  ])('switches to %s at once', async (language, title) => {
    await openSettings();

    await chooseOption(/^Language/, language);

    expect(queryHeading(title)).toBeOnTheScreen();
  });

  test('keeps the choice after a relaunch', async () => {
    const fakes = await openSettings();
    await chooseOption(/^Language/, '日本語');

    await relaunchApp(fakes);

    expect(getButton('設定')).toBeOnTheScreen();
  });

  test('shows a toast and keeps the language when the write fails', async () => {
    const { keyValueStore } = await openSettings();
    keyValueStore.isWriteFailing = true;

    await chooseOption(/^Language/, '日本語');

    expectText(ERRORS.STORAGE_FAILED);
    expect(getButton('Language, System default')).toBeOnTheScreen();
  });
});

describe('cache', () => {
  beforeEach(async () => {
    await openAnalyzedEditor();
    await tapButton('Back');
    await tapButton('Settings');
    await tapButton(/^Clear cache/);
  });

  test('keeps its size on Cancel', async () => {
    await tapButton('Cancel');

    expect(getButton('Clear cache, 24 kB')).toBeOnTheScreen();
  });

  test('is empty after Clear', async () => {
    await tapButton('Clear');

    expectText('Cache cleared');
    expect(getButton('Clear cache, 0 kB')).toBeOnTheScreen();
  });

  test("leaves a project's cuts after Clear", async () => {
    await tapButton('Clear');

    await tapButton('Back');
    await tapButton(PROJECT_ROW);

    expectStats(DEFAULT_STATS);
  });
});
