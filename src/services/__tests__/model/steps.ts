import fc from 'fast-check';
import { FAKE_METHODS } from '../../../../dev/fakes/FakeSilenceEngine';
import { ASPECTS } from '../../../domain/crop';
import { RECORD_KEYS } from '../../storage/recordSchemas';
import { deleteFiles, listPaths, LOUDNESS } from '../harness';

function selectItem(items, choice) {
  return items[choice % items.length];
}

/** Each receives the app, a project's id and a random integer. */
export const ACTIONS = {
  importVideo: (app, _, choice) => {
    app.picker.outcome = selectItem(['original', 'copy'], choice);
    return app.imports.importVideo();
  },
  cancelImport: app => app.imports.cancelImport(),
  removeSilence: (app, id) => app.analysis.removeSilence(id),
  calibrateThreshold: (app, id) => app.analysis.calibrateThreshold(id),
  cancelAnalysis: (app, id) => app.analysis.cancelAnalysis(id),
  loadLoudness: (app, id) => app.analysis.loadLoudness(id),
  changeThreshold: (app, id, choice) =>
    app.analysis.updateSettings(id, {
      thresholdDb: selectItem([-60, -40, -25, -10], choice),
    }),
  changePadding: (app, id, choice) =>
    app.analysis.updateSettings(id, { paddingMs: choice }),
  keepCut: (app, id, choice) =>
    app.analysis.keepCut(id, {
      startMs: choice * 20,
      endMs: choice * 20 + 3000,
    }),
  startExport: (app, id, choice) =>
    app.exports.startExport(id, selectItem(ASPECTS, choice)),
  retryExport: (app, id) => app.exports.retryExport(id),
  cancelExport: (app, id) => app.exports.cancelExport(id),
  deleteProject: (app, id) => app.projects.deleteProject(id),
  clearCache: app => app.loudness.clearCache(),
};

/** Each receives the app and a random integer. */
export const FAULTS = {
  failEngine: (app, choice) => {
    const method = selectItem(FAKE_METHODS, choice);
    const fault = selectItem(['generic', 'NO_SPACE', 'hang'], choice);
    // A gallery save cannot be cancelled, so a hang in it would never end.
    const isEndless = method === 'saveToGallery' && fault === 'hang';
    app.engine.faults[method] = isEndless ? 'PERMISSION_DENIED' : fault;
  },
  failWrites: app => {
    app.keyValueStore.isWriteFailing = true;
  },
  fillDisk: app => {
    app.fileSystem.freeBytes = 0;
  },
  denyPermission: app => {
    app.permissions.isGranted = false;
  },
  purgeCache: app => deleteFiles(app, LOUDNESS),
  truncateCache: app =>
    listPaths(app, LOUDNESS).forEach(path =>
      app.fileSystem.files.set(path, new Uint8Array(5)),
    ),
};

export function clearFaults(app) {
  app.engine.faults = {};
  app.keyValueStore.isWriteFailing = false;
  app.keyValueStore.unreadableKeys.clear();
  app.fileSystem.freeBytes = Infinity;
  app.permissions.isGranted = true;
}

function createStepArbitrary(weight, kind, fields = {}) {
  return {
    weight,
    arbitrary: fc.record(
      { kind: fc.constant(kind), ...fields },
      { noNullPrototype: true },
    ),
  };
}

const choiceArbitrary = fc.nat(500);
/** Counts from the newest project. Most actions compete for that one. */
const projectIndex = fc.constantFrom(0, 0, 0, 1, 1, 2);

/** Actions are not awaited, so they overlap unless a wait separates them. */
export const stepArbitrary = fc.oneof(
  createStepArbitrary(14, 'startAction', {
    name: fc.constantFrom(...Object.keys(ACTIONS)),
    projectIndex,
    choice: choiceArbitrary,
  }),
  createStepArbitrary(6, 'startAction', {
    name: fc.constantFrom(
      'importVideo',
      'removeSilence',
      'startExport',
      'retryExport',
    ),
    projectIndex,
    choice: choiceArbitrary,
  }),
  createStepArbitrary(3, 'injectFault', {
    name: fc.constantFrom(...Object.keys(FAULTS)),
    choice: choiceArbitrary,
  }),
  createStepArbitrary(1, 'deleteOriginal', { projectIndex }),
  createStepArbitrary(3, 'clearFaults'),
  createStepArbitrary(3, 'waitMicrotasks', { count: fc.nat(30) }),
  createStepArbitrary(8, 'waitMs', { durationMs: fc.nat(25) }),
  createStepArbitrary(2, 'waitUntilIdle'),
  createStepArbitrary(2, 'relaunchApp', {
    unreadableKeys: fc.oneof(
      { weight: 3, arbitrary: fc.constant([]) },
      { weight: 1, arbitrary: fc.subarray(RECORD_KEYS) },
    ),
  }),
);
