export interface SerialTask {
  /** Resolves after a run that began after this call. Calls made during a run share one further run. */
  run: () => Promise<void>;
  /** Resolves when the runs that were requested so far have finished. */
  waitUntilIdle: () => Promise<void>;
}

/** Never runs `task` concurrently with itself, and passes its errors to `handleError`. */
export function createSerialTask(
  task: () => Promise<void>,
  handleError: (error: unknown) => void,
): SerialTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startQueuedRun(): Promise<void> {
    isRunQueued = false;
    return task().catch(handleError);
  }

  function run(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(startQueuedRun);
    isRunQueued = true;
    return lastRun;
  }

  return { run, waitUntilIdle: () => lastRun };
}
