import { readFileSync } from 'node:fs';

import {
  cutRecording,
  expectDefaultExport,
  expectKeptDuration,
  expectNear,
} from './support/cutRecording';
import { probeFile } from './support/decodeMedia';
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
const HDR = `${HEVC} -pix_fmt yuv420p10le -vf setparams=colorspace=bt2020nc:color_primaries=bt2020`;

test.each([
  ['HEVC', 'recording.mp4', HEVC],
  ['10-bit HDR10', 'recording.mp4', `${HDR}:color_trc=smpte2084`],
  ['10-bit HLG', 'recording.mov', `${HDR}:color_trc=arib-std-b67`],
  [
    'HDR with only a transfer tag',
    'recording.mp4',
    `${HEVC} -vf setparams=color_trc=smpte2084`,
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
