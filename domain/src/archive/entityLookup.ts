import {memoize} from 'es-toolkit';
import {mergeRecords} from '../records/mergeRecords';
import type {Artist, TableRecord, Venue} from '../records/recordTypes';
import {getTableRecords, type RecordsByTable} from '../records/syncSchemas';
import {toNameKey} from '../text/nameKey';

/** Each function reads the canonical record, as it will be after the restore. */
export interface EntityLookup {
  getArtist: (id: string) => Artist;
  getArtistKey: (id: string) => string;
  getVenue: (id: string) => Venue;
}

function createTableLookup<Table extends 'artists' | 'venues'>(
  table: Table,
  recordSets: RecordsByTable[],
): (id: string) => TableRecord<Table> {
  const recordsById = new Map<string, TableRecord<Table>>();
  for (const record of recordSets.flatMap(set => getTableRecords(set, table))) {
    const other = recordsById.get(record.id);
    recordsById.set(
      record.id,
      other
        ? (mergeRecords(table, other, record) as TableRecord<Table>)
        : record,
    );
  }

  /** As in `buildAliasesSql`, a chain ends at its last record, or at the lowest id of a cycle. */
  function getCanonicalId(id: string, path: string[] = []): string {
    if (path.includes(id)) return path.slice(path.indexOf(id)).sort()[0] ?? id;
    const targetId = recordsById.get(id)?.mergedIntoId;
    return targetId && recordsById.has(targetId)
      ? getCanonicalId(targetId, [...path, id])
      : id;
  }

  return id => {
    const record = recordsById.get(getCanonicalId(id));
    if (record === undefined)
      throw new RangeError(`id ${id} is not in table ${table}`);
    return record;
  };
}

export function createEntityLookup(recordSets: RecordsByTable[]): EntityLookup {
  const getArtist = createTableLookup('artists', recordSets);
  return {
    getArtist,
    getArtistKey: memoize((id: string) => toNameKey(getArtist(id).name)),
    getVenue: createTableLookup('venues', recordSets),
  };
}
