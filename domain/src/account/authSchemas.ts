import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {createTextSchema} from '../text/storableText';
import {accountSchema} from './accountSchemas';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const emailCodeRequestSchema = z.object({email: emailSchema});

export const emailVerifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
  deviceName: createTextSchema(MAX_NAME_LENGTH).default(''),
});

export const sessionSchema = z.object({
  token: z.string(),
  account: accountSchema,
});

export type EmailCodeRequest = z.input<typeof emailCodeRequestSchema>;
export type EmailVerifyRequest = z.input<typeof emailVerifyRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
