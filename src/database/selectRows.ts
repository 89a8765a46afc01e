import {Q, type Database} from '@nozbe/watermelondb';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {
  TableName,
  TableRecord,
} from '@stublight/domain/records/recordTypes';
import {toRecord, type DatabaseRow} from './rowMapping';

export const NO_LIMIT = -1;

export function quoteSqlText(text: string): string {
  return `'${text.replaceAll("'", "''").replaceAll('\0', '')}'`;
}

/** Returns `('a', 'b')` as quoted literals, because old SQLite versions bind at most 999 parameters. */
export function toSqlList(values: readonly string[]): Sql {
  return raw(`(${values.map(quoteSqlText).join()})`);
}

/** Returns the condition that excludes the soft-deleted rows of a table or its alias. */
export function excludeDeleted(tableOrAlias: string): Sql {
  return raw(`${tableOrAlias}.deletedAt is null`);
}

/** Android's SQLite can be version 3.9: use no window, JSON or FTS5 function. */
export function selectRows<Row>(
  database: Database,
  query: Sql,
): Promise<Row[]> {
  // WatermelonDB runs raw SQL only through a collection; any collection serves.
  return database
    .get('concerts')
    .query(Q.unsafeSqlQuery(query.sql, query.values as Q.Value[]))
    .unsafeFetchRaw();
}

/** `query` selects one row with a `count` column. */
export async function selectCount(
  database: Database,
  query: Sql,
): Promise<number> {
  const [row] = await selectRows<{count: number}>(database, query);
  return row?.count ?? 0;
}

/** `condition` follows `where`. Soft-deleted records match unless it has `excludeDeleted`. */
export async function selectRecords<Table extends TableName>(
  database: Database,
  table: Table,
  condition: Sql,
): Promise<TableRecord<Table>[]> {
  const rows = await selectRows<DatabaseRow>(
    database,
    sql`select * from ${raw(table)} where ${condition}`,
  );
  return rows.map(row => toRecord(table, row));
}

/** Includes soft-deleted records. */
export function selectRecordsByIds<Table extends TableName>(
  database: Database,
  table: Table,
  ids: string[],
): Promise<TableRecord<Table>[]> {
  return selectRecords(database, table, sql`id in ${toSqlList(ids)}`);
}
