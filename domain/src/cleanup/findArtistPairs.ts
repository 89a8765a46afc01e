import {groupByKey} from '../groupByKey';
import {toNameKey} from '../text/nameKey';
import type {SpellingPair} from './buildMergeSuggestions';
import type {DiaryArtist, DiarySummary} from './cleanupTypes';
import {findTypoPairs} from './findTypoPairs';
import {findEqualKeyPairs} from './pairs';

const LINKING_WORD_PATTERN = / (?:[&+]|and|the|his|her)(?= )/gi;
const SURNAME_PATTERN = /^\S{6,}[^s\s]$/;
const MIN_SURNAME_RATIO = 5;

/** "Echo & the Bunnymen" and "Echo The Bunnymen" share this key. */
function getKeyWithoutLinks({name, nameKey}: DiaryArtist): string {
  const shortName = name.replace(LINKING_WORD_PATTERN, '');
  return shortName === name ? nameKey : toNameKey(shortName);
}

/** Pairs a rare "Springsteen" with the only often-seen person of that surname. */
function findSurnamePairs(
  artists: DiaryArtist[],
): [DiaryArtist, DiaryArtist][] {
  const getLastWord = ({name}: DiaryArtist): string =>
    name.slice(name.lastIndexOf(' ') + 1);
  return groupByKey(artists, getLastWord).flatMap(group => {
    if (group.length !== 2) return [];
    const surname = group.find(({name}) => SURNAME_PATTERN.test(name));
    const person = group.find(({name}) => name.split(' ').length === 2);
    return surname &&
      person &&
      person.concertCount >= MIN_SURNAME_RATIO * surname.concertCount
      ? [[surname, person]]
      : [];
  });
}

function areDifferentInCatalog([first, second]: DiaryArtist[]): boolean {
  return Boolean(
    first?.catalogId &&
    second?.catalogId &&
    first.catalogId !== second.catalogId,
  );
}

/** Returns the artists that look like two spellings of one. */
export function findArtistPairs({
  artists,
  concerts,
}: DiarySummary): SpellingPair[] {
  const pairs = [
    ...findEqualKeyPairs(artists, getKeyWithoutLinks).map(names => ({
      names,
      // Two records with exactly one name were told apart on purpose.
      isConfident: names[0].name !== names[1].name,
    })),
    ...[...findTypoPairs(artists), ...findSurnamePairs(artists)].map(names => ({
      names,
      isConfident: false,
    })),
  ].filter(({names}) => !areDifferentInCatalog(names));

  const lineupsByArtistId = new Map<string, string[][]>(
    pairs.flatMap(({names}) => names.map(({id}) => [id, []])),
  );
  for (const {artistIds} of concerts) {
    for (const id of artistIds) lineupsByArtistId.get(id)?.push(artistIds);
  }
  return pairs.filter(
    ({names: [first, second]}) =>
      !lineupsByArtistId.get(first.id)?.some(ids => ids.includes(second.id)),
  );
}
