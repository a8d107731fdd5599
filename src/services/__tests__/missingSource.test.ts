import {
  deleteFiles,
  expectRejection,
  exportProject,
  getStatus,
  getStoredProject,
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
  projectId = await importProject(app);
});

function deleteSource() {
  deleteFiles(app, '/originals');
}

function isMarkedMissing() {
  return app.sources.state.getState().isMissingByProjectId[projectId];
}

describe('a source that disappears', () => {
  it('before analysis fails it, and is marked missing', async () => {
    deleteSource();
    await expectRejection(
      app.analysis.removeSilence(projectId),
      'SOURCE_MISSING',
    );
    expect(getStatus(app, projectId)).toBe('imported');
    expect(isMarkedMissing()).toBe(true);
  });

  it('is no longer marked missing once it returns', async () => {
    const [path] = listPaths(app, '/originals');
    deleteSource();
    await app.sources.checkSource(getStoredProject(app, projectId));
    app.fileSystem.files.set(path, new Uint8Array(1));
    await app.sources.checkSource(getStoredProject(app, projectId));
    expect(isMarkedMissing()).toBe(false);
  });

  describe('after analysis', () => {
    beforeEach(() => app.analysis.removeSilence(projectId));

    it('fails an export before rendering', async () => {
      deleteSource();
      expect((await exportProject(app, projectId)).errorCode).toBe(
        'SOURCE_MISSING',
      );
      expect(app.engine.renderRequests).toEqual([]);
    });

    it('fails a running export, which leaves no file', async () => {
      const completion = exportProject(app, projectId);
      await waitForProgress(app, 0.4);
      deleteSource();
      expect((await completion).errorCode).toBe('SOURCE_MISSING');
      expect(listPaths(app, RENDERS)).toEqual([]);
    });

    it('is named as the cause when the engine reports a generic failure', async () => {
      app.engine.faults.renderVideo = 'generic';
      const completion = exportProject(app, projectId);
      await waitForProgress(app, 0.4);
      deleteSource();
      expect((await completion).errorCode).toBe('SOURCE_MISSING');
    });

    it('does not prevent saving a file kept for a retry', async () => {
      app.permissions.isGranted = false;
      await exportProject(app, projectId);
      app.permissions.isGranted = true;
      deleteSource();
      expect((await app.exports.retryExport(projectId)).state).toBe('done');
    });
  });
});
