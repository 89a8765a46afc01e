import {compact, sortBy, uniq} from 'es-toolkit';
import type {TableRecord} from '@stublight/domain/records/recordTypes';
import type {Queryable} from '../database/createPool';
import {selectRecords} from '../sync/recordSql';

type MergeableTable = 'artists' | 'venues';
type MergeableRecord = Pick<TableRecord<MergeableTable>, 'id' | 'mergedIntoId'>;

/** A chain of merges ends at its unmerged record. In a cycle the lowest id is canonical. */
function findCanonicalRecord<Mergeable extends MergeableRecord>(
  recordsById: Map<string | null, Mergeable>,
  id: string,
): Mergeable | undefined {
  const chain: Mergeable[] = [];
  let record = recordsById.get(id);
  while (record !== undefined && !chain.includes(record)) {
    chain.push(record);
    record = recordsById.get(record.mergedIntoId);
  }
  if (record === undefined) return chain.at(-1);
  const cycle = chain.slice(chain.indexOf(record));
  return sortBy(cycle, ['id'])[0];
}

/** Returns the distinct records that `ids` name after following merges, in the order of `ids`. */
export async function selectCanonicalRecords<Table extends MergeableTable>(
  database: Queryable,
  userId: string,
  table: Table,
  ids: string[],
): Promise<TableRecord<Table>[]> {
  const records = (await selectRecords(
    database,
    userId,
    table,
    `id in (
       with recursive reachable(id) as (
         select unnest($2::uuid[])
         union
         select merged_into_id from ${table} join reachable using (id) where user_id = $1
       )
       select id from reachable
     )`,
    [ids],
  )) as TableRecord<Table>[];
  const recordsById = new Map(records.map(record => [record.id, record]));
  return uniq(compact(ids.map(id => findCanonicalRecord(recordsById, id))));
}
