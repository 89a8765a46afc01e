import {raw, type Sql} from 'sql-template-tag';

function buildSelectList(table: string, columns: string[]): Sql {
  return raw(columns.map(column => `${table}.${column} as ${column}`).join());
}

/** The columns of an `ArtistSummary`, from the table `artists`. */
export const ARTIST_SUMMARY_COLUMNS = buildSelectList('artists', [
  'id',
  'name',
  'catalogId',
  'imageUrl',
]);

/** The columns of a `VenueSummary`, from the table `venues`. */
export const VENUE_SUMMARY_COLUMNS = buildSelectList('venues', [
  'id',
  'name',
  'city',
  'region',
  'country',
  'lat',
  'lng',
  'locationPrecision',
  'timezone',
  'placeId',
]);
