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
  originalTransactionId: string;
  productId: string;
  appAccountToken?: string;
  purchaseDate: number;
  expiresDate: number;
  revocationDate?: number;
}

/** A renewal, an upgrade and a resubscription all continue the subscription of `previous`. */
export function buildStoreTransaction(
  appAccountToken: string | undefined,
  productId = PREMIUM_PRODUCT_IDS.yearly,
  previous?: StoreTransaction,
): StoreTransaction {
  const transactionId = randomUUID();
  const monthCount = productId === PREMIUM_PRODUCT_IDS.yearly ? 12 : 1;
  return {
    ...STORE_APP,
    transactionId,
    originalTransactionId: previous?.originalTransactionId ?? transactionId,
    productId,
    appAccountToken,
    purchaseDate: Date.now(),
    expiresDate: addMonths(Date.now(), monthCount).getTime(),
  };
}
