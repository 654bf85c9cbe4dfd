import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.ts';
import { getOutcome } from '../support/apiClient.ts';
import { getTier, PERIOD_MS, setUpBillingTest } from './support/mockStores.ts';

const { server, stores, createPurchase } = setUpBillingTest();

describe.each(['appStore', 'googlePlay'])('%s', (store) => {
  async function createSubscriber() {
    const purchase = await createPurchase(store);
    expect(await purchase.submitPurchase()).toBe('ok');
    stores.requestCount = 0;
    return purchase;
  }

  test('the store is read once per 24 hours, also under concurrent requests', async () => {
    const { user } = await createSubscriber();
    server.clock.advanceTime(DAY_MS - 1);
    expect([await getTier(user), stores.requestCount]).toEqual(['pro', 0]);
    server.clock.advanceTime(1);
    await Promise.all([user.api.getEntitlement(), user.api.getUser(), getTier(user)]);
    expect([await getTier(user), stores.requestCount]).toEqual(['pro', 1]);
  });

  test('a renewal is found at expiry, less than 24 hours after the last check', async () => {
    const { user, subscription } = await createSubscriber();
    server.clock.advanceTime(PERIOD_MS - HOUR_MS);
    await getTier(user);
    subscription.expiresAtMs += PERIOD_MS;
    server.clock.advanceTime(HOUR_MS);
    expect(await Promise.all([getTier(user), getTier(user)])).toEqual(['pro', 'pro']);
    expect((await user.api.getEntitlement()).expiresAt).toBe(
      new Date(subscription.expiresAtMs).toISOString(),
    );
  });

  test('a refund ends Pro at the next check', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.state = 'refunded';
    server.clock.advanceTime(DAY_MS);
    expect(await getOutcome(user.createSession({ difficulty: 'hard' }))).toBe('difficulty_locked');
    expect(await user.api.getEntitlement()).toMatchObject({ tier: 'free', willRenew: false });
  });

  test('presenting a refunded receipt ends Pro at once', async () => {
    const { user, subscription, submitPurchase } = await createSubscriber();
    subscription.state = 'refunded';
    await submitPurchase();
    expect(await getTier(user)).toBe('free');
  });

  test.each([401, 404, 503, 'disconnect', 'malformed'])(
    'store failure %s keeps the paid period and is retried after five minutes',
    async (failure) => {
      const { user, subscription } = await createSubscriber();
      stores.failure = failure;
      server.clock.advanceTime(2 * DAY_MS);
      expect([await getTier(user), await getTier(user), stores.requestCount]).toEqual(['pro', 'pro', 1]);

      stores.failure = null;
      subscription.state = 'cancelled';
      server.clock.advanceTime(5 * MINUTE_MS);
      expect(await user.api.getEntitlement()).toMatchObject({ tier: 'pro', willRenew: false });
    },
  );

  test('an outage does not extend the paid period', async () => {
    const { user } = await createSubscriber();
    stores.failure = 503;
    server.clock.advanceTime(PERIOD_MS);
    expect(await getTier(user)).toBe('free');
  });

  test('a failed renewal that the store recovers restores Pro without a new receipt', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.state = 'onHold';
    server.clock.advanceTime(PERIOD_MS);
    expect(await getTier(user)).toBe('free');
    Object.assign(subscription, { state: 'active', expiresAtMs: subscription.expiresAtMs + PERIOD_MS });
    server.clock.advanceTime(5 * MINUTE_MS);
    expect(await getTier(user)).toBe('pro');
  });

  test('checks stop 60 days after expiry', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.state = 'expired';
    server.clock.advanceTime(PERIOD_MS);
    await getTier(user);
    server.clock.advanceTime(61 * DAY_MS);
    await getTier(user);
    server.clock.advanceTime(2 * DAY_MS);
    expect([await getTier(user), stores.requestCount]).toEqual(['free', 2]);
  });
});
