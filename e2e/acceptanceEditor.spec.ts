import { readKeptSeconds, readShadedRanges } from './support/editorState';
import { expect, test } from './support/fixtures';
import { CUTS_SECONDS, generatePausedRecording } from './support/recordings';

test('check 3: Remove silence calibrates and shades the pauses', async ({
  app,
}) => {
  await app.open();
  await app.pickFile(generatePausedRecording());
  await expect(app.getText('−40 dB')).toBeVisible();

  await app.removeSilence();

  // Digital silence puts the suggestion below the slider's range.
  await expect(app.getText('−60 dB')).toBeVisible();
  expect(await readShadedRanges(app)).toEqual(
    CUTS_SECONDS.map(cut =>
      cut.map(seconds => expect.closeTo(seconds / 12, 1.7)),
    ),
  );
  await expect(app.page.getByLabel('0:12, 0:07 kept, 2 cuts')).toBeVisible();
});

test('check 4: moving the slider from −40 to −20 dB updates the cuts', async ({
  app,
}) => {
  await app.openFake();
  await app.pickSample();
  await app.removeSilence();
  await app.setSlider('Sensitivity', -40);
  await expect(app.getText('−40 dB')).toBeVisible();
  const previousRanges = await readShadedRanges(app);
  const previousKeptSeconds = await readKeptSeconds(app);

  await app.dragSlider('Sensitivity', -20);

  await expect(app.getText('−20 dB')).toBeVisible();
  expect(await readShadedRanges(app)).not.toEqual(previousRanges);
  expect(await readKeptSeconds(app)).toBeLessThan(previousKeptSeconds);
});

test('check 8: a video without audio says so and disables Remove silence', async ({
  app,
}) => {
  await app.open();

  await app.pickSample('glacier-no-audio.mp4');

  await expect(
    app.getText("This video has no audio, so silence can't be detected"),
  ).toBeVisible();
  await expect(app.getButton('Remove silence')).toBeDisabled();
});
