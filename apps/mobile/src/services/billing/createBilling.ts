import type { Services } from '../services.ts';
import type { Billing, Offer, PurchaseOutcome } from './billing.ts';
import { createEntitlementCache } from './entitlementCache.ts';
import { createEntitlementSync } from './entitlementSync.ts';

export function createBilling({
  apiClient,
  storeClient,
  localStore,
}: Pick<Services, 'apiClient' | 'storeClient' | 'localStore'>): Billing & { startSync: () => () => void } {
  const cache = createEntitlementCache(localStore.values);
  const { fetchEntitlement, verifyPurchase, refreshEntitlement, hasUnverifiedPurchase, startSync } =
    createEntitlementSync(apiClient, storeClient, cache);

  async function restorePurchases(): Promise<PurchaseOutcome> {
    const purchases = await storeClient.restorePurchases();
    if (purchases === 'cancelled') return purchases;
    const outcomes = await Promise.all(purchases.map(verifyPurchase));
    return outcomes.includes('entitled') ? 'entitled' : (outcomes[0] ?? 'noPurchases');
  }

  async function purchaseSubscription({ productId }: Offer): Promise<PurchaseOutcome> {
    // These checks prevent a second charge, and a charge that the server could not honour.
    const { tier, accountToken, configuredStores } = await fetchEntitlement();
    if (tier === 'pro') return 'entitled';
    if (hasUnverifiedPurchase()) return 'unverified';
    if (!configuredStores.includes(storeClient.store)) return 'storeNotConfigured';
    const result = await storeClient.requestPurchase(productId, accountToken);
    if (result === 'alreadyOwned') return restorePurchases();
    return typeof result === 'string' ? result : verifyPurchase(result);
  }

  return {
    store: storeClient.store,
    getEntitlement: cache.getEntitlement,
    addEntitlementListener: cache.addListener,
    refreshEntitlement,
    getOffers: storeClient.getOffers,
    purchaseSubscription: (offer) => purchaseSubscription(offer).catch(() => 'failed'),
    restorePurchases: () => restorePurchases().catch(() => 'failed'),
    openSubscriptionManagement: () =>
      storeClient.openSubscriptionManagement(cache.getEntitlement()?.productId ?? null),
    startSync,
  };
}
