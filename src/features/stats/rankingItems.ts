import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import {
  rankCountries,
  type CityCount,
  type Counted,
  type NameCount,
} from '@stublight/domain/stats/rankings';
import type {FestivalCount} from '../../database/queries/festivalQueries';
import type {SongCount} from '../../database/queries/rankingQueries';
import type {TourCount} from '../../database/queries/selectTours';
import {i18n} from '../../i18n/i18n';
import type {RankingKind, RouteLink} from '../../routes';
import type {StatsOverview} from './queries/selectStatsOverview';

/** The length of each ranking on Stats, except that of the artists. */
export const SHORT_RANKING_LENGTH = 5;

export interface RankingItem extends NameCount {
  detail?: string;
  /** Replaces "times". */
  unit?: 'days';
  /** Seeds a picture. */
  image?: {name: string; year?: number; imageUrl?: string | null};
  /** Selects the item's concerts. */
  filter: ConcertFilter;
  /** The item's own page, which covers all years. */
  link?: RouteLink;
}

export interface Ranking {
  kind: RankingKind;
  items: RankingItem[];
}

/** Equal counts share a rank, and the next rank skips their number: 1, 2, 2, 4. */
export function getRank(item: NameCount, items: NameCount[]): number {
  return (
    items.filter(other => other.concertCount > item.concertCount).length + 1
  );
}

export function toArtistItem({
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

export function toVenueItem({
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

export function toCityItem({
  name,
  country,
  venueIds,
  concertCount,
}: CityCount): RankingItem {
  return {name, concertCount, detail: country, filter: {venueIds}};
}

export function toCountryItem({name, concertCount}: NameCount): RankingItem {
  return {name, concertCount, filter: {country: name}};
}

export function toFestivalItem({
  latestEdition: {name, year, concertIds},
  editionCount,
  concertCount,
}: FestivalCount): RankingItem {
  return {
    name,
    concertCount,
    unit: 'days',
    detail: i18n.t('stats:editions', {count: editionCount, year}),
    image: {name, year},
    filter: {festivalName: name},
    link: {name: 'Festival', params: {concertId: concertIds[0]}},
  };
}

export function toTourItem({
  name,
  artistId,
  artistName,
  concertCount,
}: TourCount): RankingItem {
  return {
    name,
    concertCount,
    detail: artistName,
    filter: {tourName: name, artistIds: [artistId]},
    link: {name: 'Tour', params: {name, artistId}},
  };
}

export function toSongItem({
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
    link: {name: 'Song', params: {title, artistId}},
  };
}

export function toCompanionItem({name, concertCount}: NameCount): RankingItem {
  return {
    name,
    concertCount,
    filter: {companion: name},
    link: {name: 'Companion', params: {name}},
  };
}

/** Returns the rankings that need no query beyond the overview's. */
export function listOverviewRankings({
  topArtists,
  venues,
  cities,
}: StatsOverview): Ranking[] {
  const countries = rankCountries(venues);
  return [
    {kind: 'artists', items: topArtists.map(toArtistItem)},
    {
      kind: 'venues',
      items: venues.slice(0, SHORT_RANKING_LENGTH).map(toVenueItem),
    },
    {
      kind: 'cities',
      items: cities.slice(0, SHORT_RANKING_LENGTH).map(toCityItem),
    },
    {
      kind: 'countries',
      items: countries.slice(0, SHORT_RANKING_LENGTH).map(toCountryItem),
    },
  ];
}
