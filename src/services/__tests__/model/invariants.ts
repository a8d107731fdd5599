import { createSyntheticLevels } from '../../../../dev/fakes/syntheticLoudness';
import { isJobUnfinished } from '../../../domain/exportJob';
import { createLoudness } from '../../../domain/loudness';
import { createEditSummary } from '../../../domain/project';
import {
  segmentSchema,
  computeSegments,
  computeStats,
} from '../../../domain/segments';
import { RECORD_KEYS, RECORD_SCHEMAS } from '../../storage/recordSchemas';
import { parseStoredValue } from '../../storage/storedValue';
import {
  getRecords,
  getStoredSettings,
  listPaths,
  LOUDNESS,
  RENDERS,
  SOURCES,
} from '../harness';

function readStoredValue(app, key, schema) {
  return parseStoredValue(app.keyValueStore.values.get(key) ?? null, schema);
}

export function expectValidRecords(app) {
  const damagedKeys = RECORD_KEYS.filter(
    key => readStoredValue(app, key, RECORD_SCHEMAS[key]).isDamaged,
  );
  expect(damagedKeys).toEqual([]);
}

export function expectAtMostOneExport(app) {
  const { exportJobs, projects } = getRecords(app);
  const runningIds = exportJobs
    .filter(isJobUnfinished)
    .map(job => job.projectId);
  const exportingIds = projects
    .filter(({ status }) => status === 'exporting')
    .map(({ id }) => id);
  expect(runningIds.length).toBeLessThanOrEqual(1);
  expect(exportingIds).toEqual(runningIds);
}

export function expectNoStuckProject(app) {
  const statuses = getRecords(app).projects.map(({ status }) => status);
  expect(statuses).not.toContain('analyzing');
  expect(statuses).not.toContain('exporting');
}

export function expectSegmentsToMatchSettings(app) {
  for (const { id, durationMs, editSummary } of getRecords(app).projects) {
    if (editSummary) {
      const levelsDb = createSyntheticLevels('pauses', durationMs);
      const segments = computeSegments(
        createLoudness(levelsDb, durationMs),
        getStoredSettings(app, id),
      );
      expect(
        readStoredValue(app, `segments/${id}`, segmentSchema).items,
      ).toEqual(segments);
      expect(editSummary).toEqual(createEditSummary(segments, durationMs));
    }
  }
}

/** Covers the jobs that this instance rendered and saved. */
export function expectJobsToMatchRenders(app) {
  const { exportJobs, projects } = getRecords(app);
  for (const { outputPath, segments } of app.engine.renderRequests) {
    const job = exportJobs.find(
      ({ id, state }) => state === 'done' && outputPath.includes(id),
    );
    const project = projects.find(({ id }) => id === job?.projectId);
    if (project) {
      expect(job.outputDurationMs).toBe(computeStats(segments).keptMs);
      if (job.editRevision === project.editRevision) {
        expect(createEditSummary(segments, project.durationMs)).toEqual(
          project.editSummary,
        );
      }
    }
  }
}

export function expectNoLeakedFile(app) {
  const { exportJobs, loudnessCaches, projects } = getRecords(app);
  const referencedPaths = [
    ...projects.map(({ sourceUri }) => `/data/${sourceUri}`),
    ...projects.map(({ thumbnailUri }) => `/data/${thumbnailUri}`),
    ...loudnessCaches.map(({ fileUri }) => `/cache/${fileUri}`),
    ...exportJobs
      .filter(({ state, progress }) => state === 'failed' && progress === 1)
      .map(({ id }) => `${RENDERS}/${id}.mp4`),
  ];
  const paths = [
    SOURCES,
    RENDERS,
    LOUDNESS,
    '/data/thumbnails',
    '/tmp',
  ].flatMap(directory => listPaths(app, directory));
  expect(paths.filter(path => !referencedPaths.includes(path))).toEqual([]);
}

export function expectNoRecordWithoutProject(app) {
  const { projects, settings, calibrations, loudnessCaches, exportJobs } =
    getRecords(app);
  const projectIds = projects.map(({ id }) => id);
  const records = [
    ...settings,
    ...calibrations,
    ...loudnessCaches,
    ...exportJobs,
  ];
  expect(
    records.filter(({ projectId }) => !projectIds.includes(projectId)),
  ).toEqual([]);
}

export function expectSourceCopiesToExist(app) {
  const expectedPaths = getRecords(app)
    .projects.filter(({ sourceUri }) => sourceUri.startsWith('sources/'))
    .map(({ sourceUri }) => `/data/${sourceUri}`);
  expect(listPaths(app, SOURCES)).toEqual(
    expect.arrayContaining(expectedPaths),
  );
}
