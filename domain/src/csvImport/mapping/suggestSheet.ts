import {attempt, maxBy} from 'es-toolkit';
import type {LogSheet} from '../formats/logSheet';
import {readCsvTable} from '../table/readCsvTable';
import {findMappingError} from './importMapping';
import {suggestMapping} from './suggestMapping';

function hasRequiredColumns(sheet: LogSheet): boolean {
  const [, table] = attempt(() => readCsvTable(sheet));
  return (
    table !== null &&
    findMappingError(suggestMapping(table, 'USD'))?.code !== 'missing_column'
  );
}

/** Returns the first sheet with a date, an artist and a venue, or else the longest. */
export function suggestSheet(sheets: LogSheet[]): LogSheet {
  const completeSheet =
    sheets.length > 1 ? sheets.find(hasRequiredColumns) : undefined;
  return (
    completeSheet ?? maxBy(sheets, sheet => sheet.rows.length) ?? {rows: []}
  );
}
