import { renderSource } from './support/createEngine';
import {
  cutRecording,
  expectCuts,
  expectDefaultExport,
  expectKeptDuration,
  expectNear,
  expectSync,
} from './support/cutRecording';
import {
  decodeLeftChannel,
  decodeTimecodes,
  findOnsetsMs,
  probeFile,
} from './support/decodeMedia';
import {
  createAudio,
  createTimecodeVideo,
  generateFile,
  generateRecording,
} from './support/generateMedia';

describe.each(['mp4', 'mkv'])('in %s', extension => {
  const fileName = `recording.${extension}`;
  // MKV has no edit list, so AAC priming would shift the whole timeline.
  const options = extension === 'mkv' ? '-c:a flac' : '';

  function cutVariant(variant) {
    return cutRecording(generateRecording({ fileName, options, ...variant }));
  }

  test('positions audio that starts 0.5 s late', async () => {
    const audioTracks = [`${createAudio()},atrim=start=0.5`];

    expectDefaultExport(await cutVariant({ audioTracks }));
  });

  test('reads a gap in the audio as silence', async () => {
    const audioTracks = [`${createAudio()},aselect='not(between(t,2.5,4.5))'`];

    const result = await cutVariant({ audioTracks });

    expectCuts(result, [
      [150, 850],
      [1850, 5450],
      [6450, 7350],
    ]);
    expectKeptDuration(result);
    expectSync(result, { onsetsMs: [1000, 5600] });
  });

  test('reads the time after an early audio end as silence', async () => {
    const audioTracks = [`${createAudio()},atrim=end=4.5`];

    const result = await cutVariant({ audioTracks });

    expectCuts(result, [
      [150, 850],
      [1850, 3150],
      [4150, 7350],
    ]);
    expectKeptDuration(result);
    expectSync(result, { onsetsMs: [1000, 3300] });
  });

  test('positions video that starts 0.5 s late', async () => {
    const video = `${createTimecodeVideo()},trim=start=0.5`;

    expectDefaultExport(await cutVariant({ video }));
  });

  test('measures time from the start of a container that starts at 10 s', async () => {
    // A lossless codec has no priming that would start before the video.
    const sourcePath = generateRecording({
      fileName,
      options: '-c:a alac -output_ts_offset 10',
    });

    expectDefaultExport(await cutRecording(sourcePath));
  });
});

test('honours an edit list that hides the start of the media', async () => {
  // prettier-ignore
  const sourcePath = generateFile('trimmed.mp4', [
    '-ss', '2', '-i', generateRecording(), '-c', 'copy',
  ]);

  const result = await cutRecording(sourcePath);

  expectCuts(result, [
    [150, 1150],
    [2150, 3450],
    [4450, 5350],
  ]);
  expectKeptDuration(result);
  expectSync(result, { onsetsMs: [3300, 5600] });
});

describe('with no new frame from 2 s to 12 s, and after 13 s', () => {
  let result;
  let frames;

  beforeAll(async () => {
    const video = `${createTimecodeVideo()},select='lte(n,60)+between(n,360,390)+gte(t,23)'`;
    result = await cutRecording(
      generateRecording({ video, durationSeconds: 23 }),
    );
    frames = decodeTimecodes(result.outputPath);
  });

  test('shows, at each tone, the picture on display in the source', () => {
    const onsetsMs = findOnsetsMs(decodeLeftChannel(result.outputPath));

    const pictureTimesMs = onsetsMs.map(
      onsetMs => frames.findLast(frame => frame.outputMs <= onsetMs).sourceMs,
    );

    expectNear(
      pictureTimesMs,
      [1000, 2000, 2000, 2000, 2000, 12500, 13000, 13000, 13000, 13000],
      1,
    );
  });

  test('repeats no frame', () => {
    const sourceTimesMs = frames.map(frame => frame.sourceMs);

    expect(sourceTimesMs).toEqual([...new Set(sourceTimesMs)]);
  });

  test('holds the last picture until the kept duration', () => {
    expectKeptDuration(result);
  });
});

test.each([
  ['without', 0],
  ['with', 2],
])(
  'keeps the 10 s last frame of a silent video %s B-frames',
  async (_, bFrameCount) => {
    const extendLastFrame =
      "pts=PTS:dts=DTS:duration='if(eq(N\\,30)\\,10/TB\\,DURATION)'";
    const sourcePath = generateRecording({
      durationSeconds: 1.02,
      audioTracks: [],
      options: `-bf ${bFrameCount} -enc_time_base 1:90000 -bsf:v setts=${extendLastFrame}`,
    });
    expectNear(probeFile(sourcePath).video.duration * 1000, 11000, 100);

    const { video } = probeFile(await renderSource(sourcePath));

    expectNear(video.duration * 1000, 11000, 100);
  },
);
