import {millisecondsInDay} from 'date-fns/constants';
import {
  buildStoreTransaction,
  STORE_APP,
} from '../../../dev/fakes/store/buildStoreTransaction';
import {createStoreSigner} from '../../../dev/fakes/store/createStoreSigner';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const YESTERDAY = Date.now() - millisecondsInDay;
const TOMORROW = Date.now() + millisecondsInDay;

const api = setUpTestApi();

async function submitTransaction(user, transaction, signer = api.storeSigner) {
  const signedTransaction = await signer.signPayload(transaction);
  return (
    await user.sendRequest('POST', '/billing/transactions', {signedTransaction})
  ).json();
}

async function sendNotification(
  notificationType,
  {transaction, renewalInfo, signer = api.storeSigner},
) {
  const signedPayload = await signer.signPayload({
    notificationType,
    data: {
      ...STORE_APP,
      signedTransactionInfo:
        transaction && (await signer.signPayload(transaction)),
      signedRenewalInfo: renewalInfo && (await signer.signPayload(renewalInfo)),
    },
  });
  return api.server.inject({
    method: 'POST',
    url: '/billing/notifications',
    payload: {signedPayload},
  });
}

async function getSubscription(user) {
  return (await user.sendRequest('GET', '/billing/subscription')).json();
}

async function createSubscriber(transactionOverrides) {
  const user = await createTestUser(api);
  const transaction = {
    ...buildStoreTransaction(user.id),
    ...transactionOverrides,
  };
  await submitTransaction(user, {...transaction, signedDate: YESTERDAY});
  return {user, transaction};
}

test('grants premium until a verified transaction expires', async () => {
  const {user} = await createSubscriber({expiresDate: TOMORROW});

  expect(await getSubscription(user)).toEqual({
    status: 'active',
    plan: 'yearly',
    expiresAt: TOMORROW,
  });
});

test('accepts an account token in upper case', async () => {
  const user = await createTestUser(api);

  expect(
    (
      await submitTransaction(
        user,
        buildStoreTransaction(user.id.toUpperCase()),
      )
    ).premium,
  ).toBe(true);
});

test.each([
  ['another bundle', {bundleId: 'com.example.other'}],
  ['another product', {productId: 'app.stublight.tip'}],
  ['no expiry', {expiresDate: undefined}],
  ['the sandbox environment', {environment: 'Sandbox'}],
  ['the Xcode environment', {environment: 'Xcode'}],
])('grants nothing for a transaction with %s', async (_, overrides) => {
  const {user} = await createSubscriber(overrides);

  expect((await getSubscription(user)).status).toBe('never');
});

test('rejects a transaction signed under another root', async () => {
  const user = await createTestUser(api);

  const {code} = await submitTransaction(
    user,
    buildStoreTransaction(user.id),
    await createStoreSigner(),
  );

  expect(code).toBe('invalid_transaction');
  expect((await getSubscription(user)).status).toBe('never');
});

test('rejects a transaction whose payload was edited', async () => {
  const user = await createTestUser(api);
  const [header, , signature] = (
    await api.storeSigner.signPayload(STORE_APP)
  ).split('.');
  const payload = Buffer.from(
    JSON.stringify(buildStoreTransaction(user.id)),
  ).toString('base64url');

  const response = await user.sendRequest('POST', '/billing/transactions', {
    signedTransaction: `${header}.${payload}.${signature}`,
  });

  expect(response.json().code).toBe('invalid_transaction');
});

test("rejects another account's transaction", async () => {
  const {transaction} = await createSubscriber();
  const otherUser = await createTestUser(api);

  expect((await submitTransaction(otherUser, transaction)).code).toBe(
    'account_mismatch',
  );
  expect((await getSubscription(otherUser)).status).toBe('never');
});

test('grants no premium for an expired transaction', async () => {
  const {user} = await createSubscriber({expiresDate: YESTERDAY});

  expect((await getSubscription(user)).status).toBe('lapsed');
});

