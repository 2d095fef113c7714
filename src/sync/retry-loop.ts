import { ApiError } from '@/api/api-error';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { CrashReporter } from '@/platform/crash-reporter';

import { createSerialTask, type SerialTask } from './serial-task';

export interface RetryLoop extends SerialTask {
  /** While enabled, a failed run is repeated with backoff, without limit. */
  setRetryEnabled: (isEnabled: boolean) => void;
}

const SYNC_BACKOFF = { firstDelayMs: 2 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };

/** The jitter prevents simultaneous retries by many phones after an outage. */
export function computeBackoffMs(
  previousFailureCount: number,
  { firstDelayMs, maxDelayMs } = SYNC_BACKOFF,
): number {
  return Math.min(firstDelayMs * 2 ** previousFailureCount, maxDelayMs) * (0.5 + Math.random() / 2);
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
