import {uniqBy} from 'es-toolkit';
import type {Pool} from 'pg';
import {runInTransaction} from '../../database/runInTransaction';
import type {VenueFileRow} from './parseVenueFile';
import {lockPlaces, rebuildVenueIndex} from './rebuildVenueIndex';
import {replaceRows} from './replaceRows';
import {selectImportedRows} from './selectImportedVenues';

/** Adds `newRows` to the dataset. They take precedence over earlier rows for the same venue. */
export function importVenues(
  pool: Pool,
  newRows: VenueFileRow[],
): Promise<void> {
  return runInTransaction(pool, async client => {
    await lockPlaces(client);
    const rows = uniqBy(
      [...newRows, ...(await selectImportedRows(client))],
      ({name, lat, lng}) => `${name} ${lat} ${lng}`,
    );
    await replaceRows(
      client,
      'imported_venues',
      rows.map((row, position) => ({...row, position})),
    );
    await rebuildVenueIndex(client);
  });
}
