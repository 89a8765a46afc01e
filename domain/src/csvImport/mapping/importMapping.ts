import {CsvImportError} from '../CsvImportError';
import type {DateOrder} from '../dates/resolveDate';
import type {Separator} from '../names/separators';
import type {RatingScale} from '../values/parseRating';
import type {ImportStatus} from '../values/parseStatus';
import {
  REQUIRED_FIELD_SOURCES,
  REQUIRED_FIELDS,
  type ImportField,
  type RequiredField,
} from './importFields';

export interface ColumnMapping {
  /** Null leaves the column out. */
  field: ImportField | null;
  separators: Separator[];
  /** The placeholders that count as an empty cell. */
  blankValues: string[];
}

export type FixedValues = Partial<Record<'artist' | 'venue', string>>;

/** How to read a table. The user can change every part. */
export interface ImportMapping {
  columns: ColumnMapping[];
  /** True if the values, and no header, decided the suggested fields. */
  isGuessed: boolean;
  /** What the user typed for every row. It counts only while no column holds the field. */
  fixedValues: FixedValues;
  /** Null until the user chooses, if no value settles it. */
  dateOrder: DateOrder | null;
  ratingScale: RatingScale;
  /** For prices that name no currency. */
  currency: string;
  /** Has every value of the status column. Null marks an unknown one. */
  statusesByValue: Map<string, ImportStatus | null>;
  /** Whether rows with the same date and venue become one concert. */
  shouldGroupRows: boolean;
  /** Which of a concert's rows has the headliner, if no role column says so. */
  headlinerRow: 'first' | 'last';
}

/** Returns the index of the first column that has one of `fields`, or -1. */
export function findColumnIndex(
  columns: ColumnMapping[],
  ...fields: ImportField[]
): number {
  return columns.findIndex(
    ({field}) => field !== null && fields.includes(field),
  );
}

function hasColumn(columns: ColumnMapping[], field: RequiredField): boolean {
  return findColumnIndex(columns, ...REQUIRED_FIELD_SOURCES[field]) !== -1;
}

/** Returns the fields that no column holds, for which the user can type one value. */
export function findFixableFields(
  columns: ColumnMapping[],
): (keyof FixedValues)[] {
  return (['artist', 'venue'] as const).filter(
    field => !hasColumn(columns, field),
  );
}

export function getFixedValues({
  columns,
  fixedValues,
}: ImportMapping): FixedValues {
  return Object.fromEntries(
    findFixableFields(columns).map(field => [
      field,
      fixedValues[field]?.trim() || undefined,
    ]),
  );
}

/** Returns what the user has to settle before the rows can be read. */
export function findMappingError(
  mapping: ImportMapping,
): CsvImportError | null {
  const {columns, dateOrder} = mapping;
  const {artist, venue} = getFixedValues(mapping);
  const hasSubstitute = {
    artist: artist !== undefined,
    venue: venue !== undefined || findColumnIndex(columns, 'festival') !== -1,
    date: false,
  };
  const field = REQUIRED_FIELDS.find(
    candidate => !hasColumn(columns, candidate) && !hasSubstitute[candidate],
  );
  if (field)
    return new CsvImportError(
      'missing_column',
      `No column holds the ${field}`,
      {field},
    );
  if (dateOrder === null) {
    return new CsvImportError(
      'ambiguous_date_order',
      `The values of column ${findColumnIndex(columns, 'date') + 1} do not settle whether the day, the month or the year is first`,
    );
  }
  return null;
}
