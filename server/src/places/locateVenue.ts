import findTimezone from '@photostructure/tz-lookup';
import {pick} from 'es-toolkit';
import type {Coordinates} from '@stublight/domain/places/coordinates';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import type {Place, TypedVenue} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';
import {findCountryName, isAreaKey} from './areas';
import {chooseCity} from './chooseCity';
import {isMajorCity, selectNearestCity, type CityMatch} from './cityQueries';
import {filterByAreas} from './filterByAreas';
import {
  hasUnknownArea,
  listSplits,
  matchCities,
  matchCitiesWithTypos,
  splitLocation,
} from './matchCities';
import {isGenericWord} from './matchVenueName';
import {toSearchKey, toVenueWords} from './searchKeys';
import {
  matchVenues,
  matchWithTypoFallback,
  type VenueMatch,
} from './searchVenues';
import {toSearchTerms} from './venueQueries';
import {
  isInVisitedCountry,
  isNearVisitedPlace,
  type VisitedPlace,
} from './visitedPlaces';

/** An unknown area may be what tells a small city from its large homonym. */
const UNKNOWN_AREA_LIKELIHOOD_RATIO = 50;

function isGenericName(name: string): boolean {
  return toVenueWords(name).every(isGenericWord);
}

function isMajorCityWithVenues(city: CityMatch): boolean {
  return city.hasVenues && isMajorCity(city);
}

/** Returns the one venue that the matches name, or null if they name none or several. */
function chooseVenue(matches: VenueMatch[]): VenueMatch | null {
  const wholeMatches = matches.filter(venue => venue.nameMatch === 'whole');
  const [best] = wholeMatches;
  if (best)
    return wholeMatches.every(venue => isInSameMetro(venue, best))
      ? best
      : null;
  const [first, second] = matches.filter(
    venue => venue.nameMatch === 'distinctive',
  );
  return first && !second ? first : null;
}

async function locateCity(
  database: Queryable,
  parts: string[],
  nameMatches: CityMatch[],
  visitedPlaces: VisitedPlace[],
): Promise<CityMatch | null> {
  if (!hasUnknownArea(parts)) return chooseCity(nameMatches, visitedPlaces);
  // In "Camden, London", the second part is the city.
  const outerCities = await matchCities(database, parts.slice(1));
  return (
    chooseCity(outerCities.filter(isMajorCityWithVenues), visitedPlaces) ??
    chooseCity(nameMatches, visitedPlaces, UNKNOWN_AREA_LIKELIHOOD_RATIO)
  );
}

/** Finds a dataset venue by its name, with at most a region or country to go by. */
async function locateInAreas(
  database: Queryable,
  name: string,
  areaKeys: string[],
  visitedPlaces: VisitedPlace[],
): Promise<Place | null> {
  if (isGenericName(name)) return null;
  const terms = toSearchTerms(toVenueWords(name));
  const allMatches = await matchVenues(database, {terms, visitedPlaces});
  // The dataset lacks most small venues, so a little-known homonym abroad is no evidence.
  const matches = filterByAreas(allMatches, areaKeys).filter(
    venue =>
      areaKeys.length > 0 ||
      (venue.isBundled && terms.length > 1) ||
      isInVisitedCountry(venue, visitedPlaces),
  );
  return (
    chooseVenue(matches) ??
    chooseVenue(
      matches.filter(venue => isNearVisitedPlace(venue, visitedPlaces)),
    )
  );
}

