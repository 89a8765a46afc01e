import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import {hasUserEdit} from '@stublight/domain/records/stampRecords';
import {CONCERT_CHILD_TABLES} from '@stublight/domain/records/tables';
import {selectRows} from '../selectRows';

interface ImportedConcert {
  id: string;
  /** True if a user has edited it, added to it or shared it. */
  isChanged: boolean;
}

// No test orders two timestamps, since clocks can be wrong. A child that came with
// its concert has the same `createdAt`, and one entry in `fieldTimestamps`.
const HAS_CHANGED_CHILD_SQL = join(
  CONCERT_CHILD_TABLES.map(
    table => sql`exists (
      select 1 from ${raw(table)} child where child.concertId = concerts.id and (
        child.createdAt <> concerts.createdAt or child.deletedAt is not null
        or instr(child.fieldTimestamps, ',') > 0
      )
    )`,
  ),
  ' or ',
);

/** `condition` is over the table `concerts`. */
export async function selectImportedConcerts(
  database: Database,
  condition: Sql,
): Promise<ImportedConcert[]> {
  const rows = await selectRows<{
    id: string;
    fieldTimestamps: string;
    hasAddedContent: number;
  }>(
    database,
    sql`select id, fieldTimestamps, (shareToken is not null or ${HAS_CHANGED_CHILD_SQL}) as hasAddedContent
        from concerts where ${condition}`,
  );
  return rows.map(({id, fieldTimestamps, hasAddedContent}) => ({
    id,
    isChanged:
      hasAddedContent === 1 ||
      hasUserEdit({fieldTimestamps: JSON.parse(fieldTimestamps)}),
  }));
}
