import {pick, uniq} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../../database/createPool';
import {filterByAreas} from '../filterByAreas';
import {isGenericWord} from '../matchVenueName';
import {toVenueKey, toVenueWords} from '../searchKeys';
import {
  matchVenues,
  matchWithTypoFallback,
  type VenueMatch,
} from '../searchVenues';
import {toSearchTerms} from '../venueQueries';
import {isNearVisitedPlace} from '../visitedPlaces';
import {
  COUNTY_RADIUS_KM,
  isWithinCity,
  MIN_CITY_POPULATION,
  type CityCandidate,
} from './cityCandidates';
import {isAbroad, type LocateContext} from './locateContext';

/** Many towns have a venue that is named with only these words and the generic ones. */
const COMMON_WORDS = new Set(
  `arts assembly basement cellar convention corn empire exchange forum globe grand guildhall
   loft memorial palace playhouse plaza rooms royal state student students underground
   warehouse waterfront`.split(/\s+/),
);

const ROOM_SUFFIX_PATTERN =
  / (\d|basement|downstairs|upstairs|(main|small) (hall|room|stage))$/;

export function isCommonName(name: string): boolean {
  return toVenueWords(name).every(
    word => isGenericWord(word) || COMMON_WORDS.has(word),
  );
}

function isNamed(venue: VenueMatch): boolean {
  return venue.nameMatch !== 'partial';
}

/** Returns the matches of `name` or, with none, of `name` without its room: "The Cluny 2". */
async function matchWithoutRoom(
  name: string,
  findMatches: (nameKey: string) => Promise<VenueMatch[]>,
): Promise<VenueMatch[]> {
  const key = toVenueKey(name);
  for (const nameKey of uniq([key, key.replace(ROOM_SUFFIX_PATTERN, '')])) {
    const matches = (await findMatches(nameKey)).filter(isNamed);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns the items that satisfy `isPreferred`, or all if none does. */
function narrowItems<Item>(
  items: Item[],
  isPreferred: (item: Item) => boolean,
): Item[] {
  return items.some(isPreferred) ? items.filter(isPreferred) : items;
}

function isListedInCity(venue: Place, city: CityCandidate): boolean {
  return venue.city === city.city && venue.region === city.region;
}

/** A neighbour's venue stays in the city that the row names, unless that is only a district. */
function assignToCity(venue: VenueMatch, city: CityCandidate): VenueMatch {
  return city.hasVenues && city.country === venue.country
    ? {...venue, ...pick(city, ['city', 'region'])}
    : venue;
}

/** Returns the best matches of `name` among the known venues of `cities`. */
export async function matchVenuesInCities(
  database: Queryable,
  name: string,
  cities: CityCandidate[],
  plausibleCities: CityCandidate[],
): Promise<VenueMatch[]> {
  if (cities.length === 0) return [];
  const isCommon = isCommonName(name);
  const wordCount = toVenueWords(name).length;
  const isMatchInCity = (venue: VenueMatch, city: CityCandidate): boolean => {
    // "Town Hall" in Hoboken is not New York's, and it tells no two Newcastles apart.
    if (isCommon)
      return (
        isListedInCity(venue, city) &&
        (city.isHome ||
          (plausibleCities.length === 1 && plausibleCities[0] === city))
      );
    const isWhole = venue.nameMatch === 'whole';
    // Users give an out-of-town stadium the nearest big city: "Gillette Stadium, Boston".
    const isOutOfTown =
      isWhole &&
      wordCount > 1 &&
      city.population >= MIN_CITY_POPULATION &&
      isInSameMetro(venue, city);
    return (
      (isListedInCity(venue, city) ||
        isWithinCity(venue, city) ||
        isOutOfTown) &&
      (isWhole || city.isHome || plausibleCities.includes(city))
    );
  };

  const venues = await matchWithoutRoom(name, nameKey =>
    matchWithTypoFallback(database, nameKey, async terms => {
      const nearbyVenues = await matchVenues(database, {
        terms,
        cities,
        radiusKm: COUNTY_RADIUS_KM,
        visitedPlaces: [],
      });
      return nearbyVenues.filter(
        venue =>
          isNamed(venue) && cities.some(city => isMatchInCity(venue, city)),
      );
    }),
  );
  const localVenues = narrowItems(venues, venue =>
    cities.some(city => isListedInCity(venue, city)),
  );
  const wholeMatches = narrowItems(
    localVenues,
    venue => venue.nameMatch === 'whole',
  );
  // Another venue can have `name` as a former name.
  const currentMatches = narrowItems(
    wholeMatches,
    venue => venue.nameKeys[0] === toVenueKey(name),
  );
  return currentMatches.flatMap(venue => {
    const city = cities.find(candidate => isMatchInCity(venue, candidate));
    return city ? assignToCity(venue, city) : [];
  });
}

/**
 * Returns the only known venue of `name` in the areas or, without any, at home.
 * A common name is no evidence, nor is one word of a longer name: "Radio".
 */
export async function findUniqueVenue(
  database: Queryable,
  name: string,
  areaKeys: string[],
  context: LocateContext,
): Promise<Place | undefined> {
  if (isCommonName(name)) return undefined;
  const matches = await matchWithoutRoom(name, nameKey =>
    matchVenues(database, {
      terms: toSearchTerms(toVenueWords(nameKey)),
      visitedPlaces: context.visitedPlaces,
    }),
  );
  const homeVenues = filterByAreas(matches, areaKeys).filter(
    venue => areaKeys.length > 0 || !isAbroad(venue, context),
  );
  const [venue, otherVenue] = homeVenues.every(
    homeVenue => homeVenue.city === homeVenues[0]?.city,
  )
    ? narrowItems(homeVenues, ({nameMatch}) => nameMatch === 'whole')
    : homeVenues;
  if (venue === undefined || otherVenue !== undefined) return undefined;
  const hasHome = areaKeys.length > 0 || context.homeCountries.length > 0;
  const key = toVenueKey(name).replace(ROOM_SUFFIX_PATTERN, '');
  const isSpecific =
    toVenueWords(name).length > 1
      ? venue.nameMatch === 'whole' ||
        venue.nameKeys.some(nameKey => nameKey.startsWith(key))
      : hasHome && venue.nameKeys.includes(key);
  return isSpecific ? venue : undefined;
}

/** Returns the known venues that `name`, or a correction of it, can mean: the nearest first, and those abroad last. */
export async function suggestVenues(
  database: Queryable,
  name: string,
  areaKeys: string[],
  context: LocateContext,
): Promise<VenueMatch[]> {
  const {visitedPlaces} = context;
  const matches = await matchWithoutRoom(name, nameKey =>
    matchWithTypoFallback(database, nameKey, terms =>
      matchVenues(database, {terms, visitedPlaces}),
    ),
  );
  const venues = filterByAreas(matches, areaKeys).filter(
    venue =>
      isNearVisitedPlace(venue, visitedPlaces) ||
      (!isCommonName(name) &&
        (venue.nameMatch === 'whole' ||
          toVenueWords(name).length > 1 ||
          visitedPlaces.length === 0)),
  );
  return [
    ...venues.filter(venue => !isAbroad(venue, context)),
    ...venues.filter(venue => isAbroad(venue, context)),
  ];
}
