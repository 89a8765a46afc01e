import {compact} from 'es-toolkit';
import {hasKnownDay} from '@stublight/domain/concerts/concertSchedule';
import type {
  SyncedRecord,
  TableName,
  TableRecord,
} from '@stublight/domain/records/recordTypes';
import {toSearchText} from '@stublight/domain/search/searchText';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {
  normalizeName,
  normalizeText,
} from '@stublight/domain/text/normalizeText';

type ColumnGetters<Source> = Record<string, (record: Source) => string>;

/** Puts a line break on both sides of each value, so that SQL can match a whole value. */
export function joinNormalizedValues(values: (string | null)[]): string {
  return `\n${compact(values).map(normalizeText).join('\n')}\n`;
}

// These columns stay on the device. Most exist because SQLite folds only ASCII.
// A changed rule needs a new schema version, whose migration recomputes them.
const DERIVED_COLUMNS: {
  [Table in TableName]?: ColumnGetters<TableRecord<Table>>;
} = {
  artists: {
    normalizedName: artist => normalizeName(artist.name),
    nameKey: artist => toNameKey(artist.name),
    searchText: artist => toSearchText(artist.name, ...artist.formerNames),
  },
  venues: {
    normalizedName: venue => normalizeName(venue.name),
    nameKey: venue => toNameKey(venue.name),
    normalizedCity: venue => normalizeText(venue.city),
    normalizedCountry: venue => normalizeText(venue.country),
    searchText: venue =>
      toSearchText(venue.name, venue.city, ...venue.formerNames),
  },
  concerts: {
    monthDay: concert =>
      hasKnownDay(concert) ? concert.localDate.slice(5) : '',
    festivalKey: ({festivalName}) =>
      festivalName ? toNameKey(festivalName) : '',
    tourKey: ({tourName}) => (tourName ? toNameKey(tourName) : ''),
    normalizedCompanions: concert => joinNormalizedValues(concert.companions),
    searchText: concert =>
      toSearchText(
        concert.tourName,
        concert.festivalName,
        concert.notes,
        ...concert.companions,
      ),
  },
  setlist_items: {
    normalizedTitle: item => normalizeText(item.title),
    searchText: item => toSearchText(item.title),
  },
};

export function getDerivedColumns(
  table: TableName,
): ColumnGetters<SyncedRecord> {
  return (DERIVED_COLUMNS[table] ?? {}) as ColumnGetters<SyncedRecord>;
}
