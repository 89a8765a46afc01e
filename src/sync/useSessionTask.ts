import {useEffect} from 'react';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {useAccount} from '../store/hooks';
import {useBackgroundTask} from './useBackgroundTask';

/**
 * A background task that also runs on sign-in and sign-out, since a database
 * reset emits no change event. Returns a function that runs it now.
 */
export function useSessionTask(
  runTask: () => Promise<void>,
  options: {tables: TableName[]; intervalMs?: number},
): () => Promise<void> {
  const accountId = useAccount()?.id;
  const runNow = useBackgroundTask(runTask, {...options, isEnabled: true});
  useEffect(() => {
    runNow();
  }, [accountId, runNow]);
  return runNow;
}
