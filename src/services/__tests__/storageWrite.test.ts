import { getPreferences } from '../../domain/records';
import {
  expectRejection,
  exportProject,
  getLatestJob,
  getRecords,
  getStatus,
  getStoredSettings,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  relaunchApp,
  waitForProgress,
} from './harness';

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
  app.picker.outcome = 'copy';
  projectId = await importAndAnalyzeProject(app);
});

describe.each([
  [
    'a settings change',
    () => app.analysis.updateSettings(projectId, { paddingMs: 0 }),
  ],
  [
    'a preference change',
    () => app.preferences.updatePreferences({ language: 'ja' }),
  ],
  ['a deletion', () => app.projects.deleteProject(projectId)],
  ['the start of an export', () => exportProject(app, projectId)],
])('the failed write of %s', (_, runAction) => {
  let records;
  let paths;

  beforeEach(async () => {
    records = getRecords(app);
    paths = listPaths(app);
    app.keyValueStore.isWriteFailing = true;
    await expectRejection(runAction(), 'STORAGE_FAILED');
    app.keyValueStore.isWriteFailing = false;
  });

  it('leaves the previous records in memory', () => {
    expect(getRecords(app)).toEqual(records);
  });

  it('leaves the previous records in storage, also after another write', async () => {
    await app.storage.commit(() => ({}));
    expect(getRecords(await relaunchApp(app))).toEqual(records);
  });

  it('leaves the files', () => {
    expect(listPaths(app)).toEqual(paths);
  });
});

describe('writes that begin to fail during a job', () => {
  it('leave an analysed project imported, not analyzing', async () => {
    const newId = await importProject(app);
    const completion = app.analysis.removeSilence(newId);
    await waitForProgress(app, 0.4);
    app.keyValueStore.isWriteFailing = true;
    await expectRejection(completion, 'STORAGE_FAILED');
    expect(getStatus(app, newId)).toBe('imported');
  });

  it('fail an export, and keep its render for a retry', async () => {
    const completion = exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    app.keyValueStore.isWriteFailing = true;
    await expectRejection(completion, 'STORAGE_FAILED');
    app.keyValueStore.isWriteFailing = false;
    expect((await app.exports.retryExport(projectId)).state).toBe('done');
    expect(app.engine.renderRequests).toHaveLength(1);
  });
});

describe('a saved export whose outcome cannot be written', () => {
  beforeEach(async () => {
    app.permissions.requestAccess = async () => {
      app.keyValueStore.isWriteFailing = true;
      return true;
    };
    await expectRejection(exportProject(app, projectId), 'STORAGE_FAILED');
    app.keyValueStore.isWriteFailing = false;
  });

  it('is done in memory', () => {
    expect(getLatestJob(app, projectId).state).toBe('done');
  });

  it('is stored by the next write', async () => {
    await app.preferences.updatePreferences({ language: 'ja' });
    expect(getLatestJob(await relaunchApp(app), projectId).state).toBe('done');
  });
});

describe('overlapping writes', () => {
  it('lose no setting of one project', async () => {
    await Promise.all([
      app.analysis.updateSettings(projectId, { paddingMs: 0 }),
      app.analysis.updateSettings(projectId, { fadeMs: 20 }),
    ]);
    expect(getStoredSettings(await relaunchApp(app), projectId)).toMatchObject({
      paddingMs: 0,
      fadeMs: 20,
    });
  });

  it("lose no project's change to a shared key", async () => {
    const otherId = await importProject(app);
    await Promise.all(
      [projectId, otherId].map(id =>
        app.analysis.updateSettings(id, { fadeMs: 20 }),
      ),
    );
    expect(getRecords(await relaunchApp(app)).settings).toMatchObject([
      { fadeMs: 20 },
      { fadeMs: 20 },
    ]);
  });

  it('lose no preference', async () => {
    await Promise.all([
      app.preferences.updatePreferences({ language: 'ja' }),
      app.preferences.updatePreferences({ defaultFadeMs: 20 }),
    ]);
    expect(getPreferences(getRecords(await relaunchApp(app)))).toMatchObject({
      language: 'ja',
      defaultFadeMs: 20,
    });
  });
});

describe('an invalid record', () => {
  it('is refused before it is written', async () => {
    await expectRejection(
      app.preferences.updatePreferences({ defaultFadeMs: 0 }),
      'INVALID_ARGUMENT',
    );
    expect(app.keyValueStore.values.has('preferences')).toBe(false);
  });
});
