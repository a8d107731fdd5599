import {
  exportProject,
  flushPromises,
  getLatestJob,
  getStatus,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  LOUDNESS,
  relaunchApp,
  RENDERS,
  runUntilHang,
  SOURCES,
} from './harness';

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
});

describe('after a kill while importing a copy', () => {
  it('the copy is deleted', async () => {
    app.picker.outcome = 'copy';
    app.engine.faults.probeVideo = 'hang';
    app.imports.importVideo();
    await flushPromises();
    expect(listPaths(app, SOURCES)).toHaveLength(1);
    expect(listPaths(await relaunchApp(app))).toEqual([]);
  });
});

describe('after a kill while analysing', () => {
  beforeEach(async () => {
    projectId = await importProject(app);
    await runUntilHang(app, 'measureLoudness', () =>
      app.analysis.removeSilence(projectId),
    );
    app = await relaunchApp(app);
  });

  it('the project is imported', () => {
    expect(getStatus(app, projectId)).toBe('imported');
  });

  it('the partial loudness file is deleted', () => {
    expect(listPaths(app, LOUDNESS)).toEqual([]);
  });

  it('analysis works', async () => {
    await app.analysis.removeSilence(projectId);
    expect(getStatus(app, projectId)).toBe('ready');
  });
});

describe.each([
  ['renderVideo', { keptFileCount: 0, renderCount: 1 }],
  ['saveToGallery', { keptFileCount: 1, renderCount: 0 }],
])('after a kill during %s', (method, { keptFileCount, renderCount }) => {
  beforeEach(async () => {
    projectId = await importAndAnalyzeProject(app);
    await runUntilHang(app, method, () => exportProject(app, projectId));
    app = await relaunchApp(app);
  });

  it('the job and the project are failed', () => {
    expect(getLatestJob(app, projectId)).toMatchObject({
      state: 'failed',
      errorCode: 'INTERRUPTED',
    });
    expect(getStatus(app, projectId)).toBe('failed');
  });

  it(`the count of temporary files is ${keptFileCount}`, () => {
    expect(listPaths(app, RENDERS)).toHaveLength(keptFileCount);
  });

  it(`a retry succeeds with a render count of ${renderCount}`, async () => {
    expect((await app.exports.retryExport(projectId)).state).toBe('done');
    expect(app.engine.renderRequests).toHaveLength(renderCount);
  });
});

describe('a file kept for a retry', () => {
  beforeEach(async () => {
    projectId = await importAndAnalyzeProject(app);
    app.permissions.isGranted = false;
    await exportProject(app, projectId);
  });

  it('stays after a relaunch', async () => {
    expect(listPaths(await relaunchApp(app), RENDERS)).toHaveLength(1);
  });

  it('stays when the jobs cannot be read', async () => {
    expect(
      listPaths(await relaunchApp(app, ['exportJobs']), RENDERS),
    ).toHaveLength(1);
  });

  it('is deleted at launch once the settings have changed', async () => {
    await app.analysis.updateSettings(projectId, { fadeMs: 20 });
    expect(listPaths(await relaunchApp(app), RENDERS)).toEqual([]);
  });
});

describe('after a kill while deleting a project', () => {
  it("the project's remaining files and segments are deleted", async () => {
    app.picker.outcome = 'copy';
    projectId = await importAndAnalyzeProject(app);
    app.fileSystem.deleteFile = () => new Promise(() => {});
    app.keyValueStore.removeMany = () => new Promise(() => {});
    app.projects.deleteProject(projectId);
    await flushPromises();
    app = await relaunchApp(app);
    expect(listPaths(app)).toEqual([]);
    expect(await app.storage.listSegmentProjectIds()).toEqual([]);
  });
});
