import {addLocalDays} from '@stublight/domain/time/localDates';

/** A leap year that starts on a Sunday. Intl names a month or a weekday only through a date. */
export const REFERENCE_YEAR = 2012;

/** `month` is 1 to 12. */
export function getMonthReferenceDate(month: number): string {
  return `${REFERENCE_YEAR}-${String(month).padStart(2, '0')}-01`;
}

/** `weekday` is 0 (Sunday) to 6. */
export function getWeekdayReferenceDate(weekday: number): string {
  return addLocalDays(`${REFERENCE_YEAR}-01-01`, weekday);
}
