import {millisecondsInMinute} from 'date-fns/constants';
import {useSyncExternalStore} from 'react';

const POLL_INTERVAL_MS = 1_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
