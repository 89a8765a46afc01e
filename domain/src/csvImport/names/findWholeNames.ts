import {uniq} from 'es-toolkit';
import {MAX_NAME_LENGTH} from '../../limits';
import {ARTIST_FIELDS} from '../mapping/importFields';
import type {ColumnMapping} from '../mapping/importMapping';
import {getColumnValues, type CsvTable} from '../table/readCsvTable';
import {createNameSplitter} from './splitNames';

const WELL_KNOWN_NAMES = [
  'Black Country, New Road',
  'Blood, Sweat & Tears',
  'Crosby, Stills & Nash',
  'Crosby, Stills, Nash & Young',
  'Earth, Wind & Fire',
  'Earth, Wind and Fire',
  'Emerson, Lake & Palmer',
  'Now, Now',
  'Peter, Paul and Mary',
  'Tyler, The Creator',
];

/** In a column that commas split, a cell is one name if a longer list starts or ends with it and none of its parts is a cell. */
function findCellsInsideLists(values: string[]): string[] {
  const cells = new Set(values);
  const listEnds = values.flatMap(value =>
    [...value.matchAll(/,/g)].flatMap(({index}) => [
      value.slice(0, index),
      value.slice(index + 1).trim(),
    ]),
  );
  return listEnds.filter(
    text =>
      text.length <= MAX_NAME_LENGTH &&
      cells.has(text) &&
      !text.split(',').some(part => cells.has(part.trim())),
  );
}

function findColumnWholeNames(
  values: string[],
  {field, separators}: ColumnMapping,
): string[] {
  const splitNames = createNameSplitter(separators, []);
  const names = values
    .filter(value => value.includes(','))
    .flatMap(splitNames)
    .filter(name => name.includes(','));
  return field === 'artist' && separators.includes('comma')
    ? [...names, ...findCellsInsideLists(values)]
    : names;
}

/** Returns the artist names with a comma that stand whole somewhere in the file, or are well known. */
export function findWholeNames(
  table: CsvTable,
  columns: ColumnMapping[],
): string[] {
  const fileNames = columns.flatMap((column, index) =>
    column.field && ARTIST_FIELDS.includes(column.field)
      ? findColumnWholeNames(uniq(getColumnValues(table, index)), column)
      : [],
  );
  return [...WELL_KNOWN_NAMES, ...fileNames];
}
