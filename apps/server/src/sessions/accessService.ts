import { findAccessDenial, type AccessDenial, type PracticeAccess } from '@coach/domain/access';
import type { Tier } from '@coach/domain/entitlement';
import { getNextFreeWeeks, getRotationEnd, getWeeklyRotation } from '@coach/domain/rotation';
import type { SessionSetup, SessionState } from '@coach/domain/session';
import { applyActivation, createBriefingSession } from '@coach/domain/sessionRules';
import { randomInt } from 'node:crypto';
import { lockUser } from '../account/userRepository.ts';
import type { Principal } from '../auth/principal.ts';
import { runTransaction, type Executor } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { ServiceContext } from '../serviceContext.ts';
import { createCharacterTurn, createModelContext, createNotFoundError } from './conversation.ts';
import { getConversation, lockConversation } from './conversationRepository.ts';
import { endWithWrapUp } from './endSession.ts';
import { findResumableSession, hasSession, insertSession, updateSession } from './sessionRepository.ts';
import { insertCharacterTurn } from './turnRepository.ts';
import { chargeQuota, readQuota } from './usageRepository.ts';

const SEED_LIMIT = 2 ** 31;

/** Decides what a user may practise, and starts sessions. */
export interface AccessService {
  getPracticeAccess(principal: Principal): Promise<PracticeAccess>;
  createSession(principal: Principal, setup: SessionSetup & { id: string }): Promise<SessionState>;
  activateSession(principal: Principal, sessionId: string): Promise<SessionState>;
}

function createDenialError(denial: AccessDenial, { scenarioId, difficulty, mode }: SessionSetup): ApiError {
  return new ApiError(
    denial,
    `The free tier cannot start scenarioId=${scenarioId}, difficulty=${difficulty}, mode=${mode} now`,
  );
}

export function createAccessService({
  database,
  clock,
  model,
  playableScenarios,
  resolveTier,
}: ServiceContext): AccessService {
  function assertPlayable({ scenarioId }: SessionSetup): void {
    if (!playableScenarios.some(({ id }) => id === scenarioId)) {
      throw new ApiError('not_found', `scenarioId "${scenarioId}" matches no playable scenario`);
    }
  }

  async function assertAccess(
    executor: Executor,
    userId: string,
    tier: Tier,
    setup: SessionSetup,
  ): Promise<void> {
    const now = clock.getNow();
    const rotation = getWeeklyRotation(playableScenarios, now);
    const denial = findAccessDenial({ tier, rotation, quota: await readQuota(executor, userId, now) }, setup);
    if (denial) throw createDenialError(denial, setup);
  }

  return {
    async getPracticeAccess(principal) {
      const now = clock.getNow();
      const [tier, quota, resumableSession = null] = await Promise.all([
        resolveTier(principal),
        readQuota(database, principal.userId, now),
        findResumableSession(database, principal.userId),
      ]);
      return {
        tier,
        rotation: getWeeklyRotation(playableScenarios, now),
        rotationEndsAt: getRotationEnd(now).toISOString(),
        nextFreeWeeks: getNextFreeWeeks(playableScenarios, now),
        quota,
        resumableSession,
      };
    },

    async createSession(principal, setup) {
      const { userId } = principal;
      const key = { userId, sessionId: setup.id };
      if (!(await hasSession(database, key))) {
        assertPlayable(setup);
        const tier = await resolveTier(principal);
        await assertAccess(database, userId, tier, setup);
        const session = createBriefingSession({ ...setup, userId, tier }, clock.getNow());
        await insertSession(database, session, randomInt(SEED_LIMIT));
      }
      return (await getConversation(database, key)).state;
    },

    async activateSession(principal, sessionId) {
      const { userId } = principal;
      const conversation = await getConversation(database, { userId, sessionId });
      if (conversation.state.session.status !== 'briefing') return conversation.state;
      assertPlayable(conversation.state.session);
      const tier = await resolveTier(principal);
      const opening = await model.generateReply(createModelContext(conversation));

      return runTransaction(database, async (transaction) => {
        await lockUser(transaction, userId);
        const state = (await lockConversation(transaction, { userId, sessionId }))?.state;
        if (!state) throw createNotFoundError();
        if (state.session.status !== 'briefing') return state;

        const now = clock.getNow();
        await assertAccess(transaction, userId, tier, state.session);
        if (tier === 'free' && !(await chargeQuota(transaction, userId, now))) {
          throw createDenialError('quota_exhausted', state.session);
        }
        const previousSession = await findResumableSession(transaction, userId);
        if (previousSession) await endWithWrapUp(transaction, { userId, sessionId: previousSession.id }, now);

        const session = applyActivation(state.session, tier, now);
        const openingTurn = createCharacterTurn(opening, 0, now);
        await updateSession(transaction, session, now);
        await insertCharacterTurn(transaction, sessionId, openingTurn, opening);
        return { session, turns: [openingTurn], hint: opening.hint, isConcluded: opening.isConcluded };
      });
    },
  };
}
