import type { NotificationSettings } from '@coach/domain/user';
import { eq, sql } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { Executor } from '../database/database.ts';
import { users, type UserRow } from '../database/schema/users.ts';
import { ApiError } from '../http/apiError.ts';

/** The row is missing only if the account was deleted after the request was authenticated. */
function requireUser([user]: UserRow[]): UserRow {
  if (!user) throw new ApiError('unauthenticated', 'The user no longer exists');
  return user;
}

export async function upsertUser(executor: Executor, email: string, now: Date): Promise<UserRow> {
  return requireUser(
    await executor
      .insert(users)
      .values({ id: nanoid(), email, createdAt: now.toISOString() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

export async function getUserRow(executor: Executor, userId: string): Promise<UserRow> {
  return requireUser(await executor.select().from(users).where(eq(users.id, userId)));
}

/** Serialises the transactions of one user. */
export async function lockUser(transaction: Executor, userId: string): Promise<void> {
  requireUser(await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

export async function recordDisclaimerAcceptance(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<UserRow> {
  const disclaimerAcceptedAt = sql`coalesce(${users.disclaimerAcceptedAt}, ${now.toISOString()})`;
  return requireUser(
    await executor.update(users).set({ disclaimerAcceptedAt }).where(eq(users.id, userId)).returning(),
  );
}

export async function saveNotificationSettings(
  executor: Executor,
  userId: string,
  settings: NotificationSettings,
): Promise<UserRow> {
  const { notifyMonthly = users.notifyMonthly, notifyNudge = users.notifyNudge } = settings;
  return requireUser(
    await executor.update(users).set({ notifyMonthly, notifyNudge }).where(eq(users.id, userId)).returning(),
  );
}

/** Foreign keys cascade the deletion to every row that the user owns. */
export async function deleteUserByEmail(executor: Executor, email: string): Promise<void> {
  await executor.delete(users).where(eq(users.email, email));
}
