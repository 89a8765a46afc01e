import {snakeCase, uniq} from 'es-toolkit';
import type {PoolClient} from 'pg';
import {
  FREE_IMPORT_ROW_COUNT,
  MAX_ATTACHMENTS_PER_CONCERT,
} from '@stublight/domain/limits';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import type {
  RecordRejection,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {getForeignKeys} from '@stublight/domain/records/tables';
import type {Config} from '../config';
import {getPremiumStatus} from '../users/premiumStatus';
import {selectExistingIds} from './recordSql';

export interface PushContext {
  client: PoolClient;
  config: Config;
  userId: string;
  pushedRecords: RecordsByTable;
  idsOverRecordLimit: Set<string>;
}

export interface RecordWrite {
  /** The merged record. */
  record: SyncedRecord;
  storedRecord: SyncedRecord | undefined;
}

/** Returns the writes to refuse. The tables before `table` are already written. */
type PushCheck = (
  context: PushContext,
  table: TableName,
  writes: RecordWrite[],
) => Promise<RecordRejection[]>;

const checkReferences: PushCheck = async ({client, userId}, table, writes) => {
  const rejections = new Map<string, RecordRejection>();
  for (const {field, parentTable} of getForeignKeys(table)) {
    const parentIds = uniq(writes.map(({record}) => record[field]));
    const existingIds = new Set<unknown>(
      await selectExistingIds(client, userId, parentTable, parentIds),
    );
    for (const {record} of writes) {
      if (existingIds.has(record[field])) continue;
      rejections.set(record.id, {
        table,
        id: record.id,
        code: 'missing_reference',
        message: `${field} ${record[field]} is not in ${parentTable}`,
      });
    }
  }
  return [...rejections.values()];
};

const checkLineups: PushCheck = async (
  {client, userId, pushedRecords},
  table,
  writes,
) => {
  const lineupRecords = pushedRecords.concert_artists ?? [];
  const artistIds = new Set<unknown>(
    await selectExistingIds(
      client,
      userId,
      'artists',
      uniq(lineupRecords.map(record => record.artistId)),
    ),
  );
  const concertIdsWithLineup = new Set(
    lineupRecords
      .filter(record => artistIds.has(record.artistId))
      .map(record => record.concertId),
  );
  return writes
    .filter(
      ({record, storedRecord}) =>
        storedRecord === undefined && !concertIdsWithLineup.has(record.id),
    )
    .map(({record}) => ({
      table,
      id: record.id,
      code: 'missing_lineup',
      message:
        'A new concert needs a valid concert_artists record in the same push',
    }));
};

/** Returns the ids of the writes that would put more than `maxCount` undeleted records under one value of `field`. */
async function findExcessIds(
  {client, userId}: PushContext,
  table: TableName,
  writes: RecordWrite[],
  field: string,
  maxCount: number,
): Promise<string[]> {
  const getGroupId = (record: SyncedRecord | undefined): unknown =>
    record?.deletedAt === null ? record[field] : null;
  const movingWrites = writes.filter(
    ({record, storedRecord}) => getGroupId(record) !== getGroupId(storedRecord),
  );
  const addedRecords = movingWrites
    .map(({record}) => record)
    .filter(record => getGroupId(record) !== null);
  if (addedRecords.length === 0) return [];

  const column = snakeCase(field);
  const {rows} = await client.query<{groupId: unknown; count: number}>(
    `select ${column} as "groupId", count(*) from ${table}
     where user_id = $1 and ${column} = any($2) and deleted_at is null and id <> all($3)
     group by ${column}`,
    [
      userId,
      uniq(addedRecords.map(getGroupId)),
      movingWrites.map(({record}) => record.id),
    ],
  );
  const countsByGroupId = new Map(rows.map(row => [row.groupId, row.count]));
  const excessIds: string[] = [];
  for (const record of addedRecords) {
    const count = (countsByGroupId.get(record[field]) ?? 0) + 1;
    countsByGroupId.set(record[field], count);
    if (count > maxCount) excessIds.push(record.id);
  }
  return excessIds;
}

const checkFreeImportLimit: PushCheck = async (context, table, writes) => {
  if (
    (await getPremiumStatus(context.client, context.config, context.userId)) !==
    'never'
  )
    return [];
  const excessIds = await findExcessIds(
    context,
    table,
    writes,
    'importJobId',
    FREE_IMPORT_ROW_COUNT,
  );
  return excessIds.map(id => ({
    table,
    id,
    code: 'import_limit_exceeded',
    message: `importJobId exceeds FREE_IMPORT_ROW_COUNT ${FREE_IMPORT_ROW_COUNT}`,
  }));
};

const checkAttachmentLimit: PushCheck = async (context, table, writes) => {
  const excessIds = await findExcessIds(
    context,
    table,
    writes,
    'concertId',
    MAX_ATTACHMENTS_PER_CONCERT,
  );
  return excessIds.map(id => ({
    table,
    id,
    code: 'attachment_limit_exceeded',
    message: `concertId exceeds MAX_ATTACHMENTS_PER_CONCERT ${MAX_ATTACHMENTS_PER_CONCERT}`,
  }));
};

const checkRecordLimit: PushCheck = async (
  {config, idsOverRecordLimit},
  table,
  writes,
) =>
  writes
    .filter(({record}) => idsOverRecordLimit.has(record.id))
    .map(({record}) => ({
      table,
      id: record.id,
      code: 'record_limit_exceeded',
      message: `recordCount exceeds MAX_RECORDS_PER_ACCOUNT ${config.MAX_RECORDS_PER_ACCOUNT}`,
    }));

/** A new key would leave the file of the old key without a record. */
const checkStorageKeys: PushCheck = async (_context, table, writes) =>
  writes
    .filter(
      ({record, storedRecord}) =>
        storedRecord && storedRecord.storageKey !== record.storageKey,
    )
    .map(({record}) => ({
      table,
      id: record.id,
      code: 'invalid_record',
      message: 'storageKey: Must not change',
    }));

const TABLE_CHECKS: Partial<Record<TableName, PushCheck[]>> = {
  concerts: [checkLineups, checkFreeImportLimit],
  attachments: [checkStorageKeys, checkAttachmentLimit],
};

export function getPushChecks(table: TableName): PushCheck[] {
  return [checkRecordLimit, checkReferences, ...(TABLE_CHECKS[table] ?? [])];
}
