import {useSyncExternalStore} from 'react';
import {getCurrentMinute, subscribeToMinutes} from '../minuteClock';

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
}
