import {millisecondsInHour} from 'date-fns/constants';
import {z} from 'zod';

export const MAX_FORECAST_HOUR_COUNT = 36;

const epochMsSchema = z.coerce.number().int().min(0).max(Date.UTC(3000, 0));

export const forecastRequestSchema = z
  .object({
    lat: z.coerce.number().min(-90).max(90),
    lng: z.coerce.number().min(-180).max(180),
    startAt: epochMsSchema,
    endAt: epochMsSchema,
  })
  .refine(
    ({startAt, endAt}) =>
      endAt >= startAt &&
      endAt - startAt <= MAX_FORECAST_HOUR_COUNT * millisecondsInHour,
    {
      path: ['endAt'],
      error: `Must be 0 to ${MAX_FORECAST_HOUR_COUNT} hours after startAt`,
    },
  );

const weatherConditionSchema = z.enum([
  'clear',
  'partlyCloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'freezingRain',
  'showers',
  'snow',
  'thunderstorm',
  'hail',
  'unknown',
]);

/** Precipitation describes the hour that begins at `startAt`. */
export const forecastHourSchema = z.object({
  startAt: z.int(),
  condition: weatherConditionSchema,
  isDaylight: z.boolean(),
  temperatureCelsius: z.number(),
  apparentTemperatureCelsius: z.number().nullable(),
  windSpeedKph: z.number().nullable(),
  precipitationPercent: z.number().nullable(),
});

export type ForecastRequest = z.infer<typeof forecastRequestSchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
