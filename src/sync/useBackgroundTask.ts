import {useDatabase} from '@nozbe/watermelondb/react';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {useErrorReporter} from '../errors/ErrorReporterContext';
import {
  createTaskScheduler,
  type TaskScheduler,
} from '../scheduler/createTaskScheduler';

interface BackgroundTaskOptions {
  /** A module-level constant: a new array restarts the task. */
  tables?: TableName[];
  isEnabled: boolean;
  intervalMs?: number;
}

/**
 * While enabled, runs `runTask` at once, on foreground and after a change in
 * `tables`, with the scheduling of `createTaskScheduler`. The signal aborts when
 * the task is disabled or unmounted. Returns a function that runs it now.
 */
export function useBackgroundTask(
  runTask: (signal: AbortSignal) => Promise<void>,
  {tables, isEnabled, intervalMs}: BackgroundTaskOptions,
): () => Promise<void> {
  const database = useDatabase();
  const reportUnexpectedError = useErrorReporter();
  const schedulerRef = useRef<TaskScheduler>(null);
  const runCurrentTask = useEffectEvent(runTask);

  useEffect(() => {
    if (!isEnabled) return;
    // A stopped scheduler's `runNow` only waits for the run that it still has under way.
    const previousRun = schedulerRef.current?.runNow();
    const scheduler = createTaskScheduler(
      async signal => {
        await previousRun;
        if (!signal.aborted) await runCurrentTask(signal);
      },
      reportUnexpectedError,
      intervalMs,
    );
    schedulerRef.current = scheduler;
    const changeSubscription =
      tables &&
      database.withChangesForTables(tables).subscribe(scheduler.runSoon);
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && scheduler.runNow(),
    );
    scheduler.runNow();
    return () => {
      scheduler.stop();
      changeSubscription?.unsubscribe();
      appStateSubscription.remove();
    };
  }, [database, tables, isEnabled, intervalMs, reportUnexpectedError]);

  return useCallback(async () => schedulerRef.current?.runNow(), []);
}
