import type {LogSheet} from '@stublight/domain/csvImport/formats/logSheet';
import {findMappingError} from '@stublight/domain/csvImport/mapping/importMapping';
import {suggestMapping} from '@stublight/domain/csvImport/mapping/suggestMapping';
import {suggestSheet} from '@stublight/domain/csvImport/mapping/suggestSheet';
import {buildFileConcerts} from '@stublight/domain/csvImport/plan/buildFileConcerts';
import {
  EMPTY_DIARY_INDEX,
  type DiaryIndex,
} from '@stublight/domain/csvImport/plan/diaryIndex';
import {
  planImport,
  type ImportPlan,
} from '@stublight/domain/csvImport/plan/planImport';
import {readCsvTable} from '@stublight/domain/csvImport/table/readCsvTable';

interface SuggestedImportOptions {
  /** `YYYY-MM-DD` */
  today: string;
  diary?: DiaryIndex;
  defaultCurrency?: string;
}

/** Runs every step on the suggested sheet, for a premium account. Throws `CsvImportError` where the app would refuse or ask. */
export function planSuggestedImport(
  sheets: LogSheet[],
  {
    today,
    diary = EMPTY_DIARY_INDEX,
    defaultCurrency = 'USD',
  }: SuggestedImportOptions,
): ImportPlan {
  const table = readCsvTable(suggestSheet(sheets));
  const mapping = suggestMapping(table, defaultCurrency);
  const mappingError = findMappingError(mapping);
  if (mappingError) throw mappingError;
  return planImport(table, buildFileConcerts(table, mapping, {today, diary}), {
    isPremium: true,
  });
}
