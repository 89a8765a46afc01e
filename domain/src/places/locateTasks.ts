import {pick} from 'es-toolkit';
import {deriveVenueId} from '../concerts/nameIds';
import type {Venue} from '../records/recordTypes';
import {normalizeText} from '../text/normalizeText';
import {isInSameMetro} from './coordinates';
import {toVenueLocation, type VenueLocation} from './placeConversions';
import type {LocateResult, Place, TypedVenue} from './placeSchemas';
import {getCoordinates} from './venueLocation';

/**
 * What the server is asked about a venue.
 * - `locate`: it has no pin.
 * - `complete`: it has coordinates without a timezone.
 * - `check`: its automatic pin has no `canonicalCity`, so version 1.0 may have guessed it.
 * - `refine`: its pin is approximate, and the dataset may have a better one.
 */
export type LocateTask = 'locate' | 'complete' | 'check' | 'refine';

export type LocatedFields = Partial<
  VenueLocation & Pick<Venue, 'canonicalCity'>
>;

/** An automatic edit adds 1 to a field's timestamp, which starts at 0. A user's edit stamps the time. */
export const MAX_AUTOMATIC_TIMESTAMP = 999;

function getFieldOrigin(
  {fieldTimestamps}: Venue,
  field: 'lat' | 'city' | 'region' | 'country',
): 'creation' | 'automatic' | 'user' {
  const timestamp = fieldTimestamps[field];
  if (timestamp === undefined) return 'creation';
  return timestamp <= MAX_AUTOMATIC_TIMESTAMP ? 'automatic' : 'user';
}

/** Returns null for a pin that is exact or that the user set. */
export function getLocateTask(venue: Venue): LocateTask | null {
  if (venue.locationPrecision === 'none') return 'locate';
  if (venue.timezone === null) return 'complete';
  const origin = getFieldOrigin(venue, 'lat');
  if (origin === 'automatic' && venue.canonicalCity === null) return 'check';
  return origin !== 'user' && venue.locationPrecision === 'city'
    ? 'refine'
    : null;
}

/** True if locating can at most refine the pin, which is therefore evidence for other venues. */
export function isLocationSettled(venue: Venue): boolean {
  const task = getLocateTask(venue);
  return task === null || task === 'refine';
}

/** Leaves out the fields that the guess filled in, which would only confirm it. */
function toUnguessedVenue(venue: Venue): TypedVenue {
  const getTypedText = (field: 'city' | 'region' | 'country'): string =>
    getFieldOrigin(venue, field) === 'automatic' ? '' : venue[field];
  const wasCreatedWithCity = venue.id !== deriveVenueId({name: venue.name});
  return {
    name: venue.name,
    city: wasCreatedWithCity ? venue.city : getTypedText('city'),
    region: getTypedText('region'),
    country: getTypedText('country'),
  };
}

export function toTypedVenue(venue: Venue): TypedVenue {
  const task = getLocateTask(venue);
  if (task === 'check') return toUnguessedVenue(venue);
  const coordinates = task === 'complete' ? getCoordinates(venue) : null;
  return {
    ...pick(venue, ['name', 'city', 'region', 'country']),
    coordinates: coordinates ?? undefined,
  };
}

/** Normalises "leeds" and "Portland, ME", but keeps another name, such as "Cologne", that a later import matches by. */
function chooseCityName(typedCity: string, datasetCity: string): string {
  const [typedName = ''] = typedCity.split(',');
  const isSameName =
    typedName === '' || normalizeText(typedName) === normalizeText(datasetCity);
  return isSameName ? datasetCity : typedName.trim();
}

/** Returns the fields that put a venue with `typedCity` at `place`. */
export function buildPlaceFields(
  typedCity: string,
  place: Place,
): Required<LocatedFields> {
  return {
    ...toVenueLocation(place),
    city: chooseCityName(typedCity, place.city),
    canonicalCity: place.city,
  };
}

/** Returns the fields of `venue` that the server's `result` sets. A pin never leaves its metro area unasked. */
export function buildLocatedFields(
  venue: Venue,
  {place, country}: LocateResult,
): LocatedFields {
  const pin = getCoordinates(venue);
  if (place === null) return pin ? {} : {country: country ?? venue.country};
  const fields = buildPlaceFields(venue.city, place);
  if (pin === null) return fields;
  const task = getLocateTask(venue);
  if (task === 'complete')
    return pick(fields, [
      'city',
      'canonicalCity',
      'region',
      'country',
      'timezone',
    ]);
  if (!isInSameMetro(pin, place)) return {};
  if (place.placeId !== null)
    return pick(fields, [
      'canonicalCity',
      'placeId',
      'lat',
      'lng',
      'locationPrecision',
    ]);
  const isCityKnown = task === 'refine' && place.city === venue.city;
  return isCityKnown ? {} : pick(fields, ['canonicalCity']);
}
