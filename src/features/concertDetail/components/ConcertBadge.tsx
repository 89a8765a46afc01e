import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {formatDaysUntil} from '../../../components/concerts/formatTimeUntil';
import {useDaysUntil} from '../../../components/concerts/useDaysUntil';
import {Badge} from '../../../components/primitives/Badge';
import {countConcerts} from '../../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';

/** The concert's status, or what it meant in the user's history. */
export function ConcertBadge({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation(['concertDetail', 'common']);
  const dayCount = useDaysUntil(concert);
  const filter: ConcertFilter = {
    seenArtistIds: [concert.headliner.id],
    statuses: ['attended'],
    maxStartAt: concert.startAt,
  };
  const seenCount = useTimeDependentQuery(countConcerts, filter);

  if (concert.status === 'upcoming')
    return <Badge label={formatDaysUntil(dayCount)} />;
  if (concert.status !== 'attended')
    return (
      <Badge tone="warning" label={t(`common:status.${concert.status}`)} />
    );
  if (concert.festivalName || !concert.lineup[0]?.wasSeen)
    return (
      <Badge
        label={t('artistsSeen', {
          count: concert.lineup.filter(entry => entry.wasSeen).length,
        })}
      />
    );
  return seenCount ? (
    <Badge label={t('timeSeen', {count: seenCount, ordinal: true})} />
  ) : null;
}
