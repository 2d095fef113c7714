import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crash-reporter';
import { findErrorCode } from './error-code';

/** Keeps each error's type and stack. A message can quote a coordinate or a reading, so the code replaces it. */
function scrubEvent(event: Sentry.ErrorEvent, errorCode = '[removed]'): Sentry.ErrorEvent {
  return {
    ...event,
    exception: { values: event.exception?.values?.map((exception) => ({ ...exception, value: errorCode })) },
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: console.error };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // A request's URL can hold coordinates, and the native SDK's own reports bypass `beforeSend`.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    beforeSend: (event, { originalException }) => scrubEvent(event, findErrorCode(originalException)),
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
