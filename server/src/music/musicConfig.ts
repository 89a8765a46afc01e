// PLACEHOLDER
import {z} from 'zod';

export const musicConfigSchema = z.object({MUSIC_API_URL: z.url().optional()});

export function isMusicConfigured(
  config: z.infer<typeof musicConfigSchema>,
): boolean {
  return config.MUSIC_API_URL !== undefined;
}
