import {
  copyFileSync,
  existsSync,
  readFileSync,
  rmSync,
  truncateSync,
} from 'node:fs';

import {
  createEngine,
  createLoudnessRequest,
  createRenderRequest,
  getUri,
} from './support/createEngine';
import { expectNear } from './support/cutRecording';
import { decodePixel, probeFile } from './support/decodeMedia';
import {
  createFile,
  createTimecodeVideo,
  generateRecording,
  getSamplePath,
} from './support/generateMedia';
import { createTemporaryPath } from './support/temporaryFiles';

let engine;

beforeEach(async () => {
  engine = await createEngine();
});

describe('probeVideo', () => {
  test('reports the properties of a sample', async () => {
    const uri = getUri(getSamplePath('canyon-time-trial'));

    expect(await engine.probeVideo(uri)).toEqual({
      durationMs: 20_010,
      width: 1280,
      height: 720,
      fps: 30,
      hasAudio: true,
      videoBitrate: expect.closeTo(412_871, -4),
      videoCodec: 'h264',
    });
  });

  test('reads a file again after it was replaced', async () => {
    const sourcePath = generateRecording();
    await engine.probeVideo(getUri(sourcePath));
    copyFileSync(generateRecording({ audioTracks: [] }), sourcePath);

    const probe = await engine.probeVideo(getUri(sourcePath));

    expect(probe.hasAudio).toBe(false);
  });

  test('reports the nominal rate of a variable frame rate', async () => {
    const video = `${createTimecodeVideo(60)},select='not(between(t,1,6))'`;

    const probe = await engine.probeVideo(getUri(generateRecording({ video })));

    expect(probe.fps).toBe(60);
  });
});

describe('extractThumbnail', () => {
  const WHITE_AFTER_OVERLAY =
    "color=white:s=64x36,drawbox=c=black:t=fill:enable='lt(t,0.3)'";

  test.each([
    ['a moving picture', WHITE_AFTER_OVERLAY],
    ['a static screen', `${WHITE_AFTER_OVERLAY},select='lt(t,0.4)+gt(t,7)'`],
    ['video that has ended', `${WHITE_AFTER_OVERLAY},trim=end=0.4`],
  ])('shows the frame on display a tenth into %s', async (_, video) => {
    const uri = getUri(generateRecording({ video }));

    const thumbnailPath = await engine.extractThumbnail(uri);

    expect(probeFile(thumbnailPath).video.codec_name).toBe('mjpeg');
    expectNear(decodePixel(thumbnailPath, 8, 8), [255, 255, 255], 5);
  });
});

describe.each([
  ['measureLoudness', createLoudnessRequest],
  ['renderVideo', createRenderRequest],
])('%s', (method, createRequest) => {
  test('reports progress with its jobId', async () => {
    const request = await createRequest(engine, generateRecording());
    const events = [];
    engine.onProgress(event => events.push(event));

    await engine[method](request);

    expect(events.at(-1).jobId).toBe(request.jobId);
    expect(events.at(-1).progress).toBeGreaterThan(0);
    expect(events.at(-1).progress).toBeLessThanOrEqual(1);
  });

  test('rejects with CANCELLED when cancelled at once', async () => {
    const request = await createRequest(engine, generateRecording());

    const job = engine[method](request);
    await engine.cancelJob(request.jobId);

    await expect(job).rejects.toMatchObject({ code: 'CANCELLED' });
  });

  test('deletes its output when cancelled midway', async () => {
    const request = await createRequest(engine, getSamplePath('night-circuit'));
    engine.onProgress(({ jobId }) => engine.cancelJob(jobId));

    await expect(engine[method](request)).rejects.toMatchObject({
      code: 'CANCELLED',
    });

    expect(existsSync(request.outputPath)).toBe(false);
  });

  test('rejects with SOURCE_MISSING once the source is deleted', async () => {
    const sourcePath = generateRecording();
    const request = await createRequest(engine, sourcePath);
    rmSync(sourcePath);

    await expect(engine[method](request)).rejects.toMatchObject({
      code: 'SOURCE_MISSING',
    });
  });
});

describe('renderVideo', () => {
  test('refuses a source that was truncated after its import', async () => {
    const sourcePath = generateRecording({ options: '-movflags faststart' });
    const request = await createRenderRequest(engine, sourcePath);
    truncateSync(sourcePath, 20_000);

    await expect(engine.renderVideo(request)).rejects.toMatchObject({
      code: 'SOURCE_DAMAGED',
    });
  });

  test('refuses segments that do not start at zero', async () => {
    const request = await createRenderRequest(engine, generateRecording());
    const segments = [{ startMs: 100, endMs: 7500, keep: true }];

    await expect(
      engine.renderVideo({ ...request, segments }),
    ).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' });
  });

  test('rejects with RENDER_FAILED if the encoder fails', async () => {
    const request = await createRenderRequest(engine, generateRecording());
    const outputPath = createTemporaryPath('missing/render.mp4');

    await expect(
      engine.renderVideo({ ...request, outputPath }),
    ).rejects.toMatchObject({ code: 'RENDER_FAILED' });
  });
});

describe('the gallery', () => {
  test('does not replace an item with the same name', async () => {
    const first = await engine.saveToGallery(createFile('a', '1'), 'a.mp4');
    const second = await engine.saveToGallery(createFile('a', '2'), 'a.mp4');

    expect(readFileSync(new URL(first.uri), 'utf8')).toBe('1');
    expect(readFileSync(new URL(second.uri), 'utf8')).toBe('2');
  });

  test('rejects sharing a deleted item with EXPORT_MISSING', async () => {
    const { uri } = await engine.saveToGallery(createFile('a', '1'), 'a.mp4');
    rmSync(new URL(uri));

    await expect(engine.prepareShareUri(uri)).rejects.toMatchObject({
      code: 'EXPORT_MISSING',
    });
  });
});
