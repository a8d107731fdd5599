import { LONG_FILE, test } from './fixtures';

for (const [name, query] of [
  ['saving', 'fault=saveToGallery:hang'],
  ['saved-without-album', 'photos=limited'],
  ['render-failed', 'fault=renderVideo:generic'],
  ['interrupted', 'fault=renderVideo:INTERRUPTED'],
  ['no-space', 'freeBytes=1000'],
  ['permission-denied', 'fault=saveToGallery:PERMISSION_DENIED'],
]) {
  test(`outcome: ${name}`, async ({ app, captureScreen }) => {
    await app.openFake(query);
    await app.pickSample();
    await app.removeSilence();
    await app.startExport('landscape_16_9');
    await captureScreen(`export-${name}`);
  });
}

for (const source of ['portrait', 'ultrawide']) {
  test(`options: ${source}`, async ({ app, captureScreen }) => {
    await app.openFake(`source=${source}`);
    await app.pickSample();
    await app.removeSilence();
    await app.openExport('vertical_9_16');
    await captureScreen(`export-${source}`);
  });
}

test('export that cannot be played', async ({ app, captureScreen }) => {
  await app.openFake();
  await app.pickSample();
  await app.removeSilence();
  await app.startExport();
  await app.waitForSavedExport();
  await app.tapButton(app.t('common.play'));
  await app.getButton(app.t('common.pause')).waitFor();
  await app.page
    .locator('video')
    .last()
    .evaluate(video => {
      video.setAttribute('src', 'data:video/mp4,');
    });
  await captureScreen('player-failed');
});

test('running export', async ({ app, captureScreen }) => {
  await app.openFake('fault=renderVideo:hang');
  await app.pickFile(LONG_FILE);
  await app.removeSilence();
  await app.page.evaluate(() => {
    window.lullcutFakes.engine!.stepDelayMs = 600;
  });
  await app.startExport('vertical_9_16');
  await app.getText('40%').waitFor();
  await captureScreen('export-rendering');
  await app.goBack();
  await captureScreen('editor-exporting');
  await app.goBack();
  await captureScreen('projects-exporting');
  await app.pickSample();
  await app.removeSilence();
  await app.openExport();
  await captureScreen('export-another-running');
});

test('export that ends on another screen', async ({ app, captureScreen }) => {
  await app.openFake('stepDelayMs=300');
  await app.pickSample();
  await app.removeSilence();
  await app.startExport();
  await app.goBack();
  await app.goBack();
  await app.getButton(app.t('common.share')).waitFor();
  await captureScreen('projects-saved-toast');
});