async function locateInCity(
  database: Queryable,
  {name, city, region, country}: TypedVenue,
  visitedPlaces: VisitedPlace[],
): Promise<Place | null> {
  if (splitLocation(city).length === 0) return null;
  const parts = splitLocation([city, region, country].join());
  const nameMatches = await matchCitiesWithTypos(database, parts);
  const chosenCity = await locateCity(
    database,
    parts,
    nameMatches,
    visitedPlaces,
  );
  // A known venue tells homonyms apart: the State Theatre is in Portland, Maine.
  const cities = chosenCity
    ? [chosenCity, ...nameMatches.filter(isMajorCityWithVenues)]
    : nameMatches;
  if (cities.length === 0) {
    const areaKeys = parts.filter(isAreaKey);
    return areaKeys.length > 0
      ? locateInAreas(database, name, areaKeys, [])
      : null;
  }

  const matches = await matchWithTypoFallback(database, name, terms =>
    matchVenues(database, {terms, cities, visitedPlaces}),
  );
  const cityNames = cities.map(match => match.name);
  const localVenue = chooseVenue(
    matches.filter(venue => cityNames.includes(venue.city)),
  );
  if (localVenue) return localVenue;

  // "Town Hall" in Newark is not the Town Hall of its neighbour New York.
  const nearbyVenue = isGenericName(name) ? null : chooseVenue(matches);
  if (nearbyVenue && chosenCity && isInSameMetro(nearbyVenue, chosenCity))
    return {
      ...nearbyVenue,
      ...pick(chosenCity, ['city', 'region', 'country', 'countryCode']),
    };
  return nearbyVenue ?? chosenCity;
}

/** Reads the city from a name such as "Leeds" or "O2 Academy Leicester", but not from "Duke of York". */
async function locateByNameSuffix(
  database: Queryable,
  name: string,
  areaKeys: string[],
  visitedPlaces: VisitedPlace[],
): Promise<Place | null> {
  const nameKey = toSearchKey(name);
  const suffixes = listSplits(nameKey)
    .filter(([prefix]) => !/\b(of|the)$/.test(prefix))
    .map(([, suffix]) => suffix);
  for (const suffix of [nameKey, ...suffixes]) {
    const city = chooseCity(
      await matchCities(database, [suffix, ...areaKeys]),
      visitedPlaces,
    );
    if (city === null || !isMajorCity(city)) continue;
    if (
      suffix === nameKey ||
      city.hasVenues ||
      isInVisitedCountry(city, visitedPlaces)
    )
      return city;
  }
  return null;
}

async function locateByCoordinates(
  database: Queryable,
  venue: TypedVenue,
  coordinates: Coordinates,
): Promise<Place> {
  const nearestCity = await selectNearestCity(database, coordinates);
  const country = findCountryName(venue.country) ?? nearestCity?.country ?? '';
  // At a border, the nearest city can be abroad.
  const city = nearestCity?.country === country ? nearestCity : null;
  return {
    ...coordinates,
    placeId: null,
    name: venue.name,
    city: city?.name ?? venue.city,
    region: city?.region ?? venue.region,
    country,
    countryCode: city?.countryCode ?? '',
    timezone:
      city && isInSameMetro(city, coordinates)
        ? city.timezone
        : findTimezone(coordinates.lat, coordinates.lng),
    locationPrecision: 'exact',
  };
}

/** Returns the dataset's venue, else the venue's city, else null for an unknown or ambiguous place. */
export async function locateVenue(
  database: Queryable,
  venue: TypedVenue,
  visitedPlaces: VisitedPlace[],
): Promise<Place | null> {
  if (venue.coordinates)
    return locateByCoordinates(database, venue, venue.coordinates);
  if (venue.city.trim() !== '')
    return locateInCity(database, venue, visitedPlaces);

  // The name can hold the city: "Rock City, Nottingham".
  const [name = '', ...locationParts] = venue.name.split(/[,(]| [-–] /);
  if (locationParts.length > 0)
    return locateInCity(
      database,
      {...venue, name, city: locationParts.join()},
      visitedPlaces,
    );

  const areaKeys = splitLocation([venue.region, venue.country].join()).filter(
    isAreaKey,
  );
  const city = await locateByNameSuffix(
    database,
    name,
    areaKeys,
    visitedPlaces,
  );
  if (city && toSearchKey(city.name) === toSearchKey(name)) return city;
  return (await locateInAreas(database, name, areaKeys, visitedPlaces)) ?? city;
}
