import {
  cutRecording,
  expectDefaultExport,
  expectKeptDuration,
  expectSync,
} from './support/cutRecording';
import {
  createAudio,
  createTimecodeVideo,
  createTones,
  generateRecording,
  TONES,
} from './support/generateMedia';

test('cuts the pauses of a 30 fps, 48 kHz stereo recording', async () => {
  expectDefaultExport(await cutRecording(generateRecording()));
});

test.each([
  [29.97, '30000/1001'],
  [59.94, '60000/1001'],
  [120, '120'],
])('makes the same cuts at %d fps', async (fps, frameRate) => {
  const video = createTimecodeVideo(frameRate);

  expectDefaultExport(await cutRecording(generateRecording({ video })), fps);
});

test.each([8000, 22050, 44100, 96000])(
  'makes the same cuts at %i Hz',
  async sampleRateHz => {
    const audioTracks = [createAudio(`${TONES}|${TONES}`, sampleRateHz)];

    expectDefaultExport(await cutRecording(generateRecording({ audioTracks })));
  },
);

test.each([
  ['mono', TONES],
  ['5.1 with sound only in the centre', `0|0|${TONES}|0|0|0`],
  ['stereo with one channel inverted', `${TONES}|-${TONES}`],
])('makes the same cuts in %s', async (_, expression) => {
  const audioTracks = [createAudio(expression)];

  expectDefaultExport(await cutRecording(generateRecording({ audioTracks })));
});

describe('with 260 cuts at 29.97 fps and 44.1 kHz', () => {
  const TONE_COUNT = 260;
  /** Not a multiple of the frame interval, the window or the AAC packet. */
  const PERIOD_MS = 613;
  let result;

  beforeAll(async () => {
    const tones = createTones({
      firstOnsetSeconds: 0.1,
      periodSeconds: PERIOD_MS / 1000,
      lengthSeconds: 0.1,
    });
    const sourcePath = generateRecording({
      durationSeconds: (TONE_COUNT * PERIOD_MS) / 1000,
      video: createTimecodeVideo('30000/1001'),
      audioTracks: [createAudio(tones, 44100)],
    });
    result = await cutRecording(sourcePath, {
      minSilenceMs: 300,
      paddingMs: 70,
    });
  });

  test('finds every cut', () => {
    const cuts = result.segments.filter(segment => !segment.keep);

    expect(cuts).toHaveLength(TONE_COUNT);
  });

  test('gives both tracks the kept duration', () => {
    expectKeptDuration(result);
  });

  test('stays in sync from the first cut to the last', () => {
    const onsetsMs = Array.from(
      { length: TONE_COUNT },
      (_, index) => 100 + index * PERIOD_MS,
    );

    expectSync(result, { onsetsMs, fps: 29.97 });
  });
});
