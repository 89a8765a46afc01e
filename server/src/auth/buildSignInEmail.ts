import {SIGN_IN_CODE_TTL_MINUTES} from '@stublight/domain/account/authSchemas';
import {renderTemplate} from '../http/renderTemplate';

export function buildSignInEmail(code: string): {
  subject: string;
  text: string;
  html: string;
} {
  return {
    subject: `${code} is your Stublight code`,
    text: `Your Stublight code is ${code}. It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
    html: renderTemplate('signInEmail', {
      code,
      ttlMinutes: SIGN_IN_CODE_TTL_MINUTES,
    }),
  };
}
