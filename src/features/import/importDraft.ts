import {parseLogText} from '@stublight/domain/csvImport/formats/parseLogText';
import type {ImportMapping} from '@stublight/domain/csvImport/mapping/importMapping';
import {suggestMapping} from '@stublight/domain/csvImport/mapping/suggestMapping';
import type {RowFix} from '@stublight/domain/csvImport/rows/parsedRow';
import {decodeCsv} from '@stublight/domain/csvImport/table/decodeCsv';
import {
  readCsvTable,
  type CsvTable,
} from '@stublight/domain/csvImport/table/readCsvTable';
import {MAX_IMPORT_BYTES} from '@stublight/domain/limits';
import type {FileStorage} from '../../platform/FileStorage';
import type {PickedFile} from '../../platform/PickedFile';

interface CsvFile {
  fileName: string;
  text: string;
}

/** A file, and every choice that the user has made about it. */
export interface ImportDraft {
  file: CsvFile;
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

export async function readCsvFile(
  fileStorage: FileStorage,
  {uri, fileName}: PickedFile,
): Promise<CsvFile> {
  // One byte over the limit is enough to refuse a file of any size.
  const bytes = await fileStorage.readBytes(uri, MAX_IMPORT_BYTES + 1);
  return {fileName, text: decodeCsv(bytes)};
}

export function createImportDraft(
  file: CsvFile,
  defaultCurrency: string,
  hasHeader?: boolean,
): ImportDraft {
  const table = readCsvTable(parseLogText(file.text), hasHeader);
  return {
    file,
    table,
    mapping: suggestMapping(table, defaultCurrency),
    fixesByRowNumber: new Map(),
    keptRowNumbers: new Set(),
  };
}
