import type {Database} from '@nozbe/watermelondb';
import {compact, memoize, uniq} from 'es-toolkit';
import sql, {raw, type Sql} from 'sql-template-tag';
import {deriveId} from '@stublight/domain/records/recordIds';
import {sortBySpelling, toNameKey} from '@stublight/domain/text/nameKey';
import type {MergeableTable} from '../queries/mergeSql';
import {selectCanonicalIds} from '../queries/selectCanonicalIds';
import {selectRows, toSqlList} from '../selectRows';

interface NamedRecord {
  id: string;
  name: string;
}

/** The artists or venues that a set of inputs can resolve to, with those planned since. */
export interface NameIndex<Summary> {
  /** Returns the record that `id` is merged into, or the record of `id` itself. */
  getCanonicalRecord(id: string): Summary | undefined;
  /** Returns the records with the key of `name`, merged ones included, the closest spelling first. */
  getRecordsByName(name: string): Summary[];
  /** Returns `id`, or an id derived from it if a homonym or a renamed record holds it. */
  deriveUnusedId(id: string): string;
  addRecord(record: Summary): void;
}

export async function loadNameIndex<Summary extends NamedRecord>(
  database: Database,
  table: MergeableTable,
  summaryColumns: Sql,
  inputs: {id?: string; name: string}[],
): Promise<NameIndex<Summary>> {
  const canonicalIds = await selectCanonicalIds(database, table);
  const ids = uniq([
    ...compact(inputs.map(input => input.id)),
    ...canonicalIds.values(),
  ]);
  const getKey = memoize(toNameKey);
  const keys = uniq(inputs.map(input => getKey(input.name)));
  // A record whose name or city was edited still holds the id of its first key.
  const records = await selectRows<Summary>(
    database,
    sql`select ${summaryColumns} from ${raw(table)}
        where id in ${toSqlList(ids)} or nameKey in ${toSqlList(keys)}
          or instr(fieldTimestamps, '"name"') > 0 or instr(fieldTimestamps, '"city"') > 0
        order by createdAt, id`,
  );

  const recordsById = new Map<string, Summary>();
  const recordsByKey = new Map<string, Summary[]>();

  function addRecord(record: Summary): void {
    const key = getKey(record.name);
    recordsById.set(record.id, record);
    recordsByKey.set(key, [...(recordsByKey.get(key) ?? []), record]);
  }

  function deriveUnusedId(id: string): string {
    return recordsById.has(id) ? deriveUnusedId(deriveId(id)) : id;
  }

  records.forEach(addRecord);
  return {
    getCanonicalRecord: id => recordsById.get(canonicalIds.get(id) ?? id),
    getRecordsByName: name =>
      sortBySpelling(recordsByKey.get(getKey(name)) ?? [], name),
    deriveUnusedId,
    addRecord,
  };
}
