import { createFakeDependencies } from '../../../../dev/fakes/createFakeDependencies';
import { getErrorCode } from '../../../domain/errors';
import { createServices } from '../../createServices';
import {
  deleteFiles,
  GALLERY,
  getRecords,
  listPaths,
  snapshotDevice,
} from '../harness';
import { ACTIONS, clearFaults, FAULTS } from './steps';
import { addLatency, advanceTime, advanceUntilIdle } from './virtualTime';

const SOURCE_DURATION_MS = 20_000;

/** Runs steps on the services, beside a model of what the user must still have. */
export class Simulation {
  /** Originals and saved exports, except those that the user deleted. */
  expectedPaths = new Set();
  /** Projects that were imported, and whose deletion was never requested. */
  expectedProjectIds = new Set();
  /** Includes deleted projects, so that actions also arrive too late. */
  selectableProjectIds = [];

  constructor(latenciesMs) {
    this.latenciesMs = latenciesMs;
  }

  async launchApp(dependencies = createFakeDependencies()) {
    dependencies.engine.probe.durationMs = SOURCE_DURATION_MS;
    dependencies.engine.stepDelayMs = 1;
    const launch = createServices(addLatency(dependencies, this.latenciesMs));
    await advanceUntilIdle();
    const services = await launch;
    this.app = {
      ...dependencies,
      ...services,
      hasDeletedOrphans: services.storage.hasReadAllKeys(),
      pendingActions: new Set(),
      unexpectedErrors: [],
    };
  }

  async runStep(step) {
    await this[step.kind](step);
    for (const directory of ['/originals', GALLERY]) {
      listPaths(this.app, directory).forEach(path =>
        this.expectedPaths.add(path),
      );
    }
  }

  startAction(step) {
    const { app } = this;
    const projectId = this.selectableProjectIds.at(-1 - step.projectIndex);
    if (step.name === 'deleteProject') {
      this.expectedProjectIds.delete(projectId);
    }
    app.pendingActions.add(step);
    Promise.resolve(
      ACTIONS[step.name](app, projectId ?? 'unknown', step.choice),
    )
      .then(result => {
        if (step.name === 'importVideo' && result && app === this.app) {
          this.expectedProjectIds.add(result.id);
          this.selectableProjectIds.push(result.id);
        }
      })
      .catch(error => {
        // A missing code or a refused state transition is a defect.
        if (
          getErrorCode(error) === 'UNEXPECTED' ||
          /invalid for|cannot become|Invalid record/.test(error.message)
        ) {
          app.unexpectedErrors.push(error);
        }
      })
      .finally(() => app.pendingActions.delete(step));
  }

  injectFault({ name, choice }) {
    FAULTS[name](this.app, choice);
  }

  clearFaults() {
    clearFaults(this.app);
  }

  deleteOriginal({ projectIndex }) {
    const path = listPaths(this.app, '/originals')[projectIndex];
    this.app.fileSystem.files.delete(path);
    this.expectedPaths.delete(path);
  }

  async waitMicrotasks({ count }) {
    for (let index = 0; index < count; index++) {
      await Promise.resolve();
    }
  }

  waitMs({ durationMs }) {
    return advanceTime(durationMs);
  }

  waitUntilIdle() {
    return advanceUntilIdle();
  }

  relaunchApp({ unreadableKeys }) {
    const dependencies = snapshotDevice(this.app);
    unreadableKeys.forEach(key =>
      dependencies.keyValueStore.unreadableKeys.add(key),
    );
    // The OS empties the directory of the picker's and the engine's files.
    deleteFiles(dependencies, '/tmp');
    this.app = null;
    return this.launchApp(dependencies);
  }

  /** Ends all work, as a user would who finds it hanging. */
  async cancelRemainingWork() {
    clearFaults(this.app);
    await advanceUntilIdle();
    this.app.imports.cancelImport();
    for (const { id } of getRecords(this.app).projects) {
      this.app.analysis.cancelAnalysis(id);
      this.app.exports.cancelExport(id);
    }
    await advanceUntilIdle();
  }
}
