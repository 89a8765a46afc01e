import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';

export interface CountdownParts {
  days: number;
  hours: number;
  minutes: number;
}

/** Rounds up to the minute, so that the parts reach zero exactly at `startAt`. */
export function getCountdownParts(
  startAt: number,
  nowMs: number,
): CountdownParts {
  const totalMinutes = Math.max(
    0,
    Math.ceil((startAt - nowMs) / millisecondsInMinute),
  );
  return {
    days: Math.floor(totalMinutes / minutesInDay),
    hours: Math.floor((totalMinutes % minutesInDay) / minutesInHour),
    minutes: totalMinutes % minutesInHour,
  };
}
