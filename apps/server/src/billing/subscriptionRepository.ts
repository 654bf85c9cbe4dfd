import { and, desc, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, type Executor, runTransaction } from '../database/database.ts';
import { subscriptions } from '../database/schema/subscriptions.ts';
import { type UserRow, users } from '../database/schema/users.ts';

export type SubscriptionRow = typeof subscriptions.$inferSelect;
type SubscriptionKey = Pick<SubscriptionRow, 'source' | 'externalId'>;

export interface BillingAccount extends Pick<UserRow, 'email' | 'accountToken'> {
  /** The subscription that expires last. */
  subscription: SubscriptionRow | null;
}

function matchKey({ source, externalId }: SubscriptionKey): SQL | undefined {
  return and(eq(subscriptions.source, source), eq(subscriptions.externalId, externalId));
}

export async function findBillingAccount(
  executor: Executor,
  userId: string,
): Promise<BillingAccount | undefined> {
  const [account] = await executor
    .select({ email: users.email, accountToken: users.accountToken, subscription: subscriptions })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, userId))
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1);
  return account;
}

async function findUserId(executor: Executor, condition: SQL): Promise<string | undefined> {
  const [user] = await executor.select({ id: users.id }).from(users).where(condition);
  return user?.id;
}

export function findUserIdByEmail(executor: Executor, email: string): Promise<string | undefined> {
  return findUserId(executor, eq(users.email, email));
}

/** `accountToken` comes from a store, and Google Play accepts any string for it. */
export async function findUserIdByAccountToken(
  executor: Executor,
  accountToken: string | null,
): Promise<string | undefined> {
  const uuid = z.guid().safeParse(accountToken).data;
  return uuid === undefined ? undefined : findUserId(executor, eq(users.accountToken, uuid));
}

export async function findSubscription(
  executor: Executor,
  key: SubscriptionKey,
): Promise<SubscriptionRow | undefined> {
  const [subscription] = await executor.select().from(subscriptions).where(matchKey(key));
  return subscription;
}

export function listDueSubscriptions(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<SubscriptionRow[]> {
  return executor
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), lte(subscriptions.recheckAt, now.toISOString())));
}

/** Runs `write` under the row locks of `userIds`, then recomputes those users' entitlement columns. */
async function writeSubscriptions<Result>(
  database: Database,
  userIds: string[],
  write: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
    const result = await write(transaction);
    for (const userId of new Set(userIds)) {
      const userSubscriptions = sql`${subscriptions} where ${eq(subscriptions.userId, userId)}`;
      await transaction
        .update(users)
        .set({
          entitlementExpiresAt: sql`(select max(${subscriptions.expiresAt}) from ${userSubscriptions})`,
          entitlementRecheckAt: sql`(select min(${subscriptions.recheckAt}) from ${userSubscriptions})`,
        })
        .where(eq(users.id, userId));
    }
    return result;
  });
}

/** Returns false, and changes nothing, if the stored row belongs to a user other than `expectedOwnerId`. */
export async function saveSubscription(
  database: Database,
  subscription: SubscriptionRow,
  expectedOwnerId = subscription.userId,
): Promise<boolean> {
  const userIds = [subscription.userId, expectedOwnerId];
  const { rowCount } = await writeSubscriptions(database, userIds, (transaction) =>
    transaction
      .insert(subscriptions)
      .values(subscription)
      .onConflictDoUpdate({
        target: [subscriptions.source, subscriptions.externalId],
        set: subscription,
        setWhere: inArray(subscriptions.userId, userIds),
      }),
  );
  return rowCount === 1;
}

export async function updateSubscription(
  database: Database,
  subscription: SubscriptionRow,
  changes: Partial<Pick<SubscriptionRow, 'expiresAt' | 'willRenew' | 'recheckAt'>>,
): Promise<void> {
  await writeSubscriptions(database, [subscription.userId], (transaction) =>
    transaction
      .update(subscriptions)
      .set(changes)
      .where(and(matchKey(subscription), eq(subscriptions.userId, subscription.userId))),
  );
}

/** Without `key`, deletes every subscription of the user. */
export async function deleteSubscriptions(
  database: Database,
  userId: string,
  key?: SubscriptionKey,
): Promise<void> {
  await writeSubscriptions(database, [userId], (transaction) =>
    transaction.delete(subscriptions).where(and(eq(subscriptions.userId, userId), key && matchKey(key))),
  );
}
