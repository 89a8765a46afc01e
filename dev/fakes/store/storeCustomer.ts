import {PREMIUM_PRODUCT_IDS} from '@stublight/domain/billing/billingSchemas';
import {
  buildStoreTransaction,
  type StoreTransaction,
} from './buildStoreTransaction';

export const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
] as const;

export type StorePurchase = Pick<
  StoreTransaction,
  'productId' | 'appAccountToken'
>;

/** An Apple Account. It has one subscription, whichever Stublight account is signed in. */
export interface StoreCustomer {
  appleAccountId: string;
  /** How each purchase ends. `failed` also fails a restore. */
  outcome: (typeof PURCHASE_OUTCOMES)[number];
  pendingPurchase?: StorePurchase;
  latestTransaction?: StoreTransaction;
}

interface SubscriptionEvent {
  notificationType: string;
  buildTransaction(active: StoreTransaction): StoreTransaction;
}

/** What can happen to an active subscription outside the app. */
export const SUBSCRIPTION_EVENTS: Record<
  'renew' | 'upgrade' | 'lapse' | 'refund',
  SubscriptionEvent
> = {
  renew: {
    notificationType: 'DID_RENEW',
    buildTransaction(active) {
      const renewal = buildStoreTransaction(
        active.appAccountToken,
        active.productId,
        active,
      );
      const periodMs = renewal.expiresDate - renewal.purchaseDate;
      return {...renewal, expiresDate: active.expiresDate + periodMs};
    },
  },
  upgrade: {
    notificationType: 'DID_CHANGE_RENEWAL_PREF',
    buildTransaction: active =>
      buildStoreTransaction(
        active.appAccountToken,
        PREMIUM_PRODUCT_IDS.yearly,
        active,
      ),
  },
  lapse: {
    notificationType: 'EXPIRED',
    buildTransaction: active => ({...active, expiresDate: Date.now()}),
  },
  refund: {
    notificationType: 'REFUND',
    buildTransaction: active => ({...active, revocationDate: Date.now()}),
  },
};

export function findActiveTransaction({
  latestTransaction,
}: StoreCustomer): StoreTransaction | undefined {
  const isActive =
    latestTransaction &&
    !latestTransaction.revocationDate &&
    latestTransaction.expiresDate > Date.now();
  return isActive ? latestTransaction : undefined;
}

/** Buying the active product again charges nothing, and yields its transaction unchanged. */
export function completePurchase(
  customer: StoreCustomer,
  {productId, appAccountToken}: StorePurchase,
): StoreTransaction {
  const active = findActiveTransaction(customer);
  customer.pendingPurchase = undefined;
  customer.latestTransaction =
    active?.productId === productId
      ? active
      : buildStoreTransaction(
          appAccountToken,
          productId,
          customer.latestTransaction,
        );
  return customer.latestTransaction;
}
