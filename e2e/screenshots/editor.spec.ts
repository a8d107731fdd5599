import { LONG_FILE, test } from './fixtures';

for (const [name, query] of [
  ['analysing', 'fault=measureLoudness:hang'],
  ['analysis-failed', 'fault=measureLoudness:generic'],
  ['little-contrast', 'loudness=littleContrast'],
  ['no-cut', 'loudness=noPause'],
  ['nothing-kept', 'loudness=silent'],
  ['portrait', 'source=portrait'],
  ['ultrawide', 'source=ultrawide'],
]) {
  test(`analysis: ${name}`, async ({ app, captureScreen }) => {
    await app.openFake(query);
    await app.pickSample();
    await app.tapButton(app.t('editor.removeSilence'));
    await captureScreen(`editor-${name}`);
  });
}

test('keep this part', async ({ app, captureScreen }) => {
  await app.openFake();
  await app.pickSample();
  await app.removeSilence();
  await app.tapWaveform(22.5 / 30);
  await captureScreen('editor-keep-part');
  await app.tapButton(app.t('editor.keepPart', { seconds: '2.7' }));
  await app.tapWaveform(22.5 / 30);
  await captureScreen('editor-cut-again');
});

test('one hour', async ({ app, captureScreen }) => {
  await app.openFake('source=oneHour');
  await app.pickFile(LONG_FILE);
  await app.removeSilence();
  await app.page.getByTestId('overview').click();
  await captureScreen('editor-one-hour');
  const zoomOutButton = app.getButton(app.t('editor.zoomOut'));
  while (await zoomOutButton.isEnabled()) {
    await zoomOutButton.click();
  }
  await captureScreen('editor-one-hour-zoomed-out');
});

test('rebuilding the loudness cache', async ({ app, captureScreen }) => {
  await app.openFake();
  await app.pickSample();
  await app.removeSilence();
  await app.goBack();
  // Only the latest project's loudness stays in memory.
  await app.pickSample('canyon-time-trial.mp4');
  await app.removeSilence();
  await app.goBack();
  await app.page.evaluate(() => {
    const { engine, fileSystem } = window.lullcutFakes;
    engine!.faults = { measureLoudness: 'hang' };
    [...fileSystem!.files.keys()]
      .filter(filePath => filePath.startsWith('/cache/'))
      .forEach(filePath => fileSystem!.files.delete(filePath));
  });
  await app.getProjectRows().last().click();
  await captureScreen('editor-rebuilding');
});
