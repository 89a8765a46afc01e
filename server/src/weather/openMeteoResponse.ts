import {secondsToMilliseconds} from 'date-fns';
import {findKey} from 'es-toolkit';
import {z} from 'zod';
import type {
  ForecastHour,
  WeatherCondition,
} from '@stublight/domain/weather/forecastSchemas';

const WMO_CODES = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65],
  freezingRain: [56, 57, 66, 67],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 97],
  hail: [96, 99],
};

const valuesSchema = z.array(z.number().nullable());

const variablesSchema = z.object({
  temperature_2m: valuesSchema,
  apparent_temperature: valuesSchema,
  wind_speed_10m: valuesSchema,
  weather_code: valuesSchema,
  precipitation_probability: valuesSchema,
  is_day: valuesSchema,
});

export const HOURLY_VARIABLES = variablesSchema.keyof().options;

export const openMeteoResponseSchema = z.object({
  hourly: variablesSchema.extend({time: z.array(z.int())}),
});

function toCondition(wmoCode: number | null): WeatherCondition {
  if (wmoCode === null) return 'unknown';
  return findKey(WMO_CODES, codes => codes.includes(wmoCode)) ?? 'unknown';
}

/**
 * Open-Meteo reports precipitation, and the weather code derived from it, for the
 * preceding hour. Each hour takes both from the next entry, and the last entry
 * supplies nothing else. An hour without a temperature is left out.
 */
export function toForecastHours({
  hourly,
}: z.infer<typeof openMeteoResponseSchema>): ForecastHour[] {
  return hourly.time.slice(0, -1).flatMap((epochSeconds, index) => {
    const temperatureCelsius = hourly.temperature_2m[index] ?? null;
    if (temperatureCelsius === null) return [];
    return {
      startAt: secondsToMilliseconds(epochSeconds),
      condition: toCondition(hourly.weather_code[index + 1] ?? null),
      isDaylight: hourly.is_day[index] === 1,
      temperatureCelsius,
      apparentTemperatureCelsius: hourly.apparent_temperature[index] ?? null,
      windSpeedKph: hourly.wind_speed_10m[index] ?? null,
      precipitationPercent: hourly.precipitation_probability[index + 1] ?? null,
    };
  });
}
