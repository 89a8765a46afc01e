import {hasKnownDay, parsePartialDate} from '../../concerts/concertSchedule';
import type {ValidRow} from '../rows/parsedRow';

/** A memoized `normalizeName`. */
export type NameNormalizer = (name: string) => string;

/** The rows of one concert. */
export interface RowGroup {
  rows: [ValidRow, ...ValidRow[]];
  /** The first row of an earlier group that already has this group's first artists. */
  repeatedRowNumber: number | null;
}

/** The groups with one date and venue, and how many of them have each artist. */
interface DateVenueGroups {
  groups: RowGroup[];
  groupCountsByArtist: Map<string, number>;
}

/**
 * Returns a function that keys a row by date, venue and city. A row without a
 * city takes the first city that the file gives for that date and venue.
 */
function createKeyGetter(
  normalizeName: NameNormalizer,
): (row: ValidRow) => string {
  const firstCities = new Map<string, string>();
  return ({input: {date, venue}}) => {
    const key = `${date}\n${normalizeName(venue.name)}`;
    const city = normalizeName(venue.city ?? '');
    if (city === '') return key;
    if (!firstCities.has(key)) firstCities.set(key, city);
    return firstCities.get(key) === city ? key : `${key}\n${city}`;
  };
}

/**
 * Groups the rows that have the same full date and venue, in the order of their
 * first rows. A row that adds no artist to a group goes to the next one, so an
 * early and a late concert each get their whole lineup.
 */
export function groupRows(
  rows: ValidRow[],
  normalizeName: NameNormalizer,
): RowGroup[] {
  const getKey = createKeyGetter(normalizeName);
  const entriesByKey = new Map<string, DateVenueGroups>();
  const allGroups: RowGroup[] = [];
  for (const row of rows) {
    const key = hasKnownDay(parsePartialDate(row.input.date))
      ? getKey(row)
      : String(row.rowNumber);
    const entry: DateVenueGroups = entriesByKey.get(key) ?? {
      groups: [],
      groupCountsByArtist: new Map(),
    };
    entriesByKey.set(key, entry);

    const {groups, groupCountsByArtist} = entry;
    const getGroupCount = (name: string): number =>
      groupCountsByArtist.get(name) ?? 0;
    const names = row.input.lineup.map(({artist}) =>
      normalizeName(artist.name),
    );
    const groupIndex = names.reduce(
      (index, name) => Math.min(index, getGroupCount(name)),
      groups.length,
    );
    for (const name of names)
      groupCountsByArtist.set(
        name,
        Math.max(getGroupCount(name), groupIndex + 1),
      );

    if (groupIndex < groups.length) {
      groups[groupIndex]?.rows.push(row);
    } else {
      const group: RowGroup = {
        rows: [row],
        repeatedRowNumber: groups[0]?.rows[0].rowNumber ?? null,
      };
      groups.push(group);
      allGroups.push(group);
    }
  }
  return allGroups;
}
