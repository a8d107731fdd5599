import { test } from './fixtures';

test('main path on real recordings', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open();
  await captureScreen('projects-empty');

  await app.pickSample('glacier-no-audio.mp4');
  await app.getText(t('editor.noAudio.title')).waitFor();
  await captureScreen('editor-no-audio');
  await app.goBack();
  await app.pickSample('canyon-time-trial.mp4');
  await app.removeSilence();
  await app.goBack();

  await app.pickSample('night-circuit.mp4');
  await app.getText(t('editor.notAnalyzed.title')).waitFor();
  await captureScreen('editor-not-analysed');
  await app.removeSilence();
  await app.tapWaveform(0.3);
  await captureScreen('editor');
  await app.tapButton(t('advanced.title'));
  await captureScreen('editor-advanced');
  await app.tapButton(t('common.close'));

  await app.openExport();
  await captureScreen('export-landscape');
  await app.goBack();
  await app.openExport('vertical_9_16');
  await captureScreen('export-vertical');
  await app.tapButton(t('export.start'));
  await app.waitForSavedExport();
  await captureScreen('export-saved');
  await app.tapButton(t('common.play'));
  await app.getButton(t('common.pause')).waitFor();
  await captureScreen('player');
  await app.goBack();
  await app.tapButton(t('common.done'));

  await captureScreen('projects');
  await app.tapButton(t('projects.lastExport', { day: t('common.today') }));
  await captureScreen('projects-exports');
  await app.tapButton(t('common.close'));
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.swipeRow(1);
  await captureScreen('projects-swiped');
  await app.page.getByTestId('swipe-delete').nth(1).click();
  await captureScreen('projects-delete');
});
