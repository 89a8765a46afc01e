import {secondsInMinute} from 'date-fns/constants';
import {millisecondsToMinutes} from 'date-fns/millisecondsToMinutes';
import {millisecondsToSeconds} from 'date-fns/millisecondsToSeconds';

/** Returns `m:ss`. */
export function formatPlaybackTime(timeMs: number): string {
  const seconds = millisecondsToSeconds(timeMs) % secondsInMinute;
  return `${millisecondsToMinutes(timeMs)}:${String(seconds).padStart(2, '0')}`;
}
