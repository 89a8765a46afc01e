import {millisecondsToMinutes, millisecondsToSeconds} from 'date-fns';
import {secondsInMinute} from 'date-fns/constants';

/** Returns `m:ss`. */
export function formatPlaybackTime(timeMs: number): string {
  const seconds = millisecondsToSeconds(timeMs) % secondsInMinute;
  return `${millisecondsToMinutes(timeMs)}:${String(seconds).padStart(2, '0')}`;
}
