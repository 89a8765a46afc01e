import {memoize} from 'es-toolkit';
import type {
  ConcertDate,
  ConcertSchedule,
} from '@stublight/domain/concerts/concertSchedule';
import {getFractionDigitCount} from '@stublight/domain/money/currencies';
import {toMajorUnits} from '@stublight/domain/money/minorUnits';
import {toUtcDate} from '@stublight/domain/time/localDates';
import {toWallClock} from '@stublight/domain/time/timezones';

const DATE_STYLES = {
  year: {year: 'numeric'},
  month: {month: 'long'},
  shortMonth: {month: 'short'},
  narrowMonth: {month: 'narrow'},
  monthYear: {month: 'long', year: 'numeric'},
  shortMonthYear: {month: 'short', year: 'numeric'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
  narrowWeekday: {weekday: 'narrow'},
  dayMonth: {day: 'numeric', month: 'short'},
  /** Fri 15 Jan */
  upcoming: {weekday: 'short', day: 'numeric', month: 'short'},
  /** 15 Jan 2027 */
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  /** 15 January 2027 */
  long: {day: 'numeric', month: 'long', year: 'numeric'},
  /** Fri, 15 Jan 2027 */
  full: {weekday: 'short', day: 'numeric', month: 'short', year: 'numeric'},
  /** Friday 15 January 2027 */
  spoken: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** `localDate` is `YYYY-MM-DD`. The device's timezone has no effect. */
  formatDate(localDate: string, style: DateStyle): string;
  /** Leaves out the parts that are unknown. */
  formatConcertDate(
    date: ConcertDate,
    style?: 'upcoming' | 'medium' | 'long' | 'full',
  ): string;
  /** `localTime` is `HH:mm`. */
  formatTime(localTime: string): string;
  /** Returns "19" or "7 PM" for the `HH:mm` of `localTime`. */
  formatHour(localTime: string): string;
  /** Returns the venue's wall-clock start time, or null if it is unknown. */
  formatStartTime(schedule: ConcertSchedule): string | null;
  formatNumber(value: number, fractionDigitCount?: number): string;
  formatMoney(minorUnits: number, currency: string): string;
}

function toUtcTime(localTime: string): Date {
  return new Date(`2000-01-01T${localTime}:00Z`);
}

export function createFormatters({
  locale,
  uses24HourClock,
}: {
  locale: string;
  uses24HourClock: boolean;
}): Formatters {
  // Constructing an Intl format is slow on Hermes, so each is built once.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {...DATE_STYLES[style], timeZone: 'UTC'}),
  );
  const getNumberFormat = memoize(
    (digitCount: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  const hourOptions = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  } as const;
  const hourFormat = new Intl.DateTimeFormat(locale, hourOptions);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    ...hourOptions,
    minute: '2-digit',
  });

  const formatDate = (localDate: string, style: DateStyle): string =>
    getDateFormat(style).format(toUtcDate(localDate));
  const formatTime = (localTime: string): string =>
    timeFormat.format(toUtcTime(localTime));

  return {
    formatDate,
    formatTime,
    formatHour: localTime => hourFormat.format(toUtcTime(localTime)),
    formatConcertDate({localDate, datePrecision}, style = 'medium'): string {
      if (datePrecision === 'year') return formatDate(localDate, 'year');
      if (datePrecision === 'month')
        return formatDate(
          localDate,
          style === 'medium' ? 'shortMonthYear' : 'monthYear',
        );
      return formatDate(localDate, style);
    },
    formatStartTime: ({datePrecision, startAt, timezone}) =>
      datePrecision === 'time'
        ? formatTime(toWallClock(startAt, timezone).localTime)
        : null,
    formatNumber: (value, fractionDigitCount = 0) =>
      getNumberFormat(fractionDigitCount).format(value),
    formatMoney(minorUnits, currency): string {
      const amount = toMajorUnits(minorUnits, currency);
      const digitCount = getFractionDigitCount(currency);
      return new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: Number.isInteger(amount) ? 0 : digitCount,
        maximumFractionDigits: digitCount,
      }).format(amount);
    },
  };
}
