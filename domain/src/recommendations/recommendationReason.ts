import {maxBy} from 'es-toolkit';
import {MAX_RATING} from '../limits';
import type {Appearance} from './appearances';

/** `name` is an artist's or a festival's. */
export type RecommendationReason =
  | {
      kind:
        | 'oftenBilledWith'
        | 'openedFor'
        | 'seenAtFestival'
        | 'missedAtFestival'
        | 'similarTo';
      name: string;
    }
  | {kind: 'openedTopRated'; count: number}
  | {kind: 'missedSet'};

const MIN_REPEAT_COUNT = 2;

function findRepeatedHeadlinerName(
  appearances: Appearance[],
): string | undefined {
  const counts = new Map<string, number>();
  for (const {headlinerName} of appearances)
    counts.set(headlinerName, (counts.get(headlinerName) ?? 0) + 1);
  const repeatedEntries = [...counts].filter(
    ([, count]) => count >= MIN_REPEAT_COUNT,
  );
  return maxBy(repeatedEntries, ([, count]) => count)?.[0];
}

function explainAppearance({
  festivalName,
  wasSeen,
  headlinerName,
}: Appearance): RecommendationReason {
  if (festivalName !== null)
    return {
      kind: wasSeen ? 'seenAtFestival' : 'missedAtFestival',
      name: festivalName,
    };
  return wasSeen
    ? {kind: 'openedFor', name: headlinerName}
    : {kind: 'missedSet'};
}

/**
 * Returns a pattern in the `appearances` of an artist who was never seen as a
 * headliner, or else describes the latest. Returns undefined if there are none.
 */
export function explainAppearances(
  appearances: Appearance[],
): RecommendationReason | undefined {
  const supportAppearances = appearances.filter(
    ({isHeadliner, festivalName}) => !isHeadliner && festivalName === null,
  );
  const name = findRepeatedHeadlinerName(supportAppearances);
  if (name !== undefined) return {kind: 'oftenBilledWith', name};

  const count = supportAppearances.filter(
    ({rating}) => rating === MAX_RATING,
  ).length;
  if (count >= MIN_REPEAT_COUNT) return {kind: 'openedTopRated', count};

  const latestAppearance = maxBy(appearances, ({startAt}) => startAt);
  return latestAppearance && explainAppearance(latestAppearance);
}
