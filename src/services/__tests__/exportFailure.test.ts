import {
  deleteFiles,
  exportProject,
  GALLERY,
  getRecords,
  getStatus,
  importAndAnalyzeProject,
  launchApp,
  listPaths,
  RENDERS,
  waitForProgress,
} from './harness';

/** 79.5 s at 8 Mbps, which the fake renders exactly. */
const RENDERED_BYTES = 79_500_000;
/** 1.2 × (79.5 s × (8 Mbps + 128 kbps) + 4,096 bytes). */
const REQUIRED_BYTES = 96_931_316;

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
  projectId = await importAndAnalyzeProject(app);
});

async function expectFailure(completion, errorCode) {
  expect(await completion).toMatchObject({ state: 'failed', errorCode });
  expect(getStatus(app, projectId)).toBe('failed');
}

describe('free space', () => {
  it('of exactly 1.2 times the estimate is enough', async () => {
    app.fileSystem.freeBytes = REQUIRED_BYTES;
    expect((await exportProject(app, projectId)).state).toBe('done');
  });

  it('of one byte less fails the job before rendering', async () => {
    app.fileSystem.freeBytes = REQUIRED_BYTES - 1;
    await expectFailure(exportProject(app, projectId), 'NO_SPACE');
    expect(app.engine.renderRequests).toEqual([]);
  });

  it('is checked again before saving, which keeps the rendered file', async () => {
    const completion = exportProject(app, projectId);
    await waitForProgress(app, 0.4);
    app.fileSystem.freeBytes = RENDERED_BYTES - 1;
    await expectFailure(completion, 'NO_SPACE');
    expect(listPaths(app, RENDERS)).toHaveLength(1);
  });
});

describe.each([
  ['NO_SPACE', 'NO_SPACE'],
  ['generic', 'RENDER_FAILED'],
])('a render that fails with %s', (fault, errorCode) => {
  beforeEach(() => {
    app.engine.faults.renderVideo = fault;
  });

  it(`fails the job with ${errorCode}, and leaves no file`, async () => {
    await expectFailure(exportProject(app, projectId), errorCode);
    expect(listPaths(app, RENDERS)).toEqual([]);
  });

  it('is repeated in the same aspect by a retry', async () => {
    await app.exports.startExport(projectId, 'vertical_9_16');
    app.engine.faults = {};
    await app.exports.retryExport(projectId);
    expect(getRecords(app).exportJobs).toMatchObject([
      { state: 'done', outputWidth: 608 },
    ]);
  });
});

describe.each([
  ['NO_SPACE', 'NO_SPACE'],
  ['PERMISSION_DENIED', 'PERMISSION_DENIED'],
  ['generic', 'SAVE_FAILED'],
])('a save that fails with %s', (fault, errorCode) => {
  beforeEach(() => {
    app.engine.faults.saveToGallery = fault;
  });

  it(`fails the job with ${errorCode}, and keeps the file`, async () => {
    await expectFailure(exportProject(app, projectId), errorCode);
    expect(listPaths(app, RENDERS)).toHaveLength(1);
  });

  it('is retried without rendering again', async () => {
    await exportProject(app, projectId);
    app.engine.faults = {};
    expect((await app.exports.retryExport(projectId)).state).toBe('done');
    expect(app.engine.renderRequests).toHaveLength(1);
  });
});

describe('after the user refused the permission to save', () => {
  beforeEach(async () => {
    app.permissions.isGranted = false;
    await expectFailure(exportProject(app, projectId), 'PERMISSION_DENIED');
    app.permissions.isGranted = true;
  });

  it('a retry saves without rendering again', async () => {
    await app.exports.retryExport(projectId);
    expect(listPaths(app, GALLERY)).toHaveLength(1);
    expect(app.engine.renderRequests).toHaveLength(1);
  });

  it('a retry that fails again still keeps the file', async () => {
    app.permissions.isGranted = false;
    await expectFailure(
      app.exports.retryExport(projectId),
      'PERMISSION_DENIED',
    );
    expect(listPaths(app, RENDERS)).toHaveLength(1);
  });

  it('a retry renders again if the settings changed', async () => {
    await app.analysis.updateSettings(projectId, { fadeMs: 20 });
    await app.exports.retryExport(projectId);
    expect(app.engine.renderRequests).toMatchObject([
      { fadeMs: 10 },
      { fadeMs: 20 },
    ]);
  });

  it('a retry renders again if the kept file is gone', async () => {
    deleteFiles(app, RENDERS);
    expect((await app.exports.retryExport(projectId)).state).toBe('done');
  });

  it('a new export deletes the kept file', async () => {
    await app.exports.startExport(projectId, 'vertical_9_16');
    expect(listPaths(app, RENDERS)).toEqual([]);
  });
});
