import { createFakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import { findByProjectId, getProject } from '../../domain/records';
import { createServices } from '../createServices';

export const RENDERS = '/data/renders';
export const SOURCES = '/data/sources';
export const LOUDNESS = '/cache/loudness';
export const GALLERY = '/gallery';

/** Resolves with the services and their stand-ins in one object. */
export async function launchApp(dependencies = createFakeDependencies()) {
  return { ...dependencies, ...(await createServices(dependencies)) };
}

/** Returns new stand-ins with a copy of what outlives the process of `app`. */
export function snapshotDevice(app) {
  const dependencies = createFakeDependencies();
  app.keyValueStore.values.forEach((text, key) =>
    dependencies.keyValueStore.values.set(key, text),
  );
  app.fileSystem.files.forEach((bytes, path) =>
    dependencies.fileSystem.files.set(path, bytes),
  );
  return dependencies;
}

/** Kills `app`: whatever it does later cannot reach the new instance. */
export function relaunchApp(app, unreadableKeys = []) {
  const dependencies = snapshotDevice(app);
  unreadableKeys.forEach(key =>
    dependencies.keyValueStore.unreadableKeys.add(key),
  );
  return launchApp(dependencies);
}

/** Resolves with the project's id. */
export async function importProject(app) {
  return (await app.imports.importVideo()).id;
}

/** Resolves with the project's id. */
export async function importAndAnalyzeProject(app) {
  const projectId = await importProject(app);
  await app.analysis.removeSilence(projectId);
  return projectId;
}

export function exportProject(app, projectId) {
  return app.exports.startExport(projectId, 'landscape_16_9');
}

export function getRecords(app) {
  return app.storage.state.getState();
}

export function getStoredProject(app, projectId) {
  return getProject(getRecords(app), projectId);
}

export function getStatus(app, projectId) {
  return getStoredProject(app, projectId).status;
}

export function getStoredSettings(app, projectId) {
  return findByProjectId(getRecords(app).settings, projectId);
}

export function getLatestJob(app, projectId) {
  return findByProjectId(getRecords(app).exportJobs, projectId);
}

export function listPaths(app, directory = '') {
  return [...app.fileSystem.files.keys()].filter(path =>
    path.startsWith(`${directory}/`),
  );
}

/** Deletes files as the OS or the user would, without the app's knowledge. */
export function deleteFiles(app, directory) {
  listPaths(app, directory).forEach(path => app.fileSystem.files.delete(path));
}

/** Resolves before the engine's job proceeds beyond `minProgress`. */
export function waitForProgress(app, minProgress) {
  return new Promise(resolve => {
    const subscription = app.engine.onProgress(({ progress }) => {
      if (progress >= minProgress) {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Resolves once all work that needs no timer has run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Makes `method` hang, calls `startWork`, and resolves once it hangs. */
export async function runUntilHang(app, method, startWork) {
  app.engine.faults[method] = 'hang';
  const completion = startWork();
  await waitForProgress(app, method === 'saveToGallery' ? 1 : 0.4);
  await flushPromises();
  // Wrapped, because an async function would wait for a returned promise.
  return { completion };
}

export function expectRejection(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}
