import {sendApiRequest} from '../../../src/http/sendApiRequest';
import type {Billing} from '../../../src/platform/Billing';

/** Buys from the fake store as the device's Apple Account. */
export function createDevBilling(
  storeUrl: string,
  appleAccountId: string,
): Billing {
  const connection = {apiUrl: storeUrl, token: null};
  const customerPath = `/customers/${appleAccountId}`;

  function fetchEntitlements(): Promise<string[]> {
    return sendApiRequest(connection, {path: `${customerPath}/entitlements`});
  }

  return {
    isAvailable: true,
    products: () => sendApiRequest(connection, {path: '/products'}),
    purchase: (productId, appAccountToken) =>
      sendApiRequest(connection, {
        method: 'POST',
        path: `${customerPath}/purchases`,
        body: {productId, appAccountToken},
      }),
    restore: fetchEntitlements,
    entitlement: fetchEntitlements,
  };
}
