import type {Database} from '@nozbe/watermelondb';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import type {
  CityCount,
  Counted,
  NameCount,
} from '@stublight/domain/stats/rankings';
import {selectFirstSeenArtists} from '../../../database/queries/firstSeenQueries';
import {
  selectTopArtists,
  selectTopCities,
  selectTopCompanions,
  selectTopCountries,
  selectTopSongs,
  selectTopVenues,
  type SongCount,
} from '../../../database/queries/rankingQueries';
import {NO_LIMIT} from '../../../database/selectRows';
import type {RankingKind, RouteLink} from '../../../routes';
import {buildStatsFilter} from '../statsFilters';

export interface RankingItem extends NameCount {
  detail?: string;
  /** Seeds a picture. */
  image?: {name: string; imageUrl?: string | null};
  /** Selects the item's concerts. */
  filter: ConcertFilter;
  /** The item's own page, which covers all years. */
  link?: RouteLink;
}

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

function toArtistItem({
  id,
  name,
  imageUrl,
  concertCount,
}: Counted<ArtistSummary>): RankingItem {
  return {
    name,
    concertCount,
    image: {name, imageUrl},
    filter: {seenArtistIds: [id]},
    link: {name: 'Artist', params: {artistId: id}},
  };
}

function toVenueItem({
  id,
  name,
  city,
  concertCount,
}: Counted<VenueSummary>): RankingItem {
  return {
    name,
    concertCount,
    detail: city,
    filter: {venueIds: [id]},
    link: {name: 'Venue', params: {venueId: id}},
  };
}

function toCityItem({
  name,
  country,
  venueIds,
  concertCount,
}: CityCount): RankingItem {
  return {name, concertCount, detail: country, filter: {venueIds}};
}

function toCountryItem({name, concertCount}: NameCount): RankingItem {
  return {name, concertCount, filter: {country: name}};
}

function toSongItem({
  title,
  artistId,
  artistName,
  concertCount,
}: SongCount): RankingItem {
  return {
    name: title,
    concertCount,
    detail: artistName,
    filter: {songTitle: title, artistIds: [artistId]},
  };
}

function toCompanionItem({name, concertCount}: NameCount): RankingItem {
  return {name, concertCount, filter: {companion: name}};
}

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
  festivals: async () => [],
  tours: async () => [],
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
