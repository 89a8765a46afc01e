import {memoize, snakeCase} from 'es-toolkit';
import type {PoolClient} from 'pg';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {getFieldNames} from '@stublight/domain/records/tables';
import type {Queryable} from '../database/createPool';

// Table and column names come from the record schemas, never from a request.
const getColumns = memoize((table: TableName) =>
  getFieldNames(table).map(field => ({field, column: snakeCase(field)})),
);

function buildSelectList(table: TableName): string {
  return getColumns(table)
    .map(({field, column}) => `${column} as "${field}"`)
    .join();
}

/** `condition` is SQL whose placeholders start at $2. */
export async function selectRecords(
  database: Queryable,
  userId: string,
  table: TableName,
  condition: string,
  parameters: unknown[],
): Promise<SyncedRecord[]> {
  const {rows} = await database.query<SyncedRecord>(
    `select ${buildSelectList(table)} from ${table} where user_id = $1 and ${condition}`,
    [userId, ...parameters],
  );
  return rows;
}

/**
 * Looks each id up in the index of `column`. With `= any`, the planner takes a
 * large diary for a small one and scans all of it. The subquery on $1 hides the
 * user's statistics, and `offset 0` keeps the lookups from becoming a join.
 */
export async function selectRecordsByIds(
  database: Queryable,
  userId: string,
  table: TableName,
  ids: unknown[],
  {column = 'id', since = 0} = {},
): Promise<SyncedRecord[]> {
  const {rows} = await database.query<SyncedRecord>(
    `select ${buildSelectList(table)} from unnest($2::uuid[]) as lookup_id,
       lateral (select * from ${table} where user_id = (select $1::uuid) and ${column} = lookup_id offset 0) as records
     where version > $3`,
    [userId, ids, since],
  );
  return rows;
}

export async function selectExistingIds(
  database: Queryable,
  userId: string,
  table: TableName | 'purged_concerts',
  ids: unknown[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const {rows} = await database.query<{id: string}>(
    `select id from ${table} where user_id = $1 and id = any($2)`,
    [userId, ids],
  );
  return rows.map(row => row.id);
}

export async function upsertRecords(
  client: PoolClient,
  userId: string,
  table: TableName,
  records: SyncedRecord[],
  getVersion: (record: SyncedRecord) => number | undefined,
): Promise<void> {
  if (records.length === 0) return;
  const columns = getColumns(table);
  const rows = records.map(record => {
    const row: Record<string, unknown> = {version: getVersion(record)};
    for (const {field, column} of columns) row[column] = record[field];
    return row;
  });
  const columnNames = ['version', ...columns.map(({column}) => column)];
  const assignments = columnNames.map(
    column => `${column} = excluded.${column}`,
  );
  await client.query(
    `insert into ${table} (user_id, ${columnNames.join()})
     select $1, ${columnNames.join()} from json_populate_recordset(null::${table}, $2)
     on conflict (user_id, id) do update set ${assignments.join()}, received_at = now()`,
    [userId, JSON.stringify(rows)],
  );
}
