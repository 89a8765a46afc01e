import {createHash} from 'node:crypto';
import {readFile, stat} from 'node:fs/promises';
import type {Pool} from 'pg';
import {runInTransaction} from '../../database/runInTransaction';
import {BUNDLED_VENUES_PATH} from './readBundledVenues';
import {GEONAMES_FILE_PATH, readGeoNamesCities} from './readGeoNamesCities';
import {lockPlaces, rebuildVenueIndex} from './rebuildVenueIndex';
import {replaceRows} from './replaceRows';
import {storeCities} from './storeCities';
import {storeCounties} from './storeCounties';
import {storeTimezoneCountries} from './storeTimezoneCountries';

/** Increment it after a change to the search keys or to any row that this directory derives. */
const INDEX_FORMAT_VERSION = 2;

export async function getBundledPlacesVersion(): Promise<string> {
  const {size: geoNamesByteCount} = await stat(GEONAMES_FILE_PATH);
  return createHash('sha256')
    .update(`${INDEX_FORMAT_VERSION} ${geoNamesByteCount}`)
    .update(await readFile(BUNDLED_VENUES_PATH))
    .digest('hex');
}

/** Loads the bundled cities and venues unless they are current. Replicas can call it together. */
export async function loadBundledPlaces(pool: Pool): Promise<void> {
  const version = await getBundledPlacesVersion();
  await runInTransaction(pool, async client => {
    await lockPlaces(client);
    const {rowCount} = await client.query(
      'select from place_dataset where version = $1',
      [version],
    );
    if (rowCount === 1) return;
    const cities = await readGeoNamesCities();
    await storeCities(client, cities);
    await storeCounties(client, cities);
    await storeTimezoneCountries(client, cities);
    await rebuildVenueIndex(client);
    await replaceRows(client, 'place_dataset', [{version}]);
  });
}
