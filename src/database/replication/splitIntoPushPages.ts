import {groupIntoSyncUnits} from '@stublight/domain/records/groupIntoSyncUnits';
import {
  countRecords,
  type RecordsByTable,
} from '@stublight/domain/records/syncSchemas';

/** A record's JSON has over 150 characters, so a page stays under `MAX_PUSH_RECORD_COUNT`. */
const PAGE_CHARACTER_COUNT = 700_000;

/** Puts each record after the records that it references, and each concert with its lineup. */
export function splitIntoPushPages(records: RecordsByTable): RecordsByTable[] {
  const pages: RecordsByTable[] = [];
  let page: RecordsByTable = {};
  let characterCount = 0;
  for (const unit of groupIntoSyncUnits(records)) {
    for (const {table, record} of unit) (page[table] ??= []).push(record);
    characterCount += JSON.stringify(unit).length;
    if (characterCount >= PAGE_CHARACTER_COUNT) {
      pages.push(page);
      page = {};
      characterCount = 0;
    }
  }
  return countRecords(page) > 0 ? [...pages, page] : pages;
}
