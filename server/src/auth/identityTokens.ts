import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
  type JWTVerifyOptions,
} from 'jose';
import type {PlatformCredential} from '@stublight/domain/account/authSchemas';
import type {Config} from '../config';
import {HttpError} from '../http/HttpError';
import {hashToken} from '../secrets';
import {
  isAppleSignInConfigured,
  isGoogleSignInConfigured,
} from './signInConfig';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface PlatformIdentity {
  provider: PlatformCredential['provider'];
  subject: string;
  /** Null unless the provider proves that the subject owns the address. */
  provenEmail: string | null;
}

interface IdentityClaims {
  sub: string;
  nonce?: string;
  email?: string;
  email_verified?: boolean | string;
  /** The domain of a Google Workspace account. */
  hd?: string;
}

/** Returns a cached key set that reports an outage as 502, not as a bad token. */
function createKeySet(url: URL): JWTVerifyGetKey {
  const getKey = createRemoteJWKSet(url);
  return (header, token) =>
    getKey(header, token).catch((error: unknown) => {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error;
      throw new HttpError(
        502,
        'provider_failed',
        "The provider's signing keys could not be fetched",
      );
    });
}

export function createAppleKeySet(config: Config): JWTVerifyGetKey {
  return createKeySet(new URL('/auth/keys', config.APPLE_SIGN_IN_URL));
}

export async function verifyClaims<Claims>(
  token: string,
  keySet: JWTVerifyGetKey,
  options: Pick<JWTVerifyOptions, 'issuer' | 'audience' | 'requiredClaims'>,
): Promise<Claims> {
  try {
    const {payload} = await jwtVerify<Claims>(token, keySet, {
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
      ...options,
    });
    return payload;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new HttpError(
      400,
      'invalid_credential',
      `The token is invalid: ${error.message}`,
    );
  }
}

function getVerifiedEmail(claims: IdentityClaims): string | null {
  const isVerified = String(claims.email_verified) === 'true';
  return isVerified && claims.email ? claims.email.toLowerCase() : null;
}

export function createIdentityVerifier(
  config: Config,
): (credential: PlatformCredential) => Promise<PlatformIdentity> {
  const appleKeySet = createAppleKeySet(config);
  const googleKeySet = createKeySet(new URL(config.GOOGLE_JWKS_URL));

  async function verifyAppleToken(
    identityToken: string,
    nonce: string,
  ): Promise<PlatformIdentity> {
    const claims = await verifyClaims<IdentityClaims>(
      identityToken,
      appleKeySet,
      {
        issuer: APPLE_ISSUER,
        audience: config.APPLE_BUNDLE_ID,
      },
    );
    if (claims.nonce !== hashToken(nonce)) {
      throw new HttpError(
        400,
        'invalid_credential',
        'The SHA-256 digest of nonce does not match identityToken',
      );
    }
    return {
      provider: 'apple',
      subject: claims.sub,
      provenEmail: getVerifiedEmail(claims),
    };
  }

  async function verifyGoogleToken(
    identityToken: string,
  ): Promise<PlatformIdentity> {
    const claims = await verifyClaims<IdentityClaims>(
      identityToken,
      googleKeySet,
      {
        issuer: GOOGLE_ISSUERS,
        audience: config.GOOGLE_CLIENT_IDS,
      },
    );
    const email = getVerifiedEmail(claims);
    // Any other address can have changed owner since Google verified it.
    const isHostedByGoogle =
      email?.endsWith('@gmail.com') || Boolean(claims.hd);
    return {
      provider: 'google',
      subject: claims.sub,
      provenEmail: isHostedByGoogle ? email : null,
    };
  }

  return async credential => {
    if (credential.provider === 'apple' && isAppleSignInConfigured(config))
      return verifyAppleToken(credential.identityToken, credential.nonce);
    if (credential.provider === 'google' && isGoogleSignInConfigured(config))
      return verifyGoogleToken(credential.identityToken);
    throw new HttpError(
      501,
      'not_configured',
      `provider ${credential.provider} is not configured`,
    );
  };
}
