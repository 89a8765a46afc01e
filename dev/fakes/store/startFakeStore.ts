import Fastify from 'fastify';
import {PREMIUM_PRODUCT_IDS} from '@stublight/domain/billing/billingSchemas';
import {sendApiRequest} from '../../../src/http/sendApiRequest';
import type {FakeService} from '../FakeService';
import {STORE_APP, type StoreTransaction} from './buildStoreTransaction';
import {createStoreSigner, type StoreSigner} from './createStoreSigner';
import {renderStorePage} from './renderStorePage';
import {
  completePurchase,
  findActiveTransaction,
  SUBSCRIPTION_EVENTS,
  type StoreCustomer,
  type StorePurchase,
} from './storeCustomer';

const PRODUCTS = [
  {id: PREMIUM_PRODUCT_IDS.yearly, displayPrice: '£19.99', price: 19.99},
  {id: PREMIUM_PRODUCT_IDS.monthly, displayPrice: '£2.99', price: 2.99},
];
const FAILURE = {code: 'store_failed', message: 'outcome is set to failed'};

interface CustomerRoute<Body = unknown> {
  Params: {appleAccountId: string};
  Body: Body;
}

interface CustomerSettings {
  outcome?: StoreCustomer['outcome'];
  /** True approves the pending purchase, or subscribes outside the app. False refunds. */
  isPremium?: boolean;
  event?: keyof typeof SUBSCRIPTION_EVENTS;
}

/** Starts a store that notifies the API of changes outside the app, and a page that makes them. */
export async function startFakeStore(
  port: number,
  apiUrl: string,
): Promise<FakeService & {signer: StoreSigner}> {
  const signer = await createStoreSigner();
  const customers = new Map<string, StoreCustomer>();

  function findOrCreateCustomer(appleAccountId: string): StoreCustomer {
    const customer = customers.get(appleAccountId) ?? {
      appleAccountId,
      outcome: 'purchased',
    };
    customers.set(appleAccountId, customer);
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
    {outcome = customer.outcome, isPremium, event}: CustomerSettings,
  ): Promise<void> {
    const active = findActiveTransaction(customer);
    const eventName = isPremium === false ? 'refund' : event;
    customer.outcome = outcome;
    if (isPremium && !active) {
      const purchase = customer.pendingPurchase ?? {
        productId: PREMIUM_PRODUCT_IDS.yearly,
      };
      await sendNotification(
        'SUBSCRIBED',
        completePurchase(customer, purchase),
      );
    }
    if (eventName && active) {
      const {notificationType, buildTransaction} =
        SUBSCRIPTION_EVENTS[eventName];
      customer.latestTransaction = buildTransaction(active);
      await sendNotification(notificationType, customer.latestTransaction);
    }
  }

  const server = Fastify({forceCloseConnections: true});
  server.get('/', (_, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderStorePage([...customers.values()])),
  );
  server.put<CustomerRoute<CustomerSettings>>(
    '/customers/:appleAccountId',
    ({params, body}) =>
      updateCustomer(findOrCreateCustomer(params.appleAccountId), body),
  );
  server.get('/products', () => PRODUCTS);
  server.post<CustomerRoute<StorePurchase>>(
    '/customers/:appleAccountId/purchases',
    async ({params, body}, reply) => {
      const customer = findOrCreateCustomer(params.appleAccountId);
      const status = customer.outcome;
      if (status === 'failed') return reply.status(503).send(FAILURE);
      if (status === 'pending') customer.pendingPurchase = body;
      if (status !== 'purchased') return {status};
      const transaction = completePurchase(customer, body);
      return {status, signedTransaction: await signer.signPayload(transaction)};
    },
  );
  server.get<CustomerRoute>(
    '/customers/:appleAccountId/entitlements',
    async ({params}, reply) => {
      const customer = findOrCreateCustomer(params.appleAccountId);
      if (customer.outcome === 'failed') return reply.status(503).send(FAILURE);
      const transaction = findActiveTransaction(customer);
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
