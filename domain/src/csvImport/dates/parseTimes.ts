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

/** Returns the valid times in `text` as `HH:mm`, and the text around them. */
export function extractTimes(text: string): {
  times: string[];
  remainder: string;
} {
  const times: string[] = [];
  const remainder = text.replace(
    TIME_PATTERN,
    (
      _match,
      hour: string,
      minute?: string,
      meridiem?: string,
      colonMinute?: string,
      frenchMinute?: string,
    ) => {
      const time = formatTime(
        Number(hour),
        Number(minute ?? colonMinute ?? frenchMinute ?? 0),
        meridiem,
      );
      if (time) times.push(time);
      return ' ';
    },
  );
  return {times, remainder};
}

/** Parses a cell of a time column, where "19.30" and "1930" are times too. Returns null if it has none. */
export function parseTimes(text: string): string[] | null {
  const {times} = extractTimes(text.replace(/^(\d{1,2})\.?(\d\d)$/, '$1:$2'));
  return times.length > 0 ? times : null;
}
