import {pick} from 'es-toolkit';
import type {VenueInput} from '../concerts/concertInput';
import type {Place} from './placeSchemas';

/** Returns the fields of `place` that a venue record stores, without the name. */
export function toVenueLocation(
  place: Place,
): Omit<Place, 'name' | 'countryCode'> {
  return pick(place, [
    'placeId',
    'city',
    'region',
    'country',
    'lat',
    'lng',
    'timezone',
    'locationPrecision',
  ]);
}

export function toVenueInput(place: Place): VenueInput {
  return {name: place.name, ...toVenueLocation(place)};
}

export function getPlaceKey({placeId, name, lat, lng}: Place): string {
  return placeId ?? `${name} ${lat} ${lng}`;
}
