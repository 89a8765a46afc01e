import {parseCoordinates} from '../../places/parseCoordinates';
import {parseTimes} from '../../time/parseTimes';
import {isDateText} from '../dates/parseDate';
import type {CsvTable} from '../table/readCsvTable';
import {parseFlag, parseRole, parseRoleName} from '../values/parseFlag';
import {isRegion} from '../values/parseLocation';
import {parseRating} from '../values/parseRating';
import {parseStatus} from '../values/parseStatus';
import {
  buildColumnSummaries,
  hasMostly,
  isCityAndRegion,
  isNumberText,
  type ColumnSummary,
} from './columnSummary';
import {
  ARTIST_FIELDS,
  REPEATABLE_FIELDS,
  type ImportField,
} from './importFields';
import {inferFieldsFromValues, isDateColumn} from './inferFieldsFromValues';
import {matchExactHeader} from './matchHeader';

const isFlag = (value: string): boolean => parseFlag(value) !== null;
const isRoleName = (value: string): boolean => parseRoleName(value) !== null;

const HEADLINER_HEADER_PATTERN = /head|main|haupt|hoofd|affiche/i;

/** Corrects a header's field where the values show that the header means something else. */
function refineField(column: ColumnSummary): ImportField | null {
  const {field, header, samples} = column;
  if (field !== 'notes' && hasMostly(column, isRoleName)) return 'role';
  switch (field) {
    case 'artist':
      if (HEADLINER_HEADER_PATTERN.test(header) && hasMostly(column, isFlag))
        return 'role';
      return /#|total/i.test(header) && hasMostly(column, isNumberText)
        ? null
        : field;
    case 'support':
      return samples.length > 0 && samples.every(isFlag)
        ? 'supportFlag'
        : field;
    case 'festival':
      return samples.length > 0 && samples.every(isFlag)
        ? 'festivalFlag'
        : field;
    case 'role':
      return hasMostly(column, value => parseRole(value) === null)
        ? null
        : field;
    case 'date':
      return hasMostly(column, value => /^\d{1,2}$/.test(value))
        ? 'day'
        : field;
    case 'doorsTime':
    case 'startTime':
    case 'endTime':
      return hasMostly(
        column,
        value => parseTimes(value) === null && isDateText(value),
      )
        ? null
        : field;
    // "Note" and "Nota" are a rating in French, German and Spanish.
    case 'notes':
      return /^not[ea]\b/i.test(header) &&
        hasMostly(column, value => Boolean(parseRating(value, 10)))
        ? 'rating'
        : field;
    // "State" and "Estado" can be a status.
    case 'region':
      return hasMostly(
        column,
        value => !isRegion(value) && parseStatus(value, header) !== null,
      )
        ? 'status'
        : field;
    case 'location':
      return hasMostly(column, value => parseCoordinates(value) !== null)
        ? 'coordinates'
        : field;
    case 'price':
      return /^tickets?$|#/i.test(header) &&
        samples.every(value => /^(\d|\D+)$/.test(value))
        ? null
        : field;
    case 'status':
    case 'eventName':
    case 'companions':
      return hasMostly(
        column,
        value => isNumberText(value) && !isFlag(value),
      ) || header.includes('#')
        ? null
        : field;
    default:
      return field;
  }
}

function hasField(columns: ColumnSummary[], ...fields: ImportField[]): boolean {
  return columns.some(({field}) => field !== null && fields.includes(field));
}

/** Gives `field` to the first candidate, if no column has it. */
function fillMissingField(
  columns: ColumnSummary[],
  field: ImportField,
  isCandidate: (column: ColumnSummary) => boolean,
): ColumnSummary[] {
  const candidate = hasField(columns, field)
    ? undefined
    : columns.find(isCandidate);
  return columns.map(column =>
    column === candidate ? {...column, field} : column,
  );
}

function fillRequiredFields(columns: ColumnSummary[]): ColumnSummary[] {
  const withDate = fillMissingField(
    columns,
    'date',
    column =>
      column.field !== 'year' &&
      column.field !== 'price' &&
      column.field !== 'artist' &&
      isDateColumn(column),
  );
  const withArtist = fillMissingField(
    withDate,
    'artist',
    column => column.field === 'eventName',
  );
  return fillMissingField(
    withArtist,
    'venue',
    column =>
      column.field === 'location' &&
      !/city/i.test(column.header) &&
      !hasMostly(column, isCityAndRegion),
  );
}

