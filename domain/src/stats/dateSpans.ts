import {millisecondsInDay, monthsInYear} from 'date-fns/constants';
import {isFullDate} from '../concerts/concertSchedule';
import {addLocalDays} from '../time/localDates';

/** The dates are `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export interface DateSpan {
  fromDate: string;
  toDate: string;
  dayCount: number;
}

export interface Gap extends DateSpan {
  /** False if an end lacks its day. `dayCount` is then the fewest days that the gap can have. */
  isExact: boolean;
}

/** Returns the days from the epoch to the first day of `date`. */
function getFirstDayNumber(date: string): number {
  return Date.parse(date) / millisecondsInDay;
}

function getLastDayNumber(date: string): number {
  if (isFullDate(date)) return getFirstDayNumber(date);
  const [year = 0, month = monthsInYear] = date.split('-').map(Number);
  return Date.UTC(year, month, 0) / millisecondsInDay;
}

/** Returns the last day that `date` can stand for, as `YYYY-MM-DD`. */
export function getLastDate(date: string): string {
  return addLocalDays('1970-01-01', getLastDayNumber(date));
}

/** Returns the longest time that certainly holds no concert. `dates` is in ascending order. */
export function findLongestGap(dates: string[]): Gap | undefined {
  let longestGap: Gap | undefined;
  let [fromDate = ''] = dates;
  let fromDayNumber = getLastDayNumber(fromDate);
  for (const toDate of dates) {
    const firstDayNumber = getFirstDayNumber(toDate);
    const dayCount = firstDayNumber - fromDayNumber;
    if (dayCount > (longestGap?.dayCount ?? 0)) {
      const isExact = isFullDate(fromDate) && isFullDate(toDate);
      longestGap = {fromDate, toDate, dayCount, isExact};
    }
    const lastDayNumber = isFullDate(toDate)
      ? firstDayNumber
      : getLastDayNumber(toDate);
    if (lastDayNumber >= fromDayNumber) {
      fromDate = toDate;
      fromDayNumber = lastDayNumber;
    }
  }
  return longestGap;
}

/** Returns the most consecutive days with a concert, if there are two or more. `dates` is in ascending order. */
export function findLongestStreak(dates: string[]): DateSpan | undefined {
  let longestStreak: DateSpan | undefined;
  let fromDate = '';
  let dayCount = 0;
  let previousDayNumber = -Infinity;
  for (const toDate of dates.filter(isFullDate)) {
    const dayNumber = getFirstDayNumber(toDate);
    if (dayNumber === previousDayNumber) continue;
    dayCount = dayNumber === previousDayNumber + 1 ? dayCount + 1 : 1;
    previousDayNumber = dayNumber;
    if (dayCount === 1) fromDate = toDate;
    if (dayCount > (longestStreak?.dayCount ?? 1))
      longestStreak = {fromDate, toDate, dayCount};
  }
  return longestStreak;
}
