import type { Session } from '@coach/domain/session';
import { and, desc, eq, inArray, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { sessions } from '../database/schema/sessions.ts';
import type { SessionKey } from './conversation.ts';

export const sessionColumns = {
  id: sessions.id,
  userId: sessions.userId,
  scenarioId: sessions.scenarioId,
  difficulty: sessions.difficulty,
  mode: sessions.mode,
  status: sessions.status,
  tier: sessions.tier,
  startedAt: sessions.startedAt,
  endedAt: sessions.endedAt,
  endReason: sessions.endReason,
  exchangeLimit: sessions.exchangeLimit,
  exchangesUsed: sessions.exchangesUsed,
  rewindUsed: sessions.rewindUsed,
  isSaved: sessions.isSaved,
  version: sessions.version,
} satisfies Record<keyof Session, Column>;

export function matchSession({ userId, sessionId }: SessionKey): SQL | undefined {
  return and(eq(sessions.id, sessionId), eq(sessions.userId, userId));
}

export async function hasSession(executor: Executor, key: SessionKey): Promise<boolean> {
  return (await executor.$count(sessions, matchSession(key))) > 0;
}

/** Does nothing if `session.id` exists. */
export async function insertSession(executor: Executor, session: Session, seed: number): Promise<void> {
  await executor
    .insert(sessions)
    .values({ ...session, seed, updatedAt: session.startedAt })
    .onConflictDoNothing();
}

/** The caller holds the session's row lock. */
export async function updateSession(
  transaction: Executor,
  { id, userId, ...fields }: Session,
  now: Date,
): Promise<void> {
  await transaction
    .update(sessions)
    .set({ ...fields, updatedAt: now.toISOString() })
    .where(matchSession({ userId, sessionId: id }));
}

/** The active session, whose null `endedAt` sorts first, or else the latest one in `scoring`. */
export async function findResumableSession(executor: Executor, userId: string): Promise<Session | undefined> {
  const [session] = await executor
    .select(sessionColumns)
    .from(sessions)
    .where(and(eq(sessions.userId, userId), inArray(sessions.status, ['active', 'scoring'])))
    .orderBy(desc(sessions.endedAt))
    .limit(1);
  return session;
}
