import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/feedback/EmptyState';
import {ListSkeleton} from '../components/feedback/Skeleton';
import {useAppSelector, useCanReachApi, useIsFirstSync} from '../store/hooks';
import {useSyncNow} from './RecordSyncProvider';
import {useHasCompletedPull} from './useHasCompletedPull';

/**
 * Wraps content that is true only of the whole diary, such as an empty state.
 * It needs a complete pull, and waits for the first sync since launch.
 */
export function FirstSyncGuard({
  skeleton = <ListSkeleton />,
  children,
}: PropsWithChildren<{skeleton?: ReactNode}>): ReactNode {
  const {t} = useTranslation();
  const hasCompletedPull = useHasCompletedPull();
  const isFirstSync = useIsFirstSync();
  const canReachApi = useCanReachApi();
  const hasSyncFailed = useAppSelector(state => state.sync.errorCode !== null);
  const syncNow = useSyncNow();

  if (hasCompletedPull === undefined || isFirstSync) return skeleton;
  if (hasCompletedPull) return children;
  if (canReachApi && !hasSyncFailed) return skeleton;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
      action={canReachApi ? {label: t('retry'), onPress: syncNow} : undefined}
    />
  );
}
