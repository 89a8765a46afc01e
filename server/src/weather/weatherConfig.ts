// PLACEHOLDER
import {z} from 'zod';

export const weatherConfigSchema = z.object({
  WEATHER_API_URL: z.url().optional(),
});

export function isWeatherConfigured(
  config: z.infer<typeof weatherConfigSchema>,
): boolean {
  return config.WEATHER_API_URL !== undefined;
}
