import { AppError } from '../../domain/errors';
import {
  expectRejection,
  flushPromises,
  getRecords,
  getStoredSettings,
  importProject,
  launchApp,
  listPaths,
  relaunchApp,
  SOURCES,
} from './harness';

let app;

beforeEach(async () => {
  app = await launchApp();
});

describe('importVideo', () => {
  it('creates an imported project from the probe', async () => {
    const project = await app.imports.importVideo();
    expect(project).toMatchObject({
      ...app.engine.probe,
      name: 'Night circuit final',
      status: 'imported',
    });
    expect(getRecords(await relaunchApp(app)).projects).toEqual([project]);
  });

  it('lists the newest project first', async () => {
    const firstId = await importProject(app);
    const secondId = await importProject(app);
    expect(getRecords(app).projects.map(({ id }) => id)).toEqual([
      secondId,
      firstId,
    ]);
  });

  it('takes the advanced settings from the preferences', async () => {
    await app.preferences.updatePreferences({ defaultPaddingMs: 60 });
    expect(getStoredSettings(app, await importProject(app)).paddingMs).toBe(60);
  });

  it('does not copy an original', async () => {
    const { sourceUri } = await app.imports.importVideo();
    expect(sourceUri).toBe(`file://${listPaths(app, '/originals')[0]}`);
    expect(listPaths(app, SOURCES)).toEqual([]);
  });

  it('moves a copy into app storage, and stores a relative path', async () => {
    app.picker.outcome = 'copy';
    const { id, sourceUri } = await app.imports.importVideo();
    expect(sourceUri).toBe(`sources/${id}.mp4`);
    expect(listPaths(app)).toEqual([
      `/data/sources/${id}.mp4`,
      `/data/thumbnails/${id}.jpg`,
    ]);
  });

  it('keeps two copies with the same name apart', async () => {
    app.picker.outcome = 'copy';
    await importProject(app);
    await importProject(app);
    expect(listPaths(app, SOURCES)).toHaveLength(2);
  });

  it('accepts a video without audio', async () => {
    app.engine.probe.hasAudio = false;
    expect(await app.imports.importVideo()).toMatchObject({ hasAudio: false });
  });

  it('accepts a video whose thumbnail fails', async () => {
    app.engine.faults.extractThumbnail = 'DECODE_FAILED';
    expect(await app.imports.importVideo()).toMatchObject({
      thumbnailUri: null,
    });
  });

  it('resolves with null when the picker is dismissed', async () => {
    app.picker.outcome = 'dismissed';
    expect(await app.imports.importVideo()).toBeNull();
  });

  it('imports once on a double tap', async () => {
    await Promise.all([app.imports.importVideo(), app.imports.importVideo()]);
    expect(getRecords(app).projects).toHaveLength(1);
  });
});

describe.each([
  ['original', ['/originals/picked-1.mp4']],
  ['copy', []],
])('a refused %s', (kind, expectedPaths) => {
  beforeEach(() => {
    app.picker.outcome = kind;
  });

  function expectNothingLeft() {
    expect(listPaths(app)).toEqual(expectedPaths);
    expect(getRecords(app).projects).toEqual([]);
    expect(app.keyValueStore.values.size).toBe(0);
  }

  it.each(['UNSUPPORTED_SOURCE', 'NO_VIDEO', 'SOURCE_EMPTY', 'SOURCE_DAMAGED'])(
    'leaves no file or record after %s',
    async code => {
      app.engine.faults.probeVideo = code;
      await expectRejection(app.imports.importVideo(), code);
      expectNothingLeft();
    },
  );

  it('leaves no file or record if it exceeds 60 minutes', async () => {
    app.engine.probe.durationMs = 3_601_000;
    await expectRejection(app.imports.importVideo(), 'SOURCE_TOO_LONG');
    expectNothingLeft();
  });

  it('leaves no file or record after a failed write', async () => {
    app.keyValueStore.isWriteFailing = true;
    await expectRejection(app.imports.importVideo(), 'STORAGE_FAILED');
    expectNothingLeft();
  });

  it.each(['probeVideo', 'extractThumbnail'])(
    'leaves no file or record when cancelled while %s hangs',
    async method => {
      app.engine.faults[method] = 'hang';
      const completion = app.imports.importVideo();
      await flushPromises();
      app.imports.cancelImport();
      await expectRejection(completion, 'CANCELLED');
      expectNothingLeft();
    },
  );
});

describe('the read grant of a refused original', () => {
  it('is released', async () => {
    app.engine.faults.probeVideo = 'NO_VIDEO';
    await expectRejection(app.imports.importVideo(), 'NO_VIDEO');
    expect(app.engine.releasedUris).toEqual(['file:///originals/picked-1.mp4']);
  });

  it('stays if another project uses the same original', async () => {
    const { sourceUri } = await app.imports.importVideo();
    app.picker.pickVideo = async () => ({
      kind: 'original',
      fileName: 'Again.mp4',
      uri: sourceUri,
    });
    app.engine.faults.probeVideo = 'generic';
    await expectRejection(app.imports.importVideo(), 'IMPORT_FAILED');
    expect(app.engine.releasedUris).toEqual([]);
  });
});

describe('denied access', () => {
  it('is recorded when the user refuses the prompt', async () => {
    app.permissions.isGranted = false;
    await expectRejection(app.imports.importVideo(), 'PERMISSION_DENIED');
    expect(app.galleryAccess.state.getState().isDenied).toBe(true);
  });

  it('is recorded when the picker reports it', async () => {
    app.picker.outcome = new AppError('PERMISSION_DENIED', 'Picker refusal');
    await expectRejection(app.imports.importVideo(), 'PERMISSION_DENIED');
    expect(app.galleryAccess.state.getState().isDenied).toBe(true);
  });

  it('clears when the user returns with access granted', async () => {
    app.galleryAccess.markDenied();
    await app.galleryAccess.refreshAccess();
    expect(app.galleryAccess.state.getState().isDenied).toBe(false);
  });
});
