import {daysInYear, millisecondsInDay} from 'date-fns/constants';
import type {Concert} from '../records/recordTypes';

/** One artist in the lineup of one attended concert. */
export interface Appearance extends Pick<
  Concert,
  'startAt' | 'localDate' | 'rating' | 'favourite' | 'festivalName'
> {
  artistId: string;
  isHeadliner: boolean;
  wasSeen: boolean;
  /** The name of the concert's first headliner. */
  headlinerName: string;
}

/** Indexed by rating. An unrated concert weighs as much as a three-star one. */
const RATING_WEIGHTS = [1, 0, 0.4, 1, 1.5, 2];
const FAVOURITE_WEIGHT = 1.5;
/** A festival's lineup says less about the user's taste than a chosen headliner's. */
const FESTIVAL_WEIGHT = 0.5;
const RECENCY_HALF_LIFE_MS = 5 * daysInYear * millisecondsInDay;

export function calculateAppearanceWeight(
  {rating, favourite, festivalName, startAt}: Appearance,
  nowMs: number,
): number {
  return (
    (RATING_WEIGHTS[rating] ?? 0) *
    (favourite ? FAVOURITE_WEIGHT : 1) *
    (festivalName === null ? 1 : FESTIVAL_WEIGHT) *
    0.5 ** ((nowMs - startAt) / RECENCY_HALF_LIFE_MS)
  );
}

export function sumWeightsByArtistId(
  appearances: Appearance[],
  nowMs: number,
): Map<string, number> {
  const weights = new Map<string, number>();
  for (const appearance of appearances) {
    weights.set(
      appearance.artistId,
      (weights.get(appearance.artistId) ?? 0) +
        calculateAppearanceWeight(appearance, nowMs),
    );
  }
  return weights;
}
