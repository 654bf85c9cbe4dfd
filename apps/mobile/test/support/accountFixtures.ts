import { playableScenarios } from '@coach/catalog/public';
import { getQuota } from '@coach/domain/quota';
import { getNextFreeWeeks, getRotationEnd } from '@coach/domain/rotation';

const PAST_TIMESTAMP = '2026-01-05T09:00:00.000Z';
export const FUTURE_TIMESTAMP = '2099-01-01T00:00:00.000Z';

export function createTokens(suffix = '1') {
  return {
    accessToken: `access-${suffix}`,
    accessTokenExpiresAt: FUTURE_TIMESTAMP,
    refreshToken: `refresh-${suffix}`,
  };
}

export function createUser(overrides = {}) {
  return {
    id: 'user-0001',
    email: 'sam@example.com',
    createdAt: PAST_TIMESTAMP,
    disclaimerAcceptedAt: PAST_TIMESTAMP,
    tier: 'free',
    notifyMonthly: false,
    notifyNudge: false,
    ...overrides,
  };
}

export function createEntitlement(tier) {
  const isPro = tier === 'pro';
  return {
    tier,
    expiresAt: isPro ? FUTURE_TIMESTAMP : null,
    source: isPro ? 'operator' : null,
    productId: null,
    willRenew: false,
    configuredStores: ['appStore', 'googlePlay'],
    accountToken: '3f0c1c1e-7a52-4c7b-9d55-0b6f4f1d2a10',
  };
}

export function createPracticeAccess(overrides = {}) {
  const now = new Date();
  return {
    tier: 'free',
    rotation: {
      isoWeek: '2027-W01',
      originalScenarioId: 'extra-work-request',
      managerScenarioId: 'mentor-feedback',
    },
    rotationEndsAt: getRotationEnd(now).toISOString(),
    nextFreeWeeks: getNextFreeWeeks(playableScenarios, now),
    quota: getQuota(0, now),
    resumableSession: null,
    ...overrides,
  };
}
