import {z} from 'zod';
import {MAX_MODEL_TIMEOUT_MS} from '@stublight/domain/assistant/assistantTimeouts';

const ASSISTANT_TASKS = ['descriptions', 'scans', 'questions', 'bios'] as const;

export const assistantConfigSchema = z
  .object({
    LANGUAGE_MODEL_URL: z.url({protocol: /^https?$/}).optional(),
    LANGUAGE_MODEL_NAME: z.string().default(''),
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

export type AssistantTask = (typeof ASSISTANT_TASKS)[number];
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

/** Reports bios, the only task that the built-in provider cannot do. */
export function isLanguageModelConfigured(config: AssistantConfig): boolean {
  return isModelTask(config, 'bios');
}
