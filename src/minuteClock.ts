import {millisecondsInMinute} from 'date-fns/constants';

/** Polling also catches a change of the system clock and a return from the background. */
const POLL_INTERVAL_MS = 1_000;

/** Returns the start of the current minute in epoch milliseconds. */
export function getCurrentMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** Calls `onChange` when the current minute changes, until the returned function is called. */
export function subscribeToMinutes(onChange: () => void): () => void {
  let lastMinute = getCurrentMinute();
  const timer = setInterval(() => {
    const minute = getCurrentMinute();
    if (minute === lastMinute) return;
    lastMinute = minute;
    onChange();
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
