import type { Store } from '@coach/domain/entitlement';
import type { Offer } from './billing.ts';

export interface StorePurchase {
  purchaseToken: string;
  /** Acknowledges delivery. Until then the store lists the purchase as unfinished, also after a restart. */
  finishTransaction: () => Promise<void>;
}

export type PurchaseRequestResult = StorePurchase | 'cancelled' | 'pending' | 'alreadyOwned';

/** The device's app store. Its methods reject when the store is unavailable. */
export interface StoreClient {
  store: Store;
  getOffers: () => Promise<Offer[]>;
  requestPurchase: (productId: string, accountToken: string) => Promise<PurchaseRequestResult>;
  /** The store account's current subscriptions. The store may ask the user to sign in. */
  restorePurchases: () => Promise<StorePurchase[] | 'cancelled'>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Calls `listener` for each completed purchase, including renewals and approved pending purchases. */
  addPurchaseListener: (listener: (purchase: StorePurchase) => void) => () => void;
  openSubscriptionManagement: (productId: string | null) => Promise<void>;
}
