import {getTableRecords, type RecordsByTable} from '../records/syncSchemas';
import {getConcertId, TABLE_NAMES} from '../records/tables';
import {completeDuplicateConcert} from './completeDuplicateConcert';
import {createEntityLookup, type EntityLookup} from './entityLookup';
import {pairDuplicateConcerts} from './pairDuplicateConcerts';
import {
  deriveRestoredId,
  prepareRestoredRecords,
  type RestoredRecords,
} from './prepareRestoredRecords';

/** Maps archived to stored concert ids, among the concerts that no id matches. */
function findDuplicateIds(
  archived: RecordsByTable,
  stored: RecordsByTable,
  deletedIds: ReadonlySet<string>,
  entities: EntityLookup,
): Map<string, string> {
  const [archivedConcerts = [], storedConcerts = []] = [archived, stored].map(
    records =>
      getTableRecords(records, 'concerts').filter(
        ({deletedAt}) => deletedAt === null,
      ),
  );
  const storedIds = new Set(storedConcerts.map(({id}) => id));
  const restoredIds = new Set(
    archivedConcerts.map(({id}) => deriveRestoredId(id, deletedIds)),
  );
  return pairDuplicateConcerts(
    {
      concerts: archivedConcerts.filter(
        ({id}) => !storedIds.has(deriveRestoredId(id, deletedIds)),
      ),
      lineupEntries: getTableRecords(archived, 'concert_artists'),
    },
    {
      concerts: storedConcerts.filter(({id}) => !restoredIds.has(id)),
      lineupEntries: getTableRecords(stored, 'concert_artists'),
    },
    entities,
  );
}

/** Returns the records of each concert in `concertIds`, with no entry for an empty table. */
function groupByConcert(
  records: RecordsByTable,
  concertIds: ReadonlySet<unknown>,
): Map<unknown, RecordsByTable> {
  const groups = new Map<unknown, RecordsByTable>(
    [...concertIds].map(id => [id, {}]),
  );
  for (const table of TABLE_NAMES) {
    for (const record of records[table] ?? []) {
      const group = groups.get(getConcertId(record));
      if (group) (group[table] ??= []).push(record);
    }
  }
  return groups;
}

/**
 * Returns the records to merge into the diary that holds `stored`. A concert
 * matches by id or else as a duplicate. Of two records with one id, the first counts.
 */
export function planRestore(
  archived: RecordsByTable,
  stored: RecordsByTable,
  deletedIds: ReadonlySet<string>,
  nowMs: number,
): RestoredRecords & {duplicateCount: number} {
  const entities = createEntityLookup([stored, archived]);
  const duplicateIds = findDuplicateIds(archived, stored, deletedIds, entities);
  const prepared = prepareRestoredRecords(archived, deletedIds, duplicateIds);

  const pairedIds = new Set<unknown>(duplicateIds.values());
  const storedGroups = groupByConcert(stored, pairedIds);
  const completions = [...groupByConcert(prepared.records, pairedIds)].map(
    ([id, group]) =>
      completeDuplicateConcert({
        archived: group,
        stored: storedGroups.get(id) ?? {},
        entities,
        nowMs,
      }),
  );
  const records: RecordsByTable = {};
  for (const table of TABLE_NAMES) {
    records[table] = [
      ...completions.flatMap(completion => completion[table] ?? []),
      ...(prepared.records[table] ?? []).filter(
        record => !pairedIds.has(getConcertId(record)),
      ),
    ];
  }
  return {...prepared, records, duplicateCount: duplicateIds.size};
}
