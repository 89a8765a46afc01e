import {compact, uniqBy} from 'es-toolkit';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {
  Place,
  PlaceSearchQuery,
} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';
import {isCountryOrState} from './areas';
import {chooseCity} from './chooseCity';
import {isMajorCity} from './cityQueries';
import {locateVenue} from './locateVenue';
import {
  hasUnknownArea,
  matchCities,
  matchCitiesWithTypos,
  splitLocation,
} from './matchCities';
import {searchCities} from './searchCities';
import {searchVenues, type VenueMatch} from './searchVenues';
import type {UsualPlace} from './usualPlaces';

const MAX_RESULT_COUNT = 10;
const MAX_MIXED_CITY_COUNT = 6;

async function chooseBestPlace(
  database: Queryable,
  text: string,
  [venue]: VenueMatch[],
  usualPlaces: UsualPlace[],
): Promise<Place | null> {
  const parts = splitLocation(text);
  const [firstPart = ''] = parts;
  const isLocation = !hasUnknownArea(parts);
  const isVenueName = venue !== undefined && venue.nameMatch !== 'partial';

  const namesakes = isLocation ? await matchCities(database, parts) : [];
  // A well-known venue outranks a village, such as Paradiso in Switzerland.
  if (isVenueName && venue.isBundled && !namesakes.some(isMajorCity))
    return venue;
  if (namesakes.length > 0) return chooseCity(namesakes, usualPlaces);
  if (isCountryOrState(firstPart)) return null;
  if (isVenueName) return venue;

  const correctedCities = isLocation
    ? await matchCitiesWithTypos(database, parts)
    : [];
  if (correctedCities.length > 0)
    return chooseCity(correctedCities, usualPlaces);
  return (
    venue ??
    locateVenue(
      database,
      {name: text, city: '', region: '', country: ''},
      usualPlaces,
    )
  );
}

/** Returns the venue or city that complete `text` names, or null if it is unknown or an ambiguous city. */
export async function findBestPlace(
  database: Queryable,
  text: string,
  usualPlaces: UsualPlace[],
): Promise<Place | null> {
  const venues = await searchVenues(database, text, usualPlaces);
  return chooseBestPlace(database, text, venues, usualPlaces);
}

async function searchCitiesAndVenues(
  database: Queryable,
  text: string,
  usualPlaces: UsualPlace[],
): Promise<Place[]> {
  const [cities, venues] = await Promise.all([
    searchCities(database, text, usualPlaces),
    searchVenues(database, text, usualPlaces),
  ]);
  const bestPlace = await chooseBestPlace(database, text, venues, usualPlaces);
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
