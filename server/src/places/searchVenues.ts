import {orderBy} from 'es-toolkit';
import type {Queryable} from '../database/createPool';
import {matchCities} from './matchCities';
import {matchVenueName, type NameMatch} from './matchVenueName';
import {toVenueWords} from './searchKeys';
import {
  selectCorrectedTerms,
  selectVenueCandidates,
  toSearchTerms,
  type PlaceVenue,
  type SearchTerm,
  type VenueQuery,
} from './venueQueries';
import {
  isInVisitedCity,
  isNearVisitedPlace,
  type VisitedPlace,
} from './visitedPlaces';

export interface VenueMatch extends PlaceVenue {
  nameMatch: NameMatch;
  /** True if the query held the correction of a typo. */
  isCorrected: boolean;
}

const NAME_MATCH_SCORES: Record<NameMatch, number> = {
  whole: 5,
  distinctive: 4,
  partial: 0,
};
const NAME_PREFIX_SCORE = 1;
const BUNDLED_SCORE = 3;
const NEARBY_SCORE = 4;
const VISITED_CITY_SCORE = 2;

function hasCorrection(terms: SearchTerm[]): boolean {
  return terms.some(term => term.length > 1);
}

function getScore(
  venue: VenueMatch,
  {terms, visitedPlaces}: VenueQuery,
): number {
  const typedKey = terms.map(([word]) => word).join(' ');
  const hasPrefix = venue.nameKeys.some(key => key.startsWith(typedKey));
  return (
    NAME_MATCH_SCORES[venue.nameMatch] +
    (hasPrefix ? NAME_PREFIX_SCORE : 0) +
    (venue.isBundled ? BUNDLED_SCORE : 0) +
    (isNearVisitedPlace(venue, visitedPlaces) ? NEARBY_SCORE : 0) +
    (isInVisitedCity(venue, visitedPlaces) ? VISITED_CITY_SCORE : 0)
  );
}

/** Returns the venues that match `query`, the best first. */
export async function matchVenues(
  database: Queryable,
  query: VenueQuery,
): Promise<VenueMatch[]> {
  const candidates = await selectVenueCandidates(database, query);
  const matches = candidates.map(venue => ({
    ...venue,
    nameMatch: matchVenueName(query.terms, venue),
    isCorrected: hasCorrection(query.terms),
  }));
  return orderBy(matches, [venue => getScore(venue, query)], ['desc']);
}

/** Runs `findMatches` on the words of `text` and, if it finds nothing, on their corrections. */
export async function matchWithTypoFallback(
  database: Queryable,
  text: string,
  findMatches: (terms: SearchTerm[]) => Promise<VenueMatch[]>,
): Promise<VenueMatch[]> {
  const words = toVenueWords(text);
  const matches = await findMatches(toSearchTerms(words));
  if (matches.length > 0) return matches;
  const terms = await selectCorrectedTerms(database, words);
  return hasCorrection(terms) ? findMatches(terms) : [];
}

/** Reads the last terms as a location: "palladium cologne", "state theatre portland me". */
async function matchVenuesBeforeLocation(
  database: Queryable,
  {terms, visitedPlaces}: VenueQuery,
): Promise<VenueMatch[]> {
  for (let nameLength = 1; nameLength < terms.length; nameLength += 1) {
    const locationKey = terms
      .slice(nameLength)
      .map(([word]) => word)
      .join(' ');
    const cities = await matchCities(database, [locationKey]);
    if (cities.length === 0) continue;
    const matches = await matchVenues(database, {
      terms: terms.slice(0, nameLength),
      cities,
      visitedPlaces,
    });
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Suggests venues for partly typed `text`, such as "brud" or "o2 leeds". */
export function searchVenues(
  database: Queryable,
  text: string,
  visitedPlaces: VisitedPlace[],
): Promise<VenueMatch[]> {
  return matchWithTypoFallback(database, text, async terms => {
    const matches = await matchVenues(database, {terms, visitedPlaces});
    return matches.length > 0
      ? matches
      : matchVenuesBeforeLocation(database, {terms, visitedPlaces});
  });
}
