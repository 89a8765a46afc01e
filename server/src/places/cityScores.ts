// Scores order search results and suggestions. Locating never applies a place by its score.
import {clamp, orderBy} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import type {CityMatch} from './cityQueries';
import {
  isInVisitedCity,
  isInVisitedCountry,
  isNearVisitedPlace,
  type VisitedPlace,
} from './visitedPlaces';

// Population says little among villages. The upper bound keeps Perth in
// Australia from outweighing Perth in Scotland for a user in Glasgow.
const MIN_POPULATION = 3_000;
const MAX_POPULATION = 1_000_000;

const KNOWN_VENUES_FACTOR = 6;
const VISITED_COUNTRY_FACTOR = 7;
const NEARBY_FACTOR = 4;

const MIN_LEADING_SCORE_RATIO = 5;

export function getCityScore(
  city: Omit<CityMatch, 'cityId'>,
  visitedPlaces: VisitedPlace[],
): number {
  return (
    clamp(city.population, MIN_POPULATION, MAX_POPULATION) *
    city.nameWeight *
    (city.hasVenues ? KNOWN_VENUES_FACTOR : 1) *
    (isInVisitedCountry(city, visitedPlaces) ? VISITED_COUNTRY_FACTOR : 1) *
    (isNearVisitedPlace(city, visitedPlaces) ? NEARBY_FACTOR : 1)
  );
}

/** Returns the homonym in a visited city, else the one that clearly outscores every one elsewhere, or null. */
export function findLeadingCity(
  nameMatches: CityMatch[],
  visitedPlaces: VisitedPlace[],
): CityMatch | null {
  const getScore = (city: CityMatch): number =>
    getCityScore(city, visitedPlaces);
  const cities = orderBy(nameMatches, [getScore], ['desc']);
  const localCity = cities.find(city => isInVisitedCity(city, visitedPlaces));
  if (localCity) return localCity;
  const [best, ...others] = cities;
  if (best === undefined) return null;
  const runnerUp = others.find(city => !isInSameMetro(city, best));
  const isAmbiguous =
    runnerUp !== undefined &&
    getScore(best) < getScore(runnerUp) * MIN_LEADING_SCORE_RATIO;
  return isAmbiguous ? null : best;
}
