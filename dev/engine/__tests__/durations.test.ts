import { statSync } from 'node:fs';

import { runCutVideo } from '../../cli/runCutVideo';
import {
  cutRecording,
  expectKeptDuration,
  expectSync,
} from './support/cutRecording';
import {
  createAudio,
  createTimecodeVideo,
  createTones,
  generateRecording,
} from './support/generateMedia';

test('exports a source shorter than one second', async () => {
  const sourcePath = generateRecording({
    durationSeconds: 0.4,
    audioTracks: [createAudio('gte(t,0.2)*0.3*sin(2*PI*440*t)')],
  });

  const result = await cutRecording(sourcePath);

  expect(result.keptMs).toBe(400);
  expectKeptDuration(result);
  expectSync(result, { onsetsMs: [200] });
});

test('exports the whole source if no cut is found', async () => {
  const result = await cutRecording(generateRecording(), {
    minSilenceMs: 2000,
  });

  expect(result.segments).toEqual([{ startMs: 0, endMs: 7500, keep: true }]);
  expectKeptDuration(result);
  expectSync(result);
});

test('exports a source of exactly 60 minutes', async () => {
  const tones = createTones({
    firstOnsetSeconds: 2,
    periodSeconds: 1798,
    lengthSeconds: 0.7,
  });
  const sourcePath = generateRecording({
    fileName: 'recording.mov',
    durationSeconds: 3600,
    video: createTimecodeVideo(2),
    audioTracks: [createAudio(tones, 2000)],
    options: '-c:a pcm_s16le',
  });

  const result = await cutRecording(sourcePath);

  expect(result.durationMs).toBe(3_600_000);
  expectKeptDuration(result);
  // Each tone starts on a frame, so the tolerance of 30 fps still applies.
  expectSync(result, { onsetsMs: [2000, 1_800_000, 3_598_000] });
});

test('keeps a 100 ms export within 1.2 times its estimate', async () => {
  const sourcePath = generateRecording({
    durationSeconds: 0.1,
    audioTracks: [createAudio('0.3*sin(2*PI*440*t)')],
  });
  const outputPath = `${sourcePath}.export.mp4`;

  const { estimatedBytes } = await runCutVideo({
    sourcePath,
    outputPath,
    aspect: 'landscape_16_9',
    settings: { thresholdDb: -40 },
  });

  expect(statSync(outputPath).size).toBeLessThanOrEqual(1.2 * estimatedBytes);
});
