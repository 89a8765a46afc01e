import type {Database} from '@nozbe/watermelondb';
import {isEqual, partition, uniqBy} from 'es-toolkit';
import {mergeRecords} from '@stublight/domain/records/mergeRecords';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {selectRecordsByIds} from '../selectRows';

/**
 * Returns the records that are new, and the merges that differ from what is stored.
 * Of two records with one id, the first undeleted one counts.
 */
export async function mergeWithStoredRecords(
  database: Database,
  table: TableName,
  records: SyncedRecord[] = [],
): Promise<SyncedRecord[]> {
  const storedRecords: SyncedRecord[] = await selectRecordsByIds(
    database,
    table,
    records.map(record => record.id),
  );
  const storedRecordsById = new Map(
    storedRecords.map(record => [record.id, record]),
  );
  const [undeleted, deleted] = partition(
    records,
    record => record.deletedAt === null,
  );
  return uniqBy(undeleted.concat(deleted), record => record.id).flatMap(
    record => {
      const storedRecord = storedRecordsById.get(record.id);
      if (storedRecord === undefined) return record;
      if (isEqual(record, storedRecord)) return [];
      const merged = mergeRecords(table, storedRecord, record);
      return isEqual(merged, storedRecord) ? [] : merged;
    },
  );
}
