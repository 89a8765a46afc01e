import type {PoolClient} from 'pg';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {getFieldNames, TABLE_NAMES} from '@stublight/domain/records/tables';
import {getOnlyRow} from '../database/getOnlyRow';

const TYPICAL_FIELD_BYTES = 34;
const LONG_TEXT_SQL: Partial<Record<TableName, string>> = {
  concerts: 'notes',
  chat_messages: 'text',
  import_jobs: 'errors::text',
};

/** The newest version of the account, and of its records in each table. */
type LatestVersions = Record<'account' | TableName, number>;

/** An account as one repeatable-read transaction sees it. */
export interface AccountSnapshot {
  client: PoolClient;
  userId: string;
  latestVersions: LatestVersions;
}

export interface TableChanges {
  table: TableName | 'purged_concerts';
  changeCount: number;
  lastVersion: number;
  /** An estimate of the JSON, which saves reading records that will not fit. */
  byteCount: number;
}

function buildByteCountSql(table: TableName): string {
  return `${getFieldNames(table).length * TYPICAL_FIELD_BYTES} + octet_length(${LONG_TEXT_SQL[table] ?? "''"})`;
}

const ALL_CHANGES_SQL = [
  ...TABLE_NAMES.map(
    table =>
      `select user_id, version, '${table}' as "table", ${buildByteCountSql(table)} as byte_count from ${table}`,
  ),
  `select user_id, version, 'purged_concerts', ${TYPICAL_FIELD_BYTES} from purged_concerts`,
].join(' union all ');

// A generic plan can use a table's partial index on versions only with `version > 0`.
const CHANGES_SQL = `
  select "table", count(*) as "changeCount", max(version) as "lastVersion", sum(byte_count) as "byteCount"
  from (
    select * from (${ALL_CHANGES_SQL}) as all_changes
    where user_id = $1 and version > 0 and version > $2 order by version limit $3
  ) as changes group by "table"`;

const LATEST_VERSIONS_SQL = `
  select sync_version as account, ${TABLE_NAMES.map(
    table =>
      `coalesce((select version from ${table} where user_id = $1 and version > 0 order by version desc limit 1), 0) as ${table}`,
  ).join()}
  from users where id = $1`;

export async function selectLatestVersions(
  client: PoolClient,
  userId: string,
): Promise<LatestVersions> {
  const result = await client.query<LatestVersions>({
    name: 'select_latest_versions',
    text: LATEST_VERSIONS_SQL,
    values: [userId],
  });
  return getOnlyRow(result);
}

/** Summarises the first `maxChangeCount` changes after `since`. */
export async function selectChanges(
  {client, userId}: AccountSnapshot,
  since: number,
  maxChangeCount: number,
): Promise<TableChanges[]> {
  const {rows} = await client.query<TableChanges>({
    name: 'select_changes',
    text: CHANGES_SQL,
    values: [userId, since, maxChangeCount],
  });
  return rows;
}
