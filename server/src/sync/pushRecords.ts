import {isEqual, uniq} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';
import {groupIntoSyncUnits} from '@stublight/domain/records/groupIntoSyncUnits';
import {mergeWithServerRecord} from '@stublight/domain/records/mergeWithServerRecord';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {
  countRecords,
  type PushRequest,
  type PushResponse,
  type RecordRejection,
  type RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {
  CONCERT_CHILD_TABLES,
  getConcertId,
  TABLE_NAMES,
} from '@stublight/domain/records/tables';
import type {Config} from '../config';
import {runInTransaction} from '../database/runInTransaction';
import {allocateVersions, lockUserRecords} from '../users/syncVersions';
import {parsePushedRecords} from './parsePushedRecords';
import {purgeConcerts} from './purgedConcerts';
import {getPushChecks, type PushContext, type RecordWrite} from './pushChecks';
import {findIdsOverRecordLimit} from './recordLimit';
import {
  selectExistingIds,
  selectRecordsByIds,
  upsertRecords,
} from './recordSql';
import {requestLostFile} from './requestLostFile';

const PURGEABLE_TABLES: TableName[] = ['concerts', ...CONCERT_CHILD_TABLES];

function selectPurgedIds(
  client: PoolClient,
  userId: string,
  records: RecordsByTable,
): Promise<string[]> {
  const concertIds = uniq(
    PURGEABLE_TABLES.flatMap(table => records[table] ?? []).map(getConcertId),
  );
  return selectExistingIds(client, userId, 'purged_concerts', concertIds);
}

function omitPurgedRecords(
  records: RecordsByTable,
  purgedIds: string[],
): RecordsByTable {
  const purgedIdSet = new Set<unknown>(purgedIds);
  const remainingRecords = {...records};
  for (const table of PURGEABLE_TABLES) {
    remainingRecords[table] = (records[table] ?? []).filter(
      record => !purgedIdSet.has(getConcertId(record)),
    );
  }
  return remainingRecords;
}

/** Merges `records` with their stored versions, and returns those that differ from what is stored. */
async function planWrites(
  context: PushContext,
  table: TableName,
  records: SyncedRecord[],
): Promise<RecordWrite[]> {
  const storedRecords = await selectRecordsByIds(
    context.client,
    context.userId,
    table,
    records.map(record => record.id),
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
    .map(record =>
      table === 'attachments' ? requestLostFile(context, record) : record,
    )
    .map(record => ({record, storedRecord: storedById.get(record.id)}))
    .filter(
      ({record, storedRecord}) =>
        storedRecord === undefined || !isEqual(record, storedRecord),
    );
}

async function checkWrites(
  context: PushContext,
  table: TableName,
): Promise<{acceptedRecords: SyncedRecord[]; rejections: RecordRejection[]}> {
  let writes = await planWrites(
    context,
    table,
    context.pushedRecords[table] ?? [],
  );
  const rejections: RecordRejection[] = [];
  for (const runCheck of getPushChecks(table)) {
    rejections.push(...(await runCheck(context, table, writes)));
    const rejectedIds = new Set(rejections.map(rejection => rejection.id));
    writes = writes.filter(({record}) => !rejectedIds.has(record.id));
  }
  return {acceptedRecords: writes.map(({record}) => record), rejections};
}

/** Gives a concert and its lineup adjacent versions, so that one pull page holds both. */
function planVersions(
  records: RecordsByTable,
  lastVersion: number,
): Map<string, number> {
  return new Map(
    groupIntoSyncUnits(records)
      .flat()
      .map(({table, record}, index) => [
        table + record.id,
        lastVersion + index + 1,
      ]),
  );
}

/** Merges the valid records in one transaction, and returns the others with their reasons. */
export async function pushRecords(
  pool: Pool,
  config: Config,
  userId: string,
  requestRecords: PushRequest['records'],
): Promise<PushResponse> {
  const {records, rejections} = parsePushedRecords(requestRecords);
  return runInTransaction(pool, async client => {
    const lastVersion = await lockUserRecords(client, userId);
    const purgedIds = await selectPurgedIds(client, userId, records);
    const pushedRecords = omitPurgedRecords(records, purgedIds);
    const versions = planVersions(pushedRecords, lastVersion);
    const idsOverRecordLimit = await findIdsOverRecordLimit(
      client,
      userId,
      pushedRecords,
      {lastVersion, maxRecordCount: config.MAX_RECORDS_PER_ACCOUNT},
    );

    let writeCount = 0;
    for (const table of TABLE_NAMES.filter(
      name => pushedRecords[name]?.length,
    )) {
      const result = await checkWrites(
        {client, config, userId, pushedRecords, idsOverRecordLimit},
        table,
      );
      await upsertRecords(
        client,
        userId,
        table,
        result.acceptedRecords,
        record => versions.get(table + record.id),
      );
      writeCount += result.acceptedRecords.length;
      rejections.push(...result.rejections);
    }
    if (writeCount > 0)
      await allocateVersions(client, userId, countRecords(pushedRecords));
    // Publishing the ids again makes the pushing device drop its copies.
    await purgeConcerts(client, userId, purgedIds);
    return purgedIds.length === 0
      ? {rejections}
      : {rejections, purgedConcertIds: purgedIds};
  });
}
