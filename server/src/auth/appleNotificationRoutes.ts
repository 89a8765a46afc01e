import {fromUnixTime} from 'date-fns/fromUnixTime';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {HttpError} from '../http/HttpError';
import {APPLE_ISSUER, createAppleKeySet, verifyClaims} from './identityTokens';
import {expireAppleSessions} from './sessions';
import {isAppleSignInConfigured} from './signInConfig';

/** Apple has used both spellings for a deleted Apple Account. */
const REVOCATION_TYPES = [
  'consent-revoked',
  'account-delete',
  'account-deleted',
];

interface AppleEvent {
  type: string;
  sub: string;
}

interface NotificationClaims {
  iat: number;
  /** Apple documents an object, and sends its JSON text. */
  events: AppleEvent | string;
}

export const appleNotificationRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;
  const keySet = createAppleKeySet(config);

  server.post(
    '/auth/apple/notifications',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Receive a Sign in with Apple server-to-server notification',
        body: z.object({payload: z.string()}),
      },
    },
    async ({body}, reply) => {
      if (!isAppleSignInConfigured(config))
        throw new HttpError(
          501,
          'not_configured',
          'APPLE_SIGN_IN_PRIVATE_KEY is not set',
        );
      const {iat, events} = await verifyClaims<NotificationClaims>(
        body.payload,
        keySet,
        {
          issuer: APPLE_ISSUER,
          audience: config.APPLE_BUNDLE_ID,
          requiredClaims: ['iat', 'events'],
        },
      );
      const event: AppleEvent =
        typeof events === 'string' ? JSON.parse(events) : events;
      // A late or repeated notification must spare a newer sign-in. `iat` is rounded down.
      if (REVOCATION_TYPES.includes(event.type))
        await expireAppleSessions(pool, event.sub, fromUnixTime(iat + 1));
      return reply.status(200).send();
    },
  );
};