test('extends premium on a renewal', async () => {
  const {user} = await createSubscriber({expiresDate: YESTERDAY});

  await sendNotification('DID_RENEW', {
    transaction: buildStoreTransaction(user.id),
  });

  expect((await getSubscription(user)).status).toBe('active');
});

test('keeps premium during a billing grace period', async () => {
  const {user, transaction} = await createSubscriber({expiresDate: YESTERDAY});

  await sendNotification('DID_FAIL_TO_RENEW', {
    transaction,
    renewalInfo: {environment: 'Production', gracePeriodExpiresDate: TOMORROW},
  });

  expect((await getSubscription(user)).expiresAt).toBe(TOMORROW);
});

describe('after a refund', () => {
  async function createRefundedSubscriber() {
    const {user, transaction} = await createSubscriber();
    await sendNotification('REFUND', {
      transaction: {
        ...transaction,
        revocationDate: YESTERDAY + 1,
        signedDate: YESTERDAY + 1,
      },
    });
    return {user, transaction};
  }

  test('ends premium', async () => {
    const {user} = await createRefundedSubscriber();

    expect((await getSubscription(user)).status).toBe('lapsed');
  });

  test('ignores a replay of the purchase', async () => {
    const {user, transaction} = await createRefundedSubscriber();

    expect(
      (await submitTransaction(user, {...transaction, signedDate: YESTERDAY}))
        .premium,
    ).toBe(false);
  });

  test('restores premium when the refund is reversed', async () => {
    const {user, transaction} = await createRefundedSubscriber();

    await sendNotification('REFUND_REVERSED', {transaction});

    expect((await getSubscription(user)).status).toBe('active');
  });
});

test('keeps premium when an earlier period is refunded', async () => {
  const {user} = await createSubscriber();

  await sendNotification('REFUND', {
    transaction: {
      ...buildStoreTransaction(user.id),
      expiresDate: YESTERDAY,
      revocationDate: YESTERDAY,
    },
  });

  expect((await getSubscription(user)).status).toBe('active');
});

test('ends a transaction that is marked as upgraded', async () => {
  const {user, transaction} = await createSubscriber();

  await submitTransaction(user, {...transaction, isUpgraded: true});

  expect((await getSubscription(user)).status).toBe('lapsed');
});

test('rejects a notification signed under another root', async () => {
  const user = await createTestUser(api);

  const response = await sendNotification('SUBSCRIBED', {
    transaction: buildStoreTransaction(user.id),
    signer: await createStoreSigner(),
  });

  expect(response.statusCode).toBe(400);
  expect((await getSubscription(user)).status).toBe('never');
});

test('acknowledges a notification for a deleted account', async () => {
  const transaction = buildStoreTransaction(crypto.randomUUID());

  expect((await sendNotification('DID_RENEW', {transaction})).statusCode).toBe(
    204,
  );
});

test('acknowledges a notification without a transaction', async () => {
  expect((await sendNotification('TEST', {})).statusCode).toBe(204);
});

describe('with APP_STORE_ACCEPTS_SANDBOX', () => {
  const sandboxApi = setUpTestApi({APP_STORE_ACCEPTS_SANDBOX: 'true'});

  test.each(['Sandbox', 'Production'])(
    'accepts a %s transaction',
    async environment => {
      const user = await createTestUser(sandboxApi);
      const transaction = {...buildStoreTransaction(user.id), environment};

      expect(
        (await submitTransaction(user, transaction, sandboxApi.storeSigner))
          .premium,
      ).toBe(true);
    },
  );
});

describe('with PREMIUM_FOR_ALL_USERS and no store', () => {
  const freeApi = setUpTestApi({
    PREMIUM_FOR_ALL_USERS: 'true',
    APP_STORE_APP_ID: undefined,
  });

  test('gives a new account premium without an expiry', async () => {
    expect(await getSubscription(await createTestUser(freeApi))).toEqual({
      status: 'active',
      plan: null,
      expiresAt: null,
    });
  });
});
