import {z} from 'zod';

export const weatherConfigSchema = z.object({
  /** The origin of an Open-Meteo server, such as `https://customer-api.open-meteo.com`. Unset hides forecasts. */
  WEATHER_API_URL: z.url({protocol: /^https?$/}).optional(),
  /** The key of a paid Open-Meteo plan. A self-hosted server needs none. */
  WEATHER_API_KEY: z.string().optional(),
  /** The time limit of one forecast request. */
  WEATHER_TIMEOUT_MS: z.coerce.number().int().positive().default(8_000),
});

export type WeatherConfig = z.infer<typeof weatherConfigSchema>;

export function isWeatherConfigured(config: WeatherConfig): boolean {
  return config.WEATHER_API_URL !== undefined;
}
