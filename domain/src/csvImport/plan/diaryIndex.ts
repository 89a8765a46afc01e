import type {ConcertInput} from '../../concerts/concertInput';
import {
  formatDuplicateKey,
  getConcertIdentity,
  type ConcertIdentity,
} from '../../concerts/duplicateKey';
import {deriveArtistId, deriveVenueId} from '../../concerts/nameIds';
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
  /** The normalized name of each renamed artist and venue, by id. */
  renamedRecords: Map<string, string>;
}

export const EMPTY_DIARY_INDEX: DiaryIndex = {
  artistNames: [],
  concerts: [],
  artistAliases: [],
  venueAliases: [],
  renamedRecords: new Map(),
};

/** The diary, or the number of an earlier row. */
export type DuplicateSource = 'diary' | number;

/**
 * Returns a function that registers each concert of a file in turn, and returns
 * where its date, venue and headliner occurred before. It follows merges and
 * renames, so a file still matches the diary after the user corrected its spellings.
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

  function isRenamedInDiary(
    {date, venueName, headlinerName}: ConcertIdentity,
    {venue}: ConcertInput,
  ): boolean {
    const {renamedRecords} = diary;
    if (renamedRecords.size === 0) return false;
    const key = buildKey({
      date,
      venueName: renamedRecords.get(deriveVenueId(venue)) ?? venueName,
      headlinerName:
        renamedRecords.get(deriveArtistId(headlinerName)) ?? headlinerName,
    });
    return sourcesByKey.get(key) === 'diary';
  }

  return (input, rowNumber) => {
    const identity = getConcertIdentity(input, normalizeName);
    if (isRenamedInDiary(identity, input)) return 'diary';
    const key = buildKey(identity);
    const source = sourcesByKey.get(key) ?? null;
    if (source === null) sourcesByKey.set(key, rowNumber);
    return source;
  };
}
