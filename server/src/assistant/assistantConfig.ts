// PLACEHOLDER
import {z} from 'zod';

export const assistantConfigSchema = z.object({
  LANGUAGE_MODEL_URL: z.url().optional(),
});

export function isLanguageModelConfigured(
  config: z.infer<typeof assistantConfigSchema>,
): boolean {
  return config.LANGUAGE_MODEL_URL !== undefined;
}
