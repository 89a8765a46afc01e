import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {uniq} from 'es-toolkit';
import Papa from 'papaparse';
import type {Queryable} from '../../database/createPool';
import {DATA_DIRECTORY} from '../../paths';
import {selectCitiesByNames} from '../cityQueries';
import {toSearchKey} from '../searchKeys';
import type {PlaceVenue} from '../venueQueries';
import {buildPlaceVenue} from './buildPlaceVenue';

type BundledRow = Record<
  'name' | 'alt_names' | 'city' | 'region' | 'country_code' | 'lat' | 'lng',
  string
>;

export const BUNDLED_VENUES_PATH = path.join(DATA_DIRECTORY, 'venues.csv');

/** Returns each bundled venue, at its city's centre if its row has no coordinates. Either position is approximate. */
export async function readBundledVenues(
  database: Queryable,
): Promise<PlaceVenue[]> {
  const {data: rows} = Papa.parse<BundledRow>(
    await readFile(BUNDLED_VENUES_PATH, 'utf8'),
    {
      header: true,
      skipEmptyLines: true,
    },
  );
  const cities = await selectCitiesByNames(
    database,
    uniq(rows.map(row => toSearchKey(row.city))),
  );
  return rows.map(row => {
    const city = cities.find(
      ({name, region, countryCode}) =>
        name === row.city &&
        region === row.region &&
        countryCode === row.country_code,
    );
    if (city === undefined) {
      throw new Error(
        `city "${row.city}", region "${row.region}" of bundled venue "${row.name}" is not in GeoNames`,
      );
    }
    return buildPlaceVenue({
      ...city,
      ...(row.lat !== '' && {lat: Number(row.lat), lng: Number(row.lng)}),
      name: row.name,
      alternateNames: row.alt_names,
      isBundled: true,
    });
  });
}
