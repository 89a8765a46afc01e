import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/feedback/EmptyState';
import {ListSkeleton} from '../components/feedback/Skeleton';
import {useAppSelector, useCanReachApi} from '../store/hooks';
import {useSyncNow} from './RecordSyncProvider';
import {useHasCompletedPull} from './useHasCompletedPull';

/** Shows an empty state only once a complete pull has proved that the diary is empty. */
export function FirstSyncGuard({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const hasCompletedPull = useHasCompletedPull();
  const canReachApi = useCanReachApi();
  const hasSyncFailed = useAppSelector(state => state.sync.errorCode !== null);
  const syncNow = useSyncNow();

  if (hasCompletedPull === undefined) return null;
  if (hasCompletedPull) return children;
  if (canReachApi && !hasSyncFailed) return <ListSkeleton rowCount={3} />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
      action={canReachApi ? {label: t('retry'), onPress: syncNow} : undefined}
    />
  );
}
