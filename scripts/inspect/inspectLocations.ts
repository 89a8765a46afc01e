import {readFile} from 'node:fs/promises';
import {isKnownTimezone} from '@stublight/domain/time/timezones';
import {locateLog} from '../../dev/locateLog';
import {openDevPool} from '../../dev/postgres';
import {findCountryCode} from '../../server/src/places/areas';
import type {InspectOptions} from './InspectOptions';

/** Prints where each concert of a log is located, in file order. */
export async function inspectLocations(
  filePath: string,
  {today, timezone}: InspectOptions,
): Promise<void> {
  if (!isKnownTimezone(timezone))
    throw new Error(`--timezone "${timezone}" is not an IANA zone name`);
  process.env.TZ = timezone;
  const bytes = await readFile(filePath);
  const pool = await openDevPool();
  try {
    const venues = await locateLog(pool, bytes, Date.parse(`${today}T12:00`));
    const locations = venues.map(({name, city, country, lat, lng}) => ({
      venue: name,
      city,
      countryCode: lat === null ? null : findCountryCode(country),
      lat,
      lng,
    }));
    console.log(JSON.stringify(locations, null, 2));
  } finally {
    await pool.end();
  }
}
