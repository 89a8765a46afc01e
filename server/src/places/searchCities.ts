import {orderBy, uniqBy} from 'es-toolkit';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';
import {isAreaKey} from './areas';
import {selectCitiesByPrefix, type CityMatch} from './cityQueries';
import {getCityScore} from './cityScores';
import {matchCities, matchCitiesWithTypos, splitLocation} from './matchCities';
import {toSearchKey} from './searchKeys';
import {isInVisitedCity, type VisitedPlace} from './visitedPlaces';

const WHOLE_NAME_FACTOR = 20;

function hasAreaPrefix({region, country}: Place, prefix: string): boolean {
  return [region, country].some(area => toSearchKey(area).startsWith(prefix));
}

/** Suggests cities for partly typed `text`, such as "manch" or "Portland, Mai". */
export async function searchCities(
  database: Queryable,
  text: string,
  visitedPlaces: VisitedPlace[],
): Promise<Place[]> {
  const parts = splitLocation(text);
  const [cityPrefix, areaPrefix = ''] = parts;
  if (cityPrefix === undefined) return [];

  const isComplete = areaPrefix === '' || isAreaKey(areaPrefix);
  const wholeMatches = isComplete ? await matchCities(database, parts) : [];
  const prefixMatches = await selectCitiesByPrefix(database, cityPrefix);
  const matches = [
    ...wholeMatches,
    ...prefixMatches.filter(city => hasAreaPrefix(city, areaPrefix)),
  ];
  const cities =
    matches.length > 0 ? matches : await matchCitiesWithTypos(database, parts);

  const getScore = (city: CityMatch): number =>
    getCityScore(city, visitedPlaces) *
    (wholeMatches.includes(city) ? WHOLE_NAME_FACTOR : 1);
  // GeoNames gives many districts, such as Kingston upon Thames, a village's population.
  const isLocalWholeMatch = (city: CityMatch): boolean =>
    wholeMatches.includes(city) && isInVisitedCity(city, visitedPlaces);
  return uniqBy(
    orderBy(cities, [isLocalWholeMatch, getScore], ['desc', 'desc']),
    city => city.cityId,
  );
}
