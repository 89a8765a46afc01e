import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {useAppDispatch, useCanReachApi} from '../store/hooks';
import {runRecordSync} from './runRecordSync';
import {useBackgroundTask} from './useBackgroundTask';

const SYNC_INTERVAL_MS = 30_000;

const SyncNowContext = createContext<() => Promise<void>>(async () => {});

export function RecordSyncProvider({
  children,
}: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const syncNow = useBackgroundTask(() => dispatch(runRecordSync()), {
    tables: TABLE_NAMES,
    isEnabled: useCanReachApi(),
    intervalMs: SYNC_INTERVAL_MS,
  });
  return <SyncNowContext value={syncNow}>{children}</SyncNowContext>;
}

/** Returns a function that resolves after a sync attempt. `state.sync` holds its outcome. */
export function useSyncNow(): () => Promise<void> {
  return useContext(SyncNowContext);
}
