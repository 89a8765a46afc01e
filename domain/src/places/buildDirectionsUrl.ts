import {compact} from 'es-toolkit';
import type {VenueSummary} from '../concerts/resolvedConcert';

// Each URL opens its maps app, or the browser on a phone without that app.
const DIRECTIONS_URL_PREFIXES = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** Names the venue unless its location is exact, since city-level coordinates would route to the city centre. */
export function buildDirectionsUrl(
  {name, city, region, country, lat, lng, locationPrecision}: VenueSummary,
  provider: keyof typeof DIRECTIONS_URL_PREFIXES,
): string {
  const destination =
    locationPrecision === 'exact'
      ? `${lat},${lng}`
      : compact([name, city, region, country]).join(', ');
  return DIRECTIONS_URL_PREFIXES[provider] + encodeURIComponent(destination);
}
