import {compact, sortBy} from 'es-toolkit';
import type {
  HistoryQuery,
  NameKind,
} from '@stublight/domain/assistant/historyQuery';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {i18n} from '../../../i18n/i18n';
import {
  getMonthReferenceDate,
  getWeekdayReferenceDate,
  REFERENCE_YEAR,
} from '../../../i18n/referenceDates';
import {isPlainName, type NameGroup} from '../queries/resolveNames';
import type {AnswerContext, ResolvedQuery} from './AnswerScope';

export const t = i18n.getFixedT(null, 'chat');

const NAME_ORDER: NameKind[] = [
  'artist',
  'festival',
  'venue',
  'city',
  'region',
  'country',
  'companion',
  'song',
];

export function formatStars(count: number): string {
  return i18n.t('stars', {count});
}

/** Returns "3 shows" or "1 missed show". */
export function formatConcertCount(
  {query, formatters}: ResolvedQuery,
  count: number,
): string {
  return `${formatters.formatNumber(count)} ${t(`concerts.${query.status}`, {count})}`;
}

export function formatDayCount(
  {formatters}: AnswerContext,
  count: number,
): string {
  return t('answers.days', {count, number: formatters.formatNumber(count)});
}

export function formatMonth(
  {formatters}: AnswerContext,
  month: number,
): string {
  return formatters.formatDate(getMonthReferenceDate(month), 'month');
}

export function formatWeekday(
  {formatters}: AnswerContext,
  weekday: number,
): string {
  return formatters.formatDate(getWeekdayReferenceDate(weekday), 'weekday');
}

export function joinSentences(...sentences: (string | false)[]): string {
  return compact(sentences).join(' ');
}

function formatDateRange(
  {formatters: {formatDate}}: AnswerContext,
  {fromDate, toDate}: Pick<HistoryQuery, 'fromDate' | 'toDate'>,
): string {
  if (fromDate === null)
    return toDate === null
      ? ''
      : t('conditions.until', {date: formatDate(toDate, 'long')});
  const date = formatDate(fromDate, 'long');
  if (toDate === null) return t('conditions.from', {date});
  if (toDate === fromDate) return t('conditions.day', {date});

  const year = fromDate.slice(0, 4);
  if (fromDate === `${year}-01-01` && toDate === `${year}-12-31`)
    return t('conditions.period', {date: year});
  if (
    fromDate === `${toDate.slice(0, 7)}-01` &&
    addLocalDays(toDate, 1).endsWith('-01')
  )
    return t('conditions.period', {date: formatDate(fromDate, 'monthYear')});
  return t('conditions.between', {
    fromDate: date,
    toDate: formatDate(toDate, 'long'),
  });
}

export function formatPeriod(scope: ResolvedQuery): string {
  return [scope.query, ...scope.query.otherPeriods]
    .map(period => formatDateRange(scope, period))
    .join(t('conditions.or'));
}

function formatRating({minRating, maxRating}: HistoryQuery): string {
  if (minRating !== null && minRating === maxRating)
    return t('conditions.rating', {stars: formatStars(minRating)});
  return compact([
    minRating && t('conditions.minRating', {stars: formatStars(minRating)}),
    maxRating && t('conditions.maxRating', {stars: formatStars(maxRating)}),
  ]).join('');
}

function formatNameGroup({names, isExcluded}: NameGroup): string {
  return names
    .map(({kind, name, role}) =>
      t(`${isExcluded ? 'exclusions' : 'conditions'}.${role ?? kind}`, {name}),
    )
    .join(t(isExcluded ? 'conditions.and' : 'conditions.or'));
}

/** Restates every condition on the concerts, as in " by Blur in Leeds in 2019", so that the user sees what was counted. */
export function formatConditions(scope: ResolvedQuery): string {
  const {query, nameGroups, formatters} = scope;
  const {month, monthDay, weekday} = query;
  return compact([
    ...sortBy(nameGroups, [({names}) => NAME_ORDER.indexOf(names[0].kind)]).map(
      formatNameGroup,
    ),
    query.isFestivalOnly &&
      !listsFestivals(query) &&
      t('conditions.atFestival'),
    month !== null && t('conditions.period', {date: formatMonth(scope, month)}),
    monthDay !== null &&
      t('conditions.day', {
        date: formatters.formatDate(
          `${REFERENCE_YEAR}-${monthDay}`,
          'dayMonth',
        ),
      }),
    weekday !== null &&
      t('conditions.weekday', {weekday: formatWeekday(scope, weekday)}),
    // With `periodRule`, the period is a condition on the items.
    query.periodRule === null && formatPeriod(scope),
    formatRating(query),
    query.isFavouriteOnly && t('conditions.favourite'),
  ]).join('');
}

function listsFestivals({intent, subject, selection}: HistoryQuery): boolean {
  return (
    subject === 'festivals' &&
    selection === null &&
    ['list', 'count', 'mostSeen'].includes(intent)
  );
}

function isPlainArtist(group: NameGroup): boolean {
  return isPlainName(group) && group.names[0].kind === 'artist';
}

/** Returns the artists that every matching concert has, or an empty string. */
export function formatNamedArtists({nameGroups}: ResolvedQuery): string {
  return nameGroups
    .filter(isPlainArtist)
    .map(({names}) => names[0].name)
    .join(' + ');
}

/** Restates the conditions that `formatNamedArtists` does not. */
export function formatOtherConditions(scope: ResolvedQuery): string {
  return formatConditions({
    ...scope,
    nameGroups: scope.nameGroups.filter(group => !isPlainArtist(group)),
  });
}
