import type {ReactElement} from 'react';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {selectUnsyncedConcerts} from '../../../database/queries/unsyncedQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {useFileCheck} from '../../../sync/useFileCheck';

const MAX_LISTED_CONCERT_COUNT = 20;

export function UnsyncedConcertList(): ReactElement[] {
  const concerts = useTimeDependentQuery(
    selectUnsyncedConcerts,
    useFileCheck(),
    MAX_LISTED_CONCERT_COUNT,
  );
  return (concerts ?? []).map(concert => (
    <ConcertRow key={concert.id} concert={concert} />
  ));
}
