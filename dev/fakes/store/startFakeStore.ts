import Fastify from 'fastify';
import {PREMIUM_PRODUCT_IDS} from '@stublight/domain/billing/billingSchemas';
import {sendApiRequest} from '../../../src/http/sendApiRequest';
import type {FakeService} from '../FakeService';
import {
  buildStoreTransaction,
  STORE_APP,
  type StoreTransaction,
} from './buildStoreTransaction';
import {createStoreSigner, type StoreSigner} from './createStoreSigner';
import {renderStorePage, type StoreCustomer} from './renderStorePage';

const PRODUCTS = [
  {id: PREMIUM_PRODUCT_IDS.yearly, displayPrice: '£19.99', price: 19.99},
  {id: PREMIUM_PRODUCT_IDS.monthly, displayPrice: '£2.99', price: 2.99},
];
const FAILURE = {code: 'store_failed', message: 'outcome is set to failed'};

interface CustomerRoute<Body = unknown> {
  Params: {accountId: string};
  Body: Body;
}

interface CustomerSettings {
  outcome?: StoreCustomer['outcome'];
  /** True subscribes and false refunds, each with a notification to the API. */
  isPremium?: boolean;
}

/** Starts a store with one customer for each account, and a page that sets their state. */
export async function startFakeStore(
  port: number,
  apiUrl: string,
): Promise<FakeService & {signer: StoreSigner}> {
  const signer = await createStoreSigner();
  const customers = new Map<string, StoreCustomer>();

  function findOrCreateCustomer(accountId: string): StoreCustomer {
    const customer = customers.get(accountId) ?? {
      accountId,
      outcome: 'purchased',
    };
    customers.set(accountId, customer);
    return customer;
  }

  async function sendNotification(
    notificationType: string,
    transaction: StoreTransaction,
  ): Promise<void> {
    const signedTransactionInfo = await signer.signPayload(transaction);
    const signedPayload = await signer.signPayload({
      notificationType,
      data: {...STORE_APP, signedTransactionInfo},
    });
    await sendApiRequest(
      {apiUrl, token: null},
      {method: 'POST', path: '/billing/notifications', body: {signedPayload}},
    );
  }

  async function updateCustomer(
    customer: StoreCustomer,
    {outcome = customer.outcome, isPremium}: CustomerSettings,
  ): Promise<void> {
    const {transaction} = customer;
    customer.outcome = outcome;
    if (isPremium === true && !transaction) {
      customer.transaction = buildStoreTransaction(customer.accountId);
      await sendNotification('SUBSCRIBED', customer.transaction);
    }
    if (isPremium === false && transaction) {
      customer.transaction = undefined;
      await sendNotification('REFUND', {
        ...transaction,
        revocationDate: Date.now(),
      });
    }
  }

  const server = Fastify({forceCloseConnections: true});
  server.get('/', (_, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderStorePage([...customers.values()])),
  );
  server.put<CustomerRoute<CustomerSettings>>(
    '/customers/:accountId',
    ({params, body}) =>
      updateCustomer(findOrCreateCustomer(params.accountId), body),
  );
  server.get('/products', () => PRODUCTS);
  server.post<CustomerRoute<{productId: string}>>(
    '/customers/:accountId/purchases',
    async ({params, body}, reply) => {
      const customer = findOrCreateCustomer(params.accountId);
      const status = customer.outcome;
      if (status === 'failed') return reply.status(503).send(FAILURE);
      if (status !== 'purchased') return {status};
      customer.transaction = buildStoreTransaction(
        params.accountId,
        body.productId,
      );
      return {
        status,
        signedTransaction: await signer.signPayload(customer.transaction),
      };
    },
  );
  server.get<CustomerRoute>(
    '/customers/:accountId/entitlements',
    async ({params}, reply) => {
      const {outcome, transaction} = findOrCreateCustomer(params.accountId);
      if (outcome === 'failed') return reply.status(503).send(FAILURE);
      return transaction ? [await signer.signPayload(transaction)] : [];
    },
  );

  return {
    url: await server.listen({host: '127.0.0.1', port}),
    environment: {APP_STORE_APP_ID: String(STORE_APP.appAppleId)},
    signer,
    close: () => server.close(),
  };
}
