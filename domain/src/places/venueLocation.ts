import {isInSameMetro, type Coordinates} from './coordinates';
import type {VenueLocation} from './placeConversions';

export function getCoordinates({lat, lng}: VenueLocation): Coordinates | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/**
 * Returns `location` with its pin at `coordinates`. A move to another metro area
 * clears the place names and the timezone, which locating then fills in again.
 */
export function movePin(
  location: VenueLocation,
  coordinates: Coordinates,
): VenueLocation {
  const movedLocation: VenueLocation = {
    ...location,
    ...coordinates,
    locationPrecision: 'exact',
  };
  const previousCoordinates = getCoordinates(location);
  if (previousCoordinates === null) return {...movedLocation, timezone: null};
  if (isInSameMetro(previousCoordinates, coordinates)) return movedLocation;
  return {
    ...movedLocation,
    city: '',
    region: '',
    country: '',
    timezone: null,
    placeId: null,
  };
}
