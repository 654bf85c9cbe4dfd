import {
  type Entitlement,
  findBillingPeriod,
  getTier,
  type Purchase,
  type Store,
  storeSchema,
} from '@coach/domain/entitlement';
import type { FastifyBaseLogger } from 'fastify';
import type { Principal, TierResolver } from '../auth/principal.ts';
import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { BillingDependencies } from './billingConfiguration.ts';
import type { PurchaseVerifier, StoreSubscription } from './purchaseVerifier.ts';
import { getRetryTime } from './recheckSchedule.ts';
import { bindSubscription, isSubscriptionActive } from './subscriptionBinding.ts';
import {
  type BillingAccount,
  findBillingAccount,
  listDueSubscriptions,
  type SubscriptionRow,
  updateSubscription,
} from './subscriptionRepository.ts';

export interface BillingService {
  resolveTier: TierResolver;
  getEntitlement(principal: Principal): Promise<Entitlement>;
  verifyPurchase(userId: string, purchase: Purchase): Promise<Entitlement>;
}

interface BillingServiceDependencies extends BillingDependencies {
  database: Database;
  clock: Clock;
  logger: FastifyBaseLogger;
}

function createInactiveError({ status }: StoreSubscription): ApiError {
  if (status === 'pending') return new ApiError('purchase_pending', 'The store is awaiting payment');
  if (status === 'refunded')
    return new ApiError('purchase_refunded', 'The store refunded or revoked the purchase');
  return new ApiError('purchase_expired', 'The subscription has expired');
}

export function createBillingService({
  database,
  clock,
  logger,
  purchaseVerifiers,
  sandboxAccountEmails,
}: BillingServiceDependencies): BillingService {
  const configuredStores = storeSchema.options.filter((store) => purchaseVerifiers[store]);
  /** By user id. The requests of one app launch share one store call. */
  const pendingRechecks = new Map<string, Promise<void>>();

  async function requireAccount(userId: string): Promise<BillingAccount> {
    const account = await findBillingAccount(database, userId);
    if (!account) throw new ApiError('unauthenticated', 'The user has been deleted');
    return account;
  }

  async function readEntitlement(userId: string): Promise<Entitlement> {
    const { accountToken, subscription } = await requireAccount(userId);
    const { expiresAt = null, source = null, productId = null, willRenew = false } = subscription ?? {};
    return {
      tier: getTier(expiresAt, clock.getNow()),
      expiresAt,
      source,
      productId,
      willRenew,
      accountToken,
      configuredStores,
    };
  }

  async function queryStore(
    store: Store,
    query: (verifier: PurchaseVerifier) => Promise<StoreSubscription>,
  ): Promise<StoreSubscription> {
    const verifier = purchaseVerifiers[store];
    if (!verifier)
      throw new ApiError('store_not_configured', `The server has no credentials for store "${store}"`);
    return query(verifier).catch((cause: unknown) => {
      throw cause instanceof ApiError
        ? cause
        : new ApiError('store_unavailable', `The request to store "${store}" failed`, { cause });
    });
  }

  /** Stores `subscription` for `userId`, or returns the reason why that user cannot hold it. */
  async function acceptSubscription(
    store: Store,
    subscription: StoreSubscription,
    userId: string,
  ): Promise<ApiError | null> {
    if (!findBillingPeriod(subscription.productId))
      return new ApiError('purchase_invalid', 'productId is not a Pro product');
    if (subscription.isSandbox && !sandboxAccountEmails.includes((await requireAccount(userId)).email)) {
      return new ApiError(
        'purchase_invalid',
        'A sandbox purchase requires a user listed in SANDBOX_ACCOUNT_EMAILS',
      );
    }
    const isOwner = await bindSubscription(database, { store, subscription, userId, now: clock.getNow() });
    return isOwner
      ? null
      : new ApiError('purchase_owned_by_another_user', 'The subscription is bound to another user');
  }

  async function verifyPurchase(userId: string, { store, purchaseToken }: Purchase): Promise<Entitlement> {
    const subscription = await queryStore(store, (verifier) => verifier.verifyPurchase(purchaseToken));
    const refusal = await acceptSubscription(store, subscription, userId);
    if (refusal) throw refusal;
    if (!isSubscriptionActive(subscription, clock.getNow())) throw createInactiveError(subscription);
    return readEntitlement(userId);
  }

  function endSubscription(row: SubscriptionRow): Promise<void> {
    const now = clock.getNow().toISOString();
    return updateSubscription(database, row, {
      expiresAt: row.expiresAt < now ? row.expiresAt : now,
      willRenew: false,
      recheckAt: null,
    });
  }

  async function recheckSubscription(row: SubscriptionRow): Promise<void> {
    const { source: store, userId } = row;
    if (store === 'operator') return;
    let subscription: StoreSubscription;
    try {
      subscription = await queryStore(store, (verifier) => verifier.fetchSubscription(row));
    } catch (error) {
      if (error instanceof ApiError && error.code === 'purchase_expired') return endSubscription(row);
      // Neither an outage nor a configuration fault shortens the paid period.
      logger.warn({ err: error, store }, 'Subscription re-check failed');
      return updateSubscription(database, row, { recheckAt: getRetryTime(clock.getNow()) });
    }
    const refusal = await acceptSubscription(store, subscription, userId);
    if (refusal) await endSubscription(row);
  }

  async function recheckSubscriptions(userId: string): Promise<void> {
    try {
      const rows = await listDueSubscriptions(database, userId, clock.getNow());
      await Promise.all(rows.map(recheckSubscription));
    } finally {
      pendingRechecks.delete(userId);
    }
  }

  function isRecheckDue({ entitlementRecheckAt }: Principal): boolean {
    return entitlementRecheckAt !== null && new Date(entitlementRecheckAt) <= clock.getNow();
  }

  async function getEntitlement(principal: Principal): Promise<Entitlement> {
    const { userId } = principal;
    if (isRecheckDue(principal)) {
      if (!pendingRechecks.has(userId)) pendingRechecks.set(userId, recheckSubscriptions(userId));
      await pendingRechecks.get(userId);
    }
    return readEntitlement(userId);
  }

  return {
    getEntitlement,
    verifyPurchase,
    resolveTier: async (principal) =>
      isRecheckDue(principal)
        ? (await getEntitlement(principal)).tier
        : getTier(principal.entitlementExpiresAt, clock.getNow()),
  };
}
