import { PRO_PRODUCT_IDS } from '@coach/domain/entitlement';
import type { Offer } from '@coach/mobile/src/services/billing/billing.ts';
import type {
  PurchaseRequestResult,
  StoreClient,
  StorePurchase,
} from '@coach/mobile/src/services/billing/storeClient.ts';
import { createFakeState, type FakeState } from './fakeState.ts';

const STORAGE_KEY = 'fakeStorePurchases';

const OFFERS: Offer[] = [
  {
    productId: PRO_PRODUCT_IDS.monthly,
    period: 'monthly',
    displayPrice: '£6.99',
    price: 6.99,
    currency: 'GBP',
  },
  {
    productId: PRO_PRODUCT_IDS.annual,
    period: 'annual',
    displayPrice: '£44.99',
    price: 44.99,
    currency: 'GBP',
  },
];

export const STORE_RESULTS = [
  'active',
  'cancelled',
  'pending',
  'forged',
  'expired',
  'refunded',
  'unavailable',
] as const;
type StoreResult = (typeof STORE_RESULTS)[number];

interface FakePurchase {
  status: StoreResult;
  /** `productId:accountToken:nonce`, the part of the token that follows `status`. */
  id: string;
  isFinished: boolean;
}

interface StoreState {
  /** The result of the next purchase. `unavailable` fails every call. */
  result: StoreResult;
  purchases: FakePurchase[];
  managementOpenCount: number;
}

export interface FakeStoreClient extends StoreClient, FakeState<StoreState> {
  approvePendingPurchases: () => void;
}

/** With `storage`, purchases survive a reload, as a store account's do. */
export function createFakeStoreClient(storage?: Pick<Storage, 'getItem' | 'setItem'>): FakeStoreClient {
  const purchaseListeners = new Set<(purchase: StorePurchase) => void>();
  const storedPurchases = JSON.parse(storage?.getItem(STORAGE_KEY) ?? '[]') as FakePurchase[];
  const state = createFakeState<StoreState>({
    result: 'active',
    purchases: storedPurchases,
    managementOpenCount: 0,
  });
  state.addListener(() => storage?.setItem(STORAGE_KEY, JSON.stringify(state.getState().purchases)));

  function savePurchase(purchase: FakePurchase): void {
    state.updateState({
      purchases: [purchase, ...state.getState().purchases.filter(({ id }) => id !== purchase.id)],
    });
  }

  function convertPurchase(purchase: FakePurchase): StorePurchase {
    return {
      purchaseToken: `${purchase.status}:${purchase.id}`,
      finishTransaction: () => callStore(() => savePurchase({ ...purchase, isFinished: true })),
    };
  }

  function callStore<Result>(handle: (storeState: StoreState) => Result): Promise<Result> {
    if (state.getState().result === 'unavailable')
      return Promise.reject(new Error('The fake store is unavailable'));
    return Promise.resolve(handle(state.getState()));
  }

  return {
    ...state,
    store: 'appStore',
    getOffers: () => callStore(() => OFFERS),
    requestPurchase: (productId, accountToken) =>
      callStore(({ result }): PurchaseRequestResult => {
        if (result === 'cancelled') return result;
        const purchase = {
          status: result,
          id: `${productId}:${accountToken}:${Date.now()}`,
          isFinished: false,
        };
        savePurchase(purchase);
        return result === 'pending' ? result : convertPurchase(purchase);
      }),
    restorePurchases: () => callStore(({ purchases }) => purchases.map(convertPurchase)),
    listUnfinishedPurchases: () =>
      callStore(({ purchases }) =>
        purchases
          .filter(({ status, isFinished }) => status !== 'pending' && !isFinished)
          .map(convertPurchase),
      ),
    addPurchaseListener(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
    openSubscriptionManagement: () =>
      callStore(({ managementOpenCount }) =>
        state.updateState({ managementOpenCount: managementOpenCount + 1 }),
      ),
    approvePendingPurchases() {
      for (const pendingPurchase of state.getState().purchases.filter(({ status }) => status === 'pending')) {
        const purchase = { ...pendingPurchase, status: 'active' as const };
        savePurchase(purchase);
        purchaseListeners.forEach((listener) => listener(convertPurchase(purchase)));
      }
    },
  };
}
