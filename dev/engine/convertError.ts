import { AppError, type ErrorCode } from '../../src/domain/errors';

/** Matches the messages of Node, ffmpeg and the host executable. */
const CODES_BY_MESSAGE: [RegExp, ErrorCode][] = [
  [/no space left on device|quota exceeded/i, 'NO_SPACE'],
  [/^(EACCES|EPERM|EROFS):/, 'PERMISSION_DENIED'],
  [/^INVALID_ARGUMENT:/m, 'INVALID_ARGUMENT'],
];

/** Gives a file system or child process failure its engine error code. */
export function convertError(error: unknown, defaultCode: ErrorCode): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { message } = error as Error;
  const match = CODES_BY_MESSAGE.find(([pattern]) => pattern.test(message));
  return new AppError(match?.[1] ?? defaultCode, message);
}
