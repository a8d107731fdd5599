import { renderSource } from './support/createEngine';
import { expectNear } from './support/cutRecording';
import { decodeLeftChannel, measureAmplitude } from './support/decodeMedia';
import { createAudio, generateRecording } from './support/generateMedia';

const AMPLITUDE = 0.5;
/** Allows for the AAC encoder's noise. */
const GAIN_TOLERANCE = 0.05;

let sourcePath: string;

beforeAll(() => {
  sourcePath = generateRecording({
    fileName: 'recording.mov',
    durationSeconds: 3,
    audioTracks: [createAudio(`${AMPLITUDE}*sin(2*PI*3000*t)`)],
    options: '-c:a pcm_s16le',
  });
});

/** Keeps the first interval between `boundariesMs`, then every other one. */
async function renderAudio(boundariesMs: number[], fadeMs: number) {
  const segments = boundariesMs.slice(1).map((endMs, index) => ({
    startMs: boundariesMs[index],
    endMs,
    keep: index % 2 === 0,
  }));
  return decodeLeftChannel(
    await renderSource(sourcePath, { segments, fadeMs }),
  );
}

/** Compares the gain in each millisecond around `centerMs` with `getGain`. */
function expectGains(samples, centerMs, radiusMs, getGain) {
  const offsetsMs = Array.from(
    { length: 2 * radiusMs },
    (_, index) => index - radiusMs + 0.5,
  );
  const gains = offsetsMs.map(offsetMs => {
    const timeMs = centerMs + offsetMs;
    return measureAmplitude(samples, timeMs - 0.5, timeMs + 0.5) / AMPLITUDE;
  });
  const expectedGains = offsetsMs.map(offsetMs => getGain(Math.abs(offsetMs)));
  expectNear(gains, expectedGains, GAIN_TOLERANCE);
}

test.each([5, 10, 30])(
  'ramps linearly for %i ms on both sides of each seam',
  async fadeMs => {
    const samples = await renderAudio([0, 500, 1000, 1700, 2300, 3000], fadeMs);

    for (const seamMs of [500, 1200]) {
      expectGains(samples, seamMs, 40, distanceMs =>
        Math.min(1, distanceMs / fadeMs),
      );
    }
  },
);

test('caps the ramps at half of a short range', async () => {
  const samples = await renderAudio([0, 500, 1000, 1040, 2000, 3000], 30);

  expectGains(samples, 520, 20, distanceMs => 1 - distanceMs / 20);
});

test('does not fade the start and the end of the source', async () => {
  const samples = await renderAudio([0, 500, 2500, 3000], 30);

  expectNear(
    [measureAmplitude(samples, 2, 10), measureAmplitude(samples, 990, 998)],
    [AMPLITUDE, AMPLITUDE],
    GAIN_TOLERANCE,
  );
});
