import type {VenueInput} from '../../concerts/concertInput';
import {removeFestivalEdition} from '../../concerts/festivalNames';
import {
  parseCoordinates,
  parseLatitude,
  parseLongitude,
} from '../../places/parseCoordinates';
import {isKnownTimezone} from '../../time/timezones';
import type {ImportField} from '../mapping/importFields';
import type {Location} from '../values/parseLocation';
import type {RowReader} from './RowReader';

export const VENUE_NAME_FIELDS: ImportField[] = ['venue', 'venueWithLocation'];

export const VENUE_FIELDS: ImportField[] = [
  'venueWithLocation',
  'location',
  'city',
  'region',
  'country',
  'timezone',
  'coordinates',
  'latitude',
  'longitude',
  'locationPrecision',
];

export interface RowVenueName {
  /** As it was written. */
  text: string;
  /** Without a festival's year and day. */
  name: string;
  festivalName: string | null;
}

function readCoordinates(
  reader: RowReader,
): Pick<VenueInput, 'lat' | 'lng' | 'locationPrecision'> | null {
  const coordinates = reader.parseOptional('coordinates', parseCoordinates);
  const lat =
    coordinates?.lat ?? reader.parseOptional('latitude', parseLatitude);
  const lng =
    coordinates?.lng ?? reader.parseOptional('longitude', parseLongitude);
  // Geocoders write 0,0 for a place that they did not find.
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return null;
  return {
    lat,
    lng,
    locationPrecision:
      reader.getText('locationPrecision') === 'city' ? 'city' : 'exact',
  };
}

/** `fixedText` is what the user typed in place of the cells. */
export function readVenueName(
  reader: RowReader,
  fixedText: string | undefined,
  findFestivalName: (text: string) => string | null,
): RowVenueName {
  const text =
    fixedText ??
    (reader.getText('venue') ||
      reader.getText('venueWithLocation').replace(/,.*/s, '').trim());
  const festivalName = findFestivalName(text);
  return {
    text,
    name: festivalName === null ? text : removeFestivalEdition(text),
    festivalName,
  };
}

export function readVenue(
  reader: RowReader,
  name: string,
  parseLocation: (text: string) => Location,
): VenueInput {
  const locationText =
    reader.getText('location') ||
    reader.getText('venueWithLocation').replace(/^[^,]*,?/, '');
  const location = parseLocation(
    locationText.startsWith(`${name},`)
      ? locationText.slice(name.length)
      : locationText,
  );
  const cityLocation = parseLocation(reader.getText('city'));
  return {
    name,
    city: reader.limitName('city', cityLocation.city || location.city),
    region: reader.limitName(
      'region',
      reader.getText('region') || cityLocation.region || location.region,
    ),
    country: reader.limitName(
      'country',
      reader.getText('country') || cityLocation.country || location.country,
    ),
    timezone: reader.parseOptional('timezone', text =>
      isKnownTimezone(text) ? text : null,
    ),
    ...readCoordinates(reader),
  };
}
