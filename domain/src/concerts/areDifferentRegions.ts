import type {Venue} from '../records/recordTypes';
import {normalizeText} from '../text/normalizeText';

type VenueRegion = Pick<Venue, 'region' | 'country' | 'locationPrecision'>;

const REGION_CODE_PATTERN = /^[a-z]{2,3}$/;

/**
 * Tells Portland, ME from Portland, Oregon. Two typed names can differ and still
 * mean one region, so only a code or two located venues are evidence.
 */
export function areDifferentRegions(
  first: VenueRegion,
  second: VenueRegion,
): boolean {
  if (
    first.region === second.region ||
    first.region === '' ||
    second.region === ''
  )
    return false;
  const [shorter = '', longer = ''] = [first, second]
    .map(({region}) => normalizeText(region))
    .sort((left, right) => left.length - right.length);
  // Elsewhere a code after a city, as in "Berlin, DE", often names the country.
  const canBeInUnitedStates = [first, second].every(
    ({locationPrecision, country}) =>
      locationPrecision === 'none' || country === 'United States',
  );
  if (canBeInUnitedStates && REGION_CODE_PATTERN.test(shorter)) {
    const abbreviationPattern = new RegExp(`^${[...shorter].join('.*')}`);
    return !abbreviationPattern.test(longer);
  }
  return (
    shorter !== longer &&
    first.locationPrecision !== 'none' &&
    second.locationPrecision !== 'none'
  );
}
