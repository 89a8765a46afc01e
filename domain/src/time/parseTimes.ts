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

function addTwelveHours(time: string): string {
  return padTwoDigits((Number(time.slice(0, 2)) + 12) % 24) + time.slice(2);
}

/** Moves a start such as "7:30" to the evening, and its end after it, unless the end is earlier that afternoon. */
function resolveTimes(writtenTimes: WrittenTime[]): string[] {
  const [start, end] = writtenTimes;
  if (
    !start ||
    !EVENING_TIME_PATTERN.test(start.text) ||
    (end && end.time >= '13:00' && end.time <= addTwelveHours(start.time))
  )
    return writtenTimes.map(({time}) => time);
  return writtenTimes.map(({text, time}) =>
    TWELVE_HOUR_TIME_PATTERN.test(text) && time >= start.time
      ? addTwelveHours(time)
      : time,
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
  const writtenTimes = [...text.matchAll(TIME_PATTERN)].flatMap(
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
    remainder: text.replace(TIME_PATTERN, ' '),
  };
}

/** Parses a start and its end from texts that hold only times, where "19.30" and "1930" count too. Returns null if they have none. */
export function parseTimes(...texts: string[]): string[] | null {
  const {times} = extractTimes(
    texts.map(text => text.replace(/^(\d{1,2})\.?(\d\d)$/, '$1:$2')).join(', '),
  );
  return times.length > 0 ? times : null;
}
