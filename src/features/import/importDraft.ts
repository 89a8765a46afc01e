import type {LogSheet} from '@stublight/domain/csvImport/formats/logSheet';
import type {ImportMapping} from '@stublight/domain/csvImport/mapping/importMapping';
import {suggestMapping} from '@stublight/domain/csvImport/mapping/suggestMapping';
import {suggestSheet} from '@stublight/domain/csvImport/mapping/suggestSheet';
import type {RowFix} from '@stublight/domain/csvImport/rows/parsedRow';
import {
  readCsvTable,
  type CsvTable,
} from '@stublight/domain/csvImport/table/readCsvTable';

/** A picked file, or pasted text. */
export interface LogFile {
  fileName: string;
  sheets: LogSheet[];
}

/** A file, and every choice that the user has made about it. */
export interface ImportDraft {
  file: LogFile;
  sheet: LogSheet;
  table: CsvTable;
  mapping: ImportMapping;
  fixesByRowNumber: ReadonlyMap<number, RowFix>;
  keptRowNumbers: ReadonlySet<number>;
}

export interface DraftProps {
  draft: ImportDraft;
  onDraftChange: (draft: ImportDraft) => void;
}

export interface MappingProps {
  table: CsvTable;
  mapping: ImportMapping;
  onMappingChange: (changes: Partial<ImportMapping>) => void;
}

/** Each overrides a suggestion. */
export interface TableChoices {
  sheet?: LogSheet;
  hasHeader?: boolean;
}

export function createImportDraft(
  file: LogFile,
  defaultCurrency: string,
  {sheet = suggestSheet(file.sheets), hasHeader}: TableChoices = {},
): ImportDraft {
  const table = readCsvTable(sheet, hasHeader);
  return {
    file,
    sheet,
    table,
    mapping: suggestMapping(table, defaultCurrency),
    fixesByRowNumber: new Map(),
    keptRowNumbers: new Set(),
  };
}
