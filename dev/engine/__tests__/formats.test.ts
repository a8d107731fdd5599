import { readFileSync } from 'node:fs';

import { renderSource } from './support/createEngine';
import {
  cutRecording,
  expectDefaultExport,
  expectKeptDuration,
  expectNear,
} from './support/cutRecording';
import { decodePixel, probeFile } from './support/decodeMedia';
import { generateRecording } from './support/generateMedia';

const SDR_H264 = {
  codec_name: 'h264',
  pix_fmt: 'yuv420p',
  color_range: 'tv',
  color_space: 'bt709',
  color_transfer: 'bt709',
  color_primaries: 'bt709',
};
const HEVC = '-c:v libx265 -preset ultrafast';
const VP9 = '-c:v libvpx-vp9 -deadline realtime -c:a libopus';
const HDR = `${HEVC} -pix_fmt yuv420p10le -colorspace bt2020nc -color_primaries bt2020`;

test.each([
  ['HEVC', 'recording.mp4', HEVC],
  ['10-bit HDR10', 'recording.mp4', `${HDR} -color_trc smpte2084`],
  ['10-bit HLG', 'recording.mov', `${HDR} -color_trc arib-std-b67`],
  [
    'HDR with only a transfer tag',
    'recording.mp4',
    `${HEVC} -color_trc smpte2084`,
  ],
  ['MOV', 'recording.mov', ''],
  ['MKV', 'recording.mkv', ''],
  ['WebM', 'recording.webm', VP9],
  ['WebM with no duration in the header', 'recording.webm', `${VP9} -live 1`],
  [
    'fragmented MP4',
    'recording.mp4',
    '-g 30 -movflags frag_keyframe+empty_moov+delay_moov',
  ],
])('cuts %s to 8-bit SDR H.264', async (_, fileName, options) => {
  const result = await cutRecording(generateRecording({ fileName, options }));

  expectDefaultExport(result);
  expect(probeFile(result.outputPath).video).toMatchObject(SDR_H264);
});

describe('colour', () => {
  const ORANGE = [176, 96, 48];

  async function renderOrange(size: string, conversion: string, options = '') {
    const sourcePath = generateRecording({
      durationSeconds: 0.5,
      video: `color=0xb06030:s=${size}:r=10,format=gbrp,${conversion}`,
      audioTracks: [],
      options,
    });
    const outputPath = await renderSource(sourcePath, { videoBitrate: 1e6 });
    return decodePixel(outputPath, 8, 8);
  }

  function convertFromRec709(target: string, pixelFormat: string) {
    return `setparams=color_primaries=bt709:color_trc=bt709:colorspace=gbr:range=pc,zscale=${target},format=${pixelFormat}`;
  }

  test.each([
    ['Rec. 709', 'bt709', 'bt709', 'tv'],
    ['BT.601', 'bt709', 'smpte170m', 'tv'],
    ['full-range Rec. 709', 'bt709', 'bt709', 'pc'],
    ['full-range BT.601', 'bt709', 'smpte170m', 'pc'],
    ['Display P3', 'smpte432', 'bt709', 'tv'],
    ['full-range Display P3', 'smpte432', 'bt709', 'pc'],
  ])('of a %s source is preserved', async (_, primaries, matrix, range) => {
    const target = `p=${primaries}:m=${matrix}:r=${range}`;
    const tags = `-color_primaries ${primaries} -colorspace ${matrix} -color_range ${range}`;

    const pixel = await renderOrange(
      '192x108',
      convertFromRec709(target, 'yuv420p'),
      tags,
    );

    expectNear(pixel, ORANGE, 5);
  });

  test.each(['smpte2084', 'arib-std-b67'])(
    'of a midtone in %s HDR survives tone mapping',
    async transfer => {
      const target = `p=bt2020:t=${transfer}:m=bt2020nc:r=limited:npl=203`;
      const conversion = convertFromRec709(target, 'yuv420p10le');

      const pixel = await renderOrange(
        '192x108',
        conversion,
        `${HDR} -color_trc ${transfer}`,
      );

      expectNear(pixel, ORANGE, 12);
    },
  );

  test.each([
    ['1280x720', 'bt709'],
    ['640x480', 'smpte170m'],
  ])('of an untagged %s source is read as %s', async (size, matrix) => {
    const conversion = convertFromRec709(`m=${matrix}:r=limited`, 'yuv420p');
    const removeTags =
      'setparams=colorspace=unknown:color_primaries=unknown:color_trc=unknown';

    const pixel = await renderOrange(size, `${conversion},${removeTags}`);

    expectNear(pixel, ORANGE, 5);
  });
});

test('encodes the audio as 128 kbps AAC, 48 kHz stereo', async () => {
  const sourcePath = generateRecording({
    audioTracks: ['anoisesrc=r=44100:a=0.3:seed=1'],
  });

  const result = await cutRecording(sourcePath);

  const { audio } = probeFile(result.outputPath);
  expect(audio).toMatchObject({
    codec_name: 'aac',
    sample_rate: '48000',
    channels: 2,
  });
  expectNear(Number(audio.bit_rate), 128_000, 8000);
  expectKeptDuration(result);
});

test.each([
  ['a location', 'location=+48.8584+002.2945/', 'loci'],
  ['a title', 'title=Private', 'Private'],
])('carries over no tag with %s', async (_, tag, marker) => {
  const sourcePath = generateRecording({ options: `-metadata ${tag}` });
  expect(readFileSync(sourcePath).includes(marker)).toBe(true);

  const { outputPath } = await cutRecording(sourcePath);

  expect(readFileSync(outputPath).includes(marker)).toBe(false);
  expect(probeFile(outputPath).format.tags).not.toHaveProperty(
    tag.split('=')[0],
  );
});
