import {PREMIUM_PRODUCT_IDS} from '@stublight/domain/billing/billingSchemas';
import {createDevBilling} from '../../../dev/fakes/store/createDevBilling';
import {
  createTestUser,
  createUniqueEmail,
  setUpTestApi,
} from '../../../test/server/testApi';

const api = setUpTestApi();
let appleAccountId;
let billing;
let user;
let otherUser;

beforeEach(async () => {
  appleAccountId = createUniqueEmail();
  billing = createDevBilling(api.fakeUrls.store, appleAccountId);
  user = await createTestUser(api);
  otherUser = await createTestUser(api);
});

function updateCustomer(settings) {
  return fetch(`${api.fakeUrls.store}/customers/${appleAccountId}`, {
    method: 'PUT',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(settings),
  });
}

async function submitTransaction({sendRequest}, signedTransaction) {
  return (
    await sendRequest('POST', '/billing/transactions', {signedTransaction})
  ).json();
}

async function restorePurchase(submitter) {
  const [signedTransaction] = await billing.restore();
  return submitTransaction(submitter, signedTransaction);
}

/** Returns the signed transaction. */
async function purchaseMonthlyPlan(buyer) {
  const {signedTransaction} = await billing.purchase(
    PREMIUM_PRODUCT_IDS.monthly,
    buyer.id,
  );
  await submitTransaction(buyer, signedTransaction);
  return signedTransaction;
}

async function getSubscription({sendRequest}) {
  return (await sendRequest('GET', '/billing/subscription')).json();
}

describe('a subscription without an account token', () => {
  beforeEach(async () => {
    await updateCustomer({isPremium: true});
  });

  test('goes to the first account that submits it', async () => {
    expect((await restorePurchase(user)).premium).toBe(true);
    expect((await restorePurchase(otherUser)).code).toBe('account_mismatch');
  });

  test('goes to one of two accounts that submit it at once', async () => {
    const results = await Promise.all([user, otherUser].map(restorePurchase));

    expect(results.filter(result => result.premium)).toHaveLength(1);
  });

  test('renews for its holder', async () => {
    await restorePurchase(user);
    const {expiresAt} = await getSubscription(user);

    await updateCustomer({event: 'renew'});

    expect((await getSubscription(user)).expiresAt).toBeGreaterThan(expiresAt);
  });

  test('grants nothing if it was refunded while unowned', async () => {
    const [signedTransaction] = await billing.entitlement();
    await updateCustomer({event: 'refund'});

    expect((await submitTransaction(user, signedTransaction)).premium).toBe(
      false,
    );
  });
});

describe('a subscription bought in the app', () => {
  let signedTransaction;

  beforeEach(async () => {
    signedTransaction = await purchaseMonthlyPlan(user);
  });

  test('lapses', async () => {
    await updateCustomer({event: 'lapse'});

    expect((await getSubscription(user)).status).toBe('lapsed');
  });

  test('resumes after a resubscription outside the app', async () => {
    await updateCustomer({event: 'lapse'});

    await updateCustomer({isPremium: true});

    expect((await getSubscription(user)).status).toBe('active');
  });

  test('changes plan on an upgrade', async () => {
    await updateCustomer({event: 'upgrade'});

    expect((await getSubscription(user)).plan).toBe('yearly');
  });

  test('does not fall back to the old plan when an upgrade is refunded', async () => {
    await updateCustomer({event: 'upgrade'});
    await updateCustomer({event: 'refund'});

    expect((await submitTransaction(user, signedTransaction)).premium).toBe(
      false,
    );
  });

  test('is restored to a recreated account', async () => {
    await user.sendRequest('DELETE', '/account');
    const recreatedUser = await createTestUser(api, {email: user.email});

    expect((await restorePurchase(recreatedUser)).premium).toBe(true);
  });

  test('stays refunded after its account is deleted', async () => {
    await updateCustomer({event: 'refund'});
    await user.sendRequest('DELETE', '/account');

    expect(
      (await submitTransaction(otherUser, signedTransaction)).premium,
    ).toBe(false);
  });

  test('moves to another account that resubscribes', async () => {
    await updateCustomer({event: 'lapse'});

    await purchaseMonthlyPlan(otherUser);

    expect((await getSubscription(otherUser)).status).toBe('active');
    expect((await getSubscription(user)).status).toBe('lapsed');
  });

  test('does not move back on a replay of the first purchase', async () => {
    await updateCustomer({event: 'lapse'});
    await purchaseMonthlyPlan(otherUser);
    await updateCustomer({event: 'lapse'});
    await updateCustomer({isPremium: true});

    await submitTransaction(user, signedTransaction);

    expect((await getSubscription(otherUser)).status).toBe('active');
  });
});
