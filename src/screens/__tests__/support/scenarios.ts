import { createFakeDependencies } from '../../../../dev/fakes/createFakeDependencies';
import en from '../../../i18n/locales/en.json';
import { tapButton } from './actions';
import { renderApp } from './renderApp';

export const ERRORS = en.errors;

/** The fake recording repeats 5 s of sound and a 3 s pause for 2 minutes. */
export const DEFAULT_STATS = '2:00, 1:20 kept, 15 cuts';
export const PROJECT_ROW = /^Night circuit final, /;
/** Where the first cut lies in the initial viewport of 30 s. */
export const FIRST_CUT_FRACTION = 6.5 / 30;

/** Each scenario resolves with the stand-ins, whose engine `engine` configures. */
export async function openEditor(engine = {}) {
  const fakes = createFakeDependencies();
  Object.assign(fakes.engine, engine);
  await renderApp(fakes);
  await tapButton('Import video');
  return fakes;
}

export async function openAnalyzedEditor(engine = {}) {
  const fakes = await openEditor(engine);
  await tapButton('Remove silence');
  return fakes;
}

export async function openExportOptions(engine = {}) {
  const fakes = await openAnalyzedEditor(engine);
  await tapButton('Export');
  return fakes;
}

export async function startExport(engine = {}) {
  const fakes = await openExportOptions(engine);
  await tapButton('Start export');
  return fakes;
}

export function createProbe(changes) {
  return { ...createFakeDependencies().engine.probe, ...changes };
}

/** Returns a function that restores the files. */
export function removeFiles({ fileSystem: { files } }, directory: string) {
  const entries = [...files].filter(([path]) =>
    path.startsWith(`${directory}/`),
  );
  entries.forEach(([path]) => files.delete(path));
  return () => entries.forEach(([path, bytes]) => files.set(path, bytes));
}

export function listGalleryUris({ fileSystem }) {
  return [...fileSystem.files.keys()]
    .filter(path => path.startsWith('/gallery/'))
    .map(path => fileSystem.getFileUri(path));
}
