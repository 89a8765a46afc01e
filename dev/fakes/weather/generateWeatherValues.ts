import {millisecondsInHour} from 'date-fns/constants';
import {round} from 'es-toolkit';

/** From clear sky to rain. */
const WMO_CODES_BY_HUMIDITY = [0, 2, 3, 80, 61];

/** Returns Open-Meteo's hourly variables: a daily temperature cycle under passing fronts. */
export function generateWeatherValues(
  latitude: number,
  longitude: number,
  epochMs: number,
): Record<string, number | undefined> {
  const epochHour = epochMs / millisecondsInHour;
  const solarHour = (epochHour + longitude / 15) % 24;
  const humidity = (Math.sin(epochHour / 2.5 + latitude) + 1) / 2;
  const temperature =
    30 -
    Math.abs(latitude) * 0.38 +
    4 * Math.cos(((solarHour - 15) * Math.PI) / 12);
  const windSpeed = 8 + 16 * humidity;
  return {
    temperature_2m: round(temperature, 1),
    apparent_temperature: round(temperature - windSpeed / 7, 1),
    wind_speed_10m: round(windSpeed, 1),
    weather_code:
      WMO_CODES_BY_HUMIDITY[
        Math.round(humidity * (WMO_CODES_BY_HUMIDITY.length - 1))
      ],
    precipitation_probability: Math.round(humidity ** 2 * 17) * 5,
    is_day: Number(solarHour >= 6 && solarHour < 18),
  };
}
