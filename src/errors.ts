import type { ErrorCode } from '@/api/generated';
import type { CrashReporter } from '@/platform/crash-reporter';

/** Causes that only the phone detects. A rule that the server also enforces uses the server's code. */
type LocalErrorCode =
  | 'network_unavailable'
  | 'request_timeout'
  | 'unexpected_response'
  | 'token_unavailable'
  | 'storage_failed'
  | 'unexpected_error'
  | 'photo_missing'
  | 'download_failed'
  | 'defects_not_acknowledged'
  | 'resume_expired';

export type AppErrorCode = ErrorCode | LocalErrorCode;

/** Screens show their own text for `code`. `message` is for programmers. */
export class AppError extends Error {
  override name = 'AppError';

  constructor(
    readonly code: AppErrorCode,
    message: string = code,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected_error';
}

/** An `AppError` is an expected failure, such as no connection, except `storage_failed`, which can wrap a bug. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof AppError) || error.code === 'storage_failed') crashReporter.reportError(error);
}
