import {z} from 'zod';
import {applePrivateKeySchema, createListSchema} from '../variableSchemas';

const APPLE_KEY_VARIABLES = [
  'APPLE_SIGN_IN_TEAM_ID',
  'APPLE_SIGN_IN_KEY_ID',
  'APPLE_SIGN_IN_PRIVATE_KEY',
] as const;

export const signInConfigSchema = z
  .object({
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string(),
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: z.coerce
      .number()
      .int()
      .positive()
      .default(60),
    APPLE_BUNDLE_ID: z.string().default('app.stublight'),
    APPLE_SIGN_IN_URL: z.url().default('https://appleid.apple.com'),
    APPLE_SIGN_IN_TEAM_ID: z.string().optional(),
    APPLE_SIGN_IN_KEY_ID: z.string().optional(),
    APPLE_SIGN_IN_PRIVATE_KEY: applePrivateKeySchema.optional(),
    GOOGLE_CLIENT_IDS: createListSchema(z.string()),
    GOOGLE_JWKS_URL: z
      .url()
      .default('https://www.googleapis.com/oauth2/v3/certs'),
  })
  .superRefine((config, context) => {
    const unsetNames = APPLE_KEY_VARIABLES.filter(name => !config[name]);
    if (unsetNames.length === APPLE_KEY_VARIABLES.length) return;
    for (const name of unsetNames) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'Must be set with the other APPLE_SIGN_IN variables',
      });
    }
  });

type SignInConfig = z.infer<typeof signInConfigSchema>;

export function isAppleSignInConfigured(config: SignInConfig): boolean {
  return config.APPLE_SIGN_IN_PRIVATE_KEY !== undefined;
}

export function isGoogleSignInConfigured(config: SignInConfig): boolean {
  return config.GOOGLE_CLIENT_IDS.length > 0;
}
