import { type AppErrorCode, getErrorCode } from '@/errors';

import { i18n } from './i18n';

export function describeErrorCode(code: AppErrorCode): string {
  const key = `errors:code.${code}` as const;
  const description = i18n.t(key);
  // A newer server can send a code that this version of the app does not know.
  return i18n.exists(key) ? description : i18n.t('errors:code.unexpected_error');
}

/** Returns the cause and the remedy in the user's language. It never includes the error's own message. */
export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
