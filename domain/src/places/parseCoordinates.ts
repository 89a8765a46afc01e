import {coordinatesSchema, type Coordinates} from './coordinates';

const DECIMAL = String.raw`(-?\d+\.\d+)`;

// A link can hold both the place and the map's centre, so the place's patterns come first.
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:geo:|[?&](?:ll|q|query|coordinate)=)${DECIMAL}(?:,|%2C)[+ ]?${DECIMAL}`,
  `@${DECIMAL},${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map(source => new RegExp(source, 'i'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SIGNED_ANGLE = String.raw`[-+]?\d{1,3}[.,]\d+°?`;
const COMPASS_ANGLE = `${NUMBER} ?°? ?(?:${NUMBER} ?['′’] ?)?(?:${NUMBER} ?["″”] ?)?[NSEW]`;
const ANGLE = `(${COMPASS_ANGLE}|${SIGNED_ANGLE})`;
const SINGLE_ANGLE_PATTERN = new RegExp(
  `^(${COMPASS_ANGLE}|[-+]?${NUMBER} ?°?)$`,
  'i',
);
const PAIR_PATTERN = new RegExp(
  String.raw`^[([]?${ANGLE}[,;/\s]+${ANGLE}[)\]]?$`,
  'i',
);

function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (
    text.match(/[\d.,]+/g) ?? []
  ).map(number => Number(number.replace(',', '.')));
  const sign = /^-|[SW]$/i.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function normalizeSigns(text: string): string {
  return text.trim().replace(/[−–]/g, '-');
}

function parseAxis(text: string, axis: keyof Coordinates): number | null {
  const plainText = normalizeSigns(text);
  // JavaScript prints a number near zero with an exponent.
  const degrees = SINGLE_ANGLE_PATTERN.test(plainText)
    ? parseAngle(plainText)
    : Number(plainText || NaN);
  return coordinatesSchema.shape[axis].safeParse(degrees).data ?? null;
}

export function parseLatitude(text: string): number | null {
  return /[EW]$/i.test(text) ? null : parseAxis(text, 'lat');
}

export function parseLongitude(text: string): number | null {
  return /[NS]$/i.test(text) ? null : parseAxis(text, 'lng');
}

/** Reads "53.81, -1.57", 53°48'36"N 1°34'12"W or a maps link. Returns null for other text, and for 0, 0. */
export function parseCoordinates(text: string): Coordinates | null {
  if (!/\d/.test(text)) return null;
  const plainText = normalizeSigns(text);
  const match = [PAIR_PATTERN, ...LINK_PATTERNS]
    .map(pattern => pattern.exec(plainText))
    .find(result => result !== null);
  if (!match) return null;

  const [, first = '', second = ''] = match;
  const [lat, lng] = (
    /[EW]$/i.test(first) ? [second, first] : [first, second]
  ).map(parseAngle);
  if (lat === 0 && lng === 0) return null;
  return coordinatesSchema.safeParse({lat, lng}).data ?? null;
}

/** Returns true for a link or a decimal number, which no place has as its name. */
export function isCoordinateText(text: string): boolean {
  return /https?:|geo:|^[\s(+−–-]*\d+([.,]\d{3}|°)/i.test(text);
}

export function formatCoordinates({lat, lng}: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
