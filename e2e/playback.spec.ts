import { getVideo, readVideoSeconds } from './support/editorState';
import { expect, test } from './support/fixtures';
import { CUTS_SECONDS, generatePausedRecording } from './support/recordings';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pickFile(generatePausedRecording());
  await app.removeSilence();
});

test('Preview kept plays every kept range and skips the cuts', async ({
  app,
}) => {
  await app.tapButton('Preview kept');
  await expect(getVideo(app)).toHaveJSProperty('ended', true);

  const playedRanges = await getVideo(app).evaluate(
    ({ played }: HTMLVideoElement) =>
      Array.from({ length: played.length }, (_, index) => [
        played.start(index),
        played.end(index),
      ]),
  );
  // How far playback runs into a cut depends on load; where it resumes does not.
  expect(playedRanges.map(([startSeconds]) => startSeconds)).toEqual(
    [0, ...CUTS_SECONDS.map(([, endSeconds]) => endSeconds)].map(seconds =>
      expect.closeTo(seconds, 1),
    ),
  );
});

test('dragging across the waveform scrubs the video', async ({ app, page }) => {
  await app.getSlider('Waveform').hover();
  const box = (await app.getSlider('Waveform').boundingBox())!;
  const y = box.y + box.height / 2;

  await page.mouse.move(box.x + 0.1 * box.width, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 0.75 * box.width, y, { steps: 12 });

  await expect.poll(() => readVideoSeconds(app)).toBeCloseTo(9, 1);
  await expect(app.getText('0:09 / 0:12')).toBeVisible();
});

test('the playhead follows playback to the end', async ({ app, page }) => {
  const box = (await app.getSlider('Waveform').boundingBox())!;
  await app.tapWaveform(0.9);
  await expect(app.getText('0:11 / 0:12')).toBeVisible();

  await app.tapButton('Play');

  await expect
    .poll(async () => {
      const playhead = (await page.getByTestId('playhead').boundingBox())!;
      return (playhead.x + playhead.width / 2 - box.x) / box.width;
    })
    .toBeCloseTo(1, 2);
});
