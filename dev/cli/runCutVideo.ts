import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { CalibrationLevels } from '../../src/domain/calibration';
import type { Aspect } from '../../src/domain/crop';
import { AppError } from '../../src/domain/errors';
import { isSavedExport } from '../../src/domain/exportJob';
import { getSettings } from '../../src/domain/records';
import { createRenderPlan } from '../../src/domain/renderPlan';
import { computeStats, type Segment } from '../../src/domain/segments';
import type { EditSettings } from '../../src/domain/settings';
import { throwIfAborted } from '../../src/services/cancellation';
import type { Services } from '../../src/services/createServices';
import { convertError } from '../engine/convertError';
import { createHeadlessServices } from './createHeadlessServices';

export interface CutVideoOptions {
  sourcePath: string;
  /** Replaced only after a successful export. */
  outputPath?: string;
  aspect: Aspect;
  settings: Partial<EditSettings>;
}

export interface CutVideoReport {
  durationMs: number;
  calibration: Omit<CalibrationLevels, 'sampledMs'>;
  thresholdDb: number;
  segments: Segment[];
  keptMs: number;
  estimatedBytes: number;
  /** `render` is 0 without an `outputPath`. */
  timingsMs: { analysis: number; render: number };
}

export async function runCutVideo(
  options: CutVideoOptions,
  signal: AbortSignal = new AbortController().signal,
): Promise<CutVideoReport> {
  const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'lullcut-'));
  try {
    const services = await createHeadlessServices(rootDirectory, [
      options.sourcePath,
    ]);
    return await driveServices(services, options, signal);
  } finally {
    await fs.rm(rootDirectory, { recursive: true, force: true });
  }
}

async function driveServices(
  services: Services,
  { outputPath, aspect, settings }: CutVideoOptions,
  signal: AbortSignal,
): Promise<CutVideoReport> {
  const { analysis, imports, storage } = services;
  const project = await imports.importVideo();
  if (!project) {
    throw new AppError('IMPORT_FAILED', 'The picker returned no video');
  }
  throwIfAborted(signal);
  signal.addEventListener('abort', () => {
    analysis.cancelAnalysis(project.id);
    services.exports.cancelExport(project.id);
  });

  const analysisMs = await measureElapsedMs(async () => {
    await analysis.removeSilence(project.id);
    // After calibration, so that a given threshold replaces the suggestion.
    await analysis.updateSettings(project.id, settings);
  });
  const segments = await analysis.loadSegments(project.id);
  const { keptMs } = computeStats(segments);
  if (keptMs === 0) {
    throw new AppError('NOTHING_KEPT', 'Every window is below the threshold');
  }

  throwIfAborted(signal);
  const renderMs = outputPath
    ? await measureElapsedMs(() =>
        exportProject(services, project.id, aspect, outputPath),
      )
    : 0;

  const records = storage.state.getState();
  const { noiseFloorDb, actionLevelDb, suggestedDb } = records.calibrations[0];
  return {
    durationMs: project.durationMs,
    calibration: { noiseFloorDb, actionLevelDb, suggestedDb },
    thresholdDb: getSettings(records, project.id).thresholdDb,
    segments,
    keptMs,
    estimatedBytes: createRenderPlan(project, aspect, keptMs).estimatedBytes,
    timingsMs: { analysis: analysisMs, render: renderMs },
  };
}

async function exportProject(
  services: Services,
  projectId: string,
  aspect: Aspect,
  outputPath: string,
): Promise<void> {
  const job = await services.exports.startExport(projectId, aspect);
  if (!isSavedExport(job)) {
    throw new AppError(
      job.errorCode ?? 'CANCELLED',
      `The export job's state is ${job.state}`,
    );
  }
  try {
    await fs.mkdir(path.dirname(outputPath), { recursive: true });
    await fs.copyFile(new URL(job.outputUri), outputPath);
  } catch (error) {
    throw convertError(error, 'SAVE_FAILED');
  }
}

async function measureElapsedMs(action: () => Promise<void>): Promise<number> {
  const startMs = performance.now();
  await action();
  return Math.round(performance.now() - startMs);
}
