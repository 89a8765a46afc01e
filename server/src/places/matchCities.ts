import {compact, range, union} from 'es-toolkit';
import type {Queryable} from '../database/createPool';
import {isAreaKey, isCountryOrState} from './areas';
import {
  selectCitiesByNames,
  selectCitiesByTypo,
  type CityMatch,
} from './cityQueries';
import {filterByAreas} from './filterByAreas';
import {toSearchKey} from './searchKeys';

/** One way to read a location: "portland me" as the city "portland" in the area "me". */
interface ParsedLocation {
  cityKey: string;
  areaKeys: string[];
}

/** Most countries' province codes, as in "São Paulo, SP", are in no bundled list. */
export const PROVINCE_CODE_LENGTH = 2;

/** Matches "04101", the "2" of "Dublin 2", "LS6 1NY" and "M5B 1T7", but not "O2". */
const POSTCODE_PATTERN = /\b(\d{4,}|\d\d?\s*$|[a-z]{1,2}\d\w? ?\d[a-z]\w)\b/gi;

/** Returns the search key of each part of "Portland, ME 04101 (USA)", without postcodes. */
export function splitLocation(text: string): string[] {
  return compact(
    text
      .split(/[,;()|]| [-–] /)
      .map(part => toSearchKey(part.replace(POSTCODE_PATTERN, ''))),
  );
}

/** Returns every split of `key` in two, the longest first half first. */
export function listSplits(key: string): [string, string][] {
  const words = key.split(' ');
  return range(words.length - 1, 0, -1).map(index => [
    words.slice(0, index).join(' '),
    words.slice(index).join(' '),
  ]);
}

/** Reads `key` as one or two areas, such as "new york usa". */
function parseAreas(key: string): string[] | undefined {
  if (isAreaKey(key)) return [key];
  return listSplits(key).find(halves => halves.every(isAreaKey));
}

/** Returns true if a part after the city is no region or country, as in "Camden, London". */
export function hasUnknownArea(parts: string[]): boolean {
  return parts
    .slice(1)
    .some(part => part.length > PROVINCE_CODE_LENGTH && !parseAreas(part));
}

function parseLocation([
  firstPart = '',
  ...otherParts
]: string[]): ParsedLocation[] {
  const areaKeys = otherParts.flatMap(part => parseAreas(part) ?? part);
  const splitLocations = listSplits(firstPart).flatMap(([cityKey, rest]) => {
    const trailingKeys = parseAreas(rest);
    return trailingKeys
      ? {cityKey, areaKeys: [...trailingKeys, ...areaKeys]}
      : [];
  });
  return [{cityKey: firstPart, areaKeys}, ...splitLocations];
}

/** "England" and "Texas" alone mean no village of that name, while "Washington" is a city too. */
function filterByLocation(
  cities: CityMatch[],
  {cityKey, areaKeys}: ParsedLocation,
): CityMatch[] {
  if (areaKeys.length > 0 || !isCountryOrState(cityKey))
    return filterByAreas(cities, areaKeys);
  return union(
    cities.filter(city => city.hasVenues),
    filterByAreas(cities, [cityKey]),
  );
}

/** Returns the cities that `parts`, from `splitLocation`, can name. */
export async function matchCities(
  database: Queryable,
  parts: string[],
): Promise<CityMatch[]> {
  const locations = parseLocation(parts);
  const cities = await selectCitiesByNames(
    database,
    locations.map(location => location.cityKey),
  );
  const matchesByLocation = locations.map(location =>
    filterByLocation(
      cities.filter(city => city.matchedKey === location.cityKey),
      location,
    ),
  );
  return matchesByLocation.find(matches => matches.length > 0) ?? [];
}

/** Like `matchCities`, but corrects a misspelt city name that matches nothing. */
export async function matchCitiesWithTypos(
  database: Queryable,
  parts: string[],
): Promise<CityMatch[]> {
  const exactMatches = await matchCities(database, parts);
  if (exactMatches.length > 0) return exactMatches;
  for (const location of parseLocation(parts)) {
    const matches = filterByLocation(
      await selectCitiesByTypo(database, location.cityKey),
      location,
    );
    if (matches.length > 0) return matches;
  }
  return [];
}
