import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryPath } from './temporaryFiles';

export const TIMECODE_BIT_COUNT = 24;

/** The default recording has a 700 ms tone at each of these times. */
export const TONE_ONSETS_MS = [1000, 3300, 5600];
export const TONES = createTones({
  firstOnsetSeconds: 1,
  periodSeconds: 2.3,
  lengthSeconds: 0.7,
});

export function getSamplePath(name: string) {
  return path.resolve(__dirname, '../../../samples', `${name}.mp4`);
}

/** Returns an `aevalsrc` expression for periodic 440 Hz tones. */
export function createTones({
  firstOnsetSeconds,
  periodSeconds,
  lengthSeconds,
}) {
  const phase = `mod(t-${firstOnsetSeconds},${periodSeconds})`;
  return `if(gte(t,${firstOnsetSeconds})*lt(${phase},${lengthSeconds}),0.3*sin(2*PI*440*t))`;
}

/** Each frame shows its own timestamp in milliseconds, as one bar per bit. */
export function createTimecodeVideo(fps: string | number = 30) {
  return [
    `color=s=${TIMECODE_BIT_COUNT}x2:r=${fps}`,
    'format=gray',
    "geq='255*mod(floor(round(T*1000)/pow(2,X)),2)'",
    'scale=192:108:flags=neighbor',
    'setsar=1',
    'format=yuv420p',
  ].join(',');
}

/** `expression` has one part per channel, separated by `|`. */
export function createAudio(expression = TONES, sampleRateHz = 48000) {
  return `aevalsrc='${expression}':s=${sampleRateHz}`;
}

/** Runs ffmpeg, and returns the path of its output. */
export function generateFile(fileName: string, ffmpegArguments: string[]) {
  const outputPath = createTemporaryPath(fileName);
  execFileSync('ffmpeg', ['-v', 'error', ...ffmpegArguments, outputPath], {
    stdio: 'pipe',
    // Jest cannot interrupt a synchronous call, and a failing lavfi graph never ends.
    timeout: 100_000,
    killSignal: 'SIGKILL',
  });
  return outputPath;
}

/** `video` and `audioTracks` are lavfi graphs. `options` is split at spaces. */
export function generateRecording({
  fileName = 'recording.mp4',
  durationSeconds = 7.5,
  video = createTimecodeVideo(),
  audioTracks = [createAudio(`${TONES}|${TONES}`)],
  options = '',
} = {}) {
  const graphs = [
    `${video},trim=end=${durationSeconds}`,
    ...audioTracks.map(audio => `${audio},atrim=end=${durationSeconds}`),
  ];
  // prettier-ignore
  return generateFile(fileName, [
    '-copyts',
    ...graphs.flatMap(graph => ['-f', 'lavfi', '-i', graph]),
    ...graphs.flatMap((_, inputIndex) => ['-map', `${inputIndex}`]),
    '-fps_mode', 'passthrough', '-aac_coder', 'fast',
    ...options.split(' ').filter(Boolean),
  ]);
}

/** Returns the path of a copy of `sourcePath` whose bytes `edit` changed. */
export function editFile(sourcePath: string, edit: (bytes: Buffer) => Buffer) {
  const outputPath = createTemporaryPath(path.basename(sourcePath));
  writeFileSync(outputPath, edit(readFileSync(sourcePath)));
  return outputPath;
}

export function truncateFile(sourcePath: string, remainingFraction: number) {
  return editFile(sourcePath, bytes =>
    bytes.subarray(0, bytes.length * remainingFraction),
  );
}

export function createFile(fileName: string, content: string) {
  const filePath = createTemporaryPath(fileName);
  writeFileSync(filePath, content);
  return filePath;
}
