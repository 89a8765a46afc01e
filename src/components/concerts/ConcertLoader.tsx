import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {selectConcert} from '../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {RADII} from '../../theme/metrics';
import {EmptyState} from '../feedback/EmptyState';
import {ListSkeleton, SkeletonBlock} from '../feedback/Skeleton';
import {ScrollScreen} from '../layout/Screen';

interface ConcertLoaderProps {
  concertId: string;
  /** Keeps the screen, with what the user typed, if the concert is deleted meanwhile. */
  isForm?: boolean;
  children: (concert: ResolvedConcert, isDeleted: boolean) => ReactElement;
}

function ConcertSkeleton(): ReactElement {
  return (
    <ListSkeleton rowCount={2}>
      <SkeletonBlock height={220} borderRadius={RADII.ticket} />
    </ListSkeleton>
  );
}

/** Renders a screen for a live concert, or its loading or missing state. */
export function ConcertLoader({
  concertId,
  isForm = false,
  children,
}: ConcertLoaderProps): ReactElement {
  const {t} = useTranslation('concertDetail');
  const concert = useTimeDependentQuery(selectConcert, concertId);
  const [lastConcert, setLastConcert] = useState<ResolvedConcert>();
  if (isForm && concert && concert !== lastConcert) setLastConcert(concert);
  if (concert) return children(concert, false);
  if (lastConcert) return children(lastConcert, true);
  return (
    <ScrollScreen title={t('title')}>
      {concert === null ? (
        <FirstSyncGuard skeleton={<ConcertSkeleton />}>
          <EmptyState
            icon="ticket-outline"
            tone="neutral"
            title={t('missing.title')}
            message={t('missing.message')}
          />
        </FirstSyncGuard>
      ) : (
        <ConcertSkeleton />
      )}
    </ScrollScreen>
  );
}
