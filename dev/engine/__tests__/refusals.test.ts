import { readdirSync, writeFileSync } from 'node:fs';

import { createHeadlessServices } from '../../cli/createHeadlessServices';
import {
  cutRecording,
  expectKeptDuration,
  expectNear,
} from './support/cutRecording';
import {
  createAudio,
  createFile,
  editFile,
  generateFile,
  generateRecording,
  truncateFile,
} from './support/generateMedia';
import {
  createTemporaryDirectory,
  createTemporaryPath,
} from './support/temporaryFiles';

const SINE_INPUT = ['-f', 'lavfi', '-i', 'sine=d=1'];
const PICTURE_INPUT = ['-f', 'lavfi', '-i', 'color=s=64x64:d=0.04'];
const INDEX_FIRST = { options: '-movflags faststart' };

function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

test.each([
  ['a missing file', 'SOURCE_MISSING', () => createTemporaryPath('a.mp4')],
  ['an empty file', 'SOURCE_EMPTY', () => createFile('a.mp4', '')],
  ['text', 'UNSUPPORTED_SOURCE', () => createFile('a.mp4', 'Not a video')],
  ['a photo', 'UNSUPPORTED_SOURCE', () => generateFile('a.png', PICTURE_INPUT)],
  [
    'an HLS playlist of a local video',
    'UNSUPPORTED_SOURCE',
    () =>
      createFile(
        'a.m3u8',
        `#EXTM3U\n#EXT-X-TARGETDURATION:8\n#EXTINF:7.5,\n${generateRecording({ fileName: 'a.ts' })}\n#EXT-X-ENDLIST\n`,
      ),
  ],
  [
    'a concat script of a local video',
    'UNSUPPORTED_SOURCE',
    () => {
      const scriptPath = `${generateRecording({ fileName: 'a.mov' })}.mp4`;
      writeFileSync(scriptPath, 'ffconcat version 1.0\nfile a.mov\n');
      return scriptPath;
    },
  ],
  [
    'video in an unknown codec',
    'UNSUPPORTED_SOURCE',
    () =>
      editFile(generateRecording({ fileName: 'a.mkv' }), bytes => {
        bytes.write('V_OTHER', bytes.indexOf('V_MPEG4'));
        return bytes;
      }),
  ],
  ['audio only', 'NO_VIDEO', () => generateFile('a.m4a', SINE_INPUT)],
  [
    'audio with cover art',
    'NO_VIDEO',
    // prettier-ignore
    () => generateFile('a.m4a', [
      ...SINE_INPUT, ...PICTURE_INPUT, '-map', '0', '-map', '1',
      '-c:v', 'png', '-disposition:v', 'attached_pic',
    ]),
  ],
  [
    'an MP4 that lost its index',
    'SOURCE_DAMAGED',
    () => truncateFile(generateRecording(), 0.5),
  ],
  [
    'an MP4 truncated inside its index',
    'SOURCE_DAMAGED',
    () => truncateFile(generateRecording(INDEX_FIRST), 0.02),
  ],
  [
    'an MP4 that lost half of its media',
    'SOURCE_DAMAGED',
    () => truncateFile(generateRecording(INDEX_FIRST), 0.5),
  ],
  [
    'a one-second MP4 that lost part of its media',
    'SOURCE_DAMAGED',
    () =>
      truncateFile(
        generateRecording({ ...INDEX_FIRST, durationSeconds: 1 }),
        0.8,
      ),
  ],
  [
    'a truncated MKV',
    'SOURCE_DAMAGED',
    () => truncateFile(generateRecording({ fileName: 'a.mkv' }), 0.5),
  ],
  [
    'a video of 60 minutes and one second',
    'SOURCE_TOO_LONG',
    () =>
      generateRecording({
        durationSeconds: 3601,
        video: 'color=s=32x32:r=1',
        audioTracks: [],
      }),
  ],
])('refuses %s with %s, leaving nothing', async (_, code, createSource) => {
  const rootDirectory = createTemporaryDirectory();
  const { imports, storage } = await createHeadlessServices(rootDirectory, [
    createSource(),
  ]);

  await expect(imports.importVideo()).rejects.toMatchObject({ code });

  expect(storage.state.getState().projects).toEqual([]);
  expect(listFiles(rootDirectory)).toEqual([]);
});

test.each([
  ['no audio', 'NO_AUDIO', []],
  ['only silence', 'NOTHING_KEPT', [createAudio('0')]],
])('imports a video with %s, then reports %s', async (_, code, audioTracks) => {
  const sourcePath = generateRecording({ audioTracks });
  const { imports } = await createHeadlessServices(createTemporaryDirectory(), [
    sourcePath,
  ]);

  expect(await imports.importVideo()).toMatchObject({ status: 'imported' });
  await expect(cutRecording(sourcePath)).rejects.toMatchObject({ code });
});

test('does not cut the undecodable half of a file as silence', async () => {
  const sourcePath = editFile(generateRecording(INDEX_FIRST), bytes =>
    bytes.fill(0, Math.floor(bytes.length / 2)),
  );

  await expect(cutRecording(sourcePath)).rejects.toMatchObject({
    code: 'DECODE_FAILED',
  });
});

test('imports an interrupted recording that declares no duration', async () => {
  const recordingPath = generateRecording({
    fileName: 'a.mkv',
    options: '-live 1',
  });
  const { imports } = await createHeadlessServices(createTemporaryDirectory(), [
    truncateFile(recordingPath, 0.5),
  ]);

  const { durationMs } = await imports.importVideo();

  expectNear(durationMs, 3750, 1000);
});

test('exports a recording with a few corrupt packets', async () => {
  const sourcePath = editFile(generateRecording(INDEX_FIRST), bytes => {
    const offset = Math.floor(bytes.length / 2);
    return bytes.fill(0, offset, offset + 1000);
  });

  expectKeptDuration(await cutRecording(sourcePath));
});
