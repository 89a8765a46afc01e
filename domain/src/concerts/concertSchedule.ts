import {MAX_YEARS_AHEAD, MIN_CONCERT_YEAR} from '../limits';
import type {Concert, DatePrecision} from '../records/recordTypes';
import {addLocalDays, getLocalYear} from '../time/localDates';
import {toEpochMs, toWallClock} from '../time/timezones';

const DEFAULT_START_TIME = '20:00';

/** When a concert is, as the user states it, in the venue's wall-clock time. */
export interface ScheduleInput {
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD` */
  date: string;
  /** `HH:mm`. Ignored unless `date` has a day. */
  startTime: string | null;
  /** `HH:mm`. A time before `startTime` is on the next day. Ignored without `startTime`. */
  endTime: string | null;
}

export type ConcertSchedule = Pick<
  Concert,
  'startAt' | 'endAt' | 'timezone' | 'localDate' | 'datePrecision'
>;
export type ConcertDate = Pick<Concert, 'localDate' | 'datePrecision'>;

const PARTIAL_DATE_LENGTHS: Record<DatePrecision, number> = {
  year: 4,
  month: 7,
  day: 10,
  time: 10,
};

/** Expands `YYYY` or `YYYY-MM` to its first day. */
export function parsePartialDate(date: string): ConcertDate {
  if (date.length === PARTIAL_DATE_LENGTHS.year)
    return {localDate: `${date}-01-01`, datePrecision: 'year'};
  if (date.length === PARTIAL_DATE_LENGTHS.month)
    return {localDate: `${date}-01`, datePrecision: 'month'};
  return {localDate: date, datePrecision: 'day'};
}

/** Returns the known part of the date: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export function toPartialDate({localDate, datePrecision}: ConcertDate): string {
  return localDate.slice(0, PARTIAL_DATE_LENGTHS[datePrecision]);
}

/** True for `YYYY-MM-DD`, and false for `YYYY` and `YYYY-MM`. */
export function isFullDate(date: string): boolean {
  return date.length === PARTIAL_DATE_LENGTHS.day;
}

export function hasKnownDay({datePrecision}: ConcertDate): boolean {
  return datePrecision === 'time' || datePrecision === 'day';
}

export function buildConcertSchedule(
  {date, startTime, endTime}: ScheduleInput,
  timezone: string,
): ConcertSchedule {
  const {localDate, datePrecision} = parsePartialDate(date);
  const hasStartTime = datePrecision === 'day' && startTime !== null;
  const startAt = toEpochMs(
    {localDate, localTime: hasStartTime ? startTime : DEFAULT_START_TIME},
    timezone,
  );
  if (!Number.isFinite(startAt)) {
    throw new RangeError(
      `date "${date}" and startTime "${startTime}" name no instant`,
    );
  }
  if (!hasStartTime)
    return {startAt, endAt: null, timezone, localDate, datePrecision};

  const schedule: ConcertSchedule = {
    startAt,
    endAt: null,
    timezone,
    localDate,
    datePrecision: 'time',
  };
  if (endTime === null || endTime === startTime) return schedule;
  const endDate = endTime < startTime ? addLocalDays(localDate, 1) : localDate;
  return {
    ...schedule,
    endAt: Math.max(
      startAt,
      toEpochMs({localDate: endDate, localTime: endTime}, timezone),
    ),
  };
}

export function toScheduleInput(schedule: ConcertSchedule): ScheduleInput {
  const {startAt, endAt, timezone, datePrecision} = schedule;
  return {
    date: toPartialDate(schedule),
    startTime:
      datePrecision === 'time'
        ? toWallClock(startAt, timezone).localTime
        : null,
    endTime: endAt === null ? null : toWallClock(endAt, timezone).localTime,
  };
}

/** Keeps the date and the wall-clock times, and moves the instants. */
export function changeScheduleTimezone(
  schedule: ConcertSchedule,
  timezone: string,
): ConcertSchedule {
  return buildConcertSchedule(toScheduleInput(schedule), timezone);
}

export const MIN_CONCERT_DATE = `${MIN_CONCERT_YEAR}-01-01`;

export function getMaxConcertDate(today: string): string {
  const monthAndDay = today.slice(4).replace('-02-29', '-02-28');
  return `${getLocalYear(today) + MAX_YEARS_AHEAD}${monthAndDay}`;
}

export function isConcertDateInRange(
  localDate: string,
  today: string,
): boolean {
  return localDate >= MIN_CONCERT_DATE && localDate <= getMaxConcertDate(today);
}
