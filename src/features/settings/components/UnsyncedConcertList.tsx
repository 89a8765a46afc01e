import type {ReactElement} from 'react';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {useCurrentMinute} from '../../../components/useCurrentMinute';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {selectUnsyncedConcerts} from '../../account/unsyncedQueries';

const MAX_LISTED_CONCERT_COUNT = 20;

export function UnsyncedConcertList(): ReactElement[] {
  const concerts = useDatabaseQuery(
    selectUnsyncedConcerts,
    MAX_LISTED_CONCERT_COUNT,
    useCurrentMinute(),
  );
  return (concerts ?? []).map(concert => (
    <ConcertRow key={concert.id} concert={concert} />
  ));
}
