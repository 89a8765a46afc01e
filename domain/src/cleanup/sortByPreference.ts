import {orderBy} from 'es-toolkit';
import type {DiarySummary, Spelling} from './cleanupTypes';
import {listTrigrams} from './findSimilarNames';

/** No capital, or a zero typed for the O of "O2". */
const CARELESS_SPELLING_PATTERN = /^[^A-Z]*$|\b02\b/;
const MIN_OMITTED_WORD_LENGTH = 3;

/** Counts the three-letter sequences of `name` that no artist outside `group` has, such as "trr". */
function countRareTrigrams(
  {nameKey}: Spelling,
  group: Spelling[],
  diary: DiarySummary,
): number {
  return listTrigrams(nameKey).filter(
    trigram =>
      !group.every(other => other.nameKey.includes(trigram)) &&
      !diary.artists.some(
        artist => artist.nameKey.includes(trigram) && !group.includes(artist),
      ),
  ).length;
}

/** Orders the spellings of one name, the most likely to be right first. */
export function sortByPreference(
  names: Spelling[],
  diary: DiarySummary,
): Spelling[] {
  const maxKeyLength = Math.max(...names.map(name => name.nameKey.length));
  const scores = names.map(spelling => ({
    spelling,
    isInCatalog: Boolean(spelling.catalogId),
    isFullName:
      maxKeyLength - spelling.nameKey.length < MIN_OMITTED_WORD_LENGTH,
    isCareful: !CARELESS_SPELLING_PATTERN.test(spelling.name),
    concertCount: spelling.concertCount,
    plausibility: -countRareTrigrams(spelling, names, diary),
    length: spelling.name.length,
    id: spelling.id,
  }));
  return orderBy(
    scores,
    [
      'isFullName',
      'isInCatalog',
      'isCareful',
      'concertCount',
      'plausibility',
      'length',
      'id',
    ],
    ['desc'],
  ).map(score => score.spelling);
}
