import {compact, sortBy} from 'es-toolkit';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../../database/createPool';
import {isAreaKey} from '../areas';
import {hasUnknownArea, matchCitiesWithTypos} from '../matchCities';
import {chooseCity, listPlausibleCities} from './chooseCity';
import {MIN_TOWN_POPULATION, type CityCandidate} from './cityCandidates';
import {
  findUniqueVenue,
  matchVenuesInCities,
  suggestVenues,
} from './knownVenues';
import {isAbroad, isInDiary, type LocateContext} from './locateContext';
import {
  applyOrSuggestVenue,
  applyPlace,
  sortCities,
  suggestPlaces,
  type LocateOutcome,
} from './locateOutcome';

interface CityRow {
  name: string;
  /** The row's city, region and country, from `splitLocation`. */
  parts: string[];
  candidates: CityCandidate[];
}

const MAX_VILLAGE_POPULATION = 5_000;

/** A correction is only a guess, since the dataset lacks many villages: Hunton is not Huyton. */
async function suggestForMisspeltCity(
  database: Queryable,
  {name, parts}: CityRow,
  context: LocateContext,
): Promise<LocateOutcome> {
  const cities = (await matchCitiesWithTypos(database, parts)).map(city => ({
    ...city,
    isCounty: false,
    isHome: parts.some(isAreaKey) || !isAbroad(city, context),
  }));
  return suggestPlaces([
    ...(await matchVenuesInCities(database, name, cities, [])),
    ...sortCities(cities, context),
    ...(await suggestVenues(database, name, parts.filter(isAreaKey), context)),
  ]);
}

async function locateWithoutPlausibleCity(
  database: Queryable,
  row: CityRow,
  context: LocateContext,
): Promise<LocateOutcome> {
  const {name, parts, candidates} = row;
  const [cityKey = '', ...otherParts] = parts;
  const areaKeys = otherParts.filter(isAreaKey);
  // A festival's row can have the site as its city: "Donington Park".
  const venue =
    (await findUniqueVenue(database, name, areaKeys, context)) ??
    (await findUniqueVenue(database, cityKey, areaKeys, context));
  const foreignTowns = candidates.filter(
    city => city.population >= MIN_TOWN_POPULATION,
  );
  if (venue && foreignTowns.length === 0) return applyPlace(venue);
  if (candidates.length === 0)
    return suggestForMisspeltCity(database, row, context);
  return suggestPlaces(
    compact([...sortCities(candidates, context), venue]),
    foreignTowns,
  );
}

/**
 * Returns the places that conflict with a village of which the row has only the name:
 * the known venue elsewhere, since the dataset lacks many districts, and the largest town abroad.
 */
async function listConflictingPlaces(
  database: Queryable,
  {name, parts, candidates}: CityRow,
  city: CityCandidate,
  context: LocateContext,
): Promise<Place[]> {
  if (
    city.population >= MAX_VILLAGE_POPULATION ||
    parts.length > 1 ||
    isInDiary(city, context)
  )
    return [];
  return compact([
    await findUniqueVenue(database, name, [], context),
    candidates.find(town => town.population >= MIN_TOWN_POPULATION),
  ]);
}

/** Locates a venue whose row states a city. */
export async function locateInCity(
  database: Queryable,
  row: CityRow,
  context: LocateContext,
): Promise<LocateOutcome> {
  const {name, parts, candidates} = row;
  const plausibleCities = listPlausibleCities(candidates, context);
  const city = chooseCity(plausibleCities, context);
  const venues = await matchVenuesInCities(
    database,
    name,
    candidates,
    plausibleCities,
  );
  const [venue, otherVenue] =
    venues.length > 1
      ? venues.filter(({region}) => region === city?.region)
      : venues;
  const cities = [
    ...sortCities(plausibleCities, context),
    ...sortCities(candidates, context),
  ];
  if (venue && !otherVenue) return applyOrSuggestVenue(venue, cities);
  if (venues.length === 0 && plausibleCities.length === 0)
    return locateWithoutPlausibleCity(database, row, context);

  // An unknown area, as in "Melbourne, Derbys", may be what rules out the city abroad.
  const isDoubtful =
    hasUnknownArea(parts) &&
    !city?.isHome &&
    candidates.some(({isHome}) => isHome);
  if (city === undefined || isDoubtful)
    return suggestPlaces([...venues, ...cities]);

  const conflicts = await listConflictingPlaces(database, row, city, context);
  return conflicts.length > 0
    ? suggestPlaces(
        sortBy([city, ...conflicts], [place => place.placeId === null]),
      )
    : applyPlace(city);
}
