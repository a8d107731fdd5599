import { AppError, getErrorCode, type ErrorCode } from '../domain/errors';
import { raceWithAbort, throwIfAborted } from './cancellation';
import type { ServiceContext } from './ServiceContext';

export interface EngineJob<Result> {
  /** Must be unique to this job, since a cancelled job may write to it late. */
  outputPath: string;
  signal: AbortSignal;
  /** Used when the engine rejects without a known code. */
  defaultErrorCode: ErrorCode;
  startJob(jobId: string): Promise<Result>;
  onProgress(progress: number): void;
}

/** Runs one cancellable engine job. On rejection it leaves no output file. */
export async function runEngineJob<Result>(
  { engine, files, generateId }: ServiceContext,
  job: EngineJob<Result>,
): Promise<Result> {
  await files.createParentDirectory(job.outputPath);
  throwIfAborted(job.signal);

  const jobId = generateId();
  const subscription = engine.onProgress(event => {
    if (event.jobId === jobId) {
      job.onProgress(event.progress);
    }
  });
  const completion = job.startJob(jobId);
  try {
    return await raceWithAbort(completion, job.signal);
  } catch (error) {
    if (job.signal.aborted) {
      // Not awaited, because the engine may hang or complete the file anyway.
      Promise.allSettled([engine.cancelJob(jobId), completion]).then(() =>
        files.discardFiles([job.outputPath]),
      );
    }
    await files.discardFiles([job.outputPath]);
    throwIfAborted(job.signal);
    throw new AppError(getErrorCode(error, job.defaultErrorCode), `${error}`);
  } finally {
    subscription.remove();
  }
}
