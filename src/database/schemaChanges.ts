import type {TableName} from '@stublight/domain/records/recordTypes';

export interface SchemaChange {
  toVersion: number;
  addedTables: TableName[];
  /** Record fields and derived columns. */
  addedColumns: [table: TableName, column: string][];
}

const VERSION_1_TABLES: TableName[] = [
  'preferences',
  'artists',
  'venues',
  'import_jobs',
  'concerts',
  'concert_artists',
  'setlist_items',
  'attachments',
  'playlist_tracks',
  'reminders',
  'wishlist_items',
  'chat_messages',
];

/** What each schema version adds, oldest first. A released entry never changes. */
export const SCHEMA_CHANGES: SchemaChange[] = [
  {
    toVersion: 2,
    addedTables: ['skipped_suggestions'],
    addedColumns: [
      ...VERSION_1_TABLES.map((table): [TableName, string] => [
        table,
        'pulledFutureTimestamp',
      ]),
      ['concerts', 'notesVersions'],
      ['concerts', 'companionToggles'],
      ['concerts', 'doorsTime'],
      ['attachments', 'captureTime'],
      ['attachments', 'sourceBytes'],
      ['artists', 'formerNames'],
      ['artists', 'nameKey'],
      ['venues', 'formerNames'],
      ['venues', 'nameKey'],
      ['venues', 'canonicalCity'],
      ['concerts', 'festivalKey'],
      ['concerts', 'tourKey'],
      ['setlist_items', 'searchText'],
    ],
  },
];
