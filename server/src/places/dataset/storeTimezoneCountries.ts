import {orderBy, uniqBy} from 'es-toolkit';
import type {PoolClient} from 'pg';
import {getCountryName} from '../areas';
import {toCanonicalTimezone} from '../toCanonicalTimezone';
import type {GeoNamesCity} from './readGeoNamesCities';
import {replaceRows} from './replaceRows';

/** Gives each timezone the country of its largest city. */
export async function storeTimezoneCountries(
  client: PoolClient,
  cities: GeoNamesCity[],
): Promise<void> {
  const largestCities = uniqBy(
    orderBy(cities, ['population'], ['desc']),
    city => city.timezone,
  );
  const rows = largestCities.map(({timezone, countryCode}) => ({
    timezone: toCanonicalTimezone(timezone) ?? timezone,
    country: getCountryName(countryCode),
  }));
  await replaceRows(
    client,
    'timezone_countries',
    uniqBy(rows, row => row.timezone),
  );
}
