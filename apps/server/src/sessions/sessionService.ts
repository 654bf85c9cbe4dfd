import type { Session, SessionState, WrapUpResult } from '@coach/domain/session';
import { applyExtension, applyRewind, canExtend, canRewind } from '@coach/domain/sessionRules';
import { runTransaction, type Executor } from '../database/database.ts';
import type { ServiceContext } from '../serviceContext.ts';
import { createConflictError, createNotFoundError, type SessionKey } from './conversation.ts';
import { getConversation, lockConversation } from './conversationRepository.ts';
import { endWithCrisis, endWithWrapUp } from './endSession.ts';
import { updateSession } from './sessionRepository.ts';
import { markTurnsRewound } from './turnRepository.ts';

const TURNS_PER_EXCHANGE = 2;

/** The controls of a running session. */
export interface SessionService {
  getSession(key: SessionKey): Promise<SessionState>;
  rewindSession(key: SessionKey, expectedVersion: number): Promise<SessionState>;
  extendSession(key: SessionKey): Promise<SessionState>;
  wrapUpSession(key: SessionKey, heldMessage: string | undefined): Promise<WrapUpResult>;
}

export function createSessionService({ database, clock, model }: ServiceContext): SessionService {
  function transitionSession(
    key: SessionKey,
    getNextSession: (state: SessionState, transaction: Executor) => Session | Promise<Session>,
  ): Promise<SessionState> {
    return runTransaction(database, async (transaction) => {
      const conversation = await lockConversation(transaction, key);
      if (!conversation) throw createNotFoundError();
      await updateSession(transaction, await getNextSession(conversation.state, transaction), clock.getNow());
      return (await getConversation(transaction, key)).state;
    });
  }

  return {
    getSession: async (key) => (await getConversation(database, key)).state,

    rewindSession: (key, expectedVersion) =>
      transitionSession(key, async (state, transaction) => {
        if (state.session.version !== expectedVersion) throw createConflictError('version_conflict', state);
        if (!canRewind(state.session)) throw createConflictError('rewind_unavailable', state);
        await markTurnsRewound(transaction, key.sessionId, state.turns.slice(-TURNS_PER_EXCHANGE));
        return applyRewind(state.session);
      }),

    extendSession: (key) =>
      transitionSession(key, (state) => {
        if (!canExtend(state.session)) throw createConflictError('extension_unavailable', state);
        return applyExtension(state.session);
      }),

    async wrapUpSession(key, heldMessage) {
      if (heldMessage && (await model.classifySafety(heldMessage)) === 'crisis') {
        return endWithCrisis(database, key, clock.getNow());
      }
      const state = await runTransaction(database, (transaction) =>
        endWithWrapUp(transaction, key, clock.getNow()),
      );
      if (!state) throw createNotFoundError();
      return { safetyVerdict: 'safe', state };
    },
  };
}
