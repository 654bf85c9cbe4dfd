import { findBillingPeriod, PRO_PRODUCT_IDS } from '@coach/domain/entitlement';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Offer } from './billing.ts';
import type { PurchaseRequestResult, StoreClient, StorePurchase } from './storeClient.ts';

const MICROS_PER_UNIT = 1_000_000;

type NativeOffer = Offer & { offerToken?: string | null };
type StoreError = Error & { code?: ErrorCode };

const RESULTS_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseRequestResult>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.DuplicatePurchase]: 'alreadyOwned',
};

function convertProduct(product: ProductSubscription): NativeOffer | null {
  const { id: productId, displayPrice, price, currency } = product;
  const period = findBillingPeriod(productId);
  if (!period) return null;
  if (product.platform === 'ios') return price ? { productId, period, displayPrice, price, currency } : null;

  // The base plan has one pricing phase. A promotional offer has more, and a different first price.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase) return null;
  return {
    productId,
    period,
    displayPrice: phase.formattedPrice,
    price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
    currency: phase.priceCurrencyCode,
    offerToken: basePlan.offerTokenAndroid,
  };
}

async function fetchOffers(skus: string[]): Promise<NativeOffer[]> {
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.flatMap((product) => (product.type === 'subs' ? (convertProduct(product) ?? []) : []));
}

function convertPurchases(purchases: Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseToken && findBillingPeriod(purchase.productId)
      ? {
          purchaseToken: purchase.purchaseToken,
          finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
        }
      : [],
  );
}

function isUnfinished(purchase: Purchase): boolean {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return purchase.purchaseState !== 'pending' && !isAcknowledged;
}

/**
 * Settles on the first of the listeners and the promise. iOS emits no event for a transaction that it
 * has already delivered, and Android can resolve with an empty list before it emits an error event.
 */
async function awaitPurchase(
  { productId: sku, offerToken }: NativeOffer,
  accountToken: string,
): Promise<Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      function handlePurchase(purchase: Purchase | null): void {
        if (purchase?.productId === sku) resolve(purchase);
      }
      subscriptions.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
      requestPurchase({
        type: 'subs',
        request: {
          apple: { sku, appAccountToken: accountToken },
          google: {
            skus: [sku],
            obfuscatedAccountId: accountToken,
            subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
          },
        },
      }).then((result) => {
        // A plan change that starts at the next renewal returns the transaction of the current product.
        const [purchase] = [result].flat();
        if (purchase) resolve(purchase);
      }, reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function purchaseProduct(productId: string, accountToken: string): Promise<PurchaseRequestResult> {
  const [offer] = await fetchOffers([productId]);
  if (!offer) throw new Error(`The store has no offer for productId "${productId}"`);
  const purchase = await awaitPurchase(offer, accountToken);
  if (purchase.purchaseState === 'pending') return 'pending';
  const [storePurchase] = convertPurchases([purchase]);
  if (!storePurchase) throw new Error(`The purchase of productId "${productId}" has no purchaseToken`);
  return storePurchase;
}

export function createNativeStoreClient(): StoreClient {
  const isIos = Platform.OS === 'ios';
  let connection: Promise<boolean> | null = null;

  /** Connects on first use, and again after a failure, since Google Play can drop the connection. */
  async function runConnected<Result>(run: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error('initConnection returned false');
      return await run();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  return {
    store: isIos ? 'appStore' : 'googlePlay',
    getOffers: () => runConnected(() => fetchOffers(Object.values(PRO_PRODUCT_IDS))),
    requestPurchase: (productId, accountToken) =>
      runConnected(() => purchaseProduct(productId, accountToken)).catch((error: StoreError) => {
        const result = error.code && RESULTS_BY_ERROR_CODE[error.code];
        if (!result) throw error;
        return result;
      }),
    restorePurchases: () =>
      runConnected(async () => {
        await restorePurchases();
        return convertPurchases(await getAvailablePurchases());
      }).catch((error: StoreError) => {
        if (error.code !== ErrorCode.UserCancelled) throw error;
        return 'cancelled' as const;
      }),
    listUnfinishedPurchases: () =>
      runConnected(async () => {
        const purchases: Purchase[] = await (isIos ? getPendingTransactionsIOS() : getAvailablePurchases());
        return convertPurchases(purchases.filter(isUnfinished));
      }),
    addPurchaseListener: (listener) => {
      const subscription = purchaseUpdatedListener((purchase) => {
        const [storePurchase] = convertPurchases([purchase]);
        if (storePurchase && isUnfinished(purchase)) listener(storePurchase);
      });
      return () => subscription.remove();
    },
    openSubscriptionManagement: (productId) => deepLinkToSubscriptions({ skuAndroid: productId }),
  };
}
