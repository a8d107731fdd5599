import { runCutVideo } from '../../../cli/runCutVideo';
import {
  decodeLeftChannel,
  decodeTimecodes,
  findOnsetsMs,
  probeFile,
} from './decodeMedia';
import { TONE_ONSETS_MS } from './generateMedia';
import { createTemporaryPath } from './temporaryFiles';

/** The default recording's pauses, less the default padding of 150 ms. */
const DEFAULT_CUTS_MS = [
  [150, 850],
  [1850, 3150],
  [4150, 5450],
  [6450, 7350],
];

/** A lossy codec can smear an edge into the adjacent 20 ms window. */
const CUT_TOLERANCE_MS = 20;

/** Imports, analyses and exports through the app's services. */
export async function cutRecording(
  sourcePath: string,
  { aspect = 'landscape_16_9', ...settings } = {},
) {
  const outputPath = createTemporaryPath('export.mp4');
  const report = await runCutVideo({
    sourcePath,
    outputPath,
    aspect,
    settings: { thresholdDb: -30, ...settings },
  });
  return { ...report, outputPath };
}

export function expectNear(actual, expected, tolerance: number) {
  const clampToExpected = (value, expectedValue) =>
    Math.abs(value - expectedValue) <= tolerance ? expectedValue : value;
  // A failure then prints exactly the values that are out of tolerance.
  const expectedValues = [expected].flat(Infinity);
  expect(
    [actual]
      .flat(Infinity)
      .map((value, index) => clampToExpected(value, expectedValues[index])),
  ).toEqual(expectedValues);
}

export function expectCuts({ segments }, expectedCutsMs = DEFAULT_CUTS_MS) {
  const cutsMs = segments
    .filter(segment => !segment.keep)
    .map(({ startMs, endMs }) => [startMs, endMs]);
  expectNear(cutsMs, expectedCutsMs, CUT_TOLERANCE_MS);
}

export function expectKeptDuration({ outputPath, keptMs }) {
  const { video, audio } = probeFile(outputPath);
  expectNear(video.duration * 1000, keptMs, 100);
  expectNear(audio.duration * 1000, keptMs, 100);
}

/**
 * Finds each tone in the export's audio, and compares its source time with the
 * source time that the picture shows at that moment.
 */
export function expectSync(
  { outputPath },
  { onsetsMs = TONE_ONSETS_MS, fps = 30 } = {},
) {
  const frames = decodeTimecodes(outputPath);
  const pictureTimesMs = findOnsetsMs(decodeLeftChannel(outputPath)).map(
    onsetMs => {
      const frame = frames.findLast(({ outputMs }) => outputMs <= onsetMs);
      return frame.sourceMs + onsetMs - frame.outputMs;
    },
  );
  expectNear(pictureTimesMs, onsetsMs, 1000 / fps);
}

/** The checks that apply to every variant of the default recording. */
export function expectDefaultExport(result, fps = 30) {
  expectCuts(result);
  expectKeptDuration(result);
  expectSync(result, { fps });
}
