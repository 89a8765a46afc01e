import type {ConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import {useClockValue} from '../useClockValue';
import {countDaysUntil} from './formatTimeUntil';

/** Re-renders only at midnight at the venue. */
export function useDaysUntil(schedule: ConcertSchedule): number {
  return useClockValue(nowMs => countDaysUntil(schedule, nowMs));
}
