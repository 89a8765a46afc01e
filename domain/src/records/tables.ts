import {recordSchemas} from './recordSchemas';
import type {SyncedRecord, TableName} from './recordTypes';

/** In dependency order: a table follows the tables that it references. */
export const TABLE_NAMES = Object.keys(recordSchemas) as TableName[];

export function getFieldNames(table: TableName): string[] {
  return Object.keys(recordSchemas[table].shape);
}

export interface ForeignKey {
  field: string;
  parentTable: TableName;
}

const FOREIGN_KEYS: ForeignKey[] = [
  {field: 'venueId', parentTable: 'venues'},
  {field: 'concertId', parentTable: 'concerts'},
  {field: 'artistId', parentTable: 'artists'},
];

/** Returns the references without which a record of `table` cannot exist. */
export function getForeignKeys(table: TableName): ForeignKey[] {
  return FOREIGN_KEYS.filter(({field}) => field in recordSchemas[table].shape);
}

/** The tables whose records are purged with their concert. */
export const CONCERT_CHILD_TABLES = TABLE_NAMES.filter(
  table => 'concertId' in recordSchemas[table].shape,
);

/** `record` is a concert or one of its child records. */
export function getConcertId(record: SyncedRecord): unknown {
  return record.concertId ?? record.id;
}
