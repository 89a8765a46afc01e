import {strToU8} from 'fflate';
import {groupIntoSyncUnits} from '@stublight/domain/records/groupIntoSyncUnits';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';

/**
 * Puts each record after the records that it references, and each concert with
 * its lineup. Only a page of one such unit can exceed `getMaxBytes()`.
 */
export function* splitIntoPushPages(
  records: RecordsByTable,
  getMaxBytes: () => number,
): Generator<RecordsByTable> {
  let page: RecordsByTable = {};
  let pageByteCount = 0;
  for (const unit of groupIntoSyncUnits(records)) {
    if (unit.length === 0) continue;
    const unitByteCount = strToU8(JSON.stringify(unit)).length;
    if (pageByteCount > 0 && pageByteCount + unitByteCount > getMaxBytes()) {
      yield page;
      page = {};
      pageByteCount = 0;
    }
    for (const {table, record} of unit) (page[table] ??= []).push(record);
    pageByteCount += unitByteCount;
  }
  if (pageByteCount > 0) yield page;
}
