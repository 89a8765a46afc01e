export interface TaskScheduler {
  /** Runs the task now, or again after the current run. Resolves when that run ends, even by failure. */
  runNow(): Promise<void>;
  /** Runs the task shortly, unless it is backing off after a failure. */
  runSoon(): void;
  stop(): void;
}

const DEBOUNCE_MS = 300;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;

/**
 * Runs `runTask` one call at a time: on request, with exponential backoff after
 * a rejection, and every `intervalMs` if that is set.
 */
export function createTaskScheduler(
  runTask: (signal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
  intervalMs?: number,
): TaskScheduler {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function scheduleRun(delayMs: number | undefined): void {
    clearTimeout(timer);
    timer =
      delayMs === undefined || controller.signal.aborted
        ? undefined
        : setTimeout(runNow, delayMs);
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    if (controller.signal.aborted) return;
    scheduleRun(undefined);
    try {
      await runTask(controller.signal);
      failureCount = 0;
      if (timer === undefined) scheduleRun(intervalMs);
    } catch (error) {
      onError(error);
      scheduleRun(
        Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount),
      );
      failureCount += 1;
    }
  }

  function runNow(): Promise<void> {
    if (!isRunQueued) latestRun = latestRun.then(executeRun);
    isRunQueued = true;
    return latestRun;
  }

  return {
    runNow,
    runSoon(): void {
      const isBackingOff = failureCount > 0 && timer !== undefined;
      if (!isBackingOff) scheduleRun(DEBOUNCE_MS);
    },
    stop(): void {
      controller.abort();
      clearTimeout(timer);
    },
  };
}
