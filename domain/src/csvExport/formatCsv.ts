import Papa from 'papaparse';

export type CsvValue = string | number | null;

const BYTE_ORDER_MARK = '\ufeff';
// Text that already has the escape gets another, so that unescaping is exact.
const FORMULA_PATTERN = /^'*\s*[=+\-@]/;

/** Returns CSV that Excel opens as UTF-8, with an apostrophe before text that it would run as a formula. */
export function formatCsv(rows: CsvValue[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // Spreadsheets in some locales split at these.
    quotes: (value: CsvValue) =>
      typeof value === 'string' && /[;\t]/.test(value),
  })}\r\n`;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}
