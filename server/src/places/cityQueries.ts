import type {Coordinates} from '@stublight/domain/places/coordinates';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';
import {isTypoOf, listLetterSwaps} from './searchKeys';

export interface City extends Place {
  cityId: number;

  population: number;
  /** True when a bundled venue is in the city. */
  hasVenues: boolean;
}

export interface CityMatch extends City {
  matchedKey: string;
  /** From 0 to 1: how commonly the city goes by `matchedKey`. */
  nameWeight: number;
}

// GeoNames mixes common variants ("Milano", "Newcastle") with translations and
// historical names ("York" for Toronto), which must not outrank a real York.
export const OWN_NAME_WEIGHT = 1;
export const VARIANT_WEIGHT = 0.5;
export const OTHER_NAME_WEIGHT = 0.02;

/** Equals the predicate of the trigram index on `city_names`. */
const MIN_MAJOR_CITY_RANK = 50_000;
const MAX_PREFIX_MATCH_COUNT = 50;
/** A shorter prefix starts thousands of names, so it finds only major cities. */
const MIN_PREFIX_LENGTH_FOR_SMALL_CITIES = 4;

const CITY_COLUMNS = `cities.id as "cityId", null as "placeId", name, name as city,
  region, country, country_code as "countryCode", lat, lng, timezone,
  'city' as "locationPrecision", population, has_venues as "hasVenues"`;

export function isMajorCity({population, nameWeight}: CityMatch): boolean {
  return population * nameWeight >= MIN_MAJOR_CITY_RANK;
}

async function selectCityMatches(
  database: Queryable,
  nameCondition: string,
  parameters: unknown[],
): Promise<CityMatch[]> {
  const {rows} = await database.query<CityMatch>(
    `select ${CITY_COLUMNS}, key as "matchedKey", weight as "nameWeight"
     from (select * from city_names where ${nameCondition}) names
     join cities on cities.id = names.city_id
     order by rank desc, cities.id`,
    parameters,
  );
  return rows;
}

/** `keys` come from `toSearchKey`. The best-known city is first. */
export function selectCitiesByNames(
  database: Queryable,
  keys: string[],
): Promise<CityMatch[]> {
  return selectCityMatches(database, 'key = any($1)', [keys]);
}

export function selectCitiesByPrefix(
  database: Queryable,
  key: string,
): Promise<CityMatch[]> {
  const minRank =
    key.length < MIN_PREFIX_LENGTH_FOR_SMALL_CITIES ? MIN_MAJOR_CITY_RANK : 0;
  return selectCityMatches(
    database,
    'key like $1 and rank >= $2 order by rank desc limit $3',
    [`${key}%`, minRank, MAX_PREFIX_MATCH_COUNT],
  );
}

/** Returns the major cities of whose name `key` is a misspelling. */
export async function selectCitiesByTypo(
  database: Queryable,
  key: string,
): Promise<CityMatch[]> {
  const cities = await selectCityMatches(
    database,
    `rank >= ${MIN_MAJOR_CITY_RANK} and (key % $1 or key = any($2))`,
    [key, listLetterSwaps(key)],
  );
  return cities.filter(city => isTypoOf(key, city.matchedKey));
}

/**
 * Returns the city that a point belongs to, or null if none is within a degree.
 * Distance counts from a city's edge, estimated from its population, so that
 * a metropolis wins against its own districts.
 */
export async function selectNearestCity(
  database: Queryable,
  {lat, lng}: Coordinates,
): Promise<City | null> {
  const {rows} = await database.query<City>(
    `select ${CITY_COLUMNS} from cities
     where lat between $1::float - 1 and $1 + 1 and lng between $2::float - 1 and $2 + 1
     order by sqrt((lat - $1) ^ 2 + ((lng - $2) * cosd($1)) ^ 2) - sqrt(population) / 20000
     limit 1`,
    [lat, lng],
  );
  return rows[0] ?? null;
}
