import {
  expectRejection,
  exportProject,
  getRecords,
  getStoredSettings,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  relaunchApp,
  SOURCES,
} from './harness';

let app;
let firstId;
let secondId;

beforeEach(async () => {
  app = await launchApp();
  app.picker.outcome = 'copy';
  firstId = await importAndAnalyzeProject(app);
  secondId = await importProject(app);
});

function listProjectIds() {
  return getRecords(app).projects.map(({ id }) => id);
}

function listBackups(key) {
  return [...app.keyValueStore.values]
    .filter(([otherKey]) => otherKey.startsWith(`backup/${key}/`))
    .map(([, text]) => text);
}

/** Relaunches with the stored text of `key` changed, and returns that text. */
async function damageValue(key, changeText) {
  const damagedText = changeText(app.keyValueStore.values.get(key));
  app.keyValueStore.values.set(key, damagedText);
  app = await relaunchApp(app);
  app.picker.outcome = 'copy';
  return damagedText;
}

function truncateText(text) {
  return text.slice(0, -10);
}

describe('a failed read of the projects', () => {
  beforeEach(async () => {
    app = await relaunchApp(app, ['projects']);
  });

  it('shows no project', () => {
    expect(listProjectIds()).toEqual([]);
  });

  it('deletes no source copy', () => {
    expect(listPaths(app, SOURCES)).toHaveLength(2);
  });

  it('is repeated before a write', async () => {
    app.keyValueStore.unreadableKeys.clear();
    const thirdId = await importProject(app);
    app = await relaunchApp(app);
    expect(listProjectIds()).toEqual([thirdId, secondId, firstId]);
  });

  it('refuses a write for as long as it fails', async () => {
    await expectRejection(app.imports.importVideo(), 'STORAGE_FAILED');
    app = await relaunchApp(app);
    expect(listProjectIds()).toEqual([secondId, firstId]);
  });
});

describe.each([
  ['corrupt JSON', truncateText, () => []],
  [
    'an unknown version',
    text => text.replace('"version":1', '"version":2'),
    () => [],
  ],
  [
    'one invalid record',
    text => text.replace('"ready"', '"unknown"'),
    () => [secondId],
  ],
])('projects with %s', (_, changeText, getExpectedIds) => {
  let damagedText;

  beforeEach(async () => {
    damagedText = await damageValue('projects', changeText);
  });

  it('show only the valid records', () => {
    expect(listProjectIds()).toEqual(getExpectedIds());
  });

  it('are backed up once, by the first write that replaces them', async () => {
    await importProject(app);
    await importProject(app);
    expect(listBackups('projects')).toEqual([damagedText]);
  });

  it('are backed up although the first write fails', async () => {
    app.keyValueStore.isWriteFailing = true;
    await expectRejection(app.imports.importVideo(), 'STORAGE_FAILED');
    app.keyValueStore.isWriteFailing = false;
    await importProject(app);
    expect(listBackups('projects')).toEqual([damagedText]);
  });

  it('keep every source copy through a write and a relaunch', async () => {
    await importProject(app);
    expect(listPaths(await relaunchApp(app), SOURCES)).toHaveLength(3);
  });

  it('keep their settings and segments through a write and a relaunch', async () => {
    await importProject(app);
    app = await relaunchApp(app);
    expect(getStoredSettings(app, firstId).calibrated).toBe(true);
    expect(await app.storage.listSegmentProjectIds()).toEqual([firstId]);
  });
});

describe('corrupt settings', () => {
  it('leave the project exportable with its stored segments', async () => {
    const segments = await app.analysis.loadSegments(firstId);
    await damageValue('settings', truncateText);
    await exportProject(app, firstId);
    expect(app.engine.renderRequests[0].segments).toEqual(segments);
  });
});

describe('stored segments', () => {
  it.each([
    ['are corrupt', truncateText],
    ['have one invalid record', text => text.replace('false', 'null')],
  ])('are recomputed if they %s', async (_, changeText) => {
    const segments = await app.analysis.loadSegments(firstId);
    await damageValue(`segments/${firstId}`, changeText);
    expect(await app.analysis.loadSegments(firstId)).toEqual(segments);
  });

  it('are recomputed for an export if they cannot be read', async () => {
    const segments = await app.analysis.loadSegments(firstId);
    app = await relaunchApp(app, [`segments/${firstId}`]);
    await exportProject(app, firstId);
    expect(app.engine.renderRequests[0].segments).toEqual(segments);
  });
});
