import type { ErrorCode } from '@coach/domain/apiError';
import type { CharacterReply, ConversationContext } from '@coach/domain/characterModel';
import type { Session, SessionState, Turn } from '@coach/domain/session';
import { nanoid } from 'nanoid';
import type { Principal } from '../auth/principal.ts';
import { ApiError } from '../http/apiError.ts';

/** Every session query is scoped by both ids. */
export interface SessionKey {
  userId: string;
  sessionId: string;
}

/** A session's state together with the parts that stay on the server. */
export interface Conversation {
  state: SessionState;
  seed: number;
  /** The model's annotations of the last live turn. */
  annotations: string | null;
  /** The ids of all turns, rewound ones included. Its length is the next turn's index. */
  turnIds: string[];
}

export function getSessionKey(request: { principal: Principal; params: { sessionId: string } }): SessionKey {
  return { userId: request.principal.userId, sessionId: request.params.sessionId };
}

export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'sessionId matches no session of this user');
}

export function createConflictError(code: ErrorCode, state: SessionState): ApiError {
  const { status, version, exchangesUsed, exchangeLimit, rewindUsed } = state.session;
  return new ApiError(
    code,
    `Not allowed with status=${status}, version=${version}, exchangesUsed=${exchangesUsed}, exchangeLimit=${exchangeLimit}, rewindUsed=${rewindUsed}`,
    { state },
  );
}

export function createModelContext({
  state: { session, turns },
  seed,
  annotations,
}: Conversation): ConversationContext {
  return {
    scenarioId: session.scenarioId,
    difficulty: session.difficulty,
    seed,
    transcript: turns.map(({ speaker, text }, index) => ({
      speaker,
      text,
      annotations: index === turns.length - 1 ? annotations : null,
    })),
  };
}

export function createCharacterTurn({ text, emotion }: CharacterReply, index: number, now: Date): Turn {
  return { id: nanoid(), index, speaker: 'character', text, emotion, createdAt: now.toISOString() };
}

export function createStateWithoutTurns(session: Session): SessionState {
  return { session, turns: [], hint: null, isConcluded: false };
}
