import {daysInYear, millisecondsInDay} from 'date-fns/constants';
import {maxBy} from 'es-toolkit';
import {getLocalYear} from '../time/localDates';
import type {Appearance} from './appearances';

/** In the order that Discover shows them. */
export const SHELF_NAMES = ['unseen', 'support', 'lapsed', 'festival'] as const;
export type ShelfName = (typeof SHELF_NAMES)[number];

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
  | {kind: 'missedSet'}
  | {kind: 'lastSeen'; year: number};

export interface ShelfAssignment {
  shelfName: ShelfName;
  reason: RecommendationReason;
  seenCount: number;
}

const MIN_REPEAT_COUNT = 2;
const MIN_LIKED_RATING = 4;
const MIN_LAPSE_MS = 3 * daysInYear * millisecondsInDay;

function findLatestAppearance(
  appearances: Appearance[],
): Appearance | undefined {
  return maxBy(appearances, ({startAt}) => startAt);
}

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

function explainSupportSets(
  seenAppearances: Appearance[],
): RecommendationReason | undefined {
  const supportSets = seenAppearances.filter(
    ({festivalName}) => festivalName === null,
  );
  const name = findRepeatedHeadlinerName(supportSets);
  if (name !== undefined) return {kind: 'oftenBilledWith', name};
  const latest = findLatestAppearance(supportSets);
  return latest && {kind: 'openedFor', name: latest.headlinerName};
}

function explainMissedSets(appearances: Appearance[]): RecommendationReason {
  const name = findLatestAppearance(appearances)?.festivalName;
  return name ? {kind: 'missedAtFestival', name} : {kind: 'missedSet'};
}

/** `appearances` are all those of one artist. Returns undefined for a headliner who was seen lately, or once and not liked. */
export function assignShelf(
  appearances: Appearance[],
  nowMs: number,
): ShelfAssignment | undefined {
  const seenAppearances = appearances.filter(({wasSeen}) => wasSeen);
  const seenCount = seenAppearances.length;
  const latest = findLatestAppearance(seenAppearances);
  if (latest === undefined)
    return {
      shelfName: 'unseen',
      seenCount,
      reason: explainMissedSets(appearances),
    };

  if (seenAppearances.some(({isHeadliner}) => isHeadliner)) {
    const isLiked =
      seenCount >= MIN_REPEAT_COUNT ||
      latest.favourite ||
      latest.rating >= MIN_LIKED_RATING;
    if (!isLiked || nowMs - latest.startAt < MIN_LAPSE_MS) return undefined;
    return {
      shelfName: 'lapsed',
      seenCount,
      reason: {kind: 'lastSeen', year: getLocalYear(latest.localDate)},
    };
  }

  const reason = explainSupportSets(seenAppearances);
  if (reason) return {shelfName: 'support', seenCount, reason};
  return {
    shelfName: 'festival',
    seenCount,
    reason: {kind: 'seenAtFestival', name: latest.festivalName ?? ''},
  };
}
