import { describe, expect, test } from 'vitest';
import { countOutcomes } from '../support/apiClient.ts';
import { getTier, PERIOD_MS, setUpBillingTest } from './support/mockStores.ts';

const { server, stores, createPurchase } = setUpBillingTest();

describe.each(['appStore', 'googlePlay'])('%s', (store) => {
  test('a confirmed purchase grants Pro and unlocks Hard Mode and voice', async () => {
    const { user, subscription, body } = await createPurchase(store, { productId: 'pro_annual' });
    expect(await user.api.verifyPurchase({ body })).toEqual({
      tier: 'pro',
      source: store,
      productId: 'pro_annual',
      willRenew: true,
      expiresAt: new Date(subscription.expiresAtMs).toISOString(),
      accountToken: subscription.accountToken,
      configuredStores: ['appStore', 'googlePlay'],
    });
    const session = await user.startSession({ difficulty: 'hard', mode: 'voice' });
    expect(session.state.session.status).toBe('active');
  });

  test('concurrent repeats store one subscription', async () => {
    const { user, body } = await createPurchase(store);
    expect(await countOutcomes(8, () => user.api.verifyPurchase({ body }))).toEqual({ ok: 8 });
    expect(await server.queryRows('select from subscriptions where user_id = $1', [user.id])).toHaveLength(1);
  });

  test.each([
    ['cancelled', false],
    ['gracePeriod', true],
  ])('state %s grants Pro until the period ends', async (state, willRenew) => {
    const { user, subscription, body } = await createPurchase(store, { state });
    expect(await user.api.verifyPurchase({ body })).toMatchObject({
      tier: 'pro',
      willRenew,
      expiresAt: new Date(subscription.expiresAtMs).toISOString(),
    });
  });

  test.each([
    [{ state: 'expired' }, 'purchase_expired'],
    [{ state: 'onHold' }, 'purchase_expired'],
    [{ state: 'cancelled', expiresAtMs: PERIOD_MS }, 'purchase_expired'],
    [{ state: 'refunded' }, store === 'appStore' ? 'purchase_refunded' : 'purchase_expired'],
    [{ productId: 'another_product' }, 'purchase_invalid'],
  ])('a receipt whose state has become %o is refused with %s', async (change, expectedCode) => {
    const { user, subscription, submitPurchase } = await createPurchase(store);
    Object.assign(subscription, change);
    expect(await submitPurchase()).toBe(expectedCode);
    expect(await user.api.getEntitlement()).toMatchObject({ tier: 'free', source: null });
  });

  test.each(['forged', 'a.b.c', '..', 'token/../other?query#fragment', 'x'.repeat(16_000)])(
    'forged token %# grants nothing',
    async (purchaseToken) => {
      const { user, body, submitPurchase } = await createPurchase(store);
      body.purchaseToken = purchaseToken;
      expect(await submitPurchase()).toBe('purchase_invalid');
      expect(await getTier(user)).toBe('free');
    },
  );

  test("another user's receipt grants nothing, before and after its buyer presents it", async () => {
    const { user, submitPurchase } = await createPurchase(store);
    const otherUser = await server.signIn();
    expect(await submitPurchase(otherUser)).toBe('purchase_owned_by_another_user');
    expect(await submitPurchase()).toBe('ok');
    expect(await submitPurchase(otherUser)).toBe('purchase_owned_by_another_user');
    expect([await getTier(user), await getTier(otherUser)]).toEqual(['pro', 'free']);
  });

  test('a purchase without an account token binds to one of several concurrent users', async () => {
    const { body } = await createPurchase(store, { accountToken: undefined });
    const users = await Promise.all(Array.from({ length: 4 }, () => server.signIn()));
    expect(await countOutcomes(4, (index) => users[index].api.verifyPurchase({ body }))).toEqual({
      ok: 1,
      purchase_owned_by_another_user: 3,
    });
    expect((await Promise.all(users.map(getTier))).sort()).toEqual(['free', 'free', 'free', 'pro']);
  });

  test('restore binds the subscription of a deleted user to one new account', async () => {
    const { user, submitPurchase } = await createPurchase(store);
    await submitPurchase();
    await user.api.deleteUser();
    const newUser = await server.signIn();
    expect(await submitPurchase(newUser)).toBe('ok');
    expect(await getTier(newUser)).toBe('pro');
    expect(await submitPurchase(await server.signIn())).toBe('purchase_owned_by_another_user');
  });

  test('a sandbox purchase counts only for a review account', async () => {
    const ordinaryPurchase = await createPurchase(store, { isSandbox: true });
    expect(await ordinaryPurchase.submitPurchase()).toBe('purchase_invalid');
    const reviewPurchase = await createPurchase(store, {
      isSandbox: true,
      email: `${store.toLowerCase()}@example.com`,
    });
    expect(await reviewPurchase.submitPurchase()).toBe('ok');
  });

  test.each([401, 429, 500, 'disconnect', 'malformed'])(
    'store failure %s grants nothing, and a retry succeeds',
    async (failure) => {
      const { user, body, submitPurchase } = await createPurchase(store);
      stores.failure = failure;
      expect(await submitPurchase()).toBe('store_unavailable');
      expect(await getTier(user)).toBe('free');
      expect(server.logLines.join('')).not.toContain(body.purchaseToken);
      stores.failure = null;
      expect(await submitPurchase()).toBe('ok');
    },
  );
});
