import {pick} from 'es-toolkit';
import {findBestPlace} from '../../server/src/places/searchPlaces';
import {printLineResults} from './printLineResults';

const PRINTED_FIELDS = [
  'name',
  'city',
  'region',
  'countryCode',
  'lat',
  'lng',
  'timezone',
] as const;

/** Prints one JSON line for each line of the file: its best match, or null. */
export function inspectPlaces(filePath: string): Promise<void> {
  return printLineResults(filePath, Infinity, async (line, pool) => {
    const place = await findBestPlace(pool, line, []);
    return place && pick(place, PRINTED_FIELDS);
  });
}
