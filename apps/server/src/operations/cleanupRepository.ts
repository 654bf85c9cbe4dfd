import { and, eq, gt, inArray, lte, ne, not, or, sql } from 'drizzle-orm';
import type { Principal } from '../auth/principal.ts';
import { principalColumns } from '../auth/tokenRepository.ts';
import type { Executor } from '../database/database.ts';
import { sessions } from '../database/schema/sessions.ts';
import { users } from '../database/schema/users.ts';
import type { SessionKey } from '../sessions/conversation.ts';

/** Bounds the duration of one run. The next run continues with the remainder. */
const BATCH_SIZE = 1_000;

/** Skips a row that a request or another instance has locked. */
export function lockIdleSessions(transaction: Executor, updatedBefore: string): Promise<SessionKey[]> {
  return transaction
    .select({ userId: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.status, 'active'), lte(sessions.updatedAt, updatedBefore)))
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
}

/** Sessions in `scoring` that will be saved to history once they are scored. */
export function listUnscoredProSessions(
  executor: Executor,
  now: Date,
): Promise<{ principal: Principal; sessionId: string }[]> {
  const isPro = or(eq(sessions.tier, 'pro'), gt(users.entitlementExpiresAt, now.toISOString()));
  return executor
    .select({ principal: principalColumns, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.status, 'scoring'), isPro))
    .limit(BATCH_SIZE);
}

/** A session that never left `briefing` has no end, so its start counts. */
export async function deleteUnsavedSessions(executor: Executor, endedBefore: string): Promise<void> {
  const expiredIds = executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        not(sessions.isSaved),
        ne(sessions.status, 'active'),
        lte(sql`coalesce(${sessions.endedAt}, ${sessions.startedAt})`, endedBefore),
      ),
    )
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  await executor.delete(sessions).where(inArray(sessions.id, expiredIds));
}
