import {toNameKey} from '@stublight/domain/text/nameKey';
import type {MergeableTable} from '../queries/mergeSql';
import {planUserEdit, type RecordChange} from './recordChanges';

/** Renames the record if `typedName` is another spelling of its name, as "Björk" is of "bjork". */
export function planRespelling(
  table: MergeableTable,
  id: string,
  storedName: string,
  typedName: string,
): RecordChange[] {
  const name = typedName.trim();
  return name !== storedName && toNameKey(name) === toNameKey(storedName)
    ? [planUserEdit(table, id, {name})]
    : [];
}
