import type {Place} from '@stublight/domain/places/placeSchemas';
import {getAreaCodes, getCountryCode, getRegionName, isAreaKey} from './areas';

function isInArea({countryCode, region}: Place, areaCodes: string[]): boolean {
  return areaCodes.some(
    code =>
      code === countryCode ||
      (getCountryCode(code) === countryCode && getRegionName(code) === region),
  );
}

/**
 * Keeps the places that are in the most of the known areas. An area abroad
 * rules out no place that another area confirms, since abbreviations collide:
 * "Amsterdam, NH, Netherlands" is not in New Hampshire.
 */
export function filterByAreas<Match extends Place>(
  places: Match[],
  areaKeys: string[],
): Match[] {
  const areas = areaKeys.filter(isAreaKey).map(getAreaCodes);
  if (areas.length === 0) return places;

  const countAreas = (place: Place): number =>
    areas.filter(codes => isInArea(place, codes)).length;
  const isInOtherRegion = (place: Place): boolean =>
    areas.some(
      codes =>
        !isInArea(place, codes) &&
        codes.map(getCountryCode).includes(place.countryCode),
    );
  const requiredCount = Math.max(1, ...places.map(countAreas));
  return places.filter(
    place => countAreas(place) === requiredCount && !isInOtherRegion(place),
  );
}
