import {MAX_NAME_LENGTH} from '../../limits';
import type {ImportField} from '../mapping/importFields';
import {EMPTY_BILLING, joinBillings, type Billing} from '../names/parseBilling';
import {truncateText} from '../values/truncateText';
import type {RowWarning} from './parsedRow';

export interface FieldColumn {
  index: number;
  header: string;
  blankValues: string[];
  splitNames: (cell: string) => string[];
  parseBilling: (cell: string) => Billing;
}

export type ColumnsByField = Partial<Record<ImportField, FieldColumn[]>>;

function foldFullWidth(text: string): string {
  return text.replace(/[\uff01-\uffe6]/g, character =>
    character.normalize('NFKC'),
  );
}

/** Reads one row's cells by field, and collects warnings about the optional ones. */
export class RowReader {
  readonly warnings: RowWarning[] = [];

  constructor(
    readonly cells: string[],
    private readonly columnsByField: ColumnsByField,
  ) {}

  hasColumn(field: ImportField): boolean {
    return field in this.columnsByField;
  }

  /** Returns the cell in the field's first column, or blank text. */
  getText(field: ImportField): string {
    const column = this.columnsByField[field]?.[0];
    return column ? this.getCell(column) : '';
  }

  /** Joins the cells of all the field's columns. Where there are several columns, `formatCell` labels each cell. */
  joinTexts(
    field: ImportField,
    separator: string,
    formatCell: (cell: string, header: string) => string = cell => cell,
  ): string {
    const columns = this.columnsByField[field];
    if (!columns || columns.length === 1) return this.getText(field);
    return columns
      .filter(column => this.getCell(column) !== '')
      .map(column => formatCell(this.getCell(column), column.header))
      .join(separator);
  }

  getNames(field: ImportField): string[] {
    let names: string[] = [];
    this.columnsByField[field]?.forEach(column => {
      const cell = this.getCell(column);
      if (cell !== '') names = names.concat(column.splitNames(cell));
    });
    return names;
  }

  /** Parses the cells of all the field's columns, each after `prepareCell`. */
  getBilling(
    field: ImportField,
    prepareCell?: (cell: string) => string,
  ): Billing {
    let billing = EMPTY_BILLING;
    this.columnsByField[field]?.forEach(column => {
      const cell = this.getCell(column);
      if (cell !== '')
        billing = joinBillings(
          billing,
          column.parseBilling(prepareCell?.(cell) ?? cell),
        );
    });
    return billing;
  }

  /** Returns null for a blank cell, and null with a warning for one that `parseText` rejects. */
  parseOptional<Value>(
    field: ImportField,
    parseText: (text: string) => Value | null,
  ): Value | null {
    const text = this.getText(field);
    if (text === '') return null;
    const value =
      text.length > MAX_NAME_LENGTH ? null : parseText(foldFullWidth(text));
    if (value === null)
      this.warnings.push({code: 'unreadable', field, value: text});
    return value;
  }

  /** Cuts `text` to the length of a name, with a warning. */
  limitName(field: ImportField, text: string): string {
    if (text.length <= MAX_NAME_LENGTH) return text;
    this.warnings.push({code: 'truncated', field});
    return truncateText(text, MAX_NAME_LENGTH);
  }

  private getCell({index, blankValues}: FieldColumn): string {
    const cell = this.cells[index] ?? '';
    return blankValues.includes(cell) ? '' : cell;
  }
}
