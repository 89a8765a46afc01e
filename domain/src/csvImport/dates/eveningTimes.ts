import {padTwoDigits} from './parseTimes';

const BARE_TIME_PATTERN = /^[1-9][:.]\d\d(\s*[-–]\s*\d\d?:\d\d)?$/;

/** True for "7:30", which has neither "pm" nor the leading zero of a 24-hour clock. */
export function isBareEveningTime(text: string): boolean {
  return BARE_TIME_PATTERN.test(text);
}

function addTwelveHours(time: string): string {
  return padTwoDigits((Number(time.slice(0, 2)) + 12) % 24) + time.slice(2);
}

/** Moves `startTime` past noon, and `endTime` to its next occurrence. An end from 13:00 proves a 24-hour clock. */
export function toEveningTimes(
  startTime: string,
  endTime: string | null,
): {startTime: string; endTime: string | null} {
  if (endTime !== null && endTime >= '13:00') return {startTime, endTime};
  const isEndUnchanged = endTime === null || endTime < startTime;
  return {
    startTime: addTwelveHours(startTime),
    endTime: isEndUnchanged ? endTime : addTwelveHours(endTime),
  };
}
