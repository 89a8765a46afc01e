import type {z} from 'zod';
import type {recordSchemas, SyncMetadata} from './recordSchemas';

export type TableName = keyof typeof recordSchemas;

type RecordsByTable = {
  [Table in TableName]: z.infer<(typeof recordSchemas)[Table]>;
};

export type TableRecord<Table extends TableName> = RecordsByTable[Table];

/** A record of any table, for code that handles all tables alike. */
export type SyncedRecord = SyncMetadata & Record<string, unknown>;

/** The fields of a record other than its id and sync metadata. */
export type RecordFields<Table extends TableName> = Omit<
  TableRecord<Table>,
  keyof SyncMetadata
>;

/** `RecordFields` in which a field with a default is optional. */
export type CreationFields<Table extends TableName> = Omit<
  z.input<(typeof recordSchemas)[Table]>,
  keyof SyncMetadata
>;

export type Artist = TableRecord<'artists'>;
export type Venue = TableRecord<'venues'>;
export type ImportJob = TableRecord<'import_jobs'>;
export type Concert = TableRecord<'concerts'>;
export type ConcertArtist = TableRecord<'concert_artists'>;
export type SetlistItem = TableRecord<'setlist_items'>;
export type Attachment = TableRecord<'attachments'>;
export type PlaylistTrack = TableRecord<'playlist_tracks'>;
export type Reminder = TableRecord<'reminders'>;
export type ChatMessage = TableRecord<'chat_messages'>;

export type ConcertStatus = Concert['status'];
export type DatePrecision = Concert['datePrecision'];
export type LineupRole = ConcertArtist['role'];
