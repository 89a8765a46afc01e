import {orderBy, uniqWith} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import {OWN_NAME_WEIGHT} from '../cityQueries';
import {
  MIN_CITY_POPULATION,
  MIN_TOWN_POPULATION,
  type CityCandidate,
} from './cityCandidates';
import {isInDiary, type LocateContext} from './locateContext';

const MIN_HOMONYM_POPULATION_RATIO = 20;

/** A foreign place stays if it is a city that no homonym outranks, by size at home or by having known venues. */
function dropForeignPlaces(candidates: CityCandidate[]): CityCandidate[] {
  const places = candidates.filter(
    place => place.isHome || place.population >= MIN_CITY_POPULATION,
  );
  const isOutranked = (place: CityCandidate): boolean =>
    places.some(
      homonym =>
        homonym.population > place.population &&
        (homonym.isHome || (homonym.hasVenues && !place.hasVenues)),
    );
  return places.filter(place => place.isHome || !isOutranked(place));
}

/** Only a town at home stays beside a homonym twenty times its size. */
function dropSmallHomonyms(places: CityCandidate[]): CityCandidate[] {
  const maxPopulation = Math.max(...places.map(place => place.population));
  return places.filter(
    ({isHome, population}) =>
      (isHome && population >= MIN_TOWN_POPULATION) ||
      population * MIN_HOMONYM_POPULATION_RATIO >= maxPopulation,
  );
}

/** Returns the candidates that a row can plausibly mean. Homonyms in one metro area count as the largest. */
export function listPlausibleCities(
  candidates: CityCandidate[],
  {homeCountries}: LocateContext,
): CityCandidate[] {
  const places = dropForeignPlaces(candidates);
  // Without a home, no town is foreign. GeoNames gives a population of 0 to the least known places.
  const isHomeNeeded = places.length === 0 && homeCountries.length === 0;
  const plausibleCities = dropSmallHomonyms(
    isHomeNeeded ? candidates.filter(place => place.population > 0) : places,
  );
  return uniqWith(
    orderBy(plausibleCities, ['population'], ['desc']),
    isInSameMetro,
  );
}

/** Returns the only plausible city, or else the only one at home where the diary already has concerts. */
export function chooseCity(
  plausibleCities: CityCandidate[],
  context: LocateContext,
): CityCandidate | undefined {
  if (plausibleCities.length === 1) return plausibleCities[0];
  const isTownBesideDiaryCity = (place: CityCandidate): boolean =>
    place.nameWeight === OWN_NAME_WEIGHT &&
    place.population >= MIN_TOWN_POPULATION &&
    context.diaryCities.some(diaryCity => isInSameMetro(diaryCity, place));
  const [city, otherCity] = plausibleCities.filter(
    place => isInDiary(place, context) || isTownBesideDiaryCity(place),
  );
  return city?.isHome && otherCity === undefined ? city : undefined;
}
