import {
  expectRejection,
  getRecords,
  getStatus,
  getStoredProject,
  getStoredSettings,
  importProject,
  launchApp,
  listPaths,
  LOUDNESS,
  relaunchApp,
  waitForProgress,
} from './harness';

/** The first pause of the fake's `pauses` profile, after default padding. */
const FIRST_CUT = { startMs: 5150, endMs: 7850, keep: false };

let app;
let projectId;

beforeEach(async () => {
  app = await launchApp();
  projectId = await importProject(app);
});

describe('removeSilence', () => {
  it('moves the project to analyzing, then to ready', async () => {
    const completion = app.analysis.removeSilence(projectId);
    await waitForProgress(app, 0.4);
    expect(getStatus(app, projectId)).toBe('analyzing');
    await completion;
    expect(getStatus(app, projectId)).toBe('ready');
  });

  it('moves the threshold to the calibration', async () => {
    await app.analysis.removeSilence(projectId);
    expect(getRecords(app).calibrations).toMatchObject([{ suggestedDb: -42 }]);
    expect(getStoredSettings(app, projectId)).toMatchObject({
      thresholdDb: -42,
      calibrated: true,
    });
  });

  it('cuts each pause', async () => {
    await app.analysis.removeSilence(projectId);
    expect(await app.analysis.loadSegments(projectId)).toContainEqual(
      FIRST_CUT,
    );
    expect(getStoredProject(app, projectId).editSummary).toMatchObject({
      cutCount: 15,
      keptMs: 120_000 - 15 * 2700,
    });
  });

  it('keeps the threshold of a project that was calibrated', async () => {
    await app.analysis.removeSilence(projectId);
    await app.analysis.updateSettings(projectId, { thresholdDb: -25 });
    await app.analysis.removeSilence(projectId);
    expect(getStoredSettings(app, projectId).thresholdDb).toBe(-25);
  });

  it('refuses a video without audio', async () => {
    app.engine.probe.hasAudio = false;
    const mutedId = await importProject(app);
    await expectRejection(app.analysis.removeSilence(mutedId), 'NO_AUDIO');
    expect(getStatus(app, mutedId)).toBe('imported');
  });

  it('keeps nothing of a video with only silence', async () => {
    app.engine.loudnessProfile = 'silent';
    await app.analysis.removeSilence(projectId);
    expect(getStoredProject(app, projectId).editSummary.keptMs).toBe(0);
  });
});

describe('after analysis', () => {
  beforeEach(() => app.analysis.removeSilence(projectId));

  it('calibrateThreshold returns the threshold to the suggestion', async () => {
    await app.analysis.updateSettings(projectId, { thresholdDb: -25 });
    await app.analysis.calibrateThreshold(projectId);
    expect(getStoredSettings(app, projectId).thresholdDb).toBe(-42);
  });

  it('a settings change recomputes the stored segments', async () => {
    await app.analysis.updateSettings(projectId, { paddingMs: 0 });
    app = await relaunchApp(app);
    expect(await app.analysis.loadSegments(projectId)).toContainEqual({
      startMs: 5000,
      endMs: 8000,
      keep: false,
    });
  });

  it('changing the threshold decodes no audio', async () => {
    await app.analysis.updateSettings(projectId, { thresholdDb: -20 });
    expect(app.engine.loudnessRequests).toHaveLength(1);
  });

  it('changing the threshold after a relaunch decodes no audio', async () => {
    app = await relaunchApp(app);
    await app.analysis.updateSettings(projectId, { thresholdDb: -20 });
    expect(app.engine.loudnessRequests).toEqual([]);
  });

  it.each([{ thresholdDb: -61 }, { paddingMs: NaN }, { fadeMs: undefined }])(
    'the change %p is refused, and alters no record',
    async changes => {
      const records = getRecords(app);
      await expectRejection(
        app.analysis.updateSettings(projectId, changes),
        'INVALID_ARGUMENT',
      );
      expect(getRecords(app)).toEqual(records);
    },
  );

  it('a kept cut survives a threshold change', async () => {
    await app.analysis.keepCut(projectId, FIRST_CUT);
    await app.analysis.updateSettings(projectId, { thresholdDb: -50 });
    const [firstSegment] = await app.analysis.loadSegments(projectId);
    expect(firstSegment).toEqual({ startMs: 0, endMs: 13_150, keep: true });
  });

  it('a kept cut can be cut again', async () => {
    await app.analysis.keepCut(projectId, FIRST_CUT);
    const [range] = getStoredSettings(app, projectId).forcedKeepRanges;
    await app.analysis.restoreCut(projectId, range);
    expect(await app.analysis.loadSegments(projectId)).toContainEqual(
      FIRST_CUT,
    );
  });
});

describe('a failed analysis', () => {
  it('leaves the project imported, with no loudness file', async () => {
    app.engine.faults.measureLoudness = 'generic';
    await expectRejection(
      app.analysis.removeSilence(projectId),
      'DECODE_FAILED',
    );
    expect(getStatus(app, projectId)).toBe('imported');
    expect(listPaths(app, LOUDNESS)).toEqual([]);
  });

  it('can be repeated', async () => {
    app.engine.faults.measureLoudness = 'NO_SPACE';
    await expectRejection(app.analysis.removeSilence(projectId), 'NO_SPACE');
    app.engine.faults = {};
    await app.analysis.removeSilence(projectId);
    expect(getStatus(app, projectId)).toBe('ready');
  });
});
