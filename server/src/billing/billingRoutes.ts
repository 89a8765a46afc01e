import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {accountSchema} from '@stublight/domain/account/accountSchemas';
import {
  storeNotificationSchema,
  subscriptionSchema,
  transactionRequestSchema,
} from '@stublight/domain/billing/billingSchemas';
import {HttpError} from '../http/HttpError';
import {getAccount} from '../users/accounts';
import {createAppStoreVerifier} from './createAppStoreVerifier';
import {applyStoreTransaction, getSubscription} from './subscriptions';

export interface BillingOptions {
  /** The only root that signed transactions may chain to. An entry point sets it; no variable can. */
  appStoreRootCertificate: Buffer;
}

export const billingRoutes: FastifyPluginAsyncZod<BillingOptions> = async (
  server,
  {appStoreRootCertificate},
) => {
  const {config, pool} = server;
  const verifier = createAppStoreVerifier(config, appStoreRootCertificate);

  server.get(
    '/billing/subscription',
    {
      schema: {
        summary: 'Get the premium status, plan and expiry',
        response: {200: subscriptionSchema},
      },
    },
    request => getSubscription(pool, config, request.session.userId),
  );

  server.post(
    '/billing/transactions',
    {
      schema: {
        summary: 'Apply a signed App Store transaction to the account',
        body: transactionRequestSchema,
        response: {200: accountSchema},
      },
    },
    async ({body, session: {userId}}) => {
      const transaction = await verifier.verifyTransaction(
        body.signedTransaction,
      );
      if (transaction === undefined) {
        throw new HttpError(
          400,
          'invalid_transaction',
          'signedTransaction lacks a premium productId or an expiresDate',
        );
      }
      const ownerId = await applyStoreTransaction(pool, transaction, userId);
      if (ownerId !== userId) {
        throw new HttpError(
          403,
          'account_mismatch',
          `signedTransaction does not belong to account id ${userId}`,
        );
      }
      return getAccount(pool, config, userId);
    },
  );

  server.post(
    '/billing/notifications',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Receive an App Store Server Notification, version 2',
        body: storeNotificationSchema,
      },
    },
    async ({body}, reply) => {
      const transaction = await verifier.verifyNotification(body.signedPayload);
      if (transaction) await applyStoreTransaction(pool, transaction, null);
      return reply.status(204).send();
    },
  );
};
