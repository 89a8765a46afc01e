import {pick} from 'es-toolkit';
import {normalizeText} from '../text/normalizeText';
import type {LocatedFields} from './locateTasks';

const PRECISION_RANKS = {none: 0, city: 1, exact: 2};

/** Returns the location fields that `kept` lacks and its duplicate `other` has. */
export function fillVenueLocation(
  kept: Required<LocatedFields>,
  other: Required<LocatedFields>,
): LocatedFields {
  const isLocatedElsewhere =
    kept.locationPrecision !== 'none' &&
    kept.city !== '' &&
    other.city !== '' &&
    normalizeText(kept.city) !== normalizeText(other.city);
  if (isLocatedElsewhere) return {};

  const lackedFields = (
    ['city', 'region', 'country', 'timezone', 'placeId'] as const
  ).filter(field => !kept[field] && other[field]);
  const hasBetterPin =
    PRECISION_RANKS[other.locationPrecision] >
    PRECISION_RANKS[kept.locationPrecision];
  if (!hasBetterPin) return pick(other, lackedFields);
  return {
    ...pick(other, [...lackedFields, 'lat', 'lng', 'locationPrecision']),
    canonicalCity: other.canonicalCity ?? kept.canonicalCity,
  };
}
