import type {SyncTableChangeSet} from '@nozbe/watermelondb/sync';
import {mapValues} from 'es-toolkit';
import type {TableName} from '@stublight/domain/records/recordTypes';
import type {
  RecordRejection,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {getConcertId, TABLE_NAMES} from '@stublight/domain/records/tables';
import {toRecord} from '../rowMapping';
import {splitIntoPushPages} from './splitIntoPushPages';
import type {SyncTransport} from './SyncTransport';

export type ChangeSet = Partial<Record<TableName, SyncTableChangeSet>>;
type IdsByTable = Partial<Record<TableName, string[]>>;

export interface PushOutcome {
  rejections: RecordRejection[];
  /** The rejected records, those of unsent pages, and those of purged concerts, which the next pull rescues. */
  queuedIds: IdsByTable;
  /** Returned, not thrown, so that the pages before the failure leave the queue. */
  error?: unknown;
}

function toRecords(changeSet: ChangeSet): RecordsByTable {
  const records: RecordsByTable = {};
  for (const table of TABLE_NAMES) {
    const {created = [], updated = []} = changeSet[table] ?? {};
    records[table] = [...created, ...updated].map(row => toRecord(table, row));
  }
  return records;
}

function collectQueuedIds(
  rejections: RecordRejection[],
  unstoredPages: RecordsByTable[],
): IdsByTable {
  const queuedIds: IdsByTable = {};
  for (const table of TABLE_NAMES) {
    const queuedRecords = [
      ...rejections.filter(rejection => rejection.table === table),
      ...unstoredPages.flatMap(page => page[table] ?? []),
    ];
    queuedIds[table] = queuedRecords.map(record => record.id);
  }
  return queuedIds;
}

function pickPurgedRecords(
  page: RecordsByTable,
  purgedConcertIds: string[] = [],
): RecordsByTable {
  const purgedIds = new Set<unknown>(purgedConcertIds);
  return mapValues(page, records =>
    records?.filter(record => purgedIds.has(getConcertId(record))),
  );
}

export async function pushQueuedRecords(
  transport: SyncTransport,
  changeSet: ChangeSet,
): Promise<PushOutcome> {
  const pages = splitIntoPushPages(
    toRecords(changeSet),
    transport.getMaxPushBytes,
  );
  const rejections: RecordRejection[] = [];
  const purgedPages: RecordsByTable[] = [];
  for (const page of pages) {
    try {
      const response = await transport.pushRecords(page);
      rejections.push(...response.rejections);
      purgedPages.push(pickPurgedRecords(page, response.purgedConcertIds));
    } catch (error) {
      return {
        rejections,
        queuedIds: collectQueuedIds(rejections, [
          ...purgedPages,
          page,
          ...pages,
        ]),
        error,
      };
    }
  }
  return {rejections, queuedIds: collectQueuedIds(rejections, purgedPages)};
}
