import {findMappingError} from './mapping/importMapping';
import {suggestMapping} from './mapping/suggestMapping';
import {buildFileConcerts} from './plan/buildFileConcerts';
import {EMPTY_DIARY_INDEX, type DiaryIndex} from './plan/diaryIndex';
import {planImport, type ImportPlan} from './plan/planImport';
import {readCsvTable} from './table/readCsvTable';

interface SuggestedImportOptions {
  /** `YYYY-MM-DD` */
  today: string;
  diary?: DiaryIndex;
  defaultCurrency?: string;
}

/** Runs every step on decoded text, for a premium account. Throws `CsvImportError` where the app would refuse or ask. */
export function planSuggestedImport(
  text: string,
  {
    today,
    diary = EMPTY_DIARY_INDEX,
    defaultCurrency = 'USD',
  }: SuggestedImportOptions,
): ImportPlan {
  const table = readCsvTable(text);
  const mapping = suggestMapping(table, defaultCurrency);
  const mappingError = findMappingError(mapping);
  if (mappingError) throw mappingError;
  return planImport(table, buildFileConcerts(table, mapping, {today, diary}), {
    isPremium: true,
  });
}
