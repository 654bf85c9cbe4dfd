import { Platform } from 'react-native';
import { createNativeStoreClient } from '../../src/services/billing/nativeStoreClient.ts';

const IS_IOS = Platform.OS === 'ios';
const ACCOUNT_TOKEN = '3f0c1c1e-7a52-4c7b-9d55-0b6f4f1d2a10';
const RECURRING_PHASE = { formattedPrice: '£6.99', priceAmountMicros: '6990000', priceCurrencyCode: 'GBP' };
const TRIAL_PHASE = { formattedPrice: 'Free', priceAmountMicros: '0', priceCurrencyCode: 'GBP' };
const PRODUCT = {
  id: 'pro_monthly',
  type: 'subs',
  platform: Platform.OS,
  currency: 'GBP',
  ...(IS_IOS
    ? { displayPrice: '£6.99', price: 6.99 }
    : {
        displayPrice: 'Free',
        subscriptionOffers: [
          {
            offerTokenAndroid: 'trial',
            pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, RECURRING_PHASE] },
          },
          { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] } },
        ],
      }),
};

const mockNativeModule = {};
const subscriptions = new Set();
let transactionCount = 0;

function emitEvent(eventName, payload) {
  [...subscriptions]
    .filter((subscription) => subscription.eventName === eventName)
    .forEach(({ listener }) => listener(payload));
}

function createPurchase(overrides = {}) {
  const id = String((transactionCount += 1));
  return {
    id,
    transactionId: id,
    productId: 'pro_monthly',
    purchaseState: 'purchased',
    purchaseToken: `token-${id}`,
    store: IS_IOS ? 'apple' : 'google',
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: 1_700_000_000_000,
    ...overrides,
  };
}

function respondWithEvent(eventName, payload) {
  mockNativeModule.requestPurchase.mockImplementation(async () => {
    setTimeout(() => emitEvent(eventName, payload));
    return [];
  });
}

function requestPurchase() {
  return createNativeStoreClient().requestPurchase('pro_monthly', ACCOUNT_TOKEN);
}

beforeEach(() => {
  Object.assign(mockNativeModule, {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [PRODUCT]),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
    syncIOS: jest.fn(async () => true),
    getAvailableItems: jest.fn(async () => []),
    getPendingTransactionsIOS: jest.fn(async () => []),
    addListener(eventName, listener) {
      const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    },
  });
  // Only the native module is replaced, so that expo-iap's own validation and error mapping run.
  // expo-iap caches the module, so its methods forward to the current test's mocks.
  globalThis.expo.modules.ExpoIap = Object.fromEntries(
    Object.keys(mockNativeModule).map((name) => [name, (...args) => mockNativeModule[name](...args)]),
  );
});

test('offers carry the recurring price, and a failed connection is retried', async () => {
  const client = createNativeStoreClient();
  mockNativeModule.initConnection.mockResolvedValueOnce(false);
  await expect(client.getOffers()).rejects.toThrow('initConnection');
  expect(await client.getOffers()).toMatchObject([
    { productId: 'pro_monthly', period: 'monthly', displayPrice: '£6.99', price: 6.99, currency: 'GBP' },
  ]);
});

test('a purchase carries the account token and is finished only on request', async () => {
  const purchase = createPurchase();
  respondWithEvent('purchase-updated', purchase);
  const result = await requestPurchase();

  expect(result.purchaseToken).toBe(purchase.purchaseToken);
  expect(mockNativeModule.requestPurchase.mock.lastCall[0]).toMatchObject(
    IS_IOS
      ? { type: 'subs', request: { apple: { sku: 'pro_monthly', appAccountToken: ACCOUNT_TOKEN } } }
      : {
          type: 'subs',
          obfuscatedAccountId: ACCOUNT_TOKEN,
          subscriptionOffers: [{ sku: 'pro_monthly', offerToken: 'base' }],
        },
  );
  const finishMock = IS_IOS
    ? mockNativeModule.finishTransaction
    : mockNativeModule.acknowledgePurchaseAndroid;
  expect(finishMock).not.toHaveBeenCalled();
  await result.finishTransaction();
  expect(finishMock).toHaveBeenCalledTimes(1);
  expect(subscriptions.size).toBe(0);
});

test('a purchase that is returned without an event settles the request', async () => {
  const purchase = createPurchase();
  mockNativeModule.requestPurchase.mockResolvedValue(IS_IOS ? purchase : [purchase]);
  expect((await requestPurchase()).purchaseToken).toBe(purchase.purchaseToken);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
])('error %s gives %s, as an event and as a rejection', async (code, expectedResult) => {
  respondWithEvent('purchase-error', { code, message: code });
  expect(await requestPurchase()).toBe(expectedResult);
  mockNativeModule.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await requestPurchase()).toBe(expectedResult);
});

test('any other store error rejects', async () => {
  respondWithEvent('purchase-error', { code: 'network-error' });
  await expect(requestPurchase()).rejects.toMatchObject({ code: 'network-error' });
});

test('a pending purchase reaches the listener only once it is paid', async () => {
  const listener = jest.fn();
  const removeListener = createNativeStoreClient().addPurchaseListener(listener);
  respondWithEvent('purchase-updated', createPurchase({ purchaseState: 'pending' }));
  expect(await requestPurchase()).toBe('pending');
  expect(listener).not.toHaveBeenCalled();
  emitEvent('purchase-updated', createPurchase());
  expect(listener).toHaveBeenCalledTimes(1);
  removeListener();
});

test('restore lists every Pro purchase, and the unfinished list omits finished ones', async () => {
  const unfinishedPurchase = createPurchase({ purchaseToken: 'unfinished' });
  mockNativeModule.getPendingTransactionsIOS.mockResolvedValue([unfinishedPurchase]);
  mockNativeModule.getAvailableItems.mockResolvedValue([
    unfinishedPurchase,
    createPurchase({ purchaseToken: 'finished', isAcknowledgedAndroid: true }),
    createPurchase({ productId: 'another_product' }),
  ]);
  const client = createNativeStoreClient();
  expect(await client.restorePurchases()).toMatchObject([
    { purchaseToken: 'unfinished' },
    { purchaseToken: 'finished' },
  ]);
  expect(await client.listUnfinishedPurchases()).toMatchObject([{ purchaseToken: 'unfinished' }]);
});
