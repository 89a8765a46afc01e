import {groupBy} from 'es-toolkit';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';

/** Keeps a page of concerts with the longest notes under `MAX_PUSH_BYTES`. */
const PAGE_RECORD_COUNT = 400;

/** Records that must travel in one request. */
type PushUnit = {table: TableName; record: SyncedRecord}[];

function buildPushUnits(records: RecordsByTable): PushUnit[] {
  const concertIds = new Set<unknown>(
    records.concerts?.map(concert => concert.id),
  );
  const lineupsByConcertId = groupBy(records.concert_artists ?? [], record =>
    String(record.concertId),
  );

  function buildPushUnit(table: TableName, record: SyncedRecord): PushUnit {
    if (table === 'concert_artists' && concertIds.has(record.concertId))
      return [];
    const lineup =
      table === 'concerts' ? (lineupsByConcertId[record.id] ?? []) : [];
    return [
      {table, record},
      ...lineup.map(
        entry => ({table: 'concert_artists', record: entry}) as const,
      ),
    ];
  }

  return TABLE_NAMES.flatMap(table =>
    (records[table] ?? []).map(record => buildPushUnit(table, record)),
  );
}

/** Puts each record after the records that it references, and each concert with its lineup. */
export function splitIntoPushPages(records: RecordsByTable): RecordsByTable[] {
  const pages: RecordsByTable[] = [];
  let page: RecordsByTable = {};
  let recordCount = 0;
  for (const unit of buildPushUnits(records)) {
    for (const {table, record} of unit) (page[table] ??= []).push(record);
    recordCount += unit.length;
    if (recordCount >= PAGE_RECORD_COUNT) {
      pages.push(page);
      page = {};
      recordCount = 0;
    }
  }
  return recordCount > 0 ? [...pages, page] : pages;
}
