import {PREMIUM_PRODUCT_IDS} from '@stublight/domain/billing/billingSchemas';
import type {Billing, PurchaseResult} from '../Billing';
import NativeStoreKit, {type Spec} from './specs/NativeStoreKit';

function getStoreKit(): Spec {
  if (!NativeStoreKit) throw new Error('NativeStoreKit exists only on iOS');
  return NativeStoreKit;
}

export function createNativeBilling(): Billing {
  return {
    isAvailable: Boolean(NativeStoreKit),
    products: () =>
      getStoreKit().getProducts(Object.values(PREMIUM_PRODUCT_IDS)),
    // Codegen cannot express the union that the module resolves with.
    purchase: (productId, accountId) =>
      getStoreKit().purchaseProduct(
        productId,
        accountId,
      ) as Promise<PurchaseResult>,
    async restore(): Promise<string[]> {
      await getStoreKit().syncTransactions();
      return getStoreKit().getCurrentEntitlements();
    },
    entitlement: () => getStoreKit().getCurrentEntitlements(),
  };
}
