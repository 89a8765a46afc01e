import {at, range} from 'es-toolkit';
import {getColumnValues, type CsvTable} from '../table/readCsvTable';
import {isRegion} from '../values/parseLocation';
import {isBlankPlaceholder} from '../values/placeholders';
import type {ImportField} from './importFields';
import {matchHeader} from './matchHeader';

/** A column while its field is being decided. */
export interface ColumnSummary {
  header: string;
  /** Non-blank values from the whole length of the file. */
  samples: string[];
  field: ImportField | null;
}

const SAMPLE_COUNT = 100;

export function buildColumnSummaries(table: CsvTable): ColumnSummary[] {
  return table.headers.map((header, columnIndex) => {
    const values = getColumnValues(table, columnIndex);
    const stride = Math.max(1, Math.ceil(values.length / SAMPLE_COUNT));
    return {
      header,
      samples: at(values, range(0, values.length, stride)).filter(
        value => !isBlankPlaceholder(value),
      ),
      field: matchHeader(header),
    };
  });
}

/** True if more than half of the samples pass `isMatch`. */
export function hasMostly(
  {samples}: ColumnSummary,
  isMatch: (value: string) => boolean,
): boolean {
  return samples.filter(isMatch).length > samples.length / 2;
}

export function isNumberText(value: string): boolean {
  return /^[\d.,\s]+$/.test(value);
}

export function isCityAndRegion(value: string): boolean {
  const parts = value.split(',');
  return parts.length === 2 && isRegion(parts[1] ?? '');
}
