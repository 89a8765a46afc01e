import {MAX_RATING} from '../../limits';
import {parseDecimal} from '../../text/parseDecimal';

export const RATING_SCALES = [5, 10] as const;
export type RatingScale = (typeof RATING_SCALES)[number];

const SCORE_PATTERN =
  /^([\d.,]+)\s*(?:(?:\/|out of|of|von|sur|de)\s*(5|10|100))?\s*(?:stars?|sterne?|[ée]toiles?|estrellas?|[*★])?$/i;
const STARS_PATTERN = /^(?:[*★⭐]\ufe0f? ?)+½?☆*$/;
const MIN_TEN_POINT_SHARE = 0.1;

/** Returns whole stars, rounded up, or null if `text` is no score on its scale. */
export function parseRating(text: string, scale: RatingScale): number | null {
  const scoreText = STARS_PATTERN.test(text)
    ? `${text.match(/[*★⭐½]/g)?.length}/${MAX_RATING}`
    : text.normalize('NFKC');
  const match = SCORE_PATTERN.exec(scoreText);
  const score = parseDecimal(match?.[1] ?? '');
  const maxScore = Number(match?.[2] ?? scale);
  if (score === null || score > maxScore) return null;
  return Math.ceil((score * MAX_RATING) / maxScore);
}

/** A single score above 5 is a typing error, unless it is half of all the scores. */
export function detectRatingScale(values: string[]): RatingScale {
  // A value above 10, such as a column total, is on neither scale.
  const scores = values
    .map(value => parseDecimal(value.normalize('NFKC')))
    .filter(score => score !== null)
    .filter(score => score <= 10);
  const highCount = scores.filter(score => score > 5).length;
  const minShare = highCount === 1 ? 0.5 : MIN_TEN_POINT_SHARE;
  return highCount > 0 && highCount >= scores.length * minShare ? 10 : 5;
}
