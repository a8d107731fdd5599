import { readShadedRanges } from './support/editorState';
import { expect, test } from './support/fixtures';
import { getOnlyFile, listFiles, probeFile } from './support/media';
import { generatePausedRecording, KEPT_SECONDS } from './support/recordings';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pickFile(generatePausedRecording());
  await app.removeSilence();
});

test('keeps a project and its edits across a reload', async ({ app, page }) => {
  await app.setSlider('Sensitivity', -30);
  await app.tapWaveform(3.5 / 12);
  await app.tapButton(/^Keep this part/);
  await expect(app.getText('1 cut')).toBeVisible();
  const shadedRanges = await readShadedRanges(app);

  await page.reload();
  await app.tapButton('recording, 0:12, 0:09 kept, Ready');

  await expect(app.getText('−30 dB')).toBeVisible();
  await expect(page.getByTestId('forced-keep-ranges')).toHaveAttribute(
    'd',
    /M/,
  );
  await expect.poll(() => readShadedRanges(app)).toEqual(shadedRanges);
});

test('fails an export that a reload killed, and retries it', async ({
  app,
  page,
  galleryDirectory,
}) => {
  // Holding the request keeps the job unfinished, however fast the machine is.
  await page.route('**/renderVideo', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/renderVideo'), app.startExport()]);

  await page.reload();
  await app.tapButton(/Export failed$/);
  await app.openExport();
  await expect(app.getText(app.t('errors.INTERRUPTED'))).toBeVisible();
  expect(listFiles(galleryDirectory)).toEqual([]);
  await app.tapButton('Retry');
  await app.waitForSavedExport();

  const { format } = probeFile(getOnlyFile(galleryDirectory));
  expect(Math.abs(format.duration - KEPT_SECONDS)).toBeLessThanOrEqual(0.1);
});
