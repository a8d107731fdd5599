import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { FfmpegSilenceEngine } from '../../../engine/FfmpegSilenceEngine';
import { NodeFileSystem } from '../../../engine/NodeFileSystem';
import { getFileUri } from '../../protocol';
import { createPreviewApp } from '../createPreviewApp';

const SAMPLE_URI = '/samples/night-circuit.mp4';

let testDirectory;
let rootDirectory;
let outsidePath;
let engine;
let server;

beforeEach(async () => {
  testDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lullcut-preview-'));
  rootDirectory = path.join(testDirectory, 'root');
  // Shares the prefix of rootDirectory, which a plain prefix check would accept.
  outsidePath = path.join(testDirectory, 'root.txt');
  const directories = {
    temporaryDirectory: path.join(rootDirectory, 'tmp'),
    galleryDirectory: path.join(rootDirectory, 'Movies', 'Lullcut'),
  };
  fs.mkdirSync(directories.temporaryDirectory, { recursive: true });
  fs.writeFileSync(outsidePath, 'outside');
  fs.writeFileSync(path.join(rootDirectory, 'inside.mp4'), 'inside');
  engine = new FfmpegSilenceEngine({ hostExecutablePath: '', ...directories });
  server = createPreviewApp({
    rootDirectory,
    ...directories,
    engine,
    fileSystem: new NodeFileSystem(rootDirectory),
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  fs.rmSync(testDirectory, { recursive: true });
});

/** Unlike `fetch`, sends the Host header and `..` segments as given. */
function startRequest(url, { headers = {}, body }) {
  return http
    .request({
      host: '127.0.0.1',
      port: server.address().port,
      path: url,
      method: body === undefined ? 'GET' : 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
    })
    .end(body);
}

async function sendRequest(url, options = {}) {
  const [response] = await once(startRequest(url, options), 'response');
  const text = Buffer.concat(await response.toArray()).toString();
  return { status: response.statusCode, headers: response.headers, text };
}

async function callMethod(name, ...args) {
  const body = JSON.stringify(args);
  return JSON.parse((await sendRequest(`/api/${name}`, { body })).text);
}

describe('origin', () => {
  test('accepts its own origin', async () => {
    const headers = { Origin: `http://127.0.0.1:${server.address().port}` };

    expect((await sendRequest('/api/config', { headers })).status).toBe(200);
  });

  test('refuses another host name', async () => {
    const headers = { Host: `other.invalid:${server.address().port}` };

    expect((await sendRequest('/api/config', { headers })).status).toBe(403);
  });

  test.each(['http://other.invalid', 'http://127.0.0.1:1', 'null'])(
    'refuses the origin %s',
    async origin => {
      const response = await sendRequest('/api/file-system/deleteFile', {
        headers: { Origin: origin },
        body: '["/inside.mp4"]',
      });

      expect(response.status).toBe(403);
      expect(fs.existsSync(path.join(rootDirectory, 'inside.mp4'))).toBe(true);
    },
  );

  test('forbids other sites to embed a file', async () => {
    const { headers } = await sendRequest('/files/inside.mp4');

    expect(headers['cross-origin-resource-policy']).toBe('same-origin');
  });
});

describe('data directory', () => {
  const job = { jobId: 'job', uri: SAMPLE_URI, durationMs: 1000 };

  test.each([
    ['file-system/readFileAsBase64', ['/../root.txt']],
    ['file-system/deleteFile', ['../root.txt']],
    ['file-system/listFiles', ['/..']],
    ['file-system/moveFile', ['/inside.mp4', '/../root.txt']],
    ['engine/probeVideo', ['/files/%2E%2E/root.txt']],
    ['engine/probeVideo', ['/samples/../tsconfig.json']],
    ['engine/measureLoudness', [{ ...job, outputPath: '/../root.txt' }]],
    ['engine/saveToGallery', ['/inside.mp4', '../../../escaped.mp4']],
  ])('refuses %s with %j', async (name, args) => {
    const { error } = await callMethod(name, ...args);

    expect(error.code).toBe('INVALID_ARGUMENT');
    expect(fs.readFileSync(outsidePath, 'utf8')).toBe('outside');
  });

  test('refuses a file URI', async () => {
    const uri = `file://${outsidePath}`;

    const { error } = await callMethod('engine/isUriReadable', uri);

    expect(error.code).toBe('INVALID_ARGUMENT');
  });

  test('serves no file from outside', async () => {
    expect((await sendRequest('/files/../root.txt')).status).toBe(404);
  });

  test('stores an upload inside, whatever its name', async () => {
    const { text } = await sendRequest('/api/uploads?fileName=../../a.mp4', {
      body: 'video',
    });

    const { result } = JSON.parse(text);
    expect(result).toMatch(/^\/tmp\/[\w-]+\.mp4$/);
    expect((await sendRequest(getFileUri(result))).text).toBe('video');
  });
});

describe('media', () => {
  test.each([SAMPLE_URI, '/files/inside.mp4'])(
    'serves a byte range of %s',
    async uri => {
      const headers = { Range: 'bytes=1-3' };

      const response = await sendRequest(uri, { headers });

      expect(response.status).toBe(206);
      expect(response.headers['content-length']).toBe('3');
    },
  );

  test('returns a gallery URI that loads, for a name with URL syntax', async () => {
    const { result } = await callMethod(
      'engine/saveToGallery',
      '/inside.mp4',
      '-100% "run" #2? 実況.mp4',
    );

    expect(result.uri).toMatch(/^\/files\/Movies\/Lullcut\//);
    expect((await sendRequest(result.uri)).text).toBe('inside');
  });

  test("passes on the engine's error code", async () => {
    const { error } = await callMethod('engine/probeVideo', '/files/gone.mp4');

    expect(error.code).toBe('SOURCE_MISSING');
  });

  test('cancels a job when its page disconnects', async () => {
    const job = {
      jobId: 'a',
      uri: SAMPLE_URI,
      durationMs: 1,
      outputPath: '/a',
    };
    const request = startRequest('/api/engine/measureLoudness', {
      body: JSON.stringify([job]),
    }).on('error', () => {});
    engine.measureLoudness = () => new Promise(() => request.destroy());

    const cancelledJobId = await new Promise(resolve => {
      engine.cancelJob = resolve;
    });

    expect(cancelledJobId).toBe('a');
  });
});
