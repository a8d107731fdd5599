import {
  expectRejection,
  exportProject,
  GALLERY,
  getLatestJob,
  getRecords,
  getStatus,
  getStoredProject,
  getStoredSettings,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  LOUDNESS,
  relaunchApp,
  RENDERS,
  waitForProgress,
} from './harness';

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
  projectId = await importAndAnalyzeProject(app);
});

function runTwice(action) {
  return Promise.all([action(), action()]);
}

describe('a double tap', () => {
  it.each(['removeSilence', 'calibrateThreshold'])(
    'on %s decodes the audio once',
    async method => {
      const newId = await importProject(app);
      app.engine.loudnessRequests.length = 0;
      await runTwice(() => app.analysis[method](newId));
      expect(app.engine.loudnessRequests).toHaveLength(1);
    },
  );

  it('on keepCut stores one range', async () => {
    const [, cut] = await app.analysis.loadSegments(projectId);
    await runTwice(() => app.analysis.keepCut(projectId, cut));
    expect(getStoredSettings(app, projectId).forcedKeepRanges).toHaveLength(1);
  });

  it('on restoreCut removes one range', async () => {
    const forcedKeepRanges = [
      { startMs: 5000, endMs: 8000 },
      { startMs: 13_000, endMs: 16_000 },
    ];
    await app.analysis.updateSettings(projectId, { forcedKeepRanges });
    await runTwice(() =>
      app.analysis.restoreCut(projectId, forcedKeepRanges[0]),
    );
    expect(getStoredSettings(app, projectId).forcedKeepRanges).toEqual([
      forcedKeepRanges[1],
    ]);
  });

  it('on startExport saves one file', async () => {
    await runTwice(() => exportProject(app, projectId));
    expect(listPaths(app, GALLERY)).toHaveLength(1);
  });

  it('on retryExport saves one file', async () => {
    app.permissions.isGranted = false;
    await exportProject(app, projectId);
    app.permissions.isGranted = true;
    await runTwice(() => app.exports.retryExport(projectId));
    expect(listPaths(app, GALLERY)).toHaveLength(1);
  });

  it('on cancelExport cancels the job', async () => {
    exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    await runTwice(() => app.exports.cancelExport(projectId));
    expect(getLatestJob(app, projectId).state).toBe('cancelled');
  });

  it('on shareExport opens one share sheet', async () => {
    const job = await exportProject(app, projectId);
    await runTwice(() => app.gallery.shareExport(job));
    expect(app.shareSheet.sharedUris).toHaveLength(1);
  });

  it('on deleteProject is not an error', async () => {
    await runTwice(() => app.projects.deleteProject(projectId));
    expect(getRecords(app).projects).toEqual([]);
  });

  it('on clearCache is not an error', async () => {
    await runTwice(() => app.loudness.clearCache());
    expect(listPaths(app, LOUDNESS)).toEqual([]);
  });
});

describe("another project's export", () => {
  it('is refused while one runs', async () => {
    const otherId = await importAndAnalyzeProject(app);
    const completion = exportProject(app, projectId);
    await expectRejection(exportProject(app, otherId), 'EXPORT_RUNNING');
    expect((await completion).state).toBe('done');
  });

  it('starts once the first has ended', async () => {
    const otherId = await importAndAnalyzeProject(app);
    await exportProject(app, projectId);
    expect((await exportProject(app, otherId)).state).toBe('done');
  });
});

describe('a settings change', () => {
  it('during analysis applies to its result', async () => {
    const newId = await importProject(app);
    app.analysis.removeSilence(newId);
    await waitForProgress(app, 0.4);
    await app.analysis.updateSettings(newId, { paddingMs: 0 });
    expect(getStoredProject(app, newId).editSummary.keptMs).toBe(75_000);
  });

  it('that is pending when the export starts is part of the export', async () => {
    app = await relaunchApp(app);
    app.analysis.updateSettings(projectId, { paddingMs: 0, fadeMs: 20 });
    const job = await exportProject(app, projectId);
    expect(app.engine.renderRequests[0].fadeMs).toBe(20);
    expect(job.outputDurationMs).toBe(75_000);
    expect(getStatus(app, projectId)).toBe('exported');
  });

  it('that leaves nothing to keep fails a job that was just queued', async () => {
    const completion = exportProject(app, projectId);
    await app.analysis.updateSettings(projectId, { thresholdDb: -10 });
    expect(await completion).toMatchObject({ errorCode: 'NOTHING_KEPT' });
  });

  it('during the render lets it complete, and leaves the project ready', async () => {
    const completion = exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    await app.analysis.updateSettings(projectId, { paddingMs: 0 });
    expect(await completion).toMatchObject({
      state: 'done',
      outputDurationMs: 79_500,
    });
    expect(getStatus(app, projectId)).toBe('ready');
  });

  it('during the render makes a failed save discard the outdated file', async () => {
    app.permissions.isGranted = false;
    const completion = exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    await app.analysis.updateSettings(projectId, { paddingMs: 0 });
    await completion;
    expect(listPaths(app, RENDERS)).toEqual([]);
  });
});
