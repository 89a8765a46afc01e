import {minutesInDay} from 'date-fns/constants';

// "19:30", "19:30:00Z", "7.30 p.m.", "8pm", "20h30" or "20 Uhr"
const TIME_PATTERN =
  /(?:\b|t)(\d{1,2})(?:(?:[:.](\d\d))?(?::\d\d)?\s*(?:([ap])\.?\s?m\b\.?|uhr\b)|:(\d\d)(?::\d\d(?:\.\d+)?(?:\s?[+-]\d\d(?::?\d\d)?$)?)?(?:z|\s?(?:utc|gmt|h)\b|\+\d\d:?\d\d)?|h(\d\d)?\b)/gi;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function formatTime(
  hour: number,
  minute: number,
  meridiem?: string,
): string | null {
  if (hour > 23 || minute > 59) return null;
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay =
    meridiem && hour <= 12 ? (hour % 12) + meridiemOffset : hour;
  return `${padTwoDigits(hourOfDay)}:${padTwoDigits(minute)}`;
}

interface WrittenTime {
  text: string;
  /** `HH:mm`, without any assumption about the half of the day. */
  time: string;
}

/** "7:30" has neither "pm" nor the leading zero of a 24-hour clock. */
const EVENING_TIME_PATTERN = /^[1-9]:\d\d$/;
const TWELVE_HOUR_TIME_PATTERN = /^([1-9]|1[0-2]):\d\d$/;
/** A two-digit hour without "am" or "pm". */
const TWENTY_FOUR_HOUR_TIME_PATTERN = /^t?\d\d[^ap]*$/i;

function addTwelveHours(time: string): string {
  return padTwoDigits((Number(time.slice(0, 2)) + 12) % 24) + time.slice(2);
}

function countMinutesUntil(start: string, end: string): number {
  const [startMinutes = 0, endMinutes = 0] = [start, end].map(
    time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)),
  );
  return (endMinutes - startMinutes + minutesInDay) % minutesInDay;
}

/** Returns the minutes between two `HH:mm` times of one day, or null if either is unknown. */
export function countMinutesApart(
  first: string | null,
  second: string | null,
): number | null {
  if (first === null || second === null) return null;
  return first < second
    ? countMinutesUntil(first, second)
    : countMinutesUntil(second, first);
}

/** Returns the reading of `time` for which `getDuration` is least. */
function chooseHalfOfDay(
  {text, time}: WrittenTime,
  getDuration: (time: string) => number,
): string {
  const otherTime = addTwelveHours(time);
  return isAmbiguousTime(text) && getDuration(otherTime) < getDuration(time)
    ? otherTime
    : time;
}

/** A time such as "7:30" takes the half of the day that makes the range shortest. With nothing to go by, it is in the evening. */
function resolveTimes(writtenTimes: WrittenTime[]): string[] {
  const [start, ...laterTimes] = writtenTimes;
  const isTwentyFourHourClock = writtenTimes.every(({text}) =>
    TWENTY_FOUR_HOUR_TIME_PATTERN.test(text),
  );
  if (!start || isTwentyFourHourClock)
    return writtenTimes.map(({time}) => time);
  const [end] = laterTimes;
  const defaultTime = EVENING_TIME_PATTERN.test(start.text)
    ? addTwelveHours(start.time)
    : start.time;
  const startTime =
    end && !isAmbiguousTime(end.text)
      ? chooseHalfOfDay(start, time => countMinutesUntil(time, end.time))
      : defaultTime;
  return [
    startTime,
    ...laterTimes.map(later =>
      chooseHalfOfDay(later, time => countMinutesUntil(startTime, time)),
    ),
  ];
}

/** Gives the bare hour of "7-11pm" or "7pm-11" its minutes. After a month's name, the number is a day. */
function expandRangeHours(text: string): string {
  return text
    .replace(
      /(^|[\d,] )(1[0-2]|[1-9])(?:\.(\d\d))?(?= ?(?:[-–]|to) ?\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m\b)/i,
      (_match, prefix: string, hour: string, minute = '00') =>
        `${prefix}${hour}:${minute}`,
    )
    .replace(
      /([ap]m ?(?:[-–]|to) ?(?:1[0-2]|[1-9]))(?:\.(\d\d))?$/i,
      (_match, prefix: string, minute = '00') => `${prefix}:${minute}`,
    );
}

/** True for a time such as "7:30" or "10:30", which can be in either half of the day. */
export function isAmbiguousTime(text: string): boolean {
  return TWELVE_HOUR_TIME_PATTERN.test(text);
}

/** Returns the valid times in `text` as `HH:mm`, and the text around them. */
export function extractTimes(text: string): {
  times: string[];
  remainder: string;
} {
  if (text.search(TIME_PATTERN) === -1) return {times: [], remainder: text};
  const expandedText = expandRangeHours(text);
  const writtenTimes = [...expandedText.matchAll(TIME_PATTERN)].flatMap(
    ([match, hour, minute, meridiem, colonMinute, frenchMinute]) => {
      const time = formatTime(
        Number(hour),
        Number(minute ?? colonMinute ?? frenchMinute ?? 0),
        meridiem,
      );
      return time ? {text: match, time} : [];
    },
  );
  return {
    times: resolveTimes(writtenTimes),
    remainder: expandedText.replace(TIME_PATTERN, ' '),
  };
}

/** Parses a start and its end from texts that hold only times, where "19.30" and "1930" count too. Returns null if they have none. */
export function parseTimes(...texts: string[]): string[] | null {
  const {times} = extractTimes(
    texts.map(text => text.replace(/^(\d{1,2})\.?(\d\d)$/, '$1:$2')).join(', '),
  );
  return times.length > 0 ? times : null;
}
