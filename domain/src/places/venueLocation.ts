import {pick} from 'es-toolkit';
import type {VenueSummary} from '../concerts/resolvedConcert';
import {normalizeText} from '../text/normalizeText';
import {isInSameMetro, type Coordinates} from './coordinates';
import {toVenueLocation, type VenueLocation} from './placeConversions';
import type {LocateResult, TypedVenue} from './placeSchemas';

export function getCoordinates({lat, lng}: VenueLocation): Coordinates | null {
  return lat === null || lng === null ? null : {lat, lng};
}

export function toTypedVenue(venue: VenueSummary): TypedVenue {
  return {
    ...pick(venue, ['name', 'city', 'region', 'country']),
    coordinates: getCoordinates(venue) ?? undefined,
  };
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

/** Normalises "leeds" and "Portland, ME", but keeps another name, such as "Cologne", that a later import matches by. */
function chooseCityName(typedCity: string, datasetCity: string): string {
  const [typedName = ''] = typedCity.split(',');
  const isSameName =
    typedName === '' || normalizeText(typedName) === normalizeText(datasetCity);
  return isSameName ? datasetCity : typedName.trim();
}

/** Returns the fields of `venue` that the server's `result` completes. */
export function buildLocatedFields(
  venue: VenueSummary,
  {place, country}: LocateResult,
): Partial<VenueLocation> {
  if (place === null) return {country: country ?? venue.country};
  const location = {
    ...toVenueLocation(place),
    city: chooseCityName(venue.city, place.city),
  };
  return venue.locationPrecision === 'none'
    ? location
    : pick(location, ['city', 'region', 'country', 'timezone']);
}
