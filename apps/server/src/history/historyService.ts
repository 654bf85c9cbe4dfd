import type { PreviousAttempt } from '@coach/domain/followUp';
import type { HistoryChanges } from '@coach/domain/history';
import { getUserRow, lockUser } from '../account/userRepository.ts';
import type { Principal } from '../auth/principal.ts';
import { runTransaction } from '../database/database.ts';
import type { ServiceContext } from '../serviceContext.ts';
import { createNotFoundError, type SessionKey } from '../sessions/conversation.ts';
import {
  findPreviousAttempt,
  hasDeletion,
  listDeletedSessionIds,
  listSavedSessions,
  removeFromHistory,
} from './historyRepository.ts';

const REVISIONS_PER_PAGE = 16;

export interface HistoryService {
  getHistoryChanges(userId: string, cursor: number): Promise<HistoryChanges>;
  deleteSavedSession(key: SessionKey): Promise<void>;
  findLatestAttempt(principal: Principal, scenarioId: string): Promise<PreviousAttempt | null>;
}

export function createHistoryService({ database, resolveTier }: ServiceContext): HistoryService {
  return {
    async getHistoryChanges(userId, cursor) {
      const { historyRevision } = await getUserRow(database, userId);
      const range = { first: cursor + 1, last: Math.min(cursor + REVISIONS_PER_PAGE, historyRevision) };
      const [savedSessions, deletedSessionIds] =
        range.first > range.last
          ? [[], []]
          : await Promise.all([
              listSavedSessions(database, userId, range),
              listDeletedSessionIds(database, userId, range),
            ]);
      return { savedSessions, deletedSessionIds, cursor: range.last, hasMore: range.last < historyRevision };
    },

    deleteSavedSession: (key) =>
      runTransaction(database, async (transaction) => {
        await lockUser(transaction, key.userId);
        const isDeleted =
          (await removeFromHistory(transaction, key)) || (await hasDeletion(transaction, key));
        if (!isDeleted) throw createNotFoundError();
      }),

    async findLatestAttempt(principal, scenarioId) {
      const isPro = (await resolveTier(principal)) === 'pro';
      return isPro ? findPreviousAttempt(database, principal.userId, scenarioId) : null;
    },
  };
}
