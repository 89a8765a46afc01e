import {orderBy, uniqBy} from 'es-toolkit';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {LocateResult, Place} from '@stublight/domain/places/placeSchemas';
import {getCityScore} from '../cityScores';
import type {VenueMatch} from '../searchVenues';
import {isInVisitedCity} from '../visitedPlaces';
import type {CityCandidate} from './cityCandidates';
import type {LocateContext} from './locateContext';

export interface LocateOutcome extends Omit<LocateResult, 'country'> {
  /** The venue of the stated city that a misspelt name probably means. */
  correctedVenue?: Place;
}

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

/** Applies the only match in the stated city, unless it needed a correction: the dataset can lack the typed venue. */
export function applyOrSuggestVenue(
  venue: VenueMatch,
  cities: Place[],
): LocateOutcome {
  return venue.isCorrected
    ? {...suggestPlaces([venue, ...cities]), correctedVenue: venue}
    : applyPlace(venue);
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
