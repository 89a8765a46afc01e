import {clamp} from 'es-toolkit';
import {
  getDistanceKm,
  METRO_RADIUS_KM,
  type Coordinates,
} from '@stublight/domain/places/coordinates';
import type {Queryable} from '../../database/createPool';
import {isAreaKey, isCountryOrState} from '../areas';
import {OTHER_NAME_WEIGHT, type CityMatch} from '../cityQueries';
import {filterByAreas} from '../filterByAreas';
import {
  hasUnknownArea,
  matchCities,
  PROVINCE_CODE_LENGTH,
} from '../matchCities';
import type {LocateContext} from './locateContext';

/** A city, district or county that a row's text can mean. */
export interface CityCandidate extends Omit<CityMatch, 'cityId'> {
  isCounty: boolean;
  /** True in a home country, and in a country or region that the row states. */
  isHome: boolean;
}

export const MIN_CITY_POPULATION = 200_000;
export const MIN_TOWN_POPULATION = 30_000;

export const COUNTY_RADIUS_KM = 60;
const MIN_CITY_RADIUS_KM = 10;
/** Gives a city of a million people a radius of 17 km. */
const PEOPLE_PER_SQUARE_KM = 1_100;

export function isWithinCity(point: Coordinates, city: CityCandidate): boolean {
  const radiusKm = city.isCounty
    ? COUNTY_RADIUS_KM
    : clamp(
        Math.sqrt(city.population / PEOPLE_PER_SQUARE_KM / Math.PI),
        MIN_CITY_RADIUS_KM,
        METRO_RADIUS_KM,
      );
  return getDistanceKm(point, city) <= radiusKm;
}

async function selectCounties(
  database: Queryable,
  key: string,
): Promise<Omit<CityCandidate, 'isHome'>[]> {
  const {rows} = await database.query<Omit<CityCandidate, 'isHome'>>(
    `select null as "placeId", name, name as city, region, country,
       country_code as "countryCode", lat, lng, timezone, 'city' as "locationPrecision",
       population, false as "hasVenues", key as "matchedKey", 1 as "nameWeight", true as "isCounty"
     from county_names where key = $1`,
    [key],
  );
  return rows;
}

/** A translation or a former name yields to a town that has the name today: York is not Toronto. */
function dropFormerNames(cities: CityMatch[]): CityMatch[] {
  const currentMatches = cities.filter(
    city => city.nameWeight > OTHER_NAME_WEIGHT,
  );
  return currentMatches.some(city => city.population >= MIN_TOWN_POPULATION)
    ? currentMatches
    : cities;
}

async function matchCitiesAndCounties(
  database: Queryable,
  parts: string[],
  {homeCountries}: LocateContext,
): Promise<CityCandidate[]> {
  const [key = '', ...areaKeys] = parts;
  const cities = dropFormerNames(await matchCities(database, parts));
  const counties = filterByAreas(await selectCounties(database, key), areaKeys);
  return [...cities.map(city => ({...city, isCounty: false})), ...counties]
    .map(place => ({
      ...place,
      isHome:
        homeCountries.includes(place.country) ||
        areaKeys.some(isAreaKey) ||
        // The area can follow without a comma, as in "portland me".
        place.matchedKey !== key,
    }))
    .filter(place => place.isHome || !place.isCounty);
}

/** Returns the places that `parts`, from `splitLocation`, can name. */
export async function listCityCandidates(
  database: Queryable,
  parts: string[],
  context: LocateContext,
): Promise<CityCandidate[]> {
  const places = await matchCitiesAndCounties(database, parts, context);
  const [, outerKey] = parts;
  if (outerKey === undefined || isCountryOrState(outerKey)) return places;

  // The second part can be a county or, as in "Camden, London", a city.
  const outerPlaces = await matchCitiesAndCounties(
    database,
    parts.slice(1),
    context,
  );
  const counties = outerPlaces.filter(place => place.isCounty);
  if (counties.length > 0) {
    const towns = places.filter(place =>
      counties.some(county => isWithinCity(place, county)),
    );
    return towns.length > 0 ? towns : counties;
  }
  if (places.length > 0 && !hasUnknownArea(parts)) return places;

  const enclosingCities = outerPlaces.filter(city =>
    places.some(district => isWithinCity(district, city)),
  );
  if (enclosingCities.length > 0)
    return enclosingCities.map(city => ({...city, isHome: true}));
  // The dataset lacks many districts. "LA" after one is Louisiana, though.
  const knownCities = outerPlaces.filter(
    city => city.hasVenues && outerKey.length > PROVINCE_CODE_LENGTH,
  );
  return knownCities.length > 0 ? knownCities : places;
}
