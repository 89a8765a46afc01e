import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {planAutomaticEdit} from '../mutations/recordChanges';
import {writeChanges} from '../mutations/writeChanges';
import {selectImportedConcerts} from '../queries/selectImportedConcerts';
import {selectCount} from '../selectRows';

/**
 * Undoing an import deletes its unchanged concerts, with the job's `deletedAt`.
 * This restores those that another device turns out to have changed.
 */
export function restoreChangedImports(
  database: Database,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    // The query below scans every concert.
    const undoneImportCount = await selectCount(
      database,
      sql`select count(*) as count from import_jobs where deletedAt is not null`,
    );
    if (undoneImportCount === 0) return [];
    const concerts = await selectImportedConcerts(
      database,
      sql`deletedAt is not null
          and deletedAt = (select job.deletedAt from import_jobs job where job.id = concerts.importJobId)`,
    );
    return concerts
      .filter(concert => concert.isChanged)
      .map(({id}) => planAutomaticEdit('concerts', id, {deletedAt: null}));
  });
}
