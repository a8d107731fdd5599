import {
  getVideo,
  readKeptSeconds,
  readShadedRanges,
  readVideoSeconds,
} from './support/editorState';
import { expect, test } from './support/fixtures';
import { getOnlyFile, probeFile } from './support/media';
import { generatePausedRecording } from './support/recordings';

test('cuts night-circuit.mp4 into a playable H.264 and AAC file', async ({
  app,
  galleryDirectory,
}) => {
  await app.open();
  await app.pickSample('night-circuit.mp4');
  await app.removeSilence();
  const shadedRanges = await readShadedRanges(app);
  const keptSeconds = await readKeptSeconds(app);

  await app.startExport();
  await app.waitForSavedExport();

  expect(shadedRanges.length).toBeGreaterThanOrEqual(3);
  await expect(app.getText('Saved to Movies/Lullcut')).toBeVisible();
  const { format, video, audio } = probeFile(getOnlyFile(galleryDirectory));
  expect(video.codec_name).toBe('h264');
  expect(audio.codec_name).toBe('aac');
  expect(Math.abs(audio.bit_rate / 128_000 - 1)).toBeLessThan(0.1);
  // The Editor shows whole seconds.
  expect(Math.abs(format.duration - keptSeconds)).toBeLessThan(0.6);

  await app.tapButton('Play');
  await expect(app.getSlider('Playback position')).toBeVisible();
  await expect(getVideo(app)).toHaveJSProperty('videoWidth', video.width);
  await expect.poll(() => readVideoSeconds(app)).toBeGreaterThan(1);
});

test('reports no page error and no console error on the main path', async ({
  app,
  page,
}) => {
  const errorMessages: string[] = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errorMessages.push(message.text());
    }
  });

  await app.open();
  await app.pickFile(generatePausedRecording());
  await app.removeSilence();
  await app.tapButton('Advanced');
  await app.tapButton('Close');
  await app.startExport('vertical_9_16');
  await app.waitForSavedExport();
  await app.tapButton('Play');
  await expect(app.getSlider('Playback position')).toBeVisible();
  await app.goBack();
  await app.tapButton('Done');
  await app.tapButton('Settings');
  await expect(app.getText('Privacy')).toBeVisible();

  expect(errorMessages).toEqual([]);
});
