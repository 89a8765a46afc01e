import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'es-toolkit';
import Fastify, {type FastifyReply, type FastifyRequest} from 'fastify';
import {
  exportJWK,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type JWTPayload,
} from 'jose';
import type {PlatformCredential} from '@stublight/domain/account/authSchemas';
import {hashToken} from '../../../server/src/secrets';
import type {FakeService} from '../FakeService';
import type {CredentialRequest} from './requestFakeCredential';

const KEY_ID = 'FAKEKEY123';
const TEAM_ID = 'FAKETEAM12';
const STANDARD_CLAIMS = {
  apple: {iss: 'https://appleid.apple.com', aud: 'app.stublight'},
  google: {iss: 'https://accounts.google.com', aud: 'fake-google-client'},
};

interface FormRoute {
  Body: Record<'client_id' | 'client_secret' | 'code' | 'token', string>;
}

interface NotificationRoute {
  Body: {type: string; email: string; claims?: JWTPayload};
}

/** Starts an issuer of Apple and Google identity tokens, with Apple's token and revocation routes. */
export async function startFakeIdentityService(
  port: number,
): Promise<FakeService> {
  const getSigningKeys = once(() => generateKeyPair('RS256'));
  const clientKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const grantsByCode = new Map<
    string,
    {email: string; identityToken: string}
  >();
  const emailsByRefreshToken = new Map<string, string>();

  async function signClaims(claims: JWTPayload): Promise<string> {
    const nowSeconds = Math.floor(Date.now() / 1000);
    return new SignJWT({iat: nowSeconds, exp: nowSeconds + 600, ...claims})
      .setProtectedHeader({alg: 'RS256', kid: KEY_ID})
      .sign((await getSigningKeys()).privateKey);
  }

  async function issueCredential({
    provider,
    email,
    claims,
  }: CredentialRequest): Promise<PlatformCredential> {
    const nonce = randomUUID();
    const providerClaims =
      provider === 'apple'
        ? {nonce: hashToken(nonce)}
        : {hd: email.split('@')[1]};
    const identityToken = await signClaims({
      ...STANDARD_CLAIMS[provider],
      ...providerClaims,
      sub: hashToken(`${provider}:${email}`),
      email,
      email_verified: true,
      ...claims,
    });
    if (provider === 'google') return {provider, identityToken};

    const authorizationCode = randomUUID();
    grantsByCode.set(authorizationCode, {email, identityToken});
    return {provider, identityToken, nonce, authorizationCode};
  }

  async function requireClientSecret(
    {body}: FastifyRequest<FormRoute>,
    reply: FastifyReply,
  ): Promise<void> {
    await jwtVerify(body.client_secret, clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: body.client_id,
      audience: STANDARD_CLAIMS.apple.iss,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => reply.status(400).send({error: 'invalid_client'}));
  }

  const server = Fastify({forceCloseConnections: true});
  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    (_, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  server.get('/auth/keys', async () => {
    const {publicKey} = await getSigningKeys();
    return {keys: [{...(await exportJWK(publicKey)), kid: KEY_ID}]};
  });
  server.post<FormRoute>(
    '/auth/token',
    {preHandler: requireClientSecret},
    async ({body}, reply) => {
      const grant = grantsByCode.get(body.code);
      if (!grant) return reply.status(400).send({error: 'invalid_grant'});
      grantsByCode.delete(body.code);
      const refreshToken = randomUUID();
      emailsByRefreshToken.set(refreshToken, grant.email);
      return {refresh_token: refreshToken, id_token: grant.identityToken};
    },
  );
  server.post<FormRoute>(
    '/auth/revoke',
    {preHandler: requireClientSecret},
    async ({body}) => {
      emailsByRefreshToken.delete(body.token);
    },
  );

  // These two stand for the system's sign-in sheet and its list of authorised apps.
  server.post<{Body: CredentialRequest}>('/credentials', ({body}) =>
    issueCredential(body),
  );
  server.get('/authorized-emails', () => [...emailsByRefreshToken.values()]);
  // Returns the body that Apple posts when the user of `email` changes their account.
  server.post<NotificationRoute>(
    '/notifications',
    async ({body: {type, email, claims}}) => ({
      payload: await signClaims({
        ...STANDARD_CLAIMS.apple,
        jti: randomUUID(),
        events: JSON.stringify({
          type,
          sub: hashToken(`apple:${email}`),
          event_time: Date.now(),
        }),
        ...claims,
      }),
    }),
  );

  const url = await server.listen({host: '127.0.0.1', port});
  return {
    url,
    environment: {
      APPLE_SIGN_IN_URL: url,
      APPLE_SIGN_IN_TEAM_ID: TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: KEY_ID,
      APPLE_SIGN_IN_PRIVATE_KEY: String(
        clientKeys.privateKey.export({type: 'pkcs8', format: 'pem'}),
      ),
      GOOGLE_CLIENT_IDS: STANDARD_CLAIMS.google.aud,
      GOOGLE_JWKS_URL: `${url}/auth/keys`,
    },
    close: () => server.close(),
  };
}
