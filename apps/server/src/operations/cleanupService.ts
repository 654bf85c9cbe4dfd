import { deleteExpiredChallenges } from '../auth/challengeRepository.ts';
import { deleteExpiredCounters } from '../auth/signInLimits.ts';
import { deleteExpiredTokenPairs } from '../auth/tokenRepository.ts';
import { DAY_MS, getOffsetTimestamp } from '../clock.ts';
import { runTransaction } from '../database/database.ts';
import type { ServiceContext } from '../serviceContext.ts';
import { endWithWrapUp } from '../sessions/endSession.ts';
import type { ScoringService } from '../sessions/scoringService.ts';
import { deleteUnsavedSessions, listUnscoredProSessions, lockIdleSessions } from './cleanupRepository.ts';

const IDLE_TIMEOUT_MS = DAY_MS;
const UNSAVED_RETENTION_MS = DAY_MS;

export interface CleanupService {
  /** Safe to run on several instances at once. It logs a failed step and continues with the next. */
  runCleanup(): Promise<void>;
}

export function createCleanupService(
  { database, clock, logger }: ServiceContext,
  scoringService: ScoringService,
): CleanupService {
  function logFailure(error: unknown): void {
    logger.error({ err: error }, 'Cleanup step failed');
  }

  function endIdleSessions(now: Date): Promise<void> {
    return runTransaction(database, async (transaction) => {
      for (const key of await lockIdleSessions(transaction, getOffsetTimestamp(now, -IDLE_TIMEOUT_MS))) {
        await endWithWrapUp(transaction, key, now);
      }
    });
  }

  /** Covers sessions that no client will score: idle, superseded, or left during Scoring. */
  async function scoreProSessions(now: Date): Promise<void> {
    for (const { principal, sessionId } of await listUnscoredProSessions(database, now)) {
      await scoringService.scoreSession(principal, sessionId).catch(logFailure);
    }
  }

  return {
    async runCleanup() {
      const now = clock.getNow();
      await endIdleSessions(now).catch(logFailure);
      await scoreProSessions(now).catch(logFailure);
      await deleteUnsavedSessions(database, getOffsetTimestamp(now, -UNSAVED_RETENTION_MS)).catch(logFailure);
      await deleteExpiredChallenges(database, now).catch(logFailure);
      await deleteExpiredTokenPairs(database, now).catch(logFailure);
      await deleteExpiredCounters(database, now).catch(logFailure);
    },
  };
}
