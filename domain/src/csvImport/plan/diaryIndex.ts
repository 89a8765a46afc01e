import type {ConcertInput} from '../../concerts/concertInput';
import type {NameNormalizer} from './groupRows';

/** The normalized name of a merged artist or venue, and of the record that it is merged into. */
type NameAlias = [name: string, canonicalName: string];

/** What an import has to know of the existing diary. */
export interface DiaryIndex {
  artistNames: string[];
  /** One for each headliner of each concert, with normalized names. */
  concerts: {date: string; venueName: string; headlinerName: string}[];
  artistAliases: NameAlias[];
  venueAliases: NameAlias[];
}

export const EMPTY_DIARY_INDEX: DiaryIndex = {
  artistNames: [],
  concerts: [],
  artistAliases: [],
  venueAliases: [],
};

/** The diary, or the number of an earlier row. */
export type DuplicateSource = 'diary' | number;

/**
 * Returns a function that registers each concert of a file in turn, and returns
 * where its date, venue and headliner occurred before. It follows merges, so a
 * file still matches the diary after the user merged its spellings into others.
 */
export function createDuplicateFinder(
  diary: DiaryIndex,
  normalizeName: NameNormalizer,
): (input: ConcertInput, rowNumber: number) => DuplicateSource | null {
  const artistAliases = new Map(diary.artistAliases);
  const venueAliases = new Map(diary.venueAliases);
  const buildKey = (
    date: string,
    venueName: string,
    headlinerName: string,
  ): string =>
    `${date}\n${venueAliases.get(venueName) ?? venueName}\n${artistAliases.get(headlinerName) ?? headlinerName}`;

  const sourcesByKey = new Map<string, DuplicateSource>();
  for (const {date, venueName, headlinerName} of diary.concerts)
    sourcesByKey.set(buildKey(date, venueName, headlinerName), 'diary');

  return ({date, venue, lineup}, rowNumber) => {
    const key = buildKey(
      date,
      normalizeName(venue.name),
      normalizeName(lineup[0]?.artist.name ?? ''),
    );
    const source = sourcesByKey.get(key) ?? null;
    if (source === null) sourcesByKey.set(key, rowNumber);
    return source;
  };
}
