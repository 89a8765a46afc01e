import {groupBy} from 'es-toolkit';
import type {SyncedRecord, TableName} from './recordTypes';
import type {RecordsByTable} from './syncSchemas';
import {TABLE_NAMES} from './tables';

/** Records that travel in one page: a concert with its lineup, or any other record alone. */
type SyncUnit = {table: TableName; record: SyncedRecord}[];

/** Returns the units in dependency order. */
export function groupIntoSyncUnits(records: RecordsByTable): SyncUnit[] {
  const concertIds = new Set<unknown>(
    records.concerts?.map(concert => concert.id),
  );
  const lineupsByConcertId = groupBy(records.concert_artists ?? [], record =>
    String(record.concertId),
  );

  function buildUnit(table: TableName, record: SyncedRecord): SyncUnit {
    if (table === 'concert_artists' && concertIds.has(record.concertId))
      return [];
    const lineup =
      table === 'concerts'
        ? (lineupsByConcertId[record.id]?.splice(0) ?? [])
        : [];
    return [
      {table, record},
      ...lineup.map(
        entry => ({table: 'concert_artists', record: entry}) as const,
      ),
    ];
  }

  return TABLE_NAMES.flatMap(table =>
    (records[table] ?? []).map(record => buildUnit(table, record)),
  );
}
