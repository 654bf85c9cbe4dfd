import type { Report, ReportDraft } from '@coach/domain/report';
import { nanoid } from 'nanoid';
import { ApiError } from '../http/apiError.ts';
import type { ServiceContext } from '../serviceContext.ts';
import type { SessionKey } from '../sessions/conversation.ts';
import { getConversation } from '../sessions/conversationRepository.ts';
import { upsertReport } from './reportRepository.ts';

export interface ReportService {
  reportTurn(key: SessionKey, draft: ReportDraft): Promise<Report>;
}

export function createReportService({ database, clock }: ServiceContext): ReportService {
  return {
    async reportTurn(key, { turnId, reason, note }) {
      const { session, turns } = (await getConversation(database, key)).state;
      const turn = turns.find(({ id, speaker }) => id === turnId && speaker === 'character');
      if (!turn) throw new ApiError('not_found', 'turnId matches no live character turn of the session');
      return upsertReport(database, {
        ...key,
        id: nanoid(),
        turnId,
        reason,
        note: note || null,
        replyText: turn.text,
        scenarioId: session.scenarioId,
        difficulty: session.difficulty,
        createdAt: clock.getNow().toISOString(),
      });
    },
  };
}
