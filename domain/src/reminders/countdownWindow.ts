import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import type {Concert} from '../records/recordTypes';

/** How long a concert stays on the lock screen, the widgets and the watch after its `startAt`. */
export const VISIBLE_AFTER_START_MS = millisecondsInHour;

export interface CountdownWindow {
  /** Null when the start time is unknown, since a timer would show an invented one. */
  countdownStartAt: number | null;
  expiresAt: number;
}

export function getCountdownWindow({
  startAt,
  datePrecision,
}: Pick<Concert, 'startAt' | 'datePrecision'>): CountdownWindow {
  return {
    countdownStartAt:
      datePrecision === 'time' ? startAt - millisecondsInDay : null,
    expiresAt: startAt + VISIBLE_AFTER_START_MS,
  };
}
