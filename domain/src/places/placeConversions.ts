import {pick} from 'es-toolkit';
import type {VenueInput} from '../concerts/concertInput';
import type {VenueSummary} from '../concerts/resolvedConcert';
import type {Place} from './placeSchemas';

export type VenueLocation = Omit<VenueSummary, 'id' | 'name'>;

/** Returns only the location fields of a place or a venue. */
export function toVenueLocation(place: VenueLocation): VenueLocation {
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
