import { readFileSync } from 'node:fs';
import { createFakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import { RECORD_KEYS } from '../storage/recordSchemas';
import storedValues from './fixtures/version1/values.json';
import { getRecords, launchApp, listPaths } from './harness';

// The fixture is what installed apps hold. Never edit it: add a version.

const project = storedValues.projects.records[2];
const failedJob = storedValues.exportJobs.records[1];
const [loudnessCache] = storedValues.loudnessCaches.records;
const { records: segments } = storedValues[`segments/${project.id}`];

const MEDIA_BYTES = new Uint8Array(1);
const STORED_FILES = {
  [`/data/${project.sourceUri}`]: MEDIA_BYTES,
  [`/data/${project.thumbnailUri}`]: MEDIA_BYTES,
  [`/data/renders/${failedJob.id}.mp4`]: MEDIA_BYTES,
  [`/cache/${loudnessCache.fileUri}`]: readFileSync(
    `${__dirname}/fixtures/version1/loudness.f32`,
  ),
};

describe('stored format version 1', () => {
  let app;

  beforeEach(async () => {
    const dependencies = createFakeDependencies();
    for (const [key, value] of Object.entries(storedValues)) {
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      dependencies.keyValueStore.values.set(key, text);
    }
    for (const [path, bytes] of Object.entries(STORED_FILES)) {
      dependencies.fileSystem.files.set(path, bytes);
    }
    app = await launchApp(dependencies);
  });

  it.each(RECORD_KEYS)('loads every record of %s', key => {
    expect(getRecords(app)[key]).toEqual(storedValues[key].records);
  });

  it('loads the segments', async () => {
    expect(await app.storage.readSegments(project.id)).toEqual(segments);
  });

  it('keeps every key and file at launch', () => {
    expect([...app.keyValueStore.values.keys()]).toEqual(
      Object.keys(storedValues),
    );
    expect(listPaths(app)).toEqual(Object.keys(STORED_FILES));
  });

  it('reproduces the segments from the loudness file', async () => {
    await app.analysis.removeSilence(project.id);
    expect(await app.analysis.loadSegments(project.id)).toEqual(segments);
    expect(app.engine.loudnessRequests).toEqual([]);
  });

  it('saves the file kept for a retry', async () => {
    expect((await app.exports.retryExport(project.id)).state).toBe('done');
    expect(app.engine.renderRequests).toEqual([]);
  });
});
