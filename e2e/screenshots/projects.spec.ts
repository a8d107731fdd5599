import { LONG_FILE, test } from './fixtures';

test('permission denied', async ({ app, captureScreen }) => {
  await app.openFake('permission=denied');
  await app.tapButton(app.t('import.action'));
  await captureScreen('projects-permission-denied');
});

for (const [name, query] of [
  ['importing', 'fault=probeVideo:hang'],
  ['refused-too-long', 'source=tooLong'],
  ['refused-not-video', 'fault=probeVideo:UNSUPPORTED_SOURCE'],
  ['refused-damaged', 'fault=probeVideo:SOURCE_DAMAGED'],
  ['storage-failure', 'storage=failing'],
]) {
  test(`import: ${name}`, async ({ app, captureScreen }) => {
    await app.openFake(query);
    await app.pickSample();
    await captureScreen(`projects-${name}`);
  });
}

test('missing source', async ({ app, captureScreen }) => {
  await app.openFake();
  await app.pickFile(LONG_FILE);
  await app.removeSilence();
  await app.startExport();
  await app.waitForSavedExport();
  await app.page.evaluate(() => {
    const { files } = window.lullcutFakes.fileSystem!;
    [...files.keys()]
      .filter(filePath => !filePath.startsWith('/data/'))
      .forEach(filePath => files.delete(filePath));
  });
  await app.tapButton(app.t('common.done'));
  await captureScreen('projects-source-missing');
  await app.tapButton(
    app.t('projects.lastExport', { day: app.t('common.today') }),
  );
  await captureScreen('projects-export-missing');
  await app.tapButton(app.t('common.close'));
  await app.getProjectRows().click({ position: { x: 40, y: 40 } });
  await captureScreen('editor-source-missing');
});

test('rendering error', async ({ app, captureScreen }) => {
  await app.openFake();
  await app.pickSample();
  await app.goBack();
  await app.page.evaluate(() => {
    window.lullcutFakes.fileSystem!.getFileUri = () => {
      throw new Error('Simulated failure of getFileUri');
    };
  });
  await app.getProjectRows().click();
  await captureScreen('crash');
});

test('settings', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.openFake('source=oneHour');
  await app.pickSample();
  await app.removeSilence();
  await app.goBack();
  await app.tapButton(t('settings.title'));
  await captureScreen('settings');
  for (const [name, label] of [
    ['padding', t('advanced.paddingMs.label')],
    ['aspect', t('settings.aspect')],
    ['language', t('settings.language')],
  ]) {
    await app.tapButton(new RegExp(label));
    await captureScreen(`settings-${name}`);
    await app.tapButton(t('common.close'));
  }
  await app.tapButton(new RegExp(t('settings.clearCache')));
  await captureScreen('settings-clear-cache');
});
