import type { ScoringResult } from '@coach/domain/followUp';
import { computePracticeSeconds } from '@coach/domain/progress';
import { applyScoring } from '@coach/domain/sessionRules';
import { lockUser } from '../account/userRepository.ts';
import type { Principal } from '../auth/principal.ts';
import { runTransaction } from '../database/database.ts';
import { addToHistory, findPreviousAttempt, findScoredSession } from '../history/historyRepository.ts';
import type { ServiceContext } from '../serviceContext.ts';
import {
  createConflictError,
  createModelContext,
  createNotFoundError,
  type Conversation,
} from './conversation.ts';
import { getConversation, lockConversation } from './conversationRepository.ts';
import { insertScorecard } from './scorecardRepository.ts';
import { updateSession } from './sessionRepository.ts';
import { clearModelData } from './turnRepository.ts';

export interface ScoringService {
  scoreSession(principal: Principal, sessionId: string): Promise<ScoringResult>;
}

export function createScoringService({
  database,
  clock,
  model,
  resolveTier,
}: ServiceContext): ScoringService {
  /** Of several concurrent calls, the first to commit stores its scorecard and the others store nothing. */
  async function createScorecard(principal: Principal, conversation: Conversation): Promise<void> {
    const { id: sessionId, userId } = conversation.state.session;
    const scorecard = await model.scoreTranscript(createModelContext(conversation));
    const tier = await resolveTier(principal);

    await runTransaction(database, async (transaction) => {
      await lockUser(transaction, userId);
      const state = (await lockConversation(transaction, { userId, sessionId }))?.state;
      if (state?.session.status !== 'scoring') return;

      const now = clock.getNow();
      const session = applyScoring(state.session, tier);
      const practiceSeconds = computePracticeSeconds(state.turns);
      await updateSession(transaction, session, now);
      await insertScorecard(transaction, scorecard, {
        sessionId,
        practiceSeconds,
        createdAt: now.toISOString(),
      });
      await clearModelData(transaction, sessionId);
      if (session.isSaved) await addToHistory(transaction, { userId, sessionId }, practiceSeconds);
    });
  }

  return {
    async scoreSession(principal, sessionId) {
      const key = { userId: principal.userId, sessionId };
      const conversation = await getConversation(database, key);
      const { status } = conversation.state.session;
      if (status === 'scoring') await createScorecard(principal, conversation);
      else if (status !== 'scored') throw createConflictError('session_not_scorable', conversation.state);

      const scoredSession = await findScoredSession(database, key);
      if (!scoredSession) throw createNotFoundError();
      const { isSaved, userId, scenarioId, endedAt } = scoredSession.session;
      const previousAttempt = isSaved
        ? await findPreviousAttempt(database, userId, scenarioId, endedAt)
        : null;
      return { ...scoredSession, previousAttempt };
    },
  };
}
