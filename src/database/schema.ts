import {appSchema, tableSchema, type TableSchema} from '@nozbe/watermelondb';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {getFieldColumns} from './columns';
import {getDerivedColumns} from './derivedColumns';
import {SCHEMA_CHANGES} from './schemaChanges';

const INDEXED_COLUMNS = [
  'concertId',
  'artistId',
  'venueId',
  'mergedIntoId',
  'normalizedName',
  'nameKey',
  'festivalKey',
  'startAt',
  'localDate',
  'monthDay',
];

/** Stays on the device, for `lowerFutureTimestamps`. */
const SYNC_COLUMN = {name: 'pulledFutureTimestamp', type: 'number'} as const;

export function buildTableSchema(table: TableName): TableSchema {
  const fieldColumns = getFieldColumns(table)
    .filter(column => column.name !== 'id')
    .map(
      column =>
        ({
          ...column,
          type: column.type === 'json' ? 'string' : column.type,
        }) as const,
    );
  const derivedColumns = Object.keys(getDerivedColumns(table)).map(
    name => ({name, type: 'string'}) as const,
  );
  return tableSchema({
    name: table,
    columns: [...fieldColumns, ...derivedColumns, SYNC_COLUMN].map(column => ({
      ...column,
      isIndexed: INDEXED_COLUMNS.includes(column.name),
    })),
  });
}

export const schema = appSchema({
  version: SCHEMA_CHANGES.at(-1)?.toVersion ?? 1,
  tables: TABLE_NAMES.map(buildTableSchema),
  // By default a batch of 1,000 records drops and rebuilds the indexes of the whole diary.
  unsafeSql: (statements, kind) => (kind === 'setup' ? statements : ''),
});
