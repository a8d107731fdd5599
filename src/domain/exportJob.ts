import { z } from 'zod';
import { aspectSchema, computeCrop, type Aspect } from './crop';
import { AppError, errorCodeSchema } from './errors';
import { getKeptMs, type Project } from './project';

export const exportJobSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid(),
  aspect: aspectSchema,
  state: z.enum([
    'queued',
    'rendering',
    'saving',
    'done',
    'failed',
    'cancelled',
  ]),
  /** 1 once the rendered file is complete. Live progress is not stored. */
  progress: z.number().min(0).max(1),
  /** The project's `editRevision` that this job renders. */
  editRevision: z.int().nonnegative(),
  outputUri: z.string().nullable(),
  outputWidth: z.int().positive(),
  outputHeight: z.int().positive(),
  outputDurationMs: z.int().positive(),
  outputBytes: z.int().nonnegative(),
  isInAlbum: z.boolean(),
  errorCode: errorCodeSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type ExportJob = z.infer<typeof exportJobSchema>;
type ExportJobState = ExportJob['state'];

/** The next state of a job, and the fields that change with it. */
export type JobChanges = Partial<ExportJob> & { state: ExportJobState };

/** A job whose file is in the gallery. */
export type SavedExport = ExportJob & { state: 'done'; outputUri: string };

const NEXT_STATES: Record<ExportJobState, ExportJobState[]> = {
  queued: ['rendering', 'saving', 'failed', 'cancelled'],
  rendering: ['saving', 'failed', 'cancelled'],
  saving: ['done', 'failed', 'cancelled'],
  failed: ['queued'],
  done: [],
  cancelled: [],
};

export function createExportJob(
  id: string,
  project: Project,
  aspect: Aspect,
  createdAt: string,
): ExportJob {
  const crop = computeCrop(project, aspect);
  return {
    id,
    projectId: project.id,
    aspect,
    state: 'queued',
    progress: 0,
    editRevision: project.editRevision,
    outputUri: null,
    outputWidth: crop.width,
    outputHeight: crop.height,
    outputDurationMs: getKeptMs(project),
    outputBytes: 0,
    isInAlbum: false,
    errorCode: null,
    createdAt,
  };
}

export function transitionJob(job: ExportJob, changes: JobChanges): ExportJob {
  if (!NEXT_STATES[job.state].includes(changes.state)) {
    throw new AppError(
      'INVALID_ARGUMENT',
      `Export job state ${job.state} cannot become ${changes.state}`,
    );
  }
  return { ...job, errorCode: null, ...changes };
}

export function isJobUnfinished(job: ExportJob): boolean {
  return NEXT_STATES[job.state].includes('cancelled');
}

export function isSavedExport(job: ExportJob): job is SavedExport {
  return job.state === 'done' && job.outputUri !== null;
}

/** True if a retry of `job` can save its rendered file without rendering. */
export function hasReusableRender(job: ExportJob, project: Project): boolean {
  return (
    job.state === 'failed' &&
    job.progress === 1 &&
    job.editRevision === project.editRevision
  );
}

/** Fails a stored job that was unfinished when the process was killed. */
export function recoverJob(job: ExportJob): ExportJob {
  return isJobUnfinished(job)
    ? transitionJob(job, { state: 'failed', errorCode: 'INTERRUPTED' })
    : job;
}
