import { createExportJob } from '../exportJob';
import { createLoudness, WINDOW_MS } from '../loudness';

export const PROJECT_ID = '11111111-1111-4111-8111-111111111111';
const JOB_ID = '22222222-2222-4222-8222-222222222222';
const CREATED_AT = '2026-03-01T10:00:00.000Z';

export const LOUD_DB = -20;
export const SILENT_DB = -70;

export const SOURCE = {
  durationMs: 120_000,
  width: 1920,
  height: 1080,
  fps: 60,
  hasAudio: true,
  videoBitrate: 10_000_000,
  videoCodec: 'h264',
};

export const SETTINGS = {
  thresholdDb: -40,
  minSilenceMs: 400,
  paddingMs: 150,
  fadeMs: 10,
  forcedKeepRanges: [],
};

/** Each run is `[levelDb, durationMs]`. Only the last may end mid-window. */
export function buildLoudness(...runs) {
  const levelsDb = runs.flatMap(([levelDb, durationMs]) =>
    Array(Math.ceil(durationMs / WINDOW_MS)).fill(levelDb),
  );
  const totalMs = runs.reduce((sum, [, durationMs]) => sum + durationMs, 0);
  return createLoudness(Float32Array.from(levelsDb), totalMs);
}

export function buildRanges(...pairs) {
  return pairs.map(([startMs, endMs]) => ({ startMs, endMs }));
}

export function buildProject(overrides = {}) {
  return {
    ...SOURCE,
    id: PROJECT_ID,
    name: 'Boss fight',
    sourceUri: 'content://media/1',
    thumbnailUri: null,
    status: 'ready',
    editSummary: { keptMs: 80_000, cutCount: 1, cuts: [] },
    editRevision: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildJob(overrides = {}) {
  return {
    ...createExportJob(JOB_ID, buildProject(), 'landscape_16_9', CREATED_AT),
    ...overrides,
  };
}
