import type { AppErrorCode } from '@/errors';

/** For `toThrow`: matches an `AppError` by its code. */
export function matchErrorCode(code: AppErrorCode) {
  return expect.objectContaining({ code });
}
