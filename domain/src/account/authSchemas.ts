import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {createTextSchema} from '../text/storableText';
import {accountSchema} from './accountSchemas';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 8_000;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

const deviceNameSchema = createTextSchema(MAX_NAME_LENGTH).default('');
const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const emailCodeRequestSchema = z.object({email: emailSchema});

export const emailVerifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
  deviceName: deviceNameSchema,
});

export const platformCredentialSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apple'),
    identityToken: tokenSchema,
    /** The token holds the SHA-256 digest of this value. */
    nonce: tokenSchema,
    authorizationCode: tokenSchema,
  }),
  // Google's sign-in library sends no nonce.
  z.object({provider: z.literal('google'), identityToken: tokenSchema}),
]);

export const platformSignInRequestSchema = platformCredentialSchema.and(
  z.object({deviceName: deviceNameSchema}),
);

export const sessionSchema = z.object({
  token: z.string(),
  account: accountSchema,
});

export type EmailCodeRequest = z.input<typeof emailCodeRequestSchema>;
export type EmailVerifyRequest = z.input<typeof emailVerifyRequestSchema>;
export type PlatformCredential = z.infer<typeof platformCredentialSchema>;
export type PlatformSignInRequest = z.input<typeof platformSignInRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
