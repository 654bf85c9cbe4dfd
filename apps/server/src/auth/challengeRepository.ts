import { and, eq, gt, isNull, lt, lte, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { signInChallenges } from '../database/schema/auth.ts';

export type ChallengeRow = typeof signInChallenges.$inferSelect;

export async function insertChallenge(
  executor: Executor,
  challenge: typeof signInChallenges.$inferInsert,
): Promise<void> {
  await executor.insert(signInChallenges).values(challenge);
}

export async function findOpenChallenge(
  executor: Executor,
  challengeId: string,
  deviceSecretHash: string,
  now: Date,
): Promise<ChallengeRow | undefined> {
  const [challenge] = await executor
    .select()
    .from(signInChallenges)
    .where(
      and(
        eq(signInChallenges.id, challengeId),
        eq(signInChallenges.deviceSecretHash, deviceSecretHash),
        gt(signInChallenges.expiresAt, now.toISOString()),
        isNull(signInChallenges.consumedAt),
      ),
    );
  return challenge;
}

/** Returns false if the challenge already has `maxAttemptCount` attempts. */
export async function recordAttempt(
  executor: Executor,
  challengeId: string,
  maxAttemptCount: number,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(signInChallenges)
    .set({ attemptCount: sql`${signInChallenges.attemptCount} + 1` })
    .where(and(eq(signInChallenges.id, challengeId), lt(signInChallenges.attemptCount, maxAttemptCount)));
  return rowCount === 1;
}

/** Consumes the code and the link together. Returns false if another request did so first. */
export async function consumeChallenge(executor: Executor, challengeId: string, now: Date): Promise<boolean> {
  const { rowCount } = await executor
    .update(signInChallenges)
    .set({ consumedAt: now.toISOString() })
    .where(and(eq(signInChallenges.id, challengeId), isNull(signInChallenges.consumedAt)));
  return rowCount === 1;
}

export async function deleteChallengesByEmail(executor: Executor, email: string): Promise<void> {
  await executor.delete(signInChallenges).where(eq(signInChallenges.email, email));
}

export async function deleteExpiredChallenges(executor: Executor, now: Date): Promise<void> {
  await executor.delete(signInChallenges).where(lte(signInChallenges.expiresAt, now.toISOString()));
}
