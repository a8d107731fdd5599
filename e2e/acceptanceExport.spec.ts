import { expect, test } from './support/fixtures';
import {
  createAudio,
  createTones,
  decodeLeftChannel,
  decodePixel,
  generateRecording,
  getOnlyFile,
  measureAmplitude,
  probeFile,
} from './support/media';
import { generatePausedRecording, KEPT_SECONDS } from './support/recordings';

test('check 5: Original 16:9 has the source resolution and the kept duration', async ({
  app,
  galleryDirectory,
}) => {
  await app.open();
  await app.pickFile(generatePausedRecording());
  await app.removeSilence();

  await app.startExport('landscape_16_9');
  await app.waitForSavedExport();

  const { video, audio } = probeFile(getOnlyFile(galleryDirectory));
  expect(video).toMatchObject({ width: 192, height: 108 });
  expect(Math.abs(video.duration - KEPT_SECONDS)).toBeLessThanOrEqual(0.1);
  expect(Math.abs(audio.duration - KEPT_SECONDS)).toBeLessThanOrEqual(0.1);
});

test('check 6: a vertical export of 1920×1080 is the centre 608×1080', async ({
  app,
  galleryDirectory,
}) => {
  await app.open();
  await app.pickFile(
    generateRecording({
      durationSeconds: 2,
      // White from x = 660 to 1260: the centre crop, less 4 pixels each side.
      video: 'color=black:s=1920x1080:r=10,drawbox=660:0:600:1080:white:fill',
    }),
  );
  await app.removeSilence();

  await app.startExport('vertical_9_16');
  await app.waitForSavedExport();

  const exportPath = getOnlyFile(galleryDirectory);
  expect(probeFile(exportPath).video).toMatchObject({
    width: 608,
    height: 1080,
  });
  const isWhite = (x: number) => decodePixel(exportPath, x, 540)[0] > 127;
  expect([3, 4, 603, 604].map(isWhite)).toEqual([false, true, true, false]);
});

test('check 7: the audio has a 10 ms ramp on both sides of each seam', async ({
  app,
  galleryDirectory,
}) => {
  // A hum continues through the pauses, so that a hard cut would click.
  const humAmplitude = 0.02;
  const tones = createTones({
    firstOnsetSeconds: 0,
    periodSeconds: 3,
    lengthSeconds: 1,
  });
  const channel = `${tones}+${humAmplitude}*sin(2*PI*3000*t)`;
  await app.open();
  await app.pickFile(
    generateRecording({
      fileName: 'recording.mov',
      durationSeconds: 7,
      audioTracks: [createAudio(`${channel}|${channel}`)],
      options: '-c:a pcm_s16le',
    }),
  );
  await app.removeSilence();

  await app.startExport();
  await app.waitForSavedExport();

  const samples = decodeLeftChannel(getOnlyFile(galleryDirectory));
  for (const seamMs of [1150, 2450]) {
    for (let offsetMs = -19.5; offsetMs < 20; offsetMs++) {
      const timeMs = seamMs + offsetMs;
      const gain =
        measureAmplitude(samples, timeMs - 0.5, timeMs + 0.5) / humAmplitude;
      const expectedGain = Math.min(Math.abs(offsetMs) / 10, 1);
      expect(
        Math.abs(gain - expectedGain),
        `gain error at ${timeMs} ms`,
      ).toBeLessThan(0.1);
    }
  }
});

test('check 12: Cancel at 40% deletes the temporary file and returns to ready', async ({
  app,
  page,
}) => {
  const listRenderPaths = () =>
    page.evaluate(() =>
      [...window.lullcutFakes.fileSystem!.files.keys()].filter(filePath =>
        filePath.includes('/renders/'),
      ),
    );
  // Only the fake engine can stay at 40%.
  await app.openFake('fault=renderVideo:hang');
  await app.pickSample();
  await app.removeSilence();
  await app.startExport();
  await expect(app.getText('40%')).toBeVisible();
  expect(await listRenderPaths()).toHaveLength(1);

  await app.tapButton('Cancel');

  await expect(app.getButton('Start export')).toBeEnabled();
  expect(await listRenderPaths()).toEqual([]);
  expect(
    await page.evaluate(() =>
      window.lullcutFakes.keyValueStore!.getItem('exportJobs'),
    ),
  ).toContain('"state":"cancelled"');
  await app.goBack();
  await app.goBack();
  await expect(app.getText('Ready')).toBeVisible();
});
