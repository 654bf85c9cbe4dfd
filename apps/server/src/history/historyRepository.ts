import type { PreviousAttempt } from '@coach/domain/followUp';
import type { ScoredSession } from '@coach/domain/history';
import type { PracticeTotals } from '@coach/domain/progress';
import { and, between, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { historyDeletions, scorecards, sessions } from '../database/schema/sessions.ts';
import { users } from '../database/schema/users.ts';
import type { SessionKey } from '../sessions/conversation.ts';
import { convertToScorecard, scorecardColumns } from '../sessions/scorecardRepository.ts';
import { matchSession, sessionColumns } from '../sessions/sessionRepository.ts';
import { liveTurnsColumn } from '../sessions/turnRepository.ts';

/** Inclusive bounds. */
interface RevisionRange {
  first: number;
  last: number;
}

/** `endedAt` is never null in a join with `scorecards`. */
export const scoredEndedAtColumn = sql`${sessions.endedAt}`.mapWith(sessions.endedAt);

/** `is_saved` is not a bound parameter, so that the planner can use the partial history indexes. */
export function matchHistory(userId: string): SQL {
  return sql`${sessions.userId} = ${userId} and ${sessions.isSaved}`;
}

/**
 * `condition` matches at most `maxRowCount` rows. Without that limit the planner expects a page of a long
 * history to be all of it, and scans every scorecard.
 */
async function listScoredSessions(
  executor: Executor,
  condition: SQL | undefined,
  maxRowCount: number,
): Promise<ScoredSession[]> {
  const rows = await executor
    .select({
      session: { ...sessionColumns, endedAt: scoredEndedAtColumn },
      turns: liveTurnsColumn,
      scorecard: scorecardColumns,
    })
    .from(sessions)
    .innerJoin(scorecards, eq(scorecards.sessionId, sessions.id))
    .where(condition)
    .orderBy(sessions.historyRevision)
    .limit(maxRowCount);
  return rows.map((row) => ({ ...row, scorecard: convertToScorecard(row.scorecard) }));
}

export async function findScoredSession(
  executor: Executor,
  key: SessionKey,
): Promise<ScoredSession | undefined> {
  return (await listScoredSessions(executor, matchSession(key), 1))[0];
}

export function listSavedSessions(
  executor: Executor,
  userId: string,
  { first, last }: RevisionRange,
): Promise<ScoredSession[]> {
  return listScoredSessions(
    executor,
    and(matchHistory(userId), between(sessions.historyRevision, first, last)),
    last - first + 1,
  );
}

export async function listDeletedSessionIds(
  executor: Executor,
  userId: string,
  { first, last }: RevisionRange,
): Promise<string[]> {
  const deletions = await executor
    .select()
    .from(historyDeletions)
    .where(and(eq(historyDeletions.userId, userId), between(historyDeletions.historyRevision, first, last)));
  return deletions.map((deletion) => deletion.sessionId);
}

export async function hasDeletion(executor: Executor, { userId, sessionId }: SessionKey): Promise<boolean> {
  const condition = and(eq(historyDeletions.sessionId, sessionId), eq(historyDeletions.userId, userId));
  return (await executor.$count(historyDeletions, condition)) > 0;
}

export async function findPreviousAttempt(
  executor: Executor,
  userId: string,
  scenarioId: string,
  endedBefore?: string,
): Promise<PreviousAttempt | null> {
  const [row] = await executor
    .select({
      sessionId: sessions.id,
      difficulty: sessions.difficulty,
      endedAt: scoredEndedAtColumn,
      scorecard: scorecardColumns,
    })
    .from(sessions)
    .innerJoin(scorecards, eq(scorecards.sessionId, sessions.id))
    .where(
      and(
        matchHistory(userId),
        eq(sessions.scenarioId, scenarioId),
        endedBefore ? lt(sessions.endedAt, endedBefore) : undefined,
      ),
    )
    .orderBy(desc(sessions.endedAt))
    .limit(1);
  return row ? { ...row, scorecard: convertToScorecard(row.scorecard) } : null;
}

/** Adds `change` to the user's running totals and increments the history revision. */
async function recordHistoryChange(
  transaction: Executor,
  userId: string,
  change: PracticeTotals,
): Promise<void> {
  await transaction
    .update(users)
    .set({
      historyRevision: sql`${users.historyRevision} + 1`,
      savedSessionCount: sql`${users.savedSessionCount} + ${change.sessionCount}`,
      savedPracticeSeconds: sql`${users.savedPracticeSeconds} + ${change.practiceSeconds}`,
    })
    .where(eq(users.id, userId));
}

function selectHistoryRevision(userId: string): SQL {
  return sql`(select ${users.historyRevision} from ${users} where ${users.id} = ${userId})`;
}

export async function addToHistory(
  transaction: Executor,
  key: SessionKey,
  practiceSeconds: number,
): Promise<void> {
  await recordHistoryChange(transaction, key.userId, { sessionCount: 1, practiceSeconds });
  await transaction
    .update(sessions)
    .set({ historyRevision: selectHistoryRevision(key.userId) })
    .where(matchSession(key));
}

/** The caller holds the user's row lock. Returns false if the session is not in the history. */
export async function removeFromHistory(transaction: Executor, key: SessionKey): Promise<boolean> {
  const [scorecard] = await transaction
    .select({ practiceSeconds: scorecards.practiceSeconds })
    .from(scorecards)
    .innerJoin(sessions, eq(sessions.id, scorecards.sessionId))
    .where(and(matchSession(key), eq(sessions.isSaved, true)));
  if (!scorecard) return false;

  await transaction.delete(sessions).where(matchSession(key));
  await recordHistoryChange(transaction, key.userId, {
    sessionCount: -1,
    practiceSeconds: -scorecard.practiceSeconds,
  });
  await transaction
    .insert(historyDeletions)
    .values({ ...key, historyRevision: selectHistoryRevision(key.userId) });
  return true;
}
