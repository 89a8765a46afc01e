import {compact, uniqBy} from 'es-toolkit';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {
  Place,
  PlaceSearchQuery,
} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';
import {isCountryOrState} from './areas';
import {isMajorCity} from './cityQueries';
import {findLeadingCity} from './cityScores';
import {locateVenue} from './locate/locateVenue';
import {
  hasUnknownArea,
  matchCities,
  matchCitiesWithTypos,
  splitLocation,
} from './matchCities';
import {searchCities} from './searchCities';
import {searchVenues, type VenueMatch} from './searchVenues';
import type {VisitedPlace} from './visitedPlaces';

const MAX_RESULT_COUNT = 10;
const MAX_MIXED_CITY_COUNT = 6;

async function chooseBestPlace(
  database: Queryable,
  text: string,
  [venue]: VenueMatch[],
  visitedPlaces: VisitedPlace[],
): Promise<Place | null> {
  const parts = splitLocation(text);
  const [firstPart = ''] = parts;
  const isLocation = !hasUnknownArea(parts);
  const isVenueName = venue !== undefined && venue.nameMatch !== 'partial';

  const nameMatches = isLocation ? await matchCities(database, parts) : [];
  // A well-known venue outranks a village, such as Paradiso in Switzerland.
  if (isVenueName && venue.isBundled && !nameMatches.some(isMajorCity))
    return venue;
  if (nameMatches.length > 0)
    return findLeadingCity(nameMatches, visitedPlaces);
  if (isCountryOrState(firstPart)) return null;
  if (isVenueName) return venue;

  const correctedCities = isLocation
    ? await matchCitiesWithTypos(database, parts)
    : [];
  if (correctedCities.length > 0)
    return findLeadingCity(correctedCities, visitedPlaces);
  if (venue) return venue;
  const {place} = await locateVenue(
    database,
    {name: text, city: '', region: '', country: ''},
    {homeCountries: [], diaryCities: [], visitedPlaces},
  );
  return place;
}

/** Returns the venue or city that complete `text` names, or null if it is unknown or an ambiguous city. */
export async function findBestPlace(
  database: Queryable,
  text: string,
  visitedPlaces: VisitedPlace[],
): Promise<Place | null> {
  const venues = await searchVenues(database, text, visitedPlaces);
  return chooseBestPlace(database, text, venues, visitedPlaces);
}

async function searchCitiesAndVenues(
  database: Queryable,
  text: string,
  visitedPlaces: VisitedPlace[],
): Promise<Place[]> {
  const [cities, venues] = await Promise.all([
    searchCities(database, text, visitedPlaces),
    searchVenues(database, text, visitedPlaces),
  ]);
  const bestPlace = await chooseBestPlace(
    database,
    text,
    venues,
    visitedPlaces,
  );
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
  visitedPlaces: VisitedPlace[],
): Promise<Place[]> {
  const places = await SEARCHES[kind](database, text, visitedPlaces);
  return places.slice(0, MAX_RESULT_COUNT);
}
