import type {Database} from '@nozbe/watermelondb';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {selectTopFestivals} from '../../../database/queries/festivalQueries';
import {selectFirstSeenArtists} from '../../../database/queries/firstSeenQueries';
import {
  selectTopArtists,
  selectTopCities,
  selectTopCompanions,
  selectTopCountries,
  selectTopSongs,
  selectTopVenues,
} from '../../../database/queries/rankingQueries';
import {selectTours} from '../../../database/queries/selectTours';
import {NO_LIMIT} from '../../../database/selectRows';
import type {RankingKind} from '../../../routes';
import {
  toArtistItem,
  toCityItem,
  toCompanionItem,
  toCountryItem,
  toFestivalItem,
  toSongItem,
  toTourItem,
  toVenueItem,
  type RankingItem,
} from '../rankingItems';
import {buildStatsFilter} from '../statsFilters';

interface RankingQuery {
  kind: RankingKind;
  year: number | null;
  limit?: number;
}

/** Can return more than `limit` items. */
type RankingSelector = (
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
  limit: number,
) => Promise<RankingItem[]>;

const RANKING_SELECTORS: Record<RankingKind, RankingSelector> = {
  artists: async (database, filter, nowMs, limit) =>
    (await selectTopArtists(database, filter, nowMs, limit)).map(toArtistItem),
  newArtists: async (database, filter, nowMs) =>
    (await selectFirstSeenArtists(database, filter, nowMs)).map(toArtistItem),
  venues: async (database, filter, nowMs) =>
    (await selectTopVenues(database, filter, nowMs)).map(toVenueItem),
  cities: async (database, filter, nowMs) =>
    (await selectTopCities(database, filter, nowMs)).map(toCityItem),
  countries: async (database, filter, nowMs) =>
    (await selectTopCountries(database, filter, nowMs)).map(toCountryItem),
  festivals: async (database, filter, nowMs) =>
    (await selectTopFestivals(database, filter, nowMs)).map(toFestivalItem),
  tours: async (database, filter, nowMs) =>
    (await selectTours(database, filter, nowMs)).map(toTourItem),
  songs: async (database, filter, nowMs, limit) =>
    (await selectTopSongs(database, filter, nowMs, limit)).map(toSongItem),
  companions: async (database, filter, nowMs) =>
    (await selectTopCompanions(database, filter, nowMs)).map(toCompanionItem),
};

export async function selectRanking(
  database: Database,
  {kind, year, limit}: RankingQuery,
  nowMs: number,
): Promise<RankingItem[]> {
  const items = await RANKING_SELECTORS[kind](
    database,
    buildStatsFilter(year),
    nowMs,
    limit ?? NO_LIMIT,
  );
  return items.slice(0, limit);
}
