import {
  deleteFiles,
  expectRejection,
  exportProject,
  GALLERY,
  getLatestJob,
  getRecords,
  getStatus,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  RENDERS,
  waitForProgress,
} from './harness';

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
  projectId = await importAndAnalyzeProject(app);
});

describe('startExport', () => {
  it('moves the job through queued, rendering and saving to done', async () => {
    const states = [];
    app.storage.state.subscribe(({ exportJobs }) =>
      states.push(exportJobs[0].state),
    );
    await exportProject(app, projectId);
    expect(states).toEqual(['queued', 'rendering', 'saving', 'done']);
  });

  it('moves the project to exporting, then to exported', async () => {
    const completion = exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    expect(getStatus(app, projectId)).toBe('exporting');
    await completion;
    expect(getStatus(app, projectId)).toBe('exported');
  });

  it('renders the stored edit in the chosen aspect', async () => {
    await app.analysis.updateSettings(projectId, { fadeMs: 25 });
    await app.exports.startExport(projectId, 'vertical_9_16');
    expect(app.engine.renderRequests).toMatchObject([
      {
        segments: await app.analysis.loadSegments(projectId),
        fadeMs: 25,
        crop: { x: 656, y: 0, width: 608, height: 1080 },
        fps: 60,
      },
    ]);
  });

  it("reports the render's progress", async () => {
    const completion = exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    expect(app.exports.state.getState().progress).toBe(0.4);
    await completion;
  });

  it("saves under the project's name", async () => {
    const { outputUri } = await exportProject(app, projectId);
    expect(outputUri).toMatch(/\/Lullcut Night circuit final\.mp4$/);
  });

  it('deletes the temporary file after saving', async () => {
    await exportProject(app, projectId);
    expect(listPaths(app, RENDERS)).toEqual([]);
  });

  it('keeps both exports of one project, newest first', async () => {
    const firstJob = await exportProject(app, projectId);
    const secondJob = await exportProject(app, projectId);
    expect(getRecords(app).exportJobs).toEqual([secondJob, firstJob]);
    expect(listPaths(app, GALLERY)).toHaveLength(2);
  });

  it('exports a video without audio whole', async () => {
    app.engine.probe.hasAudio = false;
    await exportProject(app, await importProject(app));
    expect(app.engine.renderRequests[0].segments).toEqual([
      { startMs: 0, endMs: 120_000, keep: true },
    ]);
  });

  it('exports a video in which no cut was found', async () => {
    app.engine.loudnessProfile = 'noPause';
    const job = await exportProject(app, await importAndAnalyzeProject(app));
    expect(job).toMatchObject({ state: 'done', outputDurationMs: 120_000 });
  });

  it('refuses a video with only silence', async () => {
    app.engine.loudnessProfile = 'silent';
    const silentId = await importAndAnalyzeProject(app);
    await expectRejection(exportProject(app, silentId), 'NOTHING_KEPT');
  });

  it('refuses a video with audio that is not analysed', async () => {
    await expectRejection(
      exportProject(app, await importProject(app)),
      'INVALID_ARGUMENT',
    );
  });
});

describe('an exported project', () => {
  beforeEach(() => exportProject(app, projectId));

  it('returns to ready when a setting changes', async () => {
    await app.analysis.updateSettings(projectId, { fadeMs: 20 });
    expect(getStatus(app, projectId)).toBe('ready');
  });

  it('stays exported when a setting receives the same value', async () => {
    await app.analysis.updateSettings(projectId, { fadeMs: 10 });
    expect(getStatus(app, projectId)).toBe('exported');
  });

  it('can be shared', async () => {
    const job = getLatestJob(app, projectId);
    await app.gallery.shareExport(job);
    expect(app.shareSheet.sharedUris).toEqual([job.outputUri]);
  });

  it('cannot be shared once its file has left the gallery', async () => {
    deleteFiles(app, GALLERY);
    await expectRejection(
      app.gallery.shareExport(getLatestJob(app, projectId)),
      'EXPORT_MISSING',
    );
  });
});
