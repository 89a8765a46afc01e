import {maxBy, sortBy, uniq} from 'es-toolkit';
import {isDateText} from '../dates/parseDate';
import {hasVenueWord} from '../values/hasVenueWord';
import {parseFlag} from '../values/parseFlag';
import {isCommonCountry, isRegion} from '../values/parseLocation';
import {parseRating} from '../values/parseRating';
import {
  hasMostly,
  isCityAndRegion,
  isNumberText,
  type ColumnSummary,
} from './columnSummary';
import type {ImportField} from './importFields';

function isRatingColumn(column: ColumnSummary): boolean {
  const isRowCounter = column.samples.every(
    (value, index) => Number(value) === index + 1,
  );
  return (
    !isRowCounter && hasMostly(column, value => parseRating(value, 10) !== null)
  );
}

export function isDateColumn(column: ColumnSummary): boolean {
  return (
    hasMostly(column, isDateText) &&
    column.samples.some(value => !/^\d+([.,]\d+)?$/.test(value))
  );
}

function isCountryText(value: string): boolean {
  return (
    isCommonCountry(value) ||
    (/^[A-Z]{2}$/.test(value) && parseFlag(value) === null)
  );
}

function inferFormattedField(column: ColumnSummary): ImportField | null {
  if (hasMostly(column, value => /^[$£€¥]\s?\d|\d\s?[$£€¥]$/.test(value)))
    return 'price';
  if (hasMostly(column, value => /^\d{1,2}:\d\d/.test(value)))
    return 'startTime';
  if (isDateColumn(column)) return 'date';
  if (hasMostly(column, value => /^(19|20)\d\d$/.test(value))) return 'year';
  if (hasMostly(column, isCityAndRegion)) return 'location';
  if (hasMostly(column, value => value.length === 2 && isRegion(value)))
    return 'region';
  if (hasMostly(column, isCountryText)) return 'country';
  return isRatingColumn(column) ? 'rating' : null;
}

function isNameText(value: string): boolean {
  return (
    !isNumberText(value) &&
    !isDateText(value) &&
    parseFlag(value) === null &&
    !value.startsWith('http')
  );
}

function countVenueWords({samples}: ColumnSummary): number {
  return uniq(samples).filter(hasVenueWord).length;
}

function isBesideRegionOrCountry(
  column: ColumnSummary,
  columns: ColumnSummary[],
): boolean {
  const index = columns.indexOf(column);
  return [columns[index - 1], columns[index + 1]].some(
    neighbor => neighbor?.field === 'region' || neighbor?.field === 'country',
  );
}

/**
 * Returns the fields of a file without known headers. The first text columns
 * are artist, venue and city, unless words such as "Hall" mark another as the
 * venue, or a country beside it marks another as the city.
 */
export function inferFieldsFromValues(
  columns: ColumnSummary[],
): ColumnSummary[] {
  const formattedColumns = columns.map(column => ({
    ...column,
    field: inferFormattedField(column),
  }));
  const textColumns = formattedColumns
    .filter(column => column.field === null && hasMostly(column, isNameText))
    .slice(0, 3);
  // `maxBy` keeps the first of equal counts, so the second column is listed first.
  const venueColumn = maxBy(
    [...textColumns.slice(1), ...textColumns.slice(0, 1)],
    countVenueWords,
  );
  const [artistColumn, cityColumn] = sortBy(
    textColumns.filter(column => column !== venueColumn),
    [column => Number(isBesideRegionOrCountry(column, formattedColumns))],
  );
  const textFields = new Map<ColumnSummary | undefined, ImportField>([
    [venueColumn, 'venue'],
    [artistColumn, 'artist'],
    [cityColumn, 'city'],
  ]);
  if (formattedColumns.some(column => column.field === 'location'))
    textFields.delete(cityColumn);
  return formattedColumns.map(column => ({
    ...column,
    field: textFields.get(column) ?? column.field,
  }));
}
