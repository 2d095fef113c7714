import { ApiError } from '@/api/api-error';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { CrashReporter } from '@/platform/crash-reporter';

import { createSerialTask, type SerialTask } from './serial-task';

export interface RetryLoop extends SerialTask {
  /** While enabled, a failed run is repeated with backoff, without limit. */
  setRetryEnabled: (isEnabled: boolean) => void;
}

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** The jitter keeps a fleet from retrying in step after an outage. */
export function computeBackoffMs(previousFailureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}

export function createRetryLoop(task: () => Promise<void>, crashReporter: CrashReporter): RetryLoop {
  let isRetryEnabled = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runAttempt(): Promise<void> {
    clearTimeout(retryTimer);
    await task();
    failureCount = 0;
  }

  function scheduleRetry(error: unknown): void {
    if (!(error instanceof ApiError)) crashReporter.reportError(error);
    if (isRetryEnabled) retryTimer = setTimeout(serialTask.run, computeBackoffMs(failureCount++));
  }

  function setRetryEnabled(isEnabled: boolean): void {
    isRetryEnabled = isEnabled;
    clearTimeout(retryTimer);
  }

  const serialTask = createSerialTask(runAttempt, scheduleRetry);
  return { ...serialTask, setRetryEnabled };
}
