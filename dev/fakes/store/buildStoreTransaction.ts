import {randomUUID} from 'node:crypto';
import {addMonths} from 'date-fns/addMonths';
import {PREMIUM_PRODUCT_IDS} from '@stublight/domain/billing/billingSchemas';

export const STORE_APP = {
  appAppleId: 1234567890,
  bundleId: 'app.stublight',
  environment: 'Production',
};

export interface StoreTransaction {
  transactionId: string;
  productId: string;
  appAccountToken: string;
  expiresDate: number;
  revocationDate?: number;
}

export function buildStoreTransaction(
  accountId: string,
  productId = PREMIUM_PRODUCT_IDS.yearly,
): StoreTransaction {
  const monthCount = productId === PREMIUM_PRODUCT_IDS.yearly ? 12 : 1;
  return {
    ...STORE_APP,
    transactionId: randomUUID(),
    productId,
    appAccountToken: accountId,
    expiresDate: addMonths(Date.now(), monthCount).getTime(),
  };
}
