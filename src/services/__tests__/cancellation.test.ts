import {
  expectRejection,
  exportProject,
  flushPromises,
  GALLERY,
  getStatus,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  LOUDNESS,
  RENDERS,
  runUntilHang,
  waitForProgress,
} from './harness';

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
});

describe('cancelExport', () => {
  beforeEach(async () => {
    projectId = await importAndAnalyzeProject(app);
  });

  async function expectCancelled(completion) {
    expect((await completion).state).toBe('cancelled');
    expect(getStatus(app, projectId)).toBe('ready');
    expect(listPaths(app, RENDERS)).toEqual([]);
    expect(listPaths(app, GALLERY)).toEqual([]);
  }

  it('cancels at 0%, before the engine starts', async () => {
    const completion = exportProject(app, projectId);
    await app.exports.cancelExport(projectId);
    await expectCancelled(completion);
    expect(app.engine.renderRequests).toEqual([]);
  });

  it.each([0.4, 1])('cancels at progress %d', async progress => {
    const completion = exportProject(app, projectId);
    await waitForProgress(app, progress);
    await app.exports.cancelExport(projectId);
    await expectCancelled(completion);
  });

  it("stops the engine's job", async () => {
    const cancelJob = jest.spyOn(app.engine, 'cancelJob');
    exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    await app.exports.cancelExport(projectId);
    expect(cancelJob).toHaveBeenCalledWith(app.engine.renderRequests[0].jobId);
  });

  it('cancels between the end of the render and the save', async () => {
    app.permissions.requestAccess = async () => {
      app.exports.cancelExport(projectId);
      return true;
    };
    await expectCancelled(exportProject(app, projectId));
  });

  it('lets a gallery save in progress complete', async () => {
    const saveToGallery = app.engine.saveToGallery.bind(app.engine);
    app.engine.saveToGallery = (path, fileName) => {
      app.exports.cancelExport(projectId);
      return saveToGallery(path, fileName);
    };
    expect((await exportProject(app, projectId)).state).toBe('done');
  });

  it('cancels a render that hangs', async () => {
    const { completion } = await runUntilHang(app, 'renderVideo', () =>
      exportProject(app, projectId),
    );
    await app.exports.cancelExport(projectId);
    await expectCancelled(completion);
  });

  it('cancels a source check that hangs', async () => {
    app.engine.isUriReadable = () => new Promise(() => {});
    const completion = exportProject(app, projectId);
    await flushPromises();
    await app.exports.cancelExport(projectId);
    await expectCancelled(completion);
  });

  it('deletes a file that the engine completes after the cancel', async () => {
    let completeRender;
    app.engine.renderVideo = async ({ outputPath }) => {
      await new Promise(resolve => (completeRender = resolve));
      app.fileSystem.files.set(outputPath, new Uint8Array(1));
    };
    const completion = exportProject(app, projectId);
    await flushPromises();
    await app.exports.cancelExport(projectId);
    completeRender();
    await flushPromises();
    await expectCancelled(completion);
  });

  it('makes the next export ignore late events of the cancelled job', async () => {
    await runUntilHang(app, 'renderVideo', () => exportProject(app, projectId));
    await app.exports.cancelExport(projectId);
    await runUntilHang(app, 'renderVideo', () => exportProject(app, projectId));
    app.engine.emitProgress({
      jobId: app.engine.renderRequests[0].jobId,
      progress: 0.9,
    });
    expect(app.exports.state.getState().progress).toBe(0.4);
  });

  it("leaves another project's export running", async () => {
    const otherId = await importProject(app);
    const completion = exportProject(app, projectId);
    await app.exports.cancelExport(otherId);
    expect((await completion).state).toBe('done');
  });
});

describe('cancelAnalysis', () => {
  beforeEach(async () => {
    projectId = await importProject(app);
  });

  async function expectCancelled(completion) {
    await expectRejection(completion, 'CANCELLED');
    expect(getStatus(app, projectId)).toBe('imported');
    expect(listPaths(app, LOUDNESS)).toEqual([]);
  }

  it('cancels at 0%', async () => {
    const completion = app.analysis.removeSilence(projectId);
    app.analysis.cancelAnalysis(projectId);
    await expectCancelled(completion);
  });

  it.each([0.4, 1])('cancels at progress %d', async progress => {
    const completion = app.analysis.removeSilence(projectId);
    await waitForProgress(app, progress);
    app.analysis.cancelAnalysis(projectId);
    await expectCancelled(completion);
  });

  it('cancels an analysis that hangs', async () => {
    const { completion } = await runUntilHang(app, 'measureLoudness', () =>
      app.analysis.removeSilence(projectId),
    );
    app.analysis.cancelAnalysis(projectId);
    await expectCancelled(completion);
  });

  it('ignores late events of the cancelled job', async () => {
    const completion = app.analysis.removeSilence(projectId);
    await waitForProgress(app, 0.4);
    app.analysis.cancelAnalysis(projectId);
    await expectCancelled(completion);
    app.engine.emitProgress({
      jobId: app.engine.loudnessRequests[0].jobId,
      progress: 0.9,
    });
    expect(app.loudness.state.getState().progressByProjectId).toEqual({});
  });

  it('does not affect a later analysis', async () => {
    app.analysis.cancelAnalysis(projectId);
    await app.analysis.removeSilence(projectId);
    expect(getStatus(app, projectId)).toBe('ready');
  });
});
