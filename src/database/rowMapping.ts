import {memoize} from 'es-toolkit';
import type {
  SyncedRecord,
  TableName,
  TableRecord,
} from '@stublight/domain/records/recordTypes';
import {getFieldColumns} from './columns';
import {getDerivedColumns} from './derivedColumns';

export type DatabaseRow = Record<string, string | number | boolean | null>;

export interface ColumnEncoder {
  name: string;
  encode: (record: SyncedRecord) => DatabaseRow[string];
}

/** Returns an encoder for each of the table's field columns and derived columns. */
export const getColumnEncoders = memoize(
  (table: TableName): ColumnEncoder[] => [
    ...getFieldColumns(table).map(({name, type}): ColumnEncoder => ({
      name,
      encode:
        type === 'json'
          ? record => JSON.stringify(record[name])
          : record => record[name] as DatabaseRow[string],
    })),
    ...Object.entries(getDerivedColumns(table)).map(([name, encode]) => ({
      name,
      encode,
    })),
  ],
);

export function toDatabaseRow(
  table: TableName,
  record: SyncedRecord,
): DatabaseRow {
  const row: DatabaseRow = {};
  for (const {name, encode} of getColumnEncoders(table))
    row[name] = encode(record);
  return row;
}

export function toRecord<Table extends TableName>(
  table: Table,
  row: DatabaseRow,
): TableRecord<Table> {
  const record: Record<string, unknown> = {};
  for (const {name, type} of getFieldColumns(table)) {
    const value = row[name];
    if (type === 'json') record[name] = JSON.parse(String(value));
    else if (type === 'boolean') record[name] = Boolean(value);
    else record[name] = value;
  }
  return record as TableRecord<Table>;
}
