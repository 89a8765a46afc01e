import {millisecondsInDay} from 'date-fns/constants';

/** Returns midnight UTC of a `YYYY-MM-DD` date. Read it with UTC getters only. */
export function toUtcDate(localDate: string): Date {
  return new Date(`${localDate}T00:00:00Z`);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date(toUtcDate(localDate).getTime() + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (
    (toUtcDate(toDate).getTime() - toUtcDate(fromDate).getTime()) /
    millisecondsInDay
  );
}

export function getLocalYear(localDate: string): number {
  return Number(localDate.slice(0, 4));
}
