import { renderSource } from './support/createEngine';
import {
  cutRecording,
  expectCuts,
  expectKeptDuration,
  expectNear,
  expectSync,
} from './support/cutRecording';
import {
  decodeLeftChannel,
  measureAmplitude,
  SAMPLES_PER_MS,
} from './support/decodeMedia';
import { createAudio, generateRecording, TONES } from './support/generateMedia';

describe('with the game on track 1 and the microphone on track 2', () => {
  let result;

  beforeAll(async () => {
    const game = `lt(t,3)*${TONES}+gt(t,5)*${TONES}`;
    const microphone = `between(t,3,5)*${TONES}`;
    const audioTracks = [
      createAudio(`${game}|${game}`, 48000),
      createAudio(microphone, 44100),
    ];
    result = await cutRecording(generateRecording({ audioTracks }));
  });

  test('cuts only where both are silent', () => {
    expectCuts(result);
  });

  test('exports both, in sync', () => {
    expectKeptDuration(result);
    expectSync(result);
  });
});

test('sums tracks that sound at the same time', async () => {
  const audio = createAudio('0.2*sin(2*PI*100*t)');
  const sourcePath = generateRecording({
    durationSeconds: 1,
    audioTracks: [audio, audio],
  });

  const samples = decodeLeftChannel(await renderSource(sourcePath));

  expectNear(measureAmplitude(samples, 200, 800), 0.4, 0.02);
});

test('does not wrap a sum that exceeds full scale', async () => {
  const audio = createAudio('0.9*sin(2*PI*100*t)');
  const sourcePath = generateRecording({
    durationSeconds: 1,
    audioTracks: [audio, audio],
  });

  const samples = decodeLeftChannel(await renderSource(sourcePath));

  // The sine peaks 2.5 ms into each period. A wrapped peak would be -0.2.
  const peaks = [202.5, 502.5, 802.5].map(
    timeMs => samples[timeMs * SAMPLES_PER_MS],
  );
  expectNear(peaks, [1, 1, 1], 0.1);
});
