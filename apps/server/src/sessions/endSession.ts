import type { CrisisResult, SessionState } from '@coach/domain/session';
import { applyCrisisStop, applyWrapUp, hasEnded } from '@coach/domain/sessionRules';
import { runTransaction, type Database, type Executor } from '../database/database.ts';
import { createStateWithoutTurns, type SessionKey } from './conversation.ts';
import { lockConversation } from './conversationRepository.ts';
import { updateSession } from './sessionRepository.ts';
import { deleteTurns } from './turnRepository.ts';

/** Leaves an ended session unchanged. Returns undefined if the session does not exist. */
export async function endWithWrapUp(
  transaction: Executor,
  key: SessionKey,
  now: Date,
): Promise<SessionState | undefined> {
  const state = (await lockConversation(transaction, key))?.state;
  if (!state || hasEnded(state.session)) return state;
  const session = applyWrapUp(state.session, state.turns, now);
  await updateSession(transaction, session, now);
  return { ...state, session };
}

/** Reports the crisis even if the session has ended or been purged, so that the user gets support information. */
export async function endWithCrisis(database: Database, key: SessionKey, now: Date): Promise<CrisisResult> {
  const state = await runTransaction(database, async (transaction) => {
    const currentState = (await lockConversation(transaction, key))?.state ?? null;
    if (!currentState || hasEnded(currentState.session)) return currentState;
    const session = applyCrisisStop(currentState.session, now);
    await updateSession(transaction, session, now);
    await deleteTurns(transaction, session.id);
    return createStateWithoutTurns(session);
  });
  return { safetyVerdict: 'crisis', state };
}
