import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  platformSignInRequestSchema,
  sessionSchema,
  type PlatformCredential,
} from '@stublight/domain/account/authSchemas';
import type {Config} from '../config';
import {encryptToken} from '../secrets';
import {getAccount} from '../users/accounts';
import {exchangeAppleCode} from './appleTokens';
import {createIdentityVerifier} from './identityTokens';
import {limitSignInRequests} from './limitSignInRequests';
import {linkPlatformIdentity} from './platformIdentities';
import {createSession} from './sessions';

/** Only Apple has a token to revoke when the account is deleted. */
async function fetchEncryptedRefreshToken(
  config: Config,
  credential: PlatformCredential,
  subject: string,
): Promise<string | null> {
  if (credential.provider !== 'apple') return null;
  return encryptToken(
    await exchangeAppleCode(config, credential.authorizationCode, subject),
    config.SECRET_KEY,
  );
}

export const platformSignInRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;
  const verifyIdentity = createIdentityVerifier(config);

  server.post(
    '/auth/platform',
    {
      config: {isPublic: true},
      onRequest: limitSignInRequests,
      schema: {
        summary: 'Exchange an Apple or Google identity token for a session',
        body: platformSignInRequestSchema,
        response: {200: sessionSchema},
      },
    },
    async ({body}) => {
      const identity = await verifyIdentity(body);
      const userId = await linkPlatformIdentity(
        pool,
        identity,
        await fetchEncryptedRefreshToken(config, body, identity.subject),
      );
      const appleSubject =
        identity.provider === 'apple' ? identity.subject : undefined;
      return {
        token: await createSession(pool, userId, body.deviceName, appleSubject),
        account: await getAccount(pool, config, userId),
      };
    },
  );
};
