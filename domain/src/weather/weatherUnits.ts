type Units = 'metric' | 'imperial';

const KILOMETERS_PER_MILE = 1.609344;

/** Returns whole degrees Celsius or Fahrenheit. */
export function convertTemperature(celsius: number, units: Units): number {
  const degrees = Math.round(units === 'metric' ? celsius : celsius * 1.8 + 32);
  // `Math.round(-0.2)` is -0, which a number format prints with its sign.
  return degrees === 0 ? 0 : degrees;
}

/** Returns whole kilometres or miles, which also converts a speed per hour. */
export function convertDistance(kilometers: number, units: Units): number {
  return Math.round(
    units === 'metric' ? kilometers : kilometers / KILOMETERS_PER_MILE,
  );
}
