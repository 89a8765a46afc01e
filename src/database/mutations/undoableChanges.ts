import type {Database} from '@nozbe/watermelondb';
import {groupBy, isEqual, isUndefined, omitBy, pick} from 'es-toolkit';
import {getFieldGroups} from '@stublight/domain/records/fieldGroups';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {selectRecordsByIds} from '../selectRows';
import {planDeletion, type RecordChange} from './recordChanges';
import {writeChanges} from './writeChanges';

type RecordReference = Pick<RecordChange, 'table' | 'id'>;

/** What one write did to one record. */
export interface AppliedChange extends RecordReference {
  /** Undefined if the write created the record. */
  previousRecord: SyncedRecord | undefined;
  writtenFields: Record<string, unknown>;
}

/** Such a record is never deleted: it shows only while something refers to it. */
const SHARED_TABLES: TableName[] = ['artists', 'venues'];

function getRecordKey({table, id}: RecordReference): string {
  return `${table} ${id}`;
}

async function selectRecordsByKey(
  database: Database,
  references: RecordReference[],
): Promise<Map<string, SyncedRecord>> {
  const recordsByKey = new Map<string, SyncedRecord>();
  const referencesByTable = groupBy(references, ({table}) => table);
  for (const table of Object.keys(referencesByTable) as TableName[]) {
    const ids = referencesByTable[table].map(({id}) => id);
    for (const record of await selectRecordsByIds(database, table, ids))
      recordsByKey.set(getRecordKey({table, id: record.id}), record);
  }
  return recordsByKey;
}

/** A `writeChanges` whose result `undoChanges` takes. */
export async function writeUndoableChanges(
  database: Database,
  nowMs: number,
  planChanges: () => RecordChange[] | Promise<RecordChange[]>,
): Promise<AppliedChange[]> {
  const appliedChanges = new Map<string, AppliedChange>();
  await writeChanges(database, nowMs, async () => {
    const changes = await planChanges();
    const previousRecords = await selectRecordsByKey(database, changes);
    for (const {kind, table, id, fields} of changes) {
      const key = getRecordKey({table, id});
      appliedChanges.set(key, {
        table,
        id,
        previousRecord: previousRecords.get(key),
        writtenFields: {
          ...appliedChanges.get(key)?.writtenFields,
          ...omitBy(fields, isUndefined),
          ...(kind === 'creation' && {deletedAt: null}),
        },
      });
    }
    return changes;
  });
  return [...appliedChanges.values()];
}

function planReversal(
  {table, id, previousRecord, writtenFields}: AppliedChange,
  record: SyncedRecord,
  nowMs: number,
): RecordChange[] {
  if (previousRecord === undefined)
    return SHARED_TABLES.includes(table)
      ? []
      : [planDeletion(table, id, nowMs)];
  const reversibleFields = getFieldGroups(table)
    .map(group => group.filter(field => field in writtenFields))
    .filter(fields =>
      isEqual(pick(record, fields), pick(writtenFields, fields)),
    )
    .flat();
  const fields = pick(previousRecord, reversibleFields);
  return [{kind: 'userEdit', table, id, fields}];
}

/** Reverses a write, except for the fields that have been edited again since. */
export function undoChanges(
  database: Database,
  appliedChanges: AppliedChange[],
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const records = await selectRecordsByKey(database, appliedChanges);
    return appliedChanges.flatMap(change => {
      const record = records.get(getRecordKey(change));
      return record ? planReversal(change, record, nowMs) : [];
    });
  });
}
