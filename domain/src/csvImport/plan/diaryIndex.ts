import type {ConcertInput} from '../../concerts/concertInput';
import {
  formatDuplicateKey,
  getConcertIdentity,
  type ConcertIdentity,
} from '../../concerts/duplicateKey';
import type {NameNormalizer} from './groupRows';

/** The normalized name of a merged artist or venue, and of the record that it is merged into. */
type NameAlias = [name: string, canonicalName: string];

/** What an import has to know of the existing diary. */
export interface DiaryIndex {
  artistNames: string[];
  /** One for each headliner of each concert. */
  concerts: ConcertIdentity[];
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
  const buildKey = ({
    date,
    venueName,
    headlinerName,
  }: ConcertIdentity): string =>
    formatDuplicateKey({
      date,
      venueName: venueAliases.get(venueName) ?? venueName,
      headlinerName: artistAliases.get(headlinerName) ?? headlinerName,
    });

  const sourcesByKey = new Map<string, DuplicateSource>();
  for (const identity of diary.concerts)
    sourcesByKey.set(buildKey(identity), 'diary');

  return (input, rowNumber) => {
    const key = buildKey(getConcertIdentity(input, normalizeName));
    const source = sourcesByKey.get(key) ?? null;
    if (source === null) sourcesByKey.set(key, rowNumber);
    return source;
  };
}
