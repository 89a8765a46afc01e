import {mergeWithServerRecord} from '@stublight/domain/records/mergeRecords';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import type {
  PushRequest,
  RecordRejection,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {
  CONCERT_CHILD_TABLES,
  TABLE_NAMES,
} from '@stublight/domain/records/tables';
import {isEqual, uniq} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';
import type {Config} from '../config';
import {runInTransaction} from '../database/runInTransaction';
import {parsePushedRecords} from './parsePushedRecords';
import {purgeConcerts} from './purgedConcerts';
import {getPushChecks, type PushContext, type RecordWrite} from './pushChecks';
import {selectExistingIds, selectRecords, upsertRecords} from './recordSql';
import {lockUserRecords} from './syncVersions';

/** Drops purged concerts and their children, and publishes their ids again so that the device drops them too. */
async function omitPurgedRecords(
  client: PoolClient,
  userId: string,
  records: RecordsByTable,
): Promise<RecordsByTable> {
  const tables: TableName[] = ['concerts', ...CONCERT_CHILD_TABLES];
  const getConcertId = (record: SyncedRecord): unknown =>
    record.concertId ?? record.id;
  const concertIds = uniq(
    tables.flatMap(table => records[table] ?? []).map(getConcertId),
  );
  const purgedIds = await selectExistingIds(
    client,
    userId,
    'purged_concerts',
    concertIds,
  );
  await purgeConcerts(client, userId, purgedIds);

  const purgedIdSet = new Set<unknown>(purgedIds);
  const remainingRecords = {...records};
  for (const table of tables) {
    remainingRecords[table] = records[table]?.filter(
      record => !purgedIdSet.has(getConcertId(record)),
    );
  }
  return remainingRecords;
}

/** Merges `records` with their stored versions, and returns those that differ from what is stored. */
async function planWrites(
  {client, userId}: PushContext,
  table: TableName,
  records: SyncedRecord[],
): Promise<RecordWrite[]> {
  const storedRecords = await selectRecords(
    client,
    userId,
    table,
    'id = any($2)',
    [records.map(record => record.id)],
  );
  const storedById = new Map(storedRecords.map(record => [record.id, record]));
  const mergedById = new Map(storedById);
  for (const record of records) {
    const currentRecord = mergedById.get(record.id);
    mergedById.set(
      record.id,
      currentRecord
        ? mergeWithServerRecord(table, record, currentRecord)
        : record,
    );
  }
  return [...mergedById.values()]
    .map(record => ({record, storedRecord: storedById.get(record.id)}))
    .filter(
      ({record, storedRecord}) =>
        storedRecord === undefined || !isEqual(record, storedRecord),
    );
}

async function pushTable(
  context: PushContext,
  table: TableName,
): Promise<RecordRejection[]> {
  const records = context.pushedRecords[table] ?? [];
  if (records.length === 0) return [];

  let writes = await planWrites(context, table, records);
  const rejections: RecordRejection[] = [];
  for (const runCheck of getPushChecks(table)) {
    rejections.push(...(await runCheck(context, table, writes)));
    const rejectedIds = new Set(rejections.map(rejection => rejection.id));
    writes = writes.filter(({record}) => !rejectedIds.has(record.id));
  }
  await upsertRecords(
    context.client,
    context.userId,
    table,
    writes.map(({record}) => record),
  );
  return rejections;
}

/** Merges the valid records in one transaction, and returns the others with their reasons. */
export async function pushRecords(
  pool: Pool,
  config: Config,
  userId: string,
  requestRecords: PushRequest['records'],
): Promise<RecordRejection[]> {
  const {records, rejections} = parsePushedRecords(requestRecords);
  await runInTransaction(pool, async client => {
    await lockUserRecords(client, userId);
    const pushedRecords = await omitPurgedRecords(client, userId, records);
    for (const table of TABLE_NAMES) {
      rejections.push(
        ...(await pushTable({client, config, userId, pushedRecords}, table)),
      );
    }
  });
  return rejections;
}
