import {daysInWeek, minutesInDay, minutesInHour} from 'date-fns/constants';
import {i18n} from '../../i18n/i18n';

const MINUTES_IN_WEEK = daysInWeek * minutesInDay;

/** Returns "3 hours before", in the largest unit that divides `offsetMinutes`. */
export function formatReminderOffset(offsetMinutes: number): string {
  const t = i18n.getFixedT(null, 'reminders');
  if (offsetMinutes % MINUTES_IN_WEEK === 0)
    return t('offset.weeks', {count: offsetMinutes / MINUTES_IN_WEEK});
  if (offsetMinutes % minutesInDay === 0)
    return t('offset.days', {count: offsetMinutes / minutesInDay});
  return t('offset.hours', {count: offsetMinutes / minutesInHour});
}
