import {isPlainObject} from 'es-toolkit';
import {z} from 'zod';
import type {SyncedRecord, TableName, TableRecord} from './recordTypes';
import {TABLE_NAMES} from './tables';

const MAX_PUSH_RECORD_COUNT = 5_000;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
/** A page's size is that of its JSON. This takes 32 seconds at 64 kbit/s, even uncompressed. */
export const DEFAULT_PAGE_BYTES = 256_000;
/** A record's JSON has over 150 bytes, so such a page stays under `MAX_PUSH_RECORD_COUNT`. */
export const MAX_PAGE_BYTES = 700_000;
const MAX_FIELD_TIMESTAMP_COUNT = 50;

export type RecordsByTable = Partial<Record<TableName, SyncedRecord[]>>;

export function getTableRecords<Table extends TableName>(
  records: RecordsByTable,
  table: Table,
): TableRecord<Table>[] {
  return (records[table] ?? []) as TableRecord<Table>[];
}

export function countRecords(
  records: Partial<Record<TableName, unknown[]>>,
): number {
  return Object.values(records).reduce(
    (count, tableRecords) => count + tableRecords.length,
    0,
  );
}

const tableNameSchema = z.enum(TABLE_NAMES);

/** Validation allocates an issue for each bad entry, so the entries are counted first. */
const pushedRecordSchema = z
  .looseObject({id: z.string()})
  .refine(
    ({fieldTimestamps}) =>
      !isPlainObject(fieldTimestamps) ||
      Object.keys(fieldTimestamps).length <= MAX_FIELD_TIMESTAMP_COUNT,
    {
      path: ['fieldTimestamps'],
      error: `Must hold at most ${MAX_FIELD_TIMESTAMP_COUNT} entries`,
    },
  );

/** Checks only the envelope: a malformed record is rejected by id, not with its request. */
export const pushRequestSchema = z.object({
  records: z
    .partialRecord(
      tableNameSchema,
      z.array(pushedRecordSchema).max(MAX_PUSH_RECORD_COUNT),
    )
    .refine(
      records => countRecords(records) <= MAX_PUSH_RECORD_COUNT,
      `Must hold at most ${MAX_PUSH_RECORD_COUNT} records`,
    ),
});

const recordRejectionSchema = z.object({
  table: tableNameSchema,
  id: z.string(),
  code: z.enum([
    'invalid_record',
    'missing_reference',
    'missing_lineup',
    'import_limit_exceeded',
    'attachment_limit_exceeded',
    'record_limit_exceeded',
  ]),
  message: z.string(),
});

export const pushResponseSchema = z.object({
  rejections: z.array(recordRejectionSchema),
  /** Present if the push held records of purged concerts, which are not stored. */
  purgedConcertIds: z.array(z.string()).optional(),
  /** The server's clock, in epoch milliseconds. */
  serverTime: z.int().optional(),
});

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
  maxBytes: z.coerce.number().int().positive().max(MAX_PAGE_BYTES).optional(),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type RecordRejection = z.infer<typeof recordRejectionSchema>;

export interface PullResponse {
  records: RecordsByTable;
  purgedConcertIds: string[];
  /** The `since` of the next pull. */
  cursor: number;
  /** The account's newest version. More pages follow while `cursor` is lower. */
  latestCursor: number;
  /** The server's clock, in epoch milliseconds. */
  serverTime?: number;
}
