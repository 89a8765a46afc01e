import {compact, uniqBy} from 'es-toolkit';
import type {Place, TypedVenue} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';
import {locateVenue} from './locateVenue';
import type {VisitedPlace} from './visitedPlaces';

/**
 * Locates each venue, in order. A second pass takes the batch as its own
 * context: beside Leeds and Sheffield, "Cambridge" is the one in England.
 */
export async function locateVenues(
  database: Queryable,
  venues: TypedVenue[],
  visitedPlaces: VisitedPlace[],
): Promise<(Place | null)[]> {
  const places: (Place | null)[] = [];
  for (const venue of venues)
    places.push(await locateVenue(database, venue, visitedPlaces));

  const batchPlaces = uniqBy(
    compact(places),
    place => `${place.city} ${place.region}`,
  );
  for (const [index, venue] of venues.entries()) {
    const firstPlace = places[index];
    // A first guess is no evidence for itself.
    const otherPlaces = batchPlaces.filter(
      place => place.city !== firstPlace?.city,
    );
    if (firstPlace?.placeId || venue.coordinates || otherPlaces.length === 0)
      continue;
    places[index] = await locateVenue(database, venue, [
      ...visitedPlaces,
      ...otherPlaces,
    ]);
  }
  return places;
}
