import {hasCompletedPull} from '../database/replication/completedPull';
import {useDatabaseQuery} from '../database/useDatabaseQuery';
import {useAppSelector} from '../store/hooks';

/** Undefined until the stored flag has been read. */
export function useHasCompletedPull(): boolean | undefined {
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  // The flag is not a record, so only a changed parameter makes the query run again.
  return useDatabaseQuery<[isSyncing: boolean], boolean>(
    hasCompletedPull,
    isSyncing,
  );
}
