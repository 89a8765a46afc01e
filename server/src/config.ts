import {pickBy} from 'es-toolkit';
import {z} from 'zod';
import {appLinkConfigSchema} from './appLinks/appLinkConfig';
import {assistantConfigSchema} from './assistant/assistantConfig';
import {signInConfigSchema} from './auth/signInConfig';
import {billingConfigSchema} from './billing/billingConfig';
import {musicConfigSchema} from './music/musicConfig';
import {createListSchema} from './variableSchemas';
import {weatherConfigSchema} from './weather/weatherConfig';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: 'Must be an IP address or a CIDR range',
  },
);

const coreConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .transform(url => url.replace(/\/$/, '')),
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
  SECRET_KEY: z.string().min(32),
  FILES_DIRECTORY: z.string(),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  // It has no default: behind an unlisted proxy, all users would share one address and its limits.
  TRUSTED_PROXIES: z
    .string({
      error: 'Must be set to the addresses of the proxies, or to "none"',
    })
    .transform(text => (text === 'none' ? undefined : text))
    .pipe(createListSchema(proxyAddressSchema)),
  IDLE_TIMEOUT_MS: z.coerce.number().int().positive().default(120_000),
  MAX_FILE_BYTES_PER_ACCOUNT: z.coerce
    .number()
    .int()
    .positive()
    .default(50 * 1024 ** 3),
  MAX_RECORDS_PER_ACCOUNT: z.coerce
    .number()
    .int()
    .positive()
    .default(1_000_000),
  REQUESTS_PER_IP_PER_MINUTE: z.coerce.number().int().positive().default(3000),
});

const configSchema = coreConfigSchema
  .and(signInConfigSchema)
  .and(billingConfigSchema)
  .and(appLinkConfigSchema)
  .and(assistantConfigSchema)
  .and(musicConfigSchema)
  .and(weatherConfigSchema);

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. The error names each bad variable, never its value. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const result = configSchema.safeParse(pickBy(environment, Boolean), {
    error: issue => (issue.input === undefined ? 'Must be set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    issue => `${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid environment variables:\n${problems.join('\n')}`);
}
