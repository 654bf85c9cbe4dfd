import type { Store } from '@coach/domain/entitlement';

/** A re-check delays the user's request, so this is well below the app's request timeout. */
export const STORE_TIMEOUT_MS = 5_000;

export interface SubscriptionReference {
  /** Apple's original transaction id or Google's purchase token. */
  externalId: string;
  isSandbox: boolean;
}

/** The store's current state of one subscription. */
export interface StoreSubscription extends SubscriptionReference {
  status: 'active' | 'pending' | 'expired' | 'refunded';
  productId: string;
  /** The end of the paid period or of the grace period. Null while pending. */
  expiresAt: Date | null;
  willRenew: boolean;
  /** The buyer's `accountToken`. Null for a purchase made outside the app. */
  accountToken: string | null;
  /** The subscription that this one supersedes after a plan change. */
  replacedExternalId?: string;
}

/**
 * Both methods reject with the `ApiError` `purchase_invalid` or `purchase_expired` when the store gives
 * no state for the purchase. Any other rejection means that the state is unknown.
 */
export interface PurchaseVerifier {
  verifyPurchase(purchaseToken: string): Promise<StoreSubscription>;
  fetchSubscription(reference: SubscriptionReference): Promise<StoreSubscription>;
}

/** A store without an entry is not configured. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;
