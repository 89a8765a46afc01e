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
} from '../../../i18n/referenceDates';
import type {AnswerScope} from './AnswerScope';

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
  {query}: AnswerScope,
  count: number,
): string {
  return `${count} ${t(`concerts.${query.status}`, {count})}`;
}

export function joinSentences(...sentences: (string | false)[]): string {
  return compact(sentences).join(' ');
}

function formatPeriod({
  query: {fromDate, toDate},
  formatters: {formatDate},
}: AnswerScope): string {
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

function formatRecurrence({
  query: {month, weekday},
  formatters: {formatDate},
}: AnswerScope): string {
  return compact([
    month !== null &&
      t('conditions.period', {
        date: formatDate(getMonthReferenceDate(month), 'month'),
      }),
    weekday !== null &&
      t('conditions.weekday', {
        weekday: formatDate(getWeekdayReferenceDate(weekday), 'weekday'),
      }),
  ]).join('');
}

function formatRating({minRating, maxRating}: HistoryQuery): string {
  if (minRating !== null && minRating === maxRating)
    return t('conditions.rating', {stars: formatStars(minRating)});
  return compact([
    minRating && t('conditions.minRating', {stars: formatStars(minRating)}),
    maxRating && t('conditions.maxRating', {stars: formatStars(maxRating)}),
  ]).join('');
}

/** Restates every condition, as in " by Blur in Leeds in 2019", so that the user sees what was counted. */
export function formatConditions(
  scope: AnswerScope,
  omittedKind?: NameKind,
): string {
  const names = scope.names.filter(({kind}) => kind !== omittedKind);
  return [
    ...sortBy(names, [({kind}) => NAME_ORDER.indexOf(kind)]).map(
      ({kind, name}) => t(`conditions.${kind}`, {name}),
    ),
    formatRecurrence(scope),
    formatPeriod(scope),
    formatRating(scope.query),
    scope.query.isFavouriteOnly ? t('conditions.favourite') : '',
  ].join('');
}

/** Returns the artists that the question names, or an empty string. */
export function formatNamedArtists({names}: AnswerScope): string {
  return names
    .filter(({kind}) => kind === 'artist')
    .map(({name}) => name)
    .join(' + ');
}
