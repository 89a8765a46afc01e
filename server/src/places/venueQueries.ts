import {
  METRO_RADIUS_KM,
  type Coordinates,
} from '@stublight/domain/places/coordinates';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';
import {buildBoxArray} from './buildBoxArray';
import {canHaveTypo, isTypoOf, listLetterSwaps} from './searchKeys';
import {TRAVEL_RADIUS_KM} from './visitedPlaces';

export interface PlaceVenue extends Place {
  placeId: string;
  /** The `toVenueKey` of the name, then of each former or alternative name. */
  nameKeys: string[];
  isBundled: boolean;
}

/** A typed word, followed by its possible corrections. */
export type SearchTerm = [string, ...string[]];

export interface VenueQuery {
  terms: SearchTerm[];
  /** Keeps only the venues within about `radiusKm` of these cities. */
  cities?: Coordinates[];
  radiusKm?: number;
  /** Venues near these come first, so that the limit does not cut them off. */
  visitedPlaces: Coordinates[];
}

const MAX_CANDIDATE_COUNT = 40;

const VENUE_COLUMNS = `id as "placeId", name, name_keys as "nameKeys", city, region,
  country, country_code as "countryCode", lat, lng, timezone,
  location_precision as "locationPrecision", is_bundled as "isBundled"`;

export function toSearchTerms(words: string[]): SearchTerm[] {
  return words.map(word => [word]);
}

/** Returns the corrections of a word that no venue has. */
async function selectCorrections(
  database: Queryable,
  typedWord: string,
): Promise<string[]> {
  if (!canHaveTypo(typedWord)) return [];
  const {rows} = await database.query<{word: string}>(
    `select word from place_words
     where (word % $1 or word = any($2)) and not exists (select from place_words where word = $1)`,
    [typedWord, listLetterSwaps(typedWord)],
  );
  return rows.map(row => row.word).filter(word => isTypoOf(typedWord, word));
}

export async function selectCorrectedTerms(
  database: Queryable,
  words: string[],
): Promise<SearchTerm[]> {
  const terms: SearchTerm[] = [];
  for (const word of words)
    terms.push([word, ...(await selectCorrections(database, word))]);
  return terms;
}

/** Words hold only letters and digits, so they need no escaping. */
function buildTsQuery(terms: SearchTerm[]): string {
  const termQueries = terms.map(
    ([word, ...corrections]) =>
      `(${[`${word}:*`, ...corrections].join(' | ')})`,
  );
  const unspacedName = terms.map(([word]) => word).join('');
  return `${termQueries.join(' & ')} | ${unspacedName}`;
}

/** Returns venues whose names and city have a word that starts with each term. */
export async function selectVenueCandidates(
  database: Queryable,
  {terms, cities, radiusKm = METRO_RADIUS_KM, visitedPlaces}: VenueQuery,
): Promise<PlaceVenue[]> {
  if (terms.length === 0) return [];
  const {rows} = await database.query<PlaceVenue>(
    `select ${VENUE_COLUMNS} from place_venues
     where search_vector @@ $1::tsquery
       and ($2::box[] is null or point(lng, lat) <@ any($2))
     order by $3 = any(name_keys) desc, point(lng, lat) <@ any($4::box[]) desc, position
     limit $5`,
    [
      buildTsQuery(terms),
      cities && buildBoxArray(cities, radiusKm),
      terms.map(([word]) => word).join(' '),
      buildBoxArray(visitedPlaces, TRAVEL_RADIUS_KM),
      MAX_CANDIDATE_COUNT,
    ],
  );
  return rows;
}

/** `keys` come from `toVenueKey`. The best-known venue is first. */
export async function selectVenuesByNames(
  database: Queryable,
  keys: string[],
): Promise<PlaceVenue[]> {
  const {rows} = await database.query<PlaceVenue>(
    `select ${VENUE_COLUMNS} from place_venues
     where id in (select id from unnest($1::text[]) key join place_venues on name_keys @> array[key])
     order by position`,
    [keys],
  );
  return rows;
}
