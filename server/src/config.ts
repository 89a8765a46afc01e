import {z} from 'zod';
import {assistantConfigSchema} from './assistant/assistantConfig';
import {musicConfigSchema} from './music/musicConfig';
import {weatherConfigSchema} from './weather/weatherConfig';

const coreConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .transform(url => url.replace(/\/$/, '')),
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  SECRET_KEY: z.string().min(32),
  FILES_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().min(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  SIGN_IN_REQUESTS_PER_IP_PER_HOUR: z.coerce
    .number()
    .int()
    .positive()
    .default(60),
  PREMIUM_FOR_ALL_USERS: z.stringbool().default(false),
});

const configSchema = coreConfigSchema
  .and(assistantConfigSchema)
  .and(musicConfigSchema)
  .and(weatherConfigSchema);

export type Config = z.infer<typeof configSchema>;

export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    issue => `${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid environment variables:\n${problems.join('\n')}`);
}
