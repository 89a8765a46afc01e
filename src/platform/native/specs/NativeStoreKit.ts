import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type StoreKitProduct = {
  id: string;
  displayPrice: string;
  price: number;
};

export type StoreKitPurchaseResult = {
  /** `purchased`, `pending` or `cancelled`. */
  status: string;
  /** The transaction's JWS, when `status` is `purchased`. */
  signedTransaction?: string;
};

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  purchaseProduct(
    productId: string,
    appAccountToken: string,
  ): Promise<StoreKitPurchaseResult>;
  /** Also resolves when the user dismisses the App Store's sign-in prompt. */
  syncTransactions(): Promise<void>;
  /** Returns the JWS of each transaction in `Transaction.currentEntitlements`. */
  getCurrentEntitlements(): Promise<string[]>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeStoreKit');
