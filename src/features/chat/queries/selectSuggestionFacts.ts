import type {Database} from '@nozbe/watermelondb';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  countConcerts,
  selectConcerts,
} from '../../../database/queries/concertQueries';
import {selectSpending} from '../../../database/queries/rankingQueries';

interface SuggestionFacts {
  latestArtistName: string | undefined;
  hasFiveStarConcert: boolean;
  hasPrices: boolean;
}

export async function selectSuggestionFacts(
  database: Database,
  nowMs: number,
): Promise<SuggestionFacts> {
  const filter: ConcertFilter = {statuses: ['attended']};
  const [[latestConcert], fiveStarCount, spending] = await Promise.all([
    selectConcerts(database, {filter, limit: 1}, nowMs),
    countConcerts(database, {...filter, minRating: 5}, nowMs),
    selectSpending(database, filter, nowMs),
  ]);
  return {
    latestArtistName: latestConcert?.headliner.name,
    hasFiveStarConcert: fiveStarCount > 0,
    hasPrices: spending.length > 0,
  };
}
