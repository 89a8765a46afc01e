import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  accountDeletionSchema,
  accountSchema,
} from '@stublight/domain/account/accountSchemas';
import {revokeAppleToken} from '../auth/appleTokens';
import {selectEncryptedAppleTokens} from '../auth/platformIdentities';
import {decryptToken} from '../secrets';
import {getAccount} from '../users/accounts';
import {deleteAccount} from './deleteAccount';

export const accountRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;

  server.get(
    '/account',
    {
      schema: {
        summary: 'Get the signed-in account',
        response: {200: accountSchema},
      },
    },
    request => getAccount(pool, config, request.session.userId),
  );

  server.delete(
    '/account',
    {
      schema: {
        summary: 'Erase the account with its records, files, shares and tokens',
        response: {200: accountDeletionSchema},
      },
    },
    async request => {
      const {userId} = request.session;
      const encryptedTokens = await selectEncryptedAppleTokens(pool, userId);
      await deleteAccount(pool, config, userId);
      try {
        for (const encryptedToken of encryptedTokens) {
          await revokeAppleToken(
            config,
            await decryptToken(encryptedToken, config.SECRET_KEY),
          );
        }
        return {hasUnrevokedAppleToken: false};
      } catch (error) {
        request.log.warn({err: error}, 'Revoking an Apple token failed');
        return {hasUnrevokedAppleToken: true};
      }
    },
  );
};
