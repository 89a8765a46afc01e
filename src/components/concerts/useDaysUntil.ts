import {useSyncExternalStore} from 'react';
import {getCurrentMinute, subscribeToMinutes} from '../../minuteClock';
import {countDaysUntil} from './formatTimeUntil';
import type {ConcertSchedule} from '@stublight/domain/concerts/concertSchedule';

/** Re-renders only at midnight at the venue. */
export function useDaysUntil(schedule: ConcertSchedule): number {
  return useSyncExternalStore(subscribeToMinutes, () =>
    countDaysUntil(schedule, getCurrentMinute()),
  );
}
