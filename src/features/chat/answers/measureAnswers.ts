import {monthsInYear} from 'date-fns/constants';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import {findLongestGap, getLastDate} from '@stublight/domain/stats/dateSpans';
import {sumConcertCounts} from '@stublight/domain/stats/rankings';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {
  selectConcertDates,
  selectTotalHours,
} from '../../../database/queries/periodQueries';
import {selectSpending} from '../../../database/queries/rankingQueries';
import {
  HAS_RATING_SQL,
  selectAverageRating,
} from '../queries/selectAverageRating';
import {HAS_PRICE_SQL, selectCitedIds} from '../queries/selectCitedIds';
import {
  formatConcertCount,
  formatConditions,
  formatDayCount,
  joinSentences,
  t,
} from './answerFormatters';
import type {Answer, AnswerScope} from './AnswerScope';
import {answerMissingData} from './concertAnswers';

/** `selectedSpending` is the total of concerts that an earlier sentence has described. */
export async function answerSpending(
  scope: AnswerScope,
  measure: 'spending' | 'selectedSpending' | 'averagePrice',
): Promise<Answer> {
  const {database, filter, nowMs, formatters, concertCount} = scope;
  const totals = await selectSpending(database, filter, nowMs);
  const count = sumConcertCounts(totals);
  if (count === 0) return answerMissingData(scope, t('missing.prices'));
  const isAverage = measure === 'averagePrice';
  const amounts = totals.map(total =>
    formatters.formatMoney(
      isAverage
        ? Math.round(total.totalMinorUnits / total.concertCount)
        : total.totalMinorUnits,
      total.currency,
    ),
  );
  return {
    text: joinSentences(
      t(`answers.${measure}`, {
        count,
        amounts: amounts.join(isAverage ? ', ' : ' + '),
        concerts: formatConcertCount(scope, count),
        conditions: formatConditions(scope),
      }),
      count < concertCount &&
        t('answers.unpriced', {count: concertCount - count}),
    ),
    citedConcertIds: await selectCitedIds(scope, [HAS_PRICE_SQL]),
  };
}

export async function answerAverageRating(scope: AnswerScope): Promise<Answer> {
  const average = await selectAverageRating(scope);
  if (average === undefined)
    return answerMissingData(scope, t('missing.ratings'));
  const unratedCount = scope.concertCount - average.concertCount;
  return {
    text: joinSentences(
      t('answers.averageRating', {
        rating: scope.formatters.formatNumber(average.rating, 1),
        concerts: formatConcertCount(scope, average.concertCount),
        conditions: formatConditions(scope),
      }),
      unratedCount > 0 && t('answers.unrated', {count: unratedCount}),
    ),
    citedConcertIds: await selectCitedIds(scope, [HAS_RATING_SQL]),
  };
}

/** Returns the part of the query's period that can hold its concerts. An open end is the first or the last concert. */
async function selectCoveredPeriod({
  database,
  filter,
  nowMs,
  query,
}: AnswerScope): Promise<[fromDate: string, toDate: string]> {
  const dates = await selectConcertDates(database, filter, nowMs);
  const today = getDeviceLocalDate(nowMs);
  const toDate = query.toDate ?? getLastDate(dates.at(-1) ?? today);
  return [
    query.fromDate ?? parsePartialDate(dates[0] ?? today).localDate,
    query.status === 'attended' && toDate > today ? today : toDate,
  ];
}

export async function answerFrequency(
  scope: AnswerScope,
  unit: 'year' | 'month',
): Promise<Answer> {
  const {formatters, concertCount} = scope;
  const [fromDate, toDate] = await selectCoveredPeriod(scope);
  const getUnitIndex = (date: string): number =>
    unit === 'year'
      ? getLocalYear(date)
      : getLocalYear(date) * monthsInYear + Number(date.slice(5, 7));
  const unitCount = getUnitIndex(toDate) - getUnitIndex(fromDate) + 1;
  const dateStyle = unit === 'year' ? 'year' : 'monthYear';
  return {
    text: t(`answers.frequency.${unit}`, {
      count: unitCount,
      average: formatters.formatNumber(
        concertCount / unitCount,
        concertCount < unitCount ? 2 : 1,
      ),
      concerts: formatConcertCount(scope, concertCount),
      conditions: formatConditions(scope),
      fromDate: formatters.formatDate(fromDate, dateStyle),
      toDate: formatters.formatDate(toDate, dateStyle),
    }),
    citedConcertIds: await selectCitedIds(scope),
  };
}

export async function answerHours(scope: AnswerScope): Promise<Answer> {
  const {database, filter, nowMs, formatters, concertCount} = scope;
  const hourCount = await selectTotalHours(database, filter, nowMs);
  return {
    text: t('answers.hours', {
      count: hourCount,
      hours: formatters.formatNumber(
        hourCount,
        Number.isInteger(hourCount) ? 0 : 1,
      ),
      concerts: formatConcertCount(scope, concertCount),
      conditions: formatConditions(scope),
    }),
    citedConcertIds: await selectCitedIds(scope),
  };
}

export async function answerLongestGap(scope: AnswerScope): Promise<Answer> {
  const {database, filter, nowMs, formatters} = scope;
  const gap = findLongestGap(await selectConcertDates(database, filter, nowMs));
  if (gap === undefined) return answerMissingData(scope, t('missing.gap'));
  const [start, end] = [
    parsePartialDate(gap.fromDate),
    parsePartialDate(gap.toDate),
  ];
  const ends = {fromDate: start.localDate, toDate: getLastDate(gap.toDate)};
  return {
    text: t(gap.isExact ? 'answers.longestGap' : 'answers.longestInexactGap', {
      noun: t(`concerts.${scope.query.status}`, {count: scope.concertCount}),
      conditions: formatConditions(scope),
      days: formatDayCount(scope, gap.dayCount),
      fromDate: formatters.formatConcertDate(start, 'long'),
      toDate: formatters.formatConcertDate(end, 'long'),
    }),
    citedConcertIds: await selectCitedIds(scope, [
      buildConcertCondition(ends, nowMs),
    ]),
  };
}