/** Beside "Band", "Headliner" says whom the band supported. Alone, it is the artist column. */
function isHeadlinerColumn(
  {header}: ColumnSummary,
  otherColumns: ColumnSummary[],
): boolean {
  return (
    HEADLINER_HEADER_PATTERN.test(header) &&
    otherColumns.some(
      other =>
        other.field === 'artist' &&
        matchExactHeader(other.header) === 'artist' &&
        !/^who\b/i.test(other.header) &&
        !HEADLINER_HEADER_PATTERN.test(other.header),
    )
  );
}

/** Corrects the fields whose meaning depends on the other columns. */
function refineFieldInContext(
  column: ColumnSummary,
  columns: ColumnSummary[],
): ImportField | null {
  const {field, header} = column;
  const otherColumns = columns.filter(other => other !== column);
  switch (field) {
    case 'venue':
      return !hasField(columns, 'city', 'location') &&
        hasMostly(column, value => value.includes(','))
        ? 'venueWithLocation'
        : field;
    case 'month':
    case 'day':
      return hasField(columns, 'date') ? null : field;
    case 'doorsTime':
      return hasField(columns, 'startTime') ? field : 'startTime';
    case 'artist':
      if (isHeadlinerColumn(column, otherColumns)) return 'headliner';
      return /^who\b/i.test(header) && hasField(otherColumns, 'artist')
        ? 'companions'
        : field;
    // Without a seat or a section, "Row" numbers the file's rows.
    case 'seat':
      return /^row/i.test(header) && !hasField(otherColumns, 'seat')
        ? null
        : field;
    default:
      return field;
  }
}

/** Unnamed columns after an artist column hold more artists. */
function extendArtistColumn(
  column: ColumnSummary,
  columns: ColumnSummary[],
): ImportField | null {
  if (column.header !== '' || !hasMostly(column, value => !isNumberText(value)))
    return column.field;
  const field = columns
    .slice(0, columns.indexOf(column))
    .filter(({header}) => header !== '')
    .at(-1)?.field;
  return field && ARTIST_FIELDS.includes(field) ? field : column.field;
}

/** Among the columns of one field, an exact header beats a keyword, and then the first with values wins. */
function dropDuplicateField(
  column: ColumnSummary,
  columns: ColumnSummary[],
): ImportField | null {
  const {field} = column;
  if (field === null) return null;
  const sameFieldColumns = columns.filter(other => other.field === field);
  if (REPEATABLE_FIELDS.includes(field) && field !== 'artist') return field;
  const exactHeaderColumns = sameFieldColumns.filter(
    ({header}) => header === '' || matchExactHeader(header) !== null,
  );
  const candidates = exactHeaderColumns.some(({header}) => header !== '')
    ? exactHeaderColumns
    : sameFieldColumns;
  if (field === 'artist') return candidates.includes(column) ? field : null;
  return column ===
    (candidates.find(({samples}) => samples.length > 0) ?? candidates[0])
    ? field
    : null;
}

function applyRule(
  columns: ColumnSummary[],
  getField: (
    column: ColumnSummary,
    columns: ColumnSummary[],
  ) => ImportField | null,
): ColumnSummary[] {
  return columns.map(column => ({...column, field: getField(column, columns)}));
}

/** Returns each column's field, from its header and its values, and whether the values alone decided. */
export function suggestFields(table: CsvTable): {
  fields: (ImportField | null)[];
  isGuessed: boolean;
} {
  if (table.isDiaryExport)
    return {fields: table.headers.map(matchExactHeader), isGuessed: false};
  const namedColumns = fillRequiredFields(
    applyRule(buildColumnSummaries(table), refineField),
  );
  const hasNames = hasField(namedColumns, 'artist', 'venue');
  const columns = hasNames ? namedColumns : inferFieldsFromValues(namedColumns);
  return {
    fields: [refineFieldInContext, extendArtistColumn, dropDuplicateField]
      .reduce(applyRule, columns)
      .map(column => column.field),
    isGuessed: !hasNames || table.hasGuessedHeaders,
  };
}
