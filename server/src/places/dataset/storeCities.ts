import {memoize, uniqBy} from 'es-toolkit';
import type {PoolClient} from 'pg';
import {getCountryName, getRegionName} from '../areas';
import {
  OTHER_NAME_WEIGHT,
  OWN_NAME_WEIGHT,
  VARIANT_WEIGHT,
} from '../cityQueries';
import {isTypoOf, toSearchKey} from '../searchKeys';
import type {GeoNamesCity} from './readGeoNamesCities';
import {replaceRows} from './replaceRows';

interface CityName {
  key: string;
  weight: number;
}

const MIN_POPULATION_FOR_ALTERNATE_NAMES = 20_000;

/** Other upper-case alternate names are airport codes, which collide with words. */
const COMMON_ABBREVIATIONS = new Map([
  ['Atlanta US.GA', 'atl'],
  ['Los Angeles US.CA', 'la'],
  ['Mexico City MX.09', 'cdmx'],
  ['New Orleans US.LA', 'nola'],
  ['New York City US.NY', 'nyc'],
  ['Oklahoma City US.OK', 'okc'],
  ['Philadelphia US.PA', 'philly'],
  ['Portland US.OR', 'pdx'],
  ['Salt Lake City US.UT', 'slc'],
  ['San Francisco US.CA', 'sf'],
  ['Washington US.DC', 'dc'],
]);

function listAlternateNames(city: GeoNamesCity): CityName[] {
  if (city.population < MIN_POPULATION_FOR_ALTERNATE_NAMES) return [];
  const ownKey = toSearchKey(city.name);
  return city.alternateNames
    .filter(name => !/^[A-Z]+$/.test(name))
    .map(toSearchKey)
    .map(key => {
      const isVariant =
        ` ${ownKey} `.includes(` ${key} `) ||
        key.startsWith(`${ownKey} `) ||
        isTypoOf(ownKey, key);
      return {key, weight: isVariant ? VARIANT_WEIGHT : OTHER_NAME_WEIGHT};
    });
}

/** Returns "kingston" for Kingston upon Thames, and the whole name if it has no such suffix. */
function getShortName(city: GeoNamesCity): CityName {
  return {
    key: toSearchKey(city.name).replace(/ (upon|on|am|an der) .*/, ''),
    weight: VARIANT_WEIGHT,
  };
}

function listNames(city: GeoNamesCity): CityName[] {
  const abbreviation = COMMON_ABBREVIATIONS.get(
    `${city.name} ${city.regionCode}`,
  );
  const ownNames = [
    ...new Set([city.name, city.asciiName, abbreviation ?? city.name]),
  ].map(name => ({key: toSearchKey(name), weight: OWN_NAME_WEIGHT}));
  return uniqBy(
    [...ownNames, getShortName(city), ...listAlternateNames(city)],
    name => name.key,
  ).filter(name => name.key !== '');
}

export async function storeCities(
  client: PoolClient,
  cities: GeoNamesCity[],
): Promise<void> {
  const getCachedCountryName = memoize(getCountryName);
  await replaceRows(
    client,
    'cities',
    cities.map(city => ({
      id: city.id,
      name: city.name,
      region: getRegionName(city.regionCode),

      country: getCachedCountryName(city.countryCode),
      country_code: city.countryCode,
      lat: city.lat,
      lng: city.lng,
      timezone: city.timezone,
      population: city.population,
      has_venues: false,
    })),
  );
  await replaceRows(
    client,
    'city_names',
    cities.flatMap(city =>
      listNames(city).map(({key, weight}) => ({
        key,
        city_id: city.id,
        weight,
        rank: Math.round(city.population * weight),
      })),
    ),
  );
}
