import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  accountDeletionSchema,
  accountSchema,
  storageUsageSchema,
} from '@stublight/domain/account/accountSchemas';
import {sumStoredBytes} from '../files/storedFiles';
import {countStoredRecords} from '../sync/recordLimit';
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

  server.get(
    '/account/storage',
    {
      config: {concurrencyLimit: {maxRunningCount: 1, maxOpenCount: 4}},
      schema: {
        summary: 'Get what the account stores, and its limits',
        response: {200: storageUsageSchema},
      },
    },
    async ({session: {userId}}) => ({
      fileByteCount: await sumStoredBytes(pool, userId),
      maxFileByteCount: config.MAX_FILE_BYTES_PER_ACCOUNT,
      recordCount: await countStoredRecords(pool, userId),
      maxRecordCount: config.MAX_RECORDS_PER_ACCOUNT,
    }),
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
      const {appleRevocationError} = await deleteAccount(pool, config, userId);
      if (appleRevocationError)
        request.log.warn(
          {err: appleRevocationError},
          'Revoking an Apple token failed',
        );
      return {hasUnrevokedAppleToken: appleRevocationError !== null};
    },
  );
};
