import {orderBy, uniqBy} from 'es-toolkit';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {LocateResult, Place} from '@stublight/domain/places/placeSchemas';
import {getCityScore} from '../cityScores';
import {isInVisitedCity} from '../visitedPlaces';
import type {CityCandidate} from './cityCandidates';
import type {LocateContext} from './locateContext';

export type LocateOutcome = Pick<
  LocateResult,
  'place' | 'suggestions' | 'isConfident'
>;

const MAX_SUGGESTION_COUNT = 3;

export function applyPlace(place: Place): LocateOutcome {
  return {place, suggestions: [], isConfident: false};
}

/** The outcome is confident if its only suggestion is among `likelyPlaces`. */
export function suggestPlaces(
  places: Place[],
  likelyPlaces: Place[] = [],
): LocateOutcome {
  const suggestions = uniqBy(places, getPlaceKey).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  return {
    place: null,
    suggestions,
    isConfident:
      suggestions.length === 1 &&
      likelyPlaces.some(place => suggestions.includes(place)),
  };
}

export function sortCities(
  cities: CityCandidate[],
  {visitedPlaces}: LocateContext,
): CityCandidate[] {
  return orderBy(
    cities,
    [
      'isHome',
      city => isInVisitedCity(city, visitedPlaces),
      city => getCityScore(city, visitedPlaces),
    ],
    ['desc', 'desc', 'desc'],
  );
}
