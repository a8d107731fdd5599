import { z } from 'zod';

/** The error codes of every layer. Each has a translated message. */
export const ERROR_CODES = [
  'SOURCE_MISSING',
  'SOURCE_EMPTY',
  'SOURCE_DAMAGED',
  'SOURCE_TOO_LONG',
  'UNSUPPORTED_SOURCE',
  'NO_VIDEO',
  'NO_AUDIO',
  'NOTHING_KEPT',
  'NO_SPACE',
  'PERMISSION_DENIED',
  'CANCELLED',
  'INTERRUPTED',
  'EXPORT_RUNNING',
  'EXPORT_MISSING',
  'IMPORT_FAILED',
  'DECODE_FAILED',
  'RENDER_FAILED',
  'SAVE_FAILED',
  'STORAGE_FAILED',
  'INVALID_ARGUMENT',
  'UNEXPECTED',
] as const;

export const errorCodeSchema = z.enum(ERROR_CODES);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** Has the same `code` property as a rejection from the native module. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

const codedErrorSchema = z.object({ code: errorCodeSchema });

/** Returns the code of `error`, or `defaultCode` if it has no known code. */
export function getErrorCode(
  error: unknown,
  defaultCode: ErrorCode = 'UNEXPECTED',
): ErrorCode {
  return codedErrorSchema.safeParse(error).data?.code ?? defaultCode;
}
