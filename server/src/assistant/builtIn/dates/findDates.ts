import {sortBy} from 'es-toolkit';
import {
  findMatches,
  getMatchSpan,
  maskSpan,
  type TextSpan,
} from '../text/sentence';
import {COUNT, parseCount, wordPattern} from '../text/words';
import {
  addUnits,
  parseYear,
  toDayRange,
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
const OFFSET_PATTERN = wordPattern`(?:(${COUNT}|a|the(?= day| night)) |(?=day before|day after))(day|night|week|year)s?(?: (before|ago|after|from)|(?<=weeks?)(?: on)?)$`;

function listGroups(match: RegExpExecArray): (string | undefined)[] {
  return Array.from(match, group => group?.toLowerCase());
}

/** Moves a day by the words before it: "the night before Halloween", "a week on Friday". */
function applyOffset(mention: DateMention, text: string): DateMention {
  const match = OFFSET_PATTERN.exec(text.slice(0, mention.start).trimEnd());
  if (match === null || mention.fromDate !== mention.toDate) return mention;
  const [, count, unit = '', direction] = listGroups(match);
  const sign = direction === 'before' || direction === 'ago' ? -1 : 1;
  const localDate = addUnits(
    mention.fromDate,
    sign * parseCount(count),
    unit.replace('night', 'day'),
  );
  return {...mention, ...toDayRange(localDate), start: match.index};
}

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
      const period = resolve(listGroups(match), {...context, statedYear});
      if (period === undefined) continue;
      const mention = applyOffset(
        {...period, ...getMatchSpan(match)},
        remainingText,
      );
      mentions.push(mention);
      remainingText = maskSpan(remainingText, mention);
    }
  }
  return sortBy(mentions, ['start']);
}
