import { createBilling } from '../../src/services/billing/createBilling.ts';
import { createEntitlement } from '../support/accountFixtures.ts';
import { rejectWith } from '../support/fakeApi.ts';
import { createBillingServices } from './createBillingServices.ts';

const HOUR_MS = 3_600_000;
const OFFER = { productId: 'pro_annual' };

let services;
let stopSync;

/** Starts a new instance on the same storage and store account, as after a restart. */
async function launchBilling() {
  stopSync?.();
  const billing = createBilling(services);
  stopSync = billing.startSync();
  await billing.refreshEntitlement();
  return billing;
}

beforeEach(async () => {
  services = createBillingServices();
  // Opens SQLite while timers are real.
  await services.localStore.clearAll();
  jest.useFakeTimers();
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test('the cached entitlement lasts 24 hours without the server, then falls back to free', async () => {
  await (await launchBilling()).purchaseSubscription(OFFER);
  services.api.getEntitlement.mockImplementation(rejectWith('network_error'));
  jest.setSystemTime(Date.now() + 23.9 * HOUR_MS);
  const billing = await launchBilling();
  expect(billing.getEntitlement().tier).toBe('pro');

  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  await jest.advanceTimersByTimeAsync(0.2 * HOUR_MS);
  expect(billing.getEntitlement().tier).toBe('free');
  expect(listener).toHaveBeenCalledTimes(1);

  services.api.getEntitlement.mockReturnValue(createEntitlement('pro'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(billing.getEntitlement().tier).toBe('pro');
});

test.each(['network_error', 'timeout', 'store_unavailable', 'rate_limited'])(
  'a verification that fails with %s is retried, and only then finished',
  async (code) => {
    const billing = await launchBilling();
    services.api.verifyPurchase
      .mockImplementationOnce(rejectWith(code))
      .mockImplementationOnce(rejectWith(code));
    expect(await billing.purchaseSubscription(OFFER)).toBe('unverified');
    expect(await services.storeClient.listUnfinishedPurchases()).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(10_000);
    expect(billing.getEntitlement().tier).toBe('pro');
    expect(await services.storeClient.listUnfinishedPurchases()).toEqual([]);
  },
);

test.each(['network_error', 'store_not_configured', 'purchase_owned_by_another_user'])(
  'a purchase refused with %s is presented again at the next launch',
  async (code) => {
    services.api.verifyPurchase.mockImplementationOnce(rejectWith(code));
    expect(await (await launchBilling()).purchaseSubscription(OFFER)).not.toBe('entitled');
    expect((await launchBilling()).getEntitlement().tier).toBe('pro');
  },
);

test.each([
  ['the server is unreachable', rejectWith('network_error'), 'failed'],
  ['the user already has Pro', () => createEntitlement('pro'), 'entitled'],
  [
    'the server has no store configured',
    () => ({ ...createEntitlement('free'), configuredStores: [] }),
    'storeNotConfigured',
  ],
])('the store is not asked to charge when %s', async (_condition, getEntitlement, expectedOutcome) => {
  const billing = await launchBilling();
  services.api.getEntitlement.mockImplementation(getEntitlement);
  expect(await billing.purchaseSubscription(OFFER)).toBe(expectedOutcome);
  expect(services.storeClient.getState().purchases).toEqual([]);
});

test('an unverified purchase prevents a second charge', async () => {
  const billing = await launchBilling();
  services.api.verifyPurchase.mockImplementation(rejectWith('store_unavailable'));
  await billing.purchaseSubscription(OFFER);
  expect(await billing.purchaseSubscription({ productId: 'pro_monthly' })).toBe('unverified');
  expect(services.storeClient.getState().purchases).toHaveLength(1);
});

test('a slow entitlement response does not overwrite a later purchase', async () => {
  const billing = await launchBilling();
  services.storeClient.updateState({ result: 'pending' });
  await billing.purchaseSubscription(OFFER);
  services.api.getEntitlement.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1_000, createEntitlement('free'))),
  );
  void billing.refreshEntitlement();
  await jest.advanceTimersByTimeAsync(1);

  services.storeClient.approvePendingPurchases();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(billing.getEntitlement().tier).toBe('pro');
});

test('restore succeeds if any receipt is valid', async () => {
  const billing = await launchBilling();
  services.storeClient.updateState({
    purchases: ['expired', 'active'].map((status) => ({ status, id: status, isFinished: true })),
  });
  services.api.verifyPurchase.mockImplementationOnce(rejectWith('purchase_expired'));
  expect(await billing.restorePurchases()).toBe('entitled');
});

test('stopping cancels the retries', async () => {
  const billing = await launchBilling();
  services.api.verifyPurchase.mockImplementationOnce(rejectWith('network_error'));
  await billing.purchaseSubscription(OFFER);
  stopSync();
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect(services.api.verifyPurchase).toHaveBeenCalledTimes(1);
});
