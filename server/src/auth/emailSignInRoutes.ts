import {secondsInHour} from 'date-fns/constants';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  emailCodeRequestSchema,
  emailVerifyRequestSchema,
  sessionSchema,
} from '@stublight/domain/account/authSchemas';
import {enforceRateLimit, refundRateLimits} from '../http/enforceRateLimit';
import {HttpError} from '../http/HttpError';
import {hashWithKey} from '../secrets';
import {findOrCreateUserId, getAccount} from '../users/accounts';
import {buildSignInEmail} from './buildSignInEmail';
import {createMailTransport} from './createMailTransport';
import {getSignInIpKey, limitSignInRequests} from './limitSignInRequests';
import {createSession} from './sessions';
import {
  generateSignInCode,
  redeemSignInCode,
  storeSignInCode,
} from './signInCodes';

const CODES_PER_ADDRESS_PER_HOUR = 5;

export const emailSignInRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;
  const mailTransport = createMailTransport(config.SMTP_URL);

  server.addHook('onRequest', limitSignInRequests);

  server.post(
    '/auth/email/code',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Email a one-time sign-in code',
        body: emailCodeRequestSchema,
      },
    },
    async (request, reply) => {
      const {email} = request.body;
      const addressKey = `sign-in-address:${hashWithKey(email, config.SECRET_KEY)}`;
      await enforceRateLimit(pool, {
        key: addressKey,
        maxRequestCount: CODES_PER_ADDRESS_PER_HOUR,
        windowSeconds: secondsInHour,
      });
      const code = generateSignInCode();
      await mailTransport
        .sendMail({
          from: config.MAIL_FROM,
          to: email,
          ...buildSignInEmail(code),
        })
        .catch(async (error: NodeJS.ErrnoException) => {
          await refundRateLimits(pool, [addressKey, getSignInIpKey(request)]);
          throw new HttpError(
            502,
            'email_not_sent',
            `SMTP delivery failed with code ${error.code}`,
          );
        });
      // Only a sent code replaces the previous one and resets its attempts.
      await storeSignInCode(pool, config.SECRET_KEY, email, code);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/email/verify',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Exchange an emailed code for a session',
        body: emailVerifyRequestSchema,
        response: {200: sessionSchema},
      },
    },
    async request => {
      const {email, code, deviceName} = request.body;
      const result = await redeemSignInCode(
        pool,
        config.SECRET_KEY,
        email,
        code,
      );
      if (result === 'incorrect')
        throw new HttpError(
          400,
          'incorrect_code',
          'code does not match the code sent to email',
        );
      if (result === 'expired')
        throw new HttpError(
          400,
          'expired_code',
          'email has no unused, unexpired code with attempts left',
        );
      const userId = await findOrCreateUserId(pool, email);
      return {
        token: await createSession(pool, userId, deviceName),
        account: await getAccount(pool, config, userId),
      };
    },
  );
};
