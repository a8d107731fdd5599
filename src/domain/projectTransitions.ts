import { AppError } from './errors';
import type { Project, ProjectStatus } from './project';

export type ProjectEvent =
  | 'analysisStarted'
  | 'analysisAborted'
  | 'editChanged'
  | 'exportStarted'
  | 'exportSucceeded'
  | 'exportSucceededWithOlderEdit'
  | 'exportFailed'
  | 'exportCancelled';

const TRANSITIONS: Record<
  ProjectStatus,
  Partial<Record<ProjectEvent, ProjectStatus>>
> = {
  imported: { analysisStarted: 'analyzing', exportStarted: 'exporting' },
  analyzing: { editChanged: 'ready', analysisAborted: 'imported' },
  ready: { editChanged: 'ready', exportStarted: 'exporting' },
  exporting: {
    editChanged: 'exporting',
    exportSucceeded: 'exported',
    exportSucceededWithOlderEdit: 'ready',
    exportFailed: 'failed',
    exportCancelled: 'ready',
  },
  exported: { editChanged: 'ready', exportStarted: 'exporting' },
  failed: { editChanged: 'ready', exportStarted: 'exporting' },
};

export function applyProjectEvent(
  project: Project,
  event: ProjectEvent,
): Project {
  const status = TRANSITIONS[project.status][event];
  if (!status) {
    throw new AppError(
      'INVALID_ARGUMENT',
      `Event ${event} is invalid for project status ${project.status}`,
    );
  }
  return { ...project, status };
}

/** Ends the work that a stored project was in when the process was killed. */
export function recoverProject(project: Project): Project {
  switch (project.status) {
    case 'analyzing':
      return applyProjectEvent(project, 'analysisAborted');
    case 'exporting':
      return applyProjectEvent(project, 'exportFailed');
    default:
      return project;
  }
}
