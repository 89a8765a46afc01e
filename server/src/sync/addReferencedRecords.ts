import {difference} from 'es-toolkit';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {
  CONCERT_CHILD_TABLES,
  TABLE_NAMES,
} from '@stublight/domain/records/tables';
import {selectRecordsByIds} from './recordSql';
import type {AccountSnapshot} from './selectChanges';

function collectIds(
  records: RecordsByTable,
  tables: TableName[],
  field: string,
): unknown[] {
  const ids = new Set<unknown>();
  for (const table of tables) {
    for (const {[field]: id} of records[table] ?? []) if (id) ids.add(id);
  }
  return [...ids];
}

/**
 * Adds the records after version `until` that a page refers to, so that a device
 * never holds a concert without its venue and artists.
 */
export async function addReferencedRecords(
  {client, userId, latestVersions}: AccountSnapshot,
  until: number,
  records: RecordsByTable,
): Promise<void> {
  async function addLaterRecords(
    table: TableName,
    column: string,
    ids: unknown[],
  ): Promise<SyncedRecord[]> {
    if (ids.length === 0 || latestVersions[table] <= until) return [];
    const laterRecords = await selectRecordsByIds(client, userId, table, ids, {
      column,
      since: until,
    });
    (records[table] ??= []).push(...laterRecords);
    return laterRecords;
  }

  async function addMergeTargets(table: 'artists' | 'venues'): Promise<void> {
    const targetIds = difference(
      collectIds(records, [table], 'mergedIntoId'),
      collectIds(records, [table], 'id'),
    );
    const targets = await addLaterRecords(table, 'id', targetIds);
    if (targets.length > 0) await addMergeTargets(table);
  }

  await addLaterRecords(
    'concerts',
    'id',
    difference(
      collectIds(records, CONCERT_CHILD_TABLES, 'concertId'),
      collectIds(records, ['concerts'], 'id'),
    ),
  );
  await addLaterRecords(
    'concert_artists',
    'concert_id',
    collectIds(records, ['concerts'], 'id'),
  );
  await addLaterRecords(
    'venues',
    'id',
    collectIds(records, ['concerts'], 'venueId'),
  );
  await addLaterRecords(
    'artists',
    'id',
    collectIds(records, TABLE_NAMES, 'artistId'),
  );
  await addMergeTargets('venues');
  await addMergeTargets('artists');
}
