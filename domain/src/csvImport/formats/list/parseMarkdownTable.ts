import type {CsvRow, LogSheet} from '../logSheet';
import {findBodyIndex, findHeadingYear, toPlainText} from './markdown';

/** True for the line below a table's header, such as `|---|:--:|`. */
function isDelimiterRow(line = ''): boolean {
  return line.includes('|') && line.includes('-') && !/[^\s|:+-]/.test(line);
}

/** True if `lines` have a table, and more of its rows than list items. */
export function hasMarkdownTable(lines: string[]): boolean {
  const tableLines = lines.filter(line => line.includes('|'));
  return (
    tableLines.some(isDelimiterRow) &&
    tableLines.length > lines.filter(line => /^[-*+] /.test(line)).length
  );
}

function splitCells(line: string): string[] {
  return line
    .trim()
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/)
    .map(toPlainText);
}

/** Joins the rows of all tables in `lines`. Year headings above them become a first column. */
export function parseMarkdownTable(lines: string[]): LogSheet {
  const bodyIndex = findBodyIndex(lines);
  const years = lines.map(line =>
    line.includes('|') ? undefined : findHeadingYear(toPlainText(line)),
  );
  const hasYearColumn = years.some(Boolean);
  const rows: CsvRow[] = [];
  const titleRowNumbers: number[] = [];
  let year = '';
  lines.forEach((line, index) => {
    if (index < bodyIndex || !/[^\s|:+=-]/.test(line)) return;
    if (!line.includes('|')) {
      year = years[index] ?? year;
      titleRowNumbers.push(index + 1);
      return;
    }
    const cells = splitCells(line);
    if (hasYearColumn)
      cells.unshift(isDelimiterRow(lines[index + 1]) ? 'Year' : year);
    rows.push({rowNumber: index + 1, cells});
  });
  return {rows, titleRowNumbers};
}
