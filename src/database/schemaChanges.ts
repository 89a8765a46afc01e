import type {TableName} from '@stublight/domain/records/recordTypes';

export interface SchemaChange {
  toVersion: number;
  addedTables: TableName[];
  /** Record fields and derived columns. */
  addedColumns: [table: TableName, column: string][];
}

/** What each schema version adds, oldest first. A released entry never changes. */
export const SCHEMA_CHANGES: SchemaChange[] = [
  {
    toVersion: 2,
    addedTables: [],
    addedColumns: [
      ['concerts', 'doorsTime'],
      ['artists', 'nameKey'],
      ['venues', 'nameKey'],
      ['concerts', 'festivalKey'],
      ['concerts', 'tourKey'],
      ['setlist_items', 'searchText'],
    ],
  },
];
