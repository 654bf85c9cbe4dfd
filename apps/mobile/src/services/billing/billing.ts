import type { BillingPeriod, Entitlement, Store } from '@coach/domain/entitlement';

/** As they read in the middle of a sentence. */
export const STORE_NAMES: Record<Store, string> = { appStore: 'the App Store', googlePlay: 'Google Play' };

export const PERIOD_LABELS: Record<BillingPeriod, { name: string; unit: string }> = {
  annual: { name: 'Annual', unit: 'year' },
  monthly: { name: 'Monthly', unit: 'month' },
};

export interface Offer {
  productId: string;
  period: BillingPeriod;
  /** The recurring price as the store formats it, such as "£6.99". */
  displayPrice: string;
  /** The recurring price in major units of `currency`. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type PurchaseOutcome =
  | 'entitled'
  | 'cancelled'
  /** The store awaits an approval or a payment. */
  | 'pending'
  /** The server has not confirmed the purchase yet. Verification is retried until it answers. */
  | 'unverified'
  | 'noPurchases'
  | 'invalid'
  | 'expired'
  | 'refunded'
  | 'ownedByAnotherUser'
  | 'storeNotConfigured'
  /** The request failed before the store completed a purchase. */
  | 'failed';

/** The signed-in user's subscription. The server is authoritative; these values affect display only. */
export interface Billing {
  /** The store of this device. */
  store: Store;
  /** The latest entitlement, as free once it is over 24 hours old. Null while unknown. */
  getEntitlement: () => Entitlement | null;
  /** Calls `listener` on each change. Returns the function that removes it. */
  addEntitlementListener: (listener: () => void) => () => void;
  /** Reads the entitlement from the server and verifies unfinished purchases. Never rejects. */
  refreshEntitlement: () => Promise<void>;
  getOffers: () => Promise<Offer[]>;
  /** Never rejects. */
  purchaseSubscription: (offer: Offer) => Promise<PurchaseOutcome>;
  /** Never rejects. */
  restorePurchases: () => Promise<PurchaseOutcome>;
  openSubscriptionManagement: () => Promise<void>;
}
