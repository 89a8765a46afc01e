import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw} from 'sql-template-tag';
import {CONCERT_CHILD_TABLES} from '@stublight/domain/records/tables';
import {selectRows, excludeDeleted} from '../../../database/selectRows';

export interface UndoPlan {
  deletedConcertIds: string[];
  /** The number of the import's concerts that were edited or shared since. */
  keptConcertCount: number;
}

interface ImportedConcertRow {
  id: string;
  createdAt: number;
  fieldTimestamps: string;
  hasLaterContent: number;
}

const HAS_LATER_CHILD_SQL = join(
  CONCERT_CHILD_TABLES.map(
    table =>
      sql`exists (select 1 from ${raw(table)} child where child.concertId = concerts.id and child.updatedAt > concerts.createdAt)`,
  ),
  ' or ',
);

/** An automatic edit stamps a field far below `createdAt`, so it does not count. */
function isUnedited({
  createdAt,
  fieldTimestamps,
  hasLaterContent,
}: ImportedConcertRow): boolean {
  const timestamps = Object.entries<number>(JSON.parse(fieldTimestamps));
  return (
    !hasLaterContent &&
    timestamps.every(
      ([field, timestamp]) => field === 'deletedAt' || timestamp <= createdAt,
    )
  );
}

export async function selectUndoPlan(
  database: Database,
  importJobId: string,
): Promise<UndoPlan> {
  const rows = await selectRows<ImportedConcertRow>(
    database,
    sql`select id, createdAt, fieldTimestamps, (shareToken is not null or ${HAS_LATER_CHILD_SQL}) as hasLaterContent
        from concerts where importJobId = ${importJobId} and ${excludeDeleted('concerts')}`,
  );
  const deletedConcertIds = rows.filter(isUnedited).map(row => row.id);
  return {
    deletedConcertIds,
    keptConcertCount: rows.length - deletedConcertIds.length,
  };
}
