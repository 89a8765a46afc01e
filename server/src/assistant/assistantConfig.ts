import {z} from 'zod';
import {
  ASSISTANT_TASKS,
  type AssistantTask,
  type ModelDisclosure,
} from '@stublight/domain/assistant/assistantOptions';
import {MAX_MODEL_TIMEOUT_MS} from '@stublight/domain/assistant/assistantTimeouts';

export const assistantConfigSchema = z
  .object({
    LANGUAGE_MODEL_URL: z.url({protocol: /^https?$/}).optional(),
    LANGUAGE_MODEL_NAME: z.string().default(''),
    LANGUAGE_MODEL_PROVIDER: z.string().min(1).optional(),
    LANGUAGE_MODEL_API_KEY: z.string().min(1).optional(),
    LANGUAGE_MODEL_TASKS: z
      .string()
      .transform(text => text.split(',').map(task => task.trim()))
      .pipe(z.array(z.enum(ASSISTANT_TASKS)))
      .default([...ASSISTANT_TASKS]),
    LANGUAGE_MODEL_TIMEOUT_MS: z.coerce
      .number()
      .int()
      .positive()
      .max(MAX_MODEL_TIMEOUT_MS)
      .default(30_000),
  })
  .refine(
    config =>
      config.LANGUAGE_MODEL_URL === undefined ||
      config.LANGUAGE_MODEL_NAME !== '',
    {
      path: ['LANGUAGE_MODEL_NAME'],
      error: 'Required when LANGUAGE_MODEL_URL is set',
    },
  );

export type AssistantConfig = z.infer<typeof assistantConfigSchema>;

export function isModelTask(
  config: AssistantConfig,
  task: AssistantTask,
): boolean {
  return (
    config.LANGUAGE_MODEL_URL !== undefined &&
    config.LANGUAGE_MODEL_TASKS.includes(task)
  );
}

export function getModelDisclosure(
  config: AssistantConfig,
): ModelDisclosure | undefined {
  if (config.LANGUAGE_MODEL_URL === undefined) return undefined;
  return {
    providerName:
      config.LANGUAGE_MODEL_PROVIDER ??
      new URL(config.LANGUAGE_MODEL_URL).hostname,
    tasks: ASSISTANT_TASKS.filter(task => isModelTask(config, task)),
  };
}
