import type {
  SyncedRecord,
  TableName,
  TableRecord,
} from '@stublight/domain/records/recordTypes';
import {getFieldColumns} from './columns';
import {getDerivedColumns} from './derivedColumns';

export type DatabaseRow = Record<string, string | number | boolean | null>;

export function toDatabaseRow(
  table: TableName,
  record: SyncedRecord,
): DatabaseRow {
  const row: Record<string, unknown> = {};
  for (const {name, type} of getFieldColumns(table)) {
    row[name] = type === 'json' ? JSON.stringify(record[name]) : record[name];
  }
  for (const [name, getValue] of Object.entries(getDerivedColumns(table))) {
    row[name] = getValue(record);
  }
  return row as DatabaseRow;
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
