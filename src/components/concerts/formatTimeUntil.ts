import {daysInWeek, daysInYear, monthsInYear} from 'date-fns/constants';
import type {ConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import {countDaysBetween} from '@stublight/domain/time/localDates';
import {toWallClock} from '@stublight/domain/time/timezones';
import {i18n} from '../../i18n/i18n';

const DAYS_IN_MONTH = daysInYear / monthsInYear;

/** Counts calendar days at the venue. */
export function countDaysUntil(
  {localDate, timezone}: Pick<ConcertSchedule, 'localDate' | 'timezone'>,
  nowMs: number,
): number {
  return countDaysBetween(toWallClock(nowMs, timezone).localDate, localDate);
}

export function formatDaysUntil(dayCount: number): string {
  if (dayCount <= 0) return i18n.t('relative.today');
  if (dayCount === 1) return i18n.t('relative.tomorrow');
  if (dayCount < 2 * daysInWeek)
    return i18n.t('relative.days', {count: dayCount});
  if (dayCount < 8 * daysInWeek)
    return i18n.t('relative.weeks', {count: Math.round(dayCount / daysInWeek)});
  if (dayCount < 2 * daysInYear)
    return i18n.t('relative.months', {
      count: Math.round(dayCount / DAYS_IN_MONTH),
    });
  return i18n.t('relative.years', {count: Math.round(dayCount / daysInYear)});
}
