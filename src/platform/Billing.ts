export interface StoreProduct {
  id: string;
  /** The price of one period, formatted by the store in its own currency. */
  displayPrice: string;
  price: number;
}

export type PurchaseResult =
  | {status: 'purchased'; signedTransaction: string}
  /** `pending` awaits approval, by a parent or a bank. */
  | {status: 'pending' | 'cancelled'};

/**
 * The device's store. It yields signed transactions, and only the server turns
 * them into premium. A failure rejects with the code `store_failed`.
 */
export interface Billing {
  /** False on Android, where the other members must not be called. */
  isAvailable: boolean;
  products(): Promise<StoreProduct[]>;
  /** The store signs `accountId` into the transaction. */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Returns `entitlement()` after a refresh from the store, which can ask the user to sign in. */
  restore(): Promise<string[]>;
  /** Returns the signed transactions of the active subscriptions. */
  entitlement(): Promise<string[]>;
}
