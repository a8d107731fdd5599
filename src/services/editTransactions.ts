import { computeCalibration } from '../domain/calibration';
import type { Loudness } from '../domain/loudness';
import { createEditSummary } from '../domain/project';
import {
  applyProjectEvent,
  type ProjectEvent,
} from '../domain/projectTransitions';
import {
  getProject,
  getSettings,
  replaceProject,
  upsertByProjectId,
  type Records,
} from '../domain/records';
import { computeSegments } from '../domain/segments';
import { isSameEdit, type ProjectSettings } from '../domain/settings';
import type { Changes } from './storage/StorageService';

export function changeStatus(
  records: Records,
  projectId: string,
  event: ProjectEvent,
): Pick<Records, 'projects'> {
  const project = applyProjectEvent(getProject(records, projectId), event);
  return { projects: replaceProject(records, project) };
}

/** Stores `settings` together with the segments that follow from them. */
export function changeEdit(
  records: Records,
  settings: ProjectSettings,
  loudness: Loudness,
): Changes {
  const { projectId } = settings;
  const project = getProject(records, projectId);
  const segments = computeSegments(loudness, settings);
  const editSummary = createEditSummary(segments, project.durationMs);
  const changes = {
    settings: upsertByProjectId(records.settings, settings),
    projectSegments: { projectId, segments },
  };

  const isUnchanged =
    project.editSummary?.keptMs === editSummary.keptMs &&
    isSameEdit(settings, getSettings(records, projectId));
  if (isUnchanged) {
    return changes;
  }
  const projects = replaceProject(records, {
    ...applyProjectEvent(project, 'editChanged'),
    editSummary,
    editRevision: project.editRevision + 1,
  });
  return { ...changes, projects };
}

/** Stores a new calibration, and moves the threshold to its suggestion. */
export function calibrateEdit(
  records: Records,
  projectId: string,
  loudness: Loudness,
): Changes {
  const levels = computeCalibration(loudness);
  const calibration = { ...levels, projectId, at: new Date().toISOString() };
  const settings = {
    ...getSettings(records, projectId),
    thresholdDb: levels.suggestedDb,
    calibrated: true,
  };
  return {
    ...changeEdit(records, settings, loudness),
    calibrations: upsertByProjectId(records.calibrations, calibration),
  };
}
