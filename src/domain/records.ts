import type { Calibration } from './calibration';
import { AppError } from './errors';
import { isSavedExport, type ExportJob, type SavedExport } from './exportJob';
import type { LoudnessCache } from './loudness';
import {
  DEFAULT_PREFERENCES,
  getDefaultSettings,
  type Preferences,
} from './preferences';
import type { Project } from './project';
import { createProjectSettings, type ProjectSettings } from './settings';

/** All stored records except segments, which are read per project. */
export interface Records {
  /** Newest first. */
  projects: Project[];
  settings: ProjectSettings[];
  calibrations: Calibration[];
  loudnessCaches: LoudnessCache[];
  /** Newest first. */
  exportJobs: ExportJob[];
  /** Empty until the user changes a preference. */
  preferences: Preferences[];
}

interface ProjectRecord {
  projectId: string;
}

export function findProject(
  records: Records,
  projectId: string,
): Project | undefined {
  return records.projects.find(project => project.id === projectId);
}

export function getProject(records: Records, projectId: string): Project {
  const project = findProject(records, projectId);
  if (!project) {
    throw new AppError('INVALID_ARGUMENT', `No project has id ${projectId}`);
  }
  return project;
}

export function findByProjectId<Item extends ProjectRecord>(
  items: Item[],
  projectId: string,
): Item | undefined {
  return items.find(item => item.projectId === projectId);
}

export function omitByProjectId<Item extends ProjectRecord>(
  items: Item[],
  projectId: string,
): Item[] {
  return items.filter(item => item.projectId !== projectId);
}

export function upsertByProjectId<Item extends ProjectRecord>(
  items: Item[],
  item: Item,
): Item[] {
  return [...omitByProjectId(items, item.projectId), item];
}

export function replaceById<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return items.map(other => (other.id === item.id ? item : other));
}

export function replaceProject(records: Records, project: Project): Project[] {
  const updatedAt = new Date().toISOString();
  return replaceById(records.projects, { ...project, updatedAt });
}

export function getPreferences(records: Records): Preferences {
  return records.preferences[0] ?? DEFAULT_PREFERENCES;
}

/** Returns the defaults if the project's settings record was invalid. */
export function getSettings(
  records: Records,
  projectId: string,
): ProjectSettings {
  return (
    findByProjectId(records.settings, projectId) ??
    createProjectSettings(
      projectId,
      getDefaultSettings(getPreferences(records)),
    )
  );
}

export function getSavedExports(
  records: Records,
  projectId: string,
): SavedExport[] {
  return records.exportJobs
    .filter(job => job.projectId === projectId)
    .filter(isSavedExport);
}
