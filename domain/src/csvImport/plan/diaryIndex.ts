import {compact} from 'es-toolkit';
import type {ConcertInput} from '../../concerts/concertInput';
import {getHeadlinerName} from '../../concerts/duplicateKey';
import {deriveArtistId, deriveVenueId} from '../../concerts/nameIds';
import {countMinutesApart} from '../../time/parseTimes';
import type {NameKeyGetter} from '../rows/rowContext';

/** The name key of a merged artist or venue, and of the record that it is merged into. */
type NameAlias = [key: string, canonicalKey: string];

/** The values that decide whether two concerts are one. */
interface ConcertIdentity extends Pick<ConcertInput, 'date' | 'startTime'> {
  headlinerKey: string;
  venueKey: string;
  city: string;
  /** Only a concert in the diary has one. */
  venueId?: string;
}

/** What an import has to know of the existing diary. */
export interface DiaryIndex {
  artistNames: string[];
  /** One for each headliner of each concert. */
  concerts: ConcertIdentity[];
  artistAliases: NameAlias[];
  venueAliases: NameAlias[];
  /** The name key of each renamed artist and venue, by id. */
  renamedRecords: Map<string, string>;
}

export const EMPTY_DIARY_INDEX: DiaryIndex = {
  artistNames: [],
  concerts: [],
  artistAliases: [],
  venueAliases: [],
  renamedRecords: new Map(),
};

/** The diary, or the number of another row. */
export type DuplicateSource = 'diary' | number;

/** Closer start times can be one concert's doors and stage time. */
const MIN_SEPARATE_CONCERT_MINUTES = 120;
const MONTH_LENGTH = 'YYYY-MM'.length;

export function areSeparateStartTimes(
  first: string | null,
  second: string | null,
): boolean {
  return (
    (countMinutesApart(first, second) ?? 0) >= MIN_SEPARATE_CONCERT_MINUTES
  );
}

/**
 * Returns a function that registers each concert of a file in turn, and returns
 * where its date, venue and headliner occurred before. A month matches each of
 * its days. It follows merges and renames, so a file still matches the diary
 * after the user corrected its spellings.
 */
export function createDuplicateFinder(
  diary: DiaryIndex,
  getNameKey: NameKeyGetter,
): (input: ConcertInput, rowNumber: number) => DuplicateSource | null {
  const artistAliases = new Map(diary.artistAliases);
  const venueAliases = new Map(diary.venueAliases);
  const entriesByKey = new Map<
    string,
    {identity: ConcertIdentity; source: DuplicateSource}[]
  >();

  function buildKey({date, venueKey, headlinerKey}: ConcertIdentity): string {
    const venue = venueAliases.get(venueKey) ?? venueKey;
    const headliner = artistAliases.get(headlinerKey) ?? headlinerKey;
    return `${date.slice(0, MONTH_LENGTH)}\n${venue}\n${headliner}`;
  }

  function addEntry(identity: ConcertIdentity, source: DuplicateSource): void {
    const key = buildKey(identity);
    const entries = entriesByKey.get(key) ?? [];
    entries.push({identity, source});
    entriesByKey.set(key, entries);
  }

  function isSameCity(known: ConcertIdentity, {venue}: ConcertInput): boolean {
    const knownKey = getNameKey(known.city);
    const key = getNameKey(venue.city ?? '');
    return (
      knownKey.includes(key) ||
      key.includes(knownKey) ||
      // A venue keeps its id when the user corrects its city.
      known.venueId === deriveVenueId(venue)
    );
  }

  function findSource(
    identity: ConcertIdentity,
    input: ConcertInput,
  ): DuplicateSource | undefined {
    const {date, startTime} = identity;
    return entriesByKey
      .get(buildKey(identity))
      ?.find(
        ({identity: known}) =>
          (known.date.startsWith(date) || date.startsWith(known.date)) &&
          !areSeparateStartTimes(known.startTime, startTime) &&
          isSameCity(known, input),
      )?.source;
  }

  /** The diary can have the concert under corrected names, or with its festival as the headliner. */
  function listDiaryIdentities(
    identity: ConcertIdentity,
    input: ConcertInput,
  ): ConcertIdentity[] {
    const {renamedRecords} = diary;
    return compact([
      renamedRecords.size > 0 && {
        ...identity,
        venueKey:
          renamedRecords.get(deriveVenueId(input.venue)) ?? identity.venueKey,
        headlinerKey:
          renamedRecords.get(deriveArtistId(getHeadlinerName(input))) ??
          identity.headlinerKey,
      },
      input.festivalName !== null && {
        ...identity,
        headlinerKey: getNameKey(input.festivalName),
      },
    ]);
  }

  for (const identity of diary.concerts) addEntry(identity, 'diary');

  return (input, rowNumber) => {
    const identity: ConcertIdentity = {
      date: input.date,
      startTime: input.startTime,
      headlinerKey: getNameKey(getHeadlinerName(input)),
      venueKey: getNameKey(input.venue.name),
      city: input.venue.city ?? '',
    };
    const isInDiary = listDiaryIdentities(identity, input).some(
      candidate => findSource(candidate, input) === 'diary',
    );
    const source = isInDiary ? 'diary' : findSource(identity, input);
    if (source === undefined) addEntry(identity, rowNumber);
    return source ?? null;
  };
}
