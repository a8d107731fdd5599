import { measureLevelsDb } from './support/createEngine';
import { expectNear } from './support/cutRecording';
import {
  createAudio,
  createTimecodeVideo,
  generateRecording,
} from './support/generateMedia';

const SINE = '0.1*sin(2*PI*1000*t)';

function generateSound(expression: string, sampleRateHz = 48000) {
  return generateRecording({
    fileName: 'recording.mov',
    durationSeconds: 2,
    audioTracks: [createAudio(expression, sampleRateHz)],
    options: '-c:a pcm_s16le',
  });
}

test.each([44100, 48000])(
  'measures a 1 kHz sine of amplitude 0.1 at %i Hz as -23.0 dB',
  async sampleRateHz => {
    const levelsDb = await measureLevelsDb(
      generateSound(`${SINE}|${SINE}`, sampleRateHz),
    );

    expectNear(levelsDb, Array(100).fill(-23), 0.1);
  },
);

test('measures digital silence as -100 dB', async () => {
  const levelsDb = await measureLevelsDb(generateSound('0|0'));

  expect(levelsDb).toEqual(Array(100).fill(-100));
});

test('measures stereo with one channel inverted at its audible level', async () => {
  const levelsDb = await measureLevelsDb(generateSound(`${SINE}|-${SINE}`));

  expectNear(levelsDb, Array(100).fill(-23), 0.1);
});

test('measures the centre channel of 5.1 at -3 dB', async () => {
  const levelsDb = await measureLevelsDb(generateSound(`0|0|${SINE}|0|0|0`));

  expectNear(levelsDb, Array(100).fill(-26), 0.1);
});

describe('parallel ranges agree with a sequential pass within 0.1 dB', () => {
  // MKV positions a range only to 1 ms, so each window holds whole periods.
  const modulatedSine = '(0.3+0.2*sin(7*t))*sin(2*PI*500*t)';

  test.each([
    ['MP4', {}],
    ['MKV', { fileName: 'recording.mkv', options: '-c:a flac' }],
    ['fragmented MP4', { options: '-movflags frag_keyframe+empty_moov' }],
    ['a container that starts at 100 s', { options: '-output_ts_offset 100' }],
    [
      'video that starts inside the last range',
      { video: `${createTimecodeVideo(5)},trim=start=40` },
    ],
  ])('for %s', async (_, variant) => {
    const sourcePath = generateRecording({
      durationSeconds: 46,
      video: createTimecodeVideo(5),
      audioTracks: [createAudio(modulatedSine, 22050)],
      ...variant,
    });

    const parallelDb = await measureLevelsDb(sourcePath, 3);

    expectNear(parallelDb, await measureLevelsDb(sourcePath, 1), 0.1);
  });
});
