import {sendApiRequest} from '../../../src/http/sendApiRequest';
import type {Billing} from '../../../src/platform/Billing';
import type {SecureStorage} from '../../../src/platform/SecureStorage';
import {loadPersistedState} from '../../../src/store/persistence';

/** Buys from the fake store, whose customer is the account in `secureStorage`. */
export function createDevBilling(
  storeUrl: string,
  secureStorage: SecureStorage,
): Billing {
  const connection = {apiUrl: storeUrl, token: null};

  async function fetchEntitlements(): Promise<string[]> {
    const {session} = await loadPersistedState(secureStorage);
    if (!session?.account) return [];
    return sendApiRequest(connection, {
      path: `/customers/${session.account.id}/entitlements`,
    });
  }

  return {
    isAvailable: true,
    products: () => sendApiRequest(connection, {path: '/products'}),
    purchase: (productId, accountId) =>
      sendApiRequest(connection, {
        method: 'POST',
        path: `/customers/${accountId}/purchases`,
        body: {productId},
      }),
    restore: fetchEntitlements,
    entitlement: fetchEntitlements,
  };
}
