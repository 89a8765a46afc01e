import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {CodedError} from '../CodedError';
import {resetAbsentFields} from '../records/fieldDefaults';
import {recordSchemas} from '../records/recordSchemas';
import type {SyncedRecord, TableName} from '../records/recordTypes';
import {countRecords, type RecordsByTable} from '../records/syncSchemas';
import {getForeignKeys, TABLE_NAMES} from '../records/tables';

const FORMAT_NAME = 'stublight-archive';
const FORMAT_VERSION = 1;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int(),
});
const bodySchema = z.object({
  records: z.record(z.string(), z.array(z.unknown())),
});

interface ParsedArchive {
  records: RecordsByTable;
  /** The records left out because they, or records that they depend on, are invalid. */
  invalidRecordCount: number;
}

export function formatArchiveJson(
  records: RecordsByTable,
  nowMs: number,
): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    records,
  });
}

function parseEnvelope(json: string): z.infer<typeof bodySchema> {
  const [, content] = attempt((): unknown => JSON.parse(json));
  const header = headerSchema.safeParse(content).data;
  if (header && header.version > FORMAT_VERSION)
    throw new CodedError(
      'newer_archive',
      `version ${header.version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  const body = bodySchema.safeParse(content).data;
  if (!header || !body)
    throw new CodedError(
      'invalid_archive',
      `The JSON is not of format "${FORMAT_NAME}"`,
    );
  return body;
}

function parseRecords(
  table: TableName,
  values: unknown[] = [],
): SyncedRecord[] {
  return values.flatMap(value => {
    const record = recordSchemas[table].safeParse(value).data;
    return record ? resetAbsentFields(table, record, value as object) : [];
  });
}

function removeOrphans(records: RecordsByTable): RecordsByTable {
  const keptRecords: RecordsByTable = {};
  for (const table of TABLE_NAMES) {
    let tableRecords = records[table] ?? [];
    for (const {field, parentTable} of getForeignKeys(table)) {
      const parentIds = new Set<unknown>(
        keptRecords[parentTable]?.map(parent => parent.id),
      );
      tableRecords = tableRecords.filter(record =>
        parentIds.has(record[field]),
      );
    }
    keptRecords[table] = tableRecords;
  }
  return keptRecords;
}

function removeConcertsWithoutLineup(records: RecordsByTable): RecordsByTable {
  const concertIds = new Set(
    records.concert_artists?.map(entry => entry.concertId),
  );
  return removeOrphans({
    ...records,
    concerts: records.concerts?.filter(concert => concertIds.has(concert.id)),
  });
}

/** Returns the records that the server would accept. An invalid record excludes only itself and its dependants. */
export function parseArchiveJson(json: string): ParsedArchive {
  const envelope = parseEnvelope(json);
  const validRecords: RecordsByTable = {};
  for (const table of TABLE_NAMES)
    validRecords[table] = parseRecords(table, envelope.records[table]);
  const records = removeConcertsWithoutLineup(removeOrphans(validRecords));
  return {
    records,
    invalidRecordCount: countRecords(envelope.records) - countRecords(records),
  };
}
