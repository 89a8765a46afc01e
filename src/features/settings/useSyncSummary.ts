import type {IconName} from '../../components/primitives/Icon';
import {
  countUnsyncedItems,
  type UnsyncedCount,
} from '../../database/queries/unsyncedQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/storeTypes';
import {useFileCheck} from '../../sync/useFileCheck';
import type {Tone} from '../../theme/colors';

const STATUS_STYLES = {
  expired: {icon: 'account-alert-outline', tone: 'warning'},
  offline: {icon: 'cloud-off-outline', tone: 'neutral'},
  failed: {icon: 'cloud-alert-outline', tone: 'warning'},
  rejected: {icon: 'cloud-alert-outline', tone: 'warning'},
  storageFull: {icon: 'cloud-alert-outline', tone: 'warning'},
  syncing: {icon: 'cloud-sync-outline', tone: 'accent'},
  synced: {icon: 'cloud-check-outline', tone: 'success'},
} as const;

type SyncStatus = keyof typeof STATUS_STYLES;

interface SyncSummary {
  status: SyncStatus;
  icon: IconName;
  tone: Tone;
  unsyncedCounts: UnsyncedCount[];
}

function getSyncStatus(
  {session, sync}: RootState,
  isQueueEmpty: boolean,
): SyncStatus {
  if (session.isExpired) return 'expired';
  if (!sync.isOnline) return 'offline';
  if (sync.errorCode !== null) return 'failed';
  if (sync.rejections.length > 0) return 'rejected';
  if (sync.isStorageFull) return 'storageFull';
  const isPullComplete = sync.lastSyncedAt !== null && sync.progress === null;
  return isPullComplete && isQueueEmpty ? 'synced' : 'syncing';
}

export function useSyncSummary(): SyncSummary {
  const unsyncedCounts = useDatabaseQuery(countUnsyncedItems, useFileCheck());
  const status = useAppSelector(state =>
    getSyncStatus(state, unsyncedCounts?.length === 0),
  );
  return {
    status,
    ...STATUS_STYLES[status],
    unsyncedCounts: unsyncedCounts ?? [],
  };
}
