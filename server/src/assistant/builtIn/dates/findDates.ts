import {sortBy} from 'es-toolkit';
import {
  findMatches,
  getMatchSpan,
  maskSpan,
  type TextSpan,
} from '../text/sentence';
import {wordPattern} from '../text/words';
import {
  parseYear,
  YEAR,
  type DateContext,
  type DateRange,
  type DateRule,
} from './dateRanges';
import {DAY_RULES} from './dayRules';
import {PERIOD_RULES} from './periodRules';

export type DateMention = DateRange & TextSpan;

/** The most specific rule comes first, since each match hides its text from later rules. */
const ALL_RULES = [...DAY_RULES, ...PERIOD_RULES];

const STATED_YEAR_PATTERN = wordPattern`(?<!\bthe )${YEAR}`;

/** Returns the dates and periods that `text` mentions, in its order. */
export function findDates(
  text: string,
  context: DateContext,
  rules: DateRule[] = ALL_RULES,
): DateMention[] {
  const yearText = STATED_YEAR_PATTERN.exec(text)?.[0].toLowerCase();
  const statedYear = yearText ? parseYear(yearText, context.today) : undefined;
  const mentions: DateMention[] = [];
  let remainingText = text;
  for (const {pattern, resolve} of rules) {
    for (const match of findMatches(pattern, remainingText)) {
      const groups = Array.from(match, group => group?.toLowerCase());
      const period = resolve(groups, {...context, statedYear});
      if (period === undefined) continue;
      const span = getMatchSpan(match);
      mentions.push({...period, ...span});
      remainingText = maskSpan(remainingText, span);
    }
  }
  return sortBy(mentions, ['start']);
}
