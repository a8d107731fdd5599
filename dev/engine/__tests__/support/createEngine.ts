import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { createRenderPlan } from '../../../../src/domain/renderPlan';
import { buildHostExecutable } from '../../buildHostExecutable';
import { FfmpegSilenceEngine } from '../../FfmpegSilenceEngine';
import {
  createTemporaryDirectory,
  createTemporaryPath,
} from './temporaryFiles';

export function getUri(filePath: string) {
  return pathToFileURL(filePath).href;
}

export async function createEngine(options = {}) {
  return new FfmpegSilenceEngine({
    hostExecutablePath: await buildHostExecutable(),
    temporaryDirectory: createTemporaryDirectory(),
    galleryDirectory: createTemporaryDirectory(),
    ...options,
  });
}

export async function createLoudnessRequest(engine, sourcePath: string) {
  const uri = getUri(sourcePath);
  const { durationMs } = await engine.probeVideo(uri);
  const outputPath = createTemporaryPath('loudness.f32');
  return { jobId: 'loudness', uri, durationMs, outputPath };
}

/** The request keeps the whole source. */
export async function createRenderRequest(engine, sourcePath: string) {
  const uri = getUri(sourcePath);
  const probe = await engine.probeVideo(uri);
  const plan = createRenderPlan(probe, 'landscape_16_9', probe.durationMs);
  return {
    jobId: 'render',
    uri,
    segments: [{ startMs: 0, endMs: probe.durationMs, keep: true }],
    fadeMs: 10,
    crop: plan.crop,
    fps: probe.fps,
    videoBitrate: plan.videoBitrate,
    outputPath: createTemporaryPath('render.mp4'),
  };
}

export async function measureLevelsDb(sourcePath: string, workerCount = 1) {
  const engine = await createEngine({ workerCount });
  const request = await createLoudnessRequest(engine, sourcePath);
  await engine.measureLoudness(request);
  const bytes = new Uint8Array(readFileSync(request.outputPath));
  return [...new Float32Array(bytes.buffer)];
}

/** Resolves with the export's path. */
export async function renderSource(sourcePath: string, requestChanges = {}) {
  const engine = await createEngine();
  const request = await createRenderRequest(engine, sourcePath);
  await engine.renderVideo({ ...request, ...requestChanges });
  return request.outputPath;
}
