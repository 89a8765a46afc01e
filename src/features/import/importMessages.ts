import {CsvImportError} from '@stublight/domain/csvImport/CsvImportError';
import type {RowResult} from '@stublight/domain/csvImport/plan/planImport';
import type {
  InvalidRow,
  RowWarning,
} from '@stublight/domain/csvImport/rows/parsedRow';
import {
  getColumnValues,
  type CsvTable,
} from '@stublight/domain/csvImport/table/readCsvTable';
import {truncateText} from '@stublight/domain/csvImport/values/truncateText';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_NAME_LENGTH,
  MAX_UNPACKED_WORKBOOK_BYTES,
  MAX_YEARS_AHEAD,
  MIN_CONCERT_YEAR,
} from '@stublight/domain/limits';
import {i18n} from '../../i18n/i18n';
import type {ImportDraft} from './importDraft';

const t = i18n.getFixedT(null, 'csvImport');

const MAX_QUOTED_LENGTH = 40;

/** The interpolation values of the messages that state a limit. */
export const LIMIT_VALUES = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxMegabytes: MAX_IMPORT_BYTES / 1024 ** 2,
  maxUnpackedMegabytes: MAX_UNPACKED_WORKBOOK_BYTES / 1024 ** 2,
  maxNameLength: MAX_NAME_LENGTH,
  minYear: MIN_CONCERT_YEAR,
  maxYearsAhead: MAX_YEARS_AHEAD,
};

export function abbreviateCell(cell: string): string {
  const text = cell.replace(/\s+/g, ' ');
  return text.length > MAX_QUOTED_LENGTH
    ? `${truncateText(text, MAX_QUOTED_LENGTH)}…`
    : text;
}

export function getColumnLabel(table: CsvTable, columnIndex: number): string {
  return (
    abbreviateCell(table.headers[columnIndex] ?? '') ||
    t('mapping.unnamedColumn', {columnNumber: columnIndex + 1})
  );
}

/** Names each unmapped column that has values. One without a header is quoted by its first value. */
export function listOmittedColumns({table, mapping}: ImportDraft): string[] {
  return mapping.columns.flatMap(({field}, index) => {
    const [value] = field === null ? getColumnValues(table, index) : [];
    if (value === undefined) return [];
    const label = getColumnLabel(table, index);
    return table.headers[index]
      ? label
      : t('preview.columnWithSample', {label, value: abbreviateCell(value)});
  });
}

export function formatFileError(error: unknown): string {
  if (!(error instanceof CsvImportError)) return t('errors.read_failed');
  const {field, rowNumber, format} = error.details;
  if (field === 'date') return t('errors.missing_date_column');
  if (format === 'stublightArchive') return t('errors.stublight_archive');
  const isNamedFormat = error.code === 'unreadable_file' && format;
  return t(`errors.${isNamedFormat ? 'unsupported_format' : error.code}`, {
    ...LIMIT_VALUES,
    rowNumber,
    field: field && t(`fields.${field}`),
    format: format && t(`formats.${format}`),
  });
}

function formatRowErrors({errors, texts}: InvalidRow): string[] {
  return errors.map(({reason, field}) =>
    t(`rowErrors.${reason}`, {
      ...LIMIT_VALUES,
      value: abbreviateCell(texts[field]),
    }),
  );
}

function formatWarning({code, field, value = ''}: RowWarning): string {
  return t(`warnings.${code}`, {
    field: field && t(`fields.${field}`),
    value: abbreviateCell(value),
  });
}

function formatOutcome({row, concert, skipReason}: RowResult): string | null {
  if (concert === null) return null;
  if (skipReason === 'free_limit') return t('reasons.free_limit');
  if (concert.duplicateSource !== null && skipReason === null)
    return t('row.kept');
  if (concert.duplicateSource === 'diary') return t('row.inDiary');
  if (concert.duplicateSource !== null)
    return t('row.repeats', {rowNumber: concert.duplicateSource});
  const {rowNumber} = concert.rows[0];
  return rowNumber === row.rowNumber ? null : t('row.joins', {rowNumber});
}

/** Returns what the user should know about a row beyond its values. */
export function formatRowMessages(result: RowResult): {
  problems: string[];
  outcome: string | null;
} {
  return {
    problems:
      result.concert === null
        ? formatRowErrors(result.row)
        : result.warnings.map(formatWarning),
    outcome: formatOutcome(result),
  };
}
