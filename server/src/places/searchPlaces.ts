import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {
  Place,
  PlaceSearchQuery,
} from '@stublight/domain/places/placeSchemas';
import {compact, uniqBy} from 'es-toolkit';
import type {Queryable} from '../database/createPool';
import {chooseCity} from './chooseCity';
import {isMajorCity} from './cityQueries';
import {locateVenue} from './locateVenue';
import {
  hasUnknownArea,
  matchCitiesWithTypos,
  splitLocation,
} from './matchCities';
import {searchCities} from './searchCities';
import {searchVenues} from './searchVenues';
import type {UsualPlace} from './usualPlaces';

const MAX_RESULT_COUNT = 10;
const MAX_MIXED_CITY_COUNT = 6;

/** Returns the venue or city that complete `text` names, or null if it is unknown or an ambiguous city. */
export async function findBestPlace(
  database: Queryable,
  text: string,
  usualPlaces: UsualPlace[],
): Promise<Place | null> {
  const parts = splitLocation(text);
  const cities = hasUnknownArea(parts)
    ? []
    : await matchCitiesWithTypos(database, parts);
  const [venue] = await searchVenues(database, text, usualPlaces);

  // A venue outranks a village, as "Paradiso" is one in Switzerland, and a corrected city name.
  const isMajorCityName = cities.some(
    city =>
      isMajorCity(city) && `${parts[0]} `.startsWith(`${city.matchedKey} `),
  );
  if (venue && venue.nameMatch !== 'partial' && !isMajorCityName) return venue;
  if (cities.length > 0) return chooseCity(cities, usualPlaces);
  return (
    venue ??
    locateVenue(
      database,
      {name: text, city: '', region: '', country: ''},
      usualPlaces,
    )
  );
}

async function searchCitiesAndVenues(
  database: Queryable,
  text: string,
  usualPlaces: UsualPlace[],
): Promise<Place[]> {
  const [bestPlace, cities, venues] = await Promise.all([
    findBestPlace(database, text, usualPlaces),
    searchCities(database, text, usualPlaces),
    searchVenues(database, text, usualPlaces),
  ]);
  return uniqBy(
    compact([bestPlace, ...cities.slice(0, MAX_MIXED_CITY_COUNT), ...venues]),
    getPlaceKey,
  );
}

const SEARCHES = {
  venue: searchVenues,
  city: searchCities,
  any: searchCitiesAndVenues,
};

export async function searchPlaces(
  database: Queryable,
  {text, kind}: PlaceSearchQuery,
  usualPlaces: UsualPlace[],
): Promise<Place[]> {
  const places = await SEARCHES[kind](database, text, usualPlaces);
  return places.slice(0, MAX_RESULT_COUNT);
}
