import { EMPTY_RECORDS } from '../storage/recordSchemas';
import {
  expectRejection,
  exportProject,
  GALLERY,
  getRecords,
  importAndAnalyzeProject,
  importProject,
  launchApp,
  listPaths,
  runUntilHang,
} from './harness';

const ORIGINAL_PATH = '/originals/picked-1.mp4';

let app;

beforeEach(async () => {
  app = await launchApp();
});

function expectOnlyOriginalLeft() {
  expect(getRecords(app)).toEqual(EMPTY_RECORDS);
  expect(listPaths(app)).toEqual([ORIGINAL_PATH]);
}

describe('deleteProject', () => {
  it('deletes the records and the derived files', async () => {
    await app.projects.deleteProject(await importAndAnalyzeProject(app));
    expectOnlyOriginalLeft();
    expect(await app.storage.listSegmentProjectIds()).toEqual([]);
  });

  it('leaves the exports in the gallery', async () => {
    const projectId = await importAndAnalyzeProject(app);
    await exportProject(app, projectId);
    await app.projects.deleteProject(projectId);
    expect(listPaths(app, GALLERY)).toHaveLength(1);
  });

  it('deletes an app-owned copy', async () => {
    app.picker.outcome = 'copy';
    await app.projects.deleteProject(await importProject(app));
    expect(listPaths(app)).toEqual([]);
  });

  it("releases an original's read grant", async () => {
    await app.projects.deleteProject(await importProject(app));
    expect(app.engine.releasedUris).toEqual([`file://${ORIGINAL_PATH}`]);
  });

  it('deletes a file kept for a retry', async () => {
    const projectId = await importAndAnalyzeProject(app);
    app.permissions.isGranted = false;
    await exportProject(app, projectId);
    await app.projects.deleteProject(projectId);
    expectOnlyOriginalLeft();
  });

  it('leaves other projects whole', async () => {
    await importAndAnalyzeProject(app);
    const records = getRecords(app);
    const paths = listPaths(app);
    app.picker.outcome = 'copy';
    await app.projects.deleteProject(await importAndAnalyzeProject(app));
    expect(getRecords(app)).toEqual(records);
    expect(listPaths(app)).toEqual(paths);
  });

  it('cancels a running analysis', async () => {
    const projectId = await importProject(app);
    const { completion } = await runUntilHang(app, 'measureLoudness', () =>
      app.analysis.removeSilence(projectId),
    );
    await Promise.all([
      app.projects.deleteProject(projectId),
      expectRejection(completion, 'CANCELLED'),
    ]);
    expectOnlyOriginalLeft();
  });

  it('cancels a running export', async () => {
    const projectId = await importAndAnalyzeProject(app);
    const { completion } = await runUntilHang(app, 'renderVideo', () =>
      exportProject(app, projectId),
    );
    await app.projects.deleteProject(projectId);
    expect((await completion).state).toBe('cancelled');
    expectOnlyOriginalLeft();
  });

  it('stops an export that starts as soon as the first is cancelled', async () => {
    const projectId = await importAndAnalyzeProject(app);
    const { completion } = await runUntilHang(app, 'renderVideo', () =>
      exportProject(app, projectId),
    );
    const secondExport = completion.then(() => exportProject(app, projectId));
    await Promise.all([
      app.projects.deleteProject(projectId),
      expectRejection(secondExport, 'INVALID_ARGUMENT'),
    ]);
    expect(app.engine.renderRequests).toHaveLength(1);
    expectOnlyOriginalLeft();
  });

  it('cancels an export that starts right after the request', async () => {
    const projectId = await importAndAnalyzeProject(app);
    const [, job] = await Promise.all([
      app.projects.deleteProject(projectId),
      exportProject(app, projectId),
    ]);
    expect(job.state).toBe('cancelled');
    expectOnlyOriginalLeft();
  });
});
