import {
  deleteFiles,
  exportProject,
  getStoredProject,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  LOUDNESS,
  relaunchApp,
  runUntilHang,
} from './harness';

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
  projectId = await importAndAnalyzeProject(app);
});

function truncateCache() {
  const [path] = listPaths(app, LOUDNESS);
  app.fileSystem.files.set(path, app.fileSystem.getBytes(path).slice(0, 1001));
}

describe.each([
  ['cleared', () => app.loudness.clearCache()],
  ['purged', () => deleteFiles(app, '/cache')],
  ['truncated', truncateCache],
])('a cache that is %s', (_, invalidateCache) => {
  it('does not affect an open project', async () => {
    await invalidateCache();
    await app.analysis.updateSettings(projectId, { paddingMs: 0 });
    expect(getStoredProject(app, projectId).editSummary.keptMs).toBe(75_000);
    expect(app.engine.loudnessRequests).toHaveLength(1);
  });

  describe('before a relaunch', () => {
    let expectedLoudness;

    beforeEach(async () => {
      expectedLoudness = await app.analysis.loadLoudness(projectId);
      await invalidateCache();
      app = await relaunchApp(app);
    });

    it('is rebuilt without an error, into one file', async () => {
      expect(await app.analysis.loadLoudness(projectId)).toEqual(
        expectedLoudness,
      );
      expect(await app.loudness.getCacheBytes()).toBe(6000 * 4);
    });

    it('is rebuilt without changing the project or its segments', async () => {
      const project = getStoredProject(app, projectId);
      const segments = await app.analysis.loadSegments(projectId);
      app.engine.loudnessProfile = 'silent';
      await app.analysis.loadLoudness(projectId);
      expect(getStoredProject(app, projectId)).toEqual(project);
      expect(await app.analysis.loadSegments(projectId)).toEqual(segments);
    });

    it('is rebuilt by a settings change', async () => {
      await app.analysis.updateSettings(projectId, { paddingMs: 0 });
      expect(getStoredProject(app, projectId).editSummary.keptMs).toBe(75_000);
    });

    it('is not needed for an export', async () => {
      expect((await exportProject(app, projectId)).state).toBe('done');
      expect(app.engine.loudnessRequests).toEqual([]);
    });
  });
});

describe('clearCache', () => {
  it('deletes only loudness files', async () => {
    app.picker.outcome = 'copy';
    await exportProject(app, await importAndAnalyzeProject(app));
    app.permissions.isGranted = false;
    await exportProject(app, projectId);
    app.fileSystem.files.set('/cache/other-library.bin', new Uint8Array(1));
    const expectedPaths = listPaths(app).filter(path => !path.endsWith('.f32'));

    await app.loudness.clearCache();

    expect(listPaths(app)).toEqual(expectedPaths);
  });

  it('leaves the file of a running analysis', async () => {
    const newId = await importProject(app);
    await runUntilHang(app, 'measureLoudness', () =>
      app.analysis.removeSilence(newId),
    );
    await app.loudness.clearCache();
    expect(listPaths(app, LOUDNESS)).toEqual([
      app.engine.loudnessRequests[1].outputPath,
    ]);
  });
});
