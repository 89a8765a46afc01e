import {clamp, orderBy} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import type {CityMatch} from './cityQueries';
import {
  isInUsualCountry,
  isNearUsualPlace,
  type UsualPlace,
} from './usualPlaces';

// Population says little among villages. The upper bound keeps Perth in
// Australia from outweighing Perth in Scotland for a user in Glasgow.
const MIN_POPULATION = 3_000;
const MAX_POPULATION = 1_000_000;

const TOURING_CITY_FACTOR = 6;
const USUAL_COUNTRY_FACTOR = 7;
/** Below the minimum ratio, so that nearness alone does not decide between equals. */
const NEARBY_FACTOR = 4;

const DEFAULT_MIN_LIKELIHOOD_RATIO = 5;

/** Estimates, relative to its namesakes, how likely the user means `city`. */
export function getCityLikelihood(
  city: CityMatch,
  usualPlaces: UsualPlace[],
): number {
  return (
    clamp(city.population, MIN_POPULATION, MAX_POPULATION) *
    city.nameWeight *
    (city.hasVenues ? TOURING_CITY_FACTOR : 1) *
    (isInUsualCountry(city, usualPlaces) ? USUAL_COUNTRY_FACTOR : 1) *
    (isNearUsualPlace(city, usualPlaces) ? NEARBY_FACTOR : 1)
  );
}

/** Returns the namesake that is `minLikelihoodRatio` times as likely as any elsewhere, or null. */
export function chooseCity(
  namesakes: CityMatch[],
  usualPlaces: UsualPlace[],
  minLikelihoodRatio = DEFAULT_MIN_LIKELIHOOD_RATIO,
): CityMatch | null {
  const getLikelihood = (city: CityMatch): number =>
    getCityLikelihood(city, usualPlaces);
  const [best, ...others] = orderBy(namesakes, [getLikelihood], ['desc']);
  if (best === undefined) return null;
  const runnerUp = others.find(city => !isInSameMetro(city, best));
  const isAmbiguous =
    runnerUp !== undefined &&
    getLikelihood(best) < getLikelihood(runnerUp) * minLikelihoodRatio;
  return isAmbiguous ? null : best;
}
