import { getMonth } from '@coach/domain/month';
import { FREE_SESSIONS_PER_MONTH, getQuota, type Quota } from '@coach/domain/quota';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { monthlyUsage } from '../database/schema/sessions.ts';

export async function readQuota(executor: Executor, userId: string, now: Date): Promise<Quota> {
  const [usage] = await executor
    .select()
    .from(monthlyUsage)
    .where(and(eq(monthlyUsage.userId, userId), eq(monthlyUsage.month, getMonth(now))));
  return getQuota(usage?.sessionsStarted ?? 0, now);
}

/** Checks and increments in one statement. Returns false if the month's quota is exhausted. */
export async function chargeQuota(executor: Executor, userId: string, now: Date): Promise<boolean> {
  const { rowCount } = await executor
    .insert(monthlyUsage)
    .values({ userId, month: getMonth(now), sessionsStarted: 1 })
    .onConflictDoUpdate({
      target: [monthlyUsage.userId, monthlyUsage.month],
      set: { sessionsStarted: sql`${monthlyUsage.sessionsStarted} + 1` },
      setWhere: lt(monthlyUsage.sessionsStarted, FREE_SESSIONS_PER_MONTH),
    });
  return rowCount === 1;
}
