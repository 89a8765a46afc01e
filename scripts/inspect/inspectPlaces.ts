import {readFile} from 'node:fs/promises';
import {pick} from 'es-toolkit';
import {openDevPool} from '../../dev/postgres';
import {findBestPlace} from '../../server/src/places/searchPlaces';
import {decodeCsv} from '@stublight/domain/csvImport/table/decodeCsv';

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
export async function inspectPlaces(filePath: string): Promise<void> {
  const text = decodeCsv(await readFile(filePath));
  const lines = text.match(/.*(\r\n|\r|\n)|.+/g) ?? [];
  const pool = await openDevPool();
  try {
    for (const line of lines) {
      const place = await findBestPlace(pool, line, []);
      console.log(JSON.stringify(place && pick(place, PRINTED_FIELDS)));
    }
  } finally {
    await pool.end();
  }
}
