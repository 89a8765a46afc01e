import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {RADII} from '../../theme/metrics';
import {EmptyState} from '../feedback/EmptyState';
import {ListSkeleton, SkeletonBlock} from '../feedback/Skeleton';
import {ScrollScreen} from '../layout/Screen';

interface EntityFallbackProps {
  /** The i18n namespace that words the screen. */
  namespace:
    | MergeableTable
    | 'concertDetail'
    | 'festivals'
    | 'companions'
    | 'tours'
    | 'songs';
  isLoading: boolean;
}

function EntitySkeleton(): ReactElement {
  return (
    <ListSkeleton>
      <SkeletonBlock height={220} borderRadius={RADII.ticket} />
    </ListSkeleton>
  );
}

/** The screen of a concert, an artist or another subject that is loading or unknown. */
export function EntityFallback({
  namespace,
  isLoading,
}: EntityFallbackProps): ReactElement {
  const {t} = useTranslation(namespace);
  return (
    <ScrollScreen title={t('title')}>
      {isLoading ? (
        <EntitySkeleton />
      ) : (
        <FirstSyncGuard skeleton={<EntitySkeleton />}>
          <EmptyState
            icon="help-circle-outline"
            tone="neutral"
            title={t('missing.title')}
            message={t('missing.message')}
          />
        </FirstSyncGuard>
      )}
    </ScrollScreen>
  );
}
