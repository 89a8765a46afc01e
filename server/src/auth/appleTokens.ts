import {decodeJwt, importPKCS8, SignJWT} from 'jose';
import {z} from 'zod';
import type {Config} from '../config';
import {HttpError} from '../http/HttpError';
import {
  parseProviderResponse,
  sendProviderRequest,
  type ProviderResponse,
} from '../http/providerRequests';
import {APPLE_ISSUER} from './identityTokens';

const REQUEST_TIMEOUT_MS = 8_000;

const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

const invalidGrantSchema = z.object({error: z.literal('invalid_grant')});

async function signClientSecret(config: Config): Promise<string> {
  if (config.APPLE_SIGN_IN_PRIVATE_KEY === undefined)
    throw new Error('APPLE_SIGN_IN_PRIVATE_KEY is not set');
  return new SignJWT({
    iss: config.APPLE_SIGN_IN_TEAM_ID,
    sub: config.APPLE_BUNDLE_ID,
    aud: APPLE_ISSUER,
  })
    .setProtectedHeader({alg: 'ES256', kid: config.APPLE_SIGN_IN_KEY_ID})
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(config.APPLE_SIGN_IN_PRIVATE_KEY, 'ES256'));
}

async function postForm(
  config: Config,
  path: string,
  fields: Record<string, string>,
): Promise<ProviderResponse> {
  const url = new URL(path, config.APPLE_SIGN_IN_URL);
  return sendProviderRequest(url, REQUEST_TIMEOUT_MS, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: config.APPLE_BUNDLE_ID,
      client_secret: await signClientSecret(config),
      ...fields,
    }),
  });
}

/** Redeems a single-use authorization code of `subject`, and returns its refresh token. */
export async function exchangeAppleCode(
  config: Config,
  authorizationCode: string,
  subject: string,
): Promise<string> {
  const response = await postForm(config, '/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  if (invalidGrantSchema.safeParse(response.body).success) {
    throw new HttpError(
      400,
      'invalid_credential',
      'authorizationCode is unknown, used or expired',
    );
  }
  const tokens = parseProviderResponse(response, tokenResponseSchema);
  if (decodeJwt(tokens.id_token).sub !== subject) {
    throw new HttpError(
      400,
      'invalid_credential',
      'authorizationCode and identityToken have different subjects',
    );
  }
  return tokens.refresh_token;
}

export async function revokeAppleToken(
  config: Config,
  refreshToken: string,
): Promise<void> {
  const response = await postForm(config, '/auth/revoke', {
    token: refreshToken,
    token_type_hint: 'refresh_token',
  });
  parseProviderResponse(response, z.unknown());
}
