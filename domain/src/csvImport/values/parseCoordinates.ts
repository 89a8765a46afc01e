import {parseDecimal} from './parseDecimal';

function parseDegrees(text: string, maxDegrees: number): number | null {
  // JavaScript prints a number near zero with an exponent.
  const degrees = /^-?[\d.]+e-\d+$/i.test(text)
    ? Number(text)
    : parseDecimal(text.replace(/\s*°?\s*[NSEW]?$/i, ''));
  if (degrees === null || !(Math.abs(degrees) <= maxDegrees)) return null;
  return /[SW]$/i.test(text) ? -degrees : degrees;
}

export function parseLatitude(text: string): number | null {
  return parseDegrees(text, 90);
}

export function parseLongitude(text: string): number | null {
  return parseDegrees(text, 180);
}

/** Parses "53.8, -1.55", with the latitude first. */
export function parseCoordinates(
  text: string,
): {lat: number; lng: number} | null {
  const [latText = '', lngText = '', ...extraParts] =
    text.match(/[-−]?\d+(\.\d+)?°? ?[NSEW]?/g) ?? [];
  const lat = parseLatitude(latText.trim());
  const lng = parseLongitude(lngText.trim());
  const hasWords = /[a-z]{2}/i.test(text);
  return lat === null || lng === null || extraParts.length > 0 || hasWords
    ? null
    : {lat, lng};
}
