import {clamp, orderBy} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import type {CityMatch} from './cityQueries';
import {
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
/** Below the minimum ratio, so that nearness alone does not decide between equals. */
const NEARBY_FACTOR = 4;

const DEFAULT_MIN_LIKELIHOOD_RATIO = 5;

/** Estimates, relative to its homonyms, how likely the user means `city`. */
export function getCityLikelihood(
  city: CityMatch,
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

/** Returns the homonym that is `minLikelihoodRatio` times as likely as any elsewhere, or null. */
export function chooseCity(
  nameMatches: CityMatch[],
  visitedPlaces: VisitedPlace[],
  minLikelihoodRatio = DEFAULT_MIN_LIKELIHOOD_RATIO,
): CityMatch | null {
  const getLikelihood = (city: CityMatch): number =>
    getCityLikelihood(city, visitedPlaces);
  const [best, ...others] = orderBy(nameMatches, [getLikelihood], ['desc']);
  if (best === undefined) return null;
  const runnerUp = others.find(city => !isInSameMetro(city, best));
  const isAmbiguous =
    runnerUp !== undefined &&
    getLikelihood(best) < getLikelihood(runnerUp) * minLikelihoodRatio;
  return isAmbiguous ? null : best;
}
