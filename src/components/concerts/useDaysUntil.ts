import {useSyncExternalStore} from 'react';
import type {ConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import {getCurrentMinute, subscribeToMinutes} from '../../minuteClock';
import {countDaysUntil} from './formatTimeUntil';

/** Re-renders only at midnight at the venue. */
export function useDaysUntil(schedule: ConcertSchedule): number {
  return useSyncExternalStore(subscribeToMinutes, () =>
    countDaysUntil(schedule, getCurrentMinute()),
  );
}
