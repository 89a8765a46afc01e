import {orderBy, range} from 'es-toolkit';
import {countTypos} from '../text/countTypos';
import {toNameKey} from '../text/nameKey';

const MIN_SIMILARITY = 0.4;
const MAX_SIMILAR_NAME_COUNT = 30;

export function listTrigrams(key: string): string[] {
  return range(Math.max(1, key.length - 2)).map(index =>
    key.slice(index, index + 3),
  );
}

/** Returns the records that are a typo away from `name` or share much of it, the most similar first. */
export function findSimilarNames<Named extends {nameKey: string}>(
  records: Named[],
  name: string,
): Named[] {
  const key = toNameKey(name);
  const trigrams = listTrigrams(key);
  const scores = records.map(record => {
    const {nameKey} = record;
    const sharedCount = trigrams.filter(trigram =>
      nameKey.includes(trigram),
    ).length;
    const overlap =
      sharedCount /
      Math.sqrt(trigrams.length * Math.max(1, nameKey.length - 2));
    return {
      record,
      similarity: countTypos(key, nameKey, 1) <= 1 ? 1 + overlap : overlap,
    };
  });
  return orderBy(
    scores.filter(({similarity}) => similarity >= MIN_SIMILARITY),
    ['similarity'],
    ['desc'],
  )
    .slice(0, MAX_SIMILAR_NAME_COUNT)
    .map(score => score.record);
}
