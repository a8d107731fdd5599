import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { generateRecording, getOnlyFile } from './support/media';
import { generatePausedRecording } from './support/recordings';

test('check 1: a fresh install shows the empty state', async ({ app }) => {
  await app.open();

  await expect(app.getText('No projects yet')).toBeVisible();
  await expect(app.getButton('Import video')).toBeEnabled();
});

test('check 2: importing a 2-minute clip adds a row with its duration', async ({
  app,
}) => {
  await app.open();

  await app.pickFile(
    generateRecording({
      fileName: 'Boss fight.mp4',
      durationSeconds: 120,
      video: 'color=s=192x108:r=10',
      audioTracks: ['sine=r=8000'],
    }),
  );
  await app.goBack();

  await expect(app.getProjectRows()).toHaveCount(1);
  await expect(app.getButton('Boss fight, 2:00, Imported')).toBeVisible();
});

test('check 10: denied media access shows the banner with Open settings', async ({
  app,
  page,
}) => {
  await app.open('permission=denied');

  await app.tapButton('Import video');
  await app.tapButton('Open settings');

  await expect(app.getText(app.t('projects.permissionNeeded'))).toBeVisible();
  await expect(page.getByRole('status')).toContainText('system settings');
});

test('check 11: deleting a project leaves its export in the gallery', async ({
  app,
  galleryDirectory,
}) => {
  await app.open();
  await app.pickFile(generatePausedRecording());
  await app.removeSilence();
  await app.startExport();
  await app.waitForSavedExport();
  await app.tapButton('Done');
  const exportBytes = readFileSync(getOnlyFile(galleryDirectory));

  await app.swipeRow(0);
  await app.page.getByTestId('swipe-delete').click();
  await app.tapButton('Delete');

  await expect(app.getText('No projects yet')).toBeVisible();
  expect(readFileSync(getOnlyFile(galleryDirectory))).toEqual(exportBytes);
});
