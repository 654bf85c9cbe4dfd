import type { Store } from '@coach/domain/entitlement';
import type { Database } from '../database/database.ts';
import type { StoreSubscription } from './purchaseVerifier.ts';
import { getRecheckTime } from './recheckSchedule.ts';
import {
  deleteSubscriptions,
  findSubscription,
  findUserIdByAccountToken,
  saveSubscription,
  type SubscriptionRow,
} from './subscriptionRepository.ts';

export function isSubscriptionActive({ status, expiresAt }: StoreSubscription, now: Date): boolean {
  return status === 'active' && expiresAt !== null && expiresAt > now;
}

function createSubscriptionRow(
  source: Store,
  subscription: StoreSubscription,
  userId: string,
  now: Date,
): SubscriptionRow {
  const { externalId, productId, isSandbox } = subscription;
  const storeExpiresAt = subscription.expiresAt ?? now;
  // A refund ends access before the store's expiry date.
  const expiresAt = isSubscriptionActive(subscription, now) || storeExpiresAt < now ? storeExpiresAt : now;
  const willRenew = subscription.willRenew && subscription.status !== 'refunded';
  return {
    source,
    externalId,
    userId,
    productId,
    isSandbox,
    willRenew,
    expiresAt: expiresAt.toISOString(),
    recheckAt: getRecheckTime(expiresAt, willRenew, now),
  };
}

interface BindingRequest {
  store: Store;
  subscription: StoreSubscription;
  userId: string;
  now: Date;
}

/**
 * Stores the state of `subscription` for `userId`, or returns false if another user owns it. The owner is
 * the buyer whom the store names; if that account does not exist, it is the first user to present it.
 */
export async function bindSubscription(
  database: Database,
  { store, subscription, userId, now }: BindingRequest,
): Promise<boolean> {
  const { externalId, accountToken, replacedExternalId } = subscription;
  const storedRow = await findSubscription(database, { source: store, externalId });
  const replacedRow =
    replacedExternalId === undefined
      ? undefined
      : await findSubscription(database, { source: store, externalId: replacedExternalId });
  const buyerId = await findUserIdByAccountToken(database, accountToken);
  const ownerId = buyerId ?? storedRow?.userId ?? replacedRow?.userId ?? userId;
  if (ownerId !== userId) return false;

  const isActive = isSubscriptionActive(subscription, now);
  if (!isActive && !storedRow) return true;
  const isSaved = await saveSubscription(
    database,
    createSubscriptionRow(store, subscription, userId, now),
    storedRow?.userId,
  );
  if (isSaved && isActive && replacedRow)
    await deleteSubscriptions(database, replacedRow.userId, replacedRow);
  return isSaved;
}
