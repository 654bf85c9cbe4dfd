import { findBillingPeriod } from '@coach/domain/entitlement';
import type { BillingDependencies } from '@coach/server/billing/billingConfiguration';
import { grantPro } from '@coach/server/billing/operatorGrant';
import type { PurchaseVerifier, StoreSubscription } from '@coach/server/billing/purchaseVerifier';
import { deleteSubscriptions, findUserIdByEmail } from '@coach/server/billing/subscriptionRepository';
import { type Clock, DAY_MS, getOffsetTimestamp } from '@coach/server/clock';
import type { Database } from '@coach/server/database/database';
import { ApiError } from '@coach/server/http/apiError';
import { z } from 'zod';

const PERIOD_DURATIONS_MS = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };

/** A token is `status:productId:accountToken:nonce`. It carries its state, so it outlives a server restart. */
const tokenFieldsSchema = z.tuple([
  z.enum(['active', 'pending', 'expired', 'refunded']),
  z.string(),
  z.string(),
  z.string(),
]);

/** Verifies the tokens of the dev app's fake store client. An active subscription renews at each check. */
export function createFakeStore(clock: Clock): BillingDependencies {
  function verifyPurchase(purchaseToken: string): Promise<StoreSubscription> {
    const fields = tokenFieldsSchema.safeParse(purchaseToken.split(':'));
    if (!fields.success)
      return Promise.reject(
        new ApiError('purchase_invalid', 'purchaseToken is not a token of the fake store'),
      );
    const [status, productId, accountToken] = fields.data;
    const durationMs = PERIOD_DURATIONS_MS[findBillingPeriod(productId) ?? 'monthly'];
    return Promise.resolve({
      externalId: purchaseToken,
      isSandbox: false,
      status,
      productId,
      expiresAt: new Date(getOffsetTimestamp(clock.getNow(), durationMs)),
      willRenew: status === 'active',
      accountToken,
    });
  }

  const verifier: PurchaseVerifier = {
    verifyPurchase,
    fetchSubscription: ({ externalId }) => verifyPurchase(externalId),
  };
  return { purchaseVerifiers: { appStore: verifier, googlePlay: verifier }, sandboxAccountEmails: [] };
}

/**
 * Grants Pro for a year, or deletes the user's grant and subscriptions; Restore brings a purchase back.
 * Returns false if no user has `email`.
 */
export async function setPro(
  database: Database,
  clock: Clock,
  { email, isPro }: { email: string; isPro: boolean },
): Promise<boolean> {
  if (isPro) return grantPro(database, email, getOffsetTimestamp(clock.getNow(), PERIOD_DURATIONS_MS.annual));
  const userId = await findUserIdByEmail(database, email);
  if (userId !== undefined) await deleteSubscriptions(database, userId);
  return userId !== undefined;
}
