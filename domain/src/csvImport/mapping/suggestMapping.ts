import {uniq} from 'es-toolkit';
import {detectDateOrder} from '../dates/detectDateOrder';
import {DEFAULT_DATE_ORDER} from '../dates/resolveDate';
import {suggestSeparators} from '../names/separators';
import {getColumnValues, type CsvTable} from '../table/readCsvTable';
import {countValues} from '../values/countValues';
import {detectCurrency} from '../values/detectCurrency';
import {detectRatingScale} from '../values/parseRating';
import {parseStatus} from '../values/parseStatus';
import {detectBlankValues} from '../values/placeholders';
import {REPEATABLE_FIELDS, type ImportField} from './importFields';
import {
  findColumnIndex,
  type ColumnMapping,
  type ImportMapping,
} from './importMapping';
import {suggestFields} from './suggestFields';

const UNMAPPED_COLUMN: ColumnMapping = {
  field: null,
  separators: [],
  blankValues: [],
};

function suggestColumn(
  table: CsvTable,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  if (field === null || table.isDiaryExport) return {...UNMAPPED_COLUMN, field};
  const values = uniq(getColumnValues(table, columnIndex));
  return {
    field,
    separators: suggestSeparators(values, field),
    blankValues: detectBlankValues(values, field),
  };
}

/** Returns the options that follow from the values of a column with `field`. */
function suggestFieldOptions(
  table: CsvTable,
  columnIndex: number,
  field: ImportField | null,
  currency: string,
): Partial<ImportMapping> {
  const header = table.headers[columnIndex] ?? '';
  switch (field) {
    case 'date':
      return {dateOrder: detectDateOrder(getColumnValues(table, columnIndex))};
    case 'rating':
      return {
        ratingScale: detectRatingScale(getColumnValues(table, columnIndex)),
      };
    case 'price':
      return {
        currency: detectCurrency(
          header,
          getColumnValues(table, columnIndex),
          currency,
        ),
      };
    case 'status': {
      const valueCounts = countValues(
        table.rows.map(row => row.cells[columnIndex] ?? ''),
      );
      return {
        statusesByValue: new Map(
          valueCounts.map(([value]) => [value, parseStatus(value, header)]),
        ),
      };
    }
    default:
      return {};
  }
}

/** Gives a column `field`, with suggested options. A field that only one column can have leaves its previous column. */
export function assignField(
  table: CsvTable,
  mapping: ImportMapping,
  columnIndex: number,
  field: ImportField | null,
): ImportMapping {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  const columns = mapping.columns.map((column, index) => {
    if (index === columnIndex) return suggestColumn(table, columnIndex, field);
    return isExclusive && column.field === field ? UNMAPPED_COLUMN : column;
  });
  const hasDateColumn = findColumnIndex(columns, 'date') !== -1;
  return {
    ...mapping,
    columns,
    dateOrder: hasDateColumn ? mapping.dateOrder : DEFAULT_DATE_ORDER,
    ...suggestFieldOptions(table, columnIndex, field, mapping.currency),
  };
}

export function suggestMapping(
  table: CsvTable,
  defaultCurrency: string,
): ImportMapping {
  const {fields, isGuessed} = suggestFields(table);
  const emptyMapping: ImportMapping = {
    columns: table.headers.map(() => UNMAPPED_COLUMN),
    isGuessed,
    fixedValues: {},
    dateOrder: DEFAULT_DATE_ORDER,
    ratingScale: 5,
    currency: defaultCurrency,
    statusesByValue: new Map(),
    shouldGroupRows: !table.isDiaryExport,
    headlinerRow: 'first',
  };
  return fields.reduce(
    (mapping, field, columnIndex) =>
      assignField(table, mapping, columnIndex, field),
    emptyMapping,
  );
}
