import {orderBy, uniqBy} from 'es-toolkit';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {LocateResult, Place} from '@stublight/domain/places/placeSchemas';
import {getCityScore} from '../cityScores';
import {isInVisitedCity} from '../visitedPlaces';
import type {CityCandidate} from './cityCandidates';
import type {LocateContext} from './locateContext';

export type LocateOutcome = Pick<LocateResult, 'place' | 'suggestions'>;

const MAX_SUGGESTION_COUNT = 3;

export function applyPlace(place: Place): LocateOutcome {
  return {place, suggestions: []};
}

export function suggestPlaces(places: Place[]): LocateOutcome {
  return {
    place: null,
    suggestions: uniqBy(places, getPlaceKey).slice(0, MAX_SUGGESTION_COUNT),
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
