import type {Database} from '@nozbe/watermelondb';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {
  countConcerts,
  selectConcerts,
} from '../../../database/queries/concertQueries';

const MAX_YEAR_COUNT = 7;

/** The earlier concerts at which the user saw an artist. */
export interface EarlierConcerts {
  count: number;
  first: ResolvedConcert | undefined;
  /** One for each of the latest concerts, oldest first. */
  latestYears: number[];
}

export async function selectEarlierConcerts(
  database: Database,
  artistId: string,
  startAt: number,
  nowMs: number,
): Promise<EarlierConcerts> {
  const filter: ConcertFilter = {
    seenArtistIds: [artistId],
    statuses: ['attended'],
    maxStartAt: startAt - 1,
  };
  const [count, [first], latest] = await Promise.all([
    countConcerts(database, filter, nowMs),
    selectConcerts(database, {filter, order: 'oldest', limit: 1}, nowMs),
    selectConcerts(database, {filter, limit: MAX_YEAR_COUNT}, nowMs),
  ]);
  return {
    count,
    first,
    latestYears: latest.map(({localDate}) => getLocalYear(localDate)).reverse(),
  };
}
