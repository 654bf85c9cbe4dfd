import type { Entitlement } from '@coach/domain/entitlement';
import { routes } from '@coach/domain/routes';
import type { ApiClient } from '../../api/apiClient.ts';
import { ApiError, type ApiErrorCode } from '../../api/apiError.ts';
import { createSerialQueue } from '../../storage/serialQueue.ts';
import type { PurchaseOutcome } from './billing.ts';
import type { EntitlementCache } from './entitlementCache.ts';
import type { StoreClient, StorePurchase } from './storeClient.ts';

const REFRESH_INTERVAL_MS = 60 * 60_000;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, PurchaseOutcome>> = {
  purchase_pending: 'pending',
  purchase_invalid: 'invalid',
  purchase_expired: 'expired',
  purchase_refunded: 'refunded',
  purchase_owned_by_another_user: 'ownedByAnotherUser',
  store_not_configured: 'storeNotConfigured',
};

/** After any other outcome the purchase may still be owed to someone, so it stays unfinished in the store. */
const FINAL_OUTCOMES: PurchaseOutcome[] = ['entitled', 'expired', 'refunded'];

interface EntitlementSync {
  fetchEntitlement: () => Promise<Entitlement>;
  /** Never rejects. */
  verifyPurchase: (purchase: StorePurchase) => Promise<PurchaseOutcome>;
  /** Never rejects. */
  refreshEntitlement: () => Promise<void>;
  hasUnverifiedPurchase: () => boolean;
  /** Starts periodic refreshes and retries. Returns the function that stops them. */
  startSync: () => () => void;
}

/** Keeps `cache` equal to the server's entitlement, and delivers the store's purchases to the server. */
export function createEntitlementSync(
  apiClient: ApiClient,
  storeClient: StoreClient,
  cache: EntitlementCache,
): EntitlementSync {
  const unverifiedPurchases = new Map<string, StorePurchase>();
  const enqueueTask = createSerialQueue();
  let pendingRefresh: Promise<void> | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isRunning = false;

  /** Serialises requests, so that a slow read cannot overwrite the result of a later purchase. */
  function updateCache(sendRequest: () => Promise<Entitlement>): Promise<Entitlement> {
    return enqueueTask(async () => {
      // A queued request must not run under the next user's tokens.
      if (!isRunning) throw new Error('Entitlement sync is stopped');
      const entitlement = await sendRequest();
      cache.saveEntitlement(entitlement);
      return entitlement;
    });
  }

  function fetchEntitlement(): Promise<Entitlement> {
    return updateCache(() => apiClient.request(routes.getEntitlement));
  }

  function scheduleRefresh(delayMs: number): void {
    clearTimeout(refreshTimer);
    if (isRunning) refreshTimer = setTimeout(() => void refreshEntitlement(), delayMs);
  }

  async function verifyPurchase(purchase: StorePurchase): Promise<PurchaseOutcome> {
    const { purchaseToken } = purchase;
    const body = { store: storeClient.store, purchaseToken };
    const outcome = await updateCache(() => apiClient.request(routes.verifyPurchase, { body })).then(
      () => 'entitled' as const,
      (error: unknown) => (error instanceof ApiError && OUTCOMES_BY_ERROR_CODE[error.code]) || 'unverified',
    );
    if (outcome === 'unverified') {
      unverifiedPurchases.set(purchaseToken, purchase);
      scheduleRefresh(retryDelayMs);
    } else {
      unverifiedPurchases.delete(purchaseToken);
    }
    // After a failure the store still lists the purchase as unfinished, so the next refresh finishes it.
    if (FINAL_OUTCOMES.includes(outcome)) await purchase.finishTransaction().catch(() => undefined);
    return outcome;
  }

  async function verifyUnfinishedPurchases(): Promise<void> {
    for (const purchase of await storeClient.listUnfinishedPurchases().catch(() => [])) {
      unverifiedPurchases.set(purchase.purchaseToken, purchase);
    }
    await Promise.all([...unverifiedPurchases.values()].map(verifyPurchase));
  }

  async function runRefresh(): Promise<void> {
    await cache.loadEntitlement();
    const [fetchResult] = await Promise.allSettled([fetchEntitlement(), verifyUnfinishedPurchases()]);
    const isComplete = fetchResult.status === 'fulfilled' && unverifiedPurchases.size === 0;
    scheduleRefresh(isComplete ? REFRESH_INTERVAL_MS : retryDelayMs);
    retryDelayMs = isComplete ? INITIAL_RETRY_DELAY_MS : Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    pendingRefresh = null;
  }

  function refreshEntitlement(): Promise<void> {
    pendingRefresh ??= runRefresh();
    return pendingRefresh;
  }

  function startSync(): () => void {
    isRunning = true;
    const removePurchaseListener = storeClient.addPurchaseListener(
      (purchase) => void verifyPurchase(purchase),
    );
    void refreshEntitlement();
    return () => {
      isRunning = false;
      clearTimeout(refreshTimer);
      removePurchaseListener();
    };
  }

  return {
    fetchEntitlement,
    verifyPurchase,
    refreshEntitlement,
    hasUnverifiedPurchase: () => unverifiedPurchases.size > 0,
    startSync,
  };
}
