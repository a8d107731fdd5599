import { AppError } from '../domain/errors';

function createCancelledError(): AppError {
  return new AppError('CANCELLED', 'The operation was cancelled');
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createCancelledError();
  }
}

/** Rejects as soon as `signal` aborts, even if `promise` never settles. */
export function raceWithAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(createCancelledError());
    if (signal.aborted) {
      rejectAsCancelled();
    }
    signal.addEventListener('abort', rejectAsCancelled);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}
