import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {selectPurgedConcertIds} from '../../../database/purgedConcertIds';
import {
  selectCount,
  selectRecords,
  selectRows,
} from '../../../database/selectRows';

/** Call it inside a reader or a writer, which keeps sync from writing between two tables. */
export async function selectAllRecords(
  database: Database,
): Promise<RecordsByTable> {
  const records: RecordsByTable = {};
  for (const table of TABLE_NAMES)
    records[table] = await selectRecords(
      database,
      table,
      sql`1 order by createdAt, id`,
    );
  return records;
}

/** Returns the ids of deleted attachments, and of deleted or purged concerts. */
export async function selectDeletedIds(
  database: Database,
): Promise<Set<string>> {
  const deletedRows = await selectRows<{id: string}>(
    database,
    sql`select id from concerts where deletedAt is not null
        union all select id from attachments where deletedAt is not null`,
  );
  return new Set([
    ...deletedRows.map(row => row.id),
    ...(await selectPurgedConcertIds(database)),
  ]);
}

export function countStoredConcerts(database: Database): Promise<number> {
  return selectCount(database, sql`select count(*) as count from concerts`);
}
