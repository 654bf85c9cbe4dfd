import type { ErrorCode } from '@coach/domain/apiError';
import type { CharacterReply } from '@coach/domain/characterModel';
import { runExchange } from '@coach/domain/runExchange';
import type { OutgoingMessage, SendResult, Session, SessionState, Turn } from '@coach/domain/session';
import { applyExchange, canSendMessage } from '@coach/domain/sessionRules';
import { hashToken } from '../auth/secrets.ts';
import type { TokenService } from '../auth/tokenService.ts';
import type { ServiceContext } from '../serviceContext.ts';
import {
  createCharacterTurn,
  createConflictError,
  createModelContext,
  createNotFoundError,
  type Conversation,
} from './conversation.ts';
import { getConversation, prepareFindConversationByToken, saveExchange } from './conversationRepository.ts';
import { endWithCrisis } from './endSession.ts';

export interface ExchangeService {
  /** Authenticates `accessToken` in the read that loads the session, so an exchange is one read and one write. */
  sendMessage(accessToken: string, sessionId: string, message: OutgoingMessage): Promise<SendResult>;
}

function canAcceptMessage({ state: { session }, turnIds }: Conversation, message: OutgoingMessage): boolean {
  return (
    canSendMessage(session) &&
    session.version === message.expectedVersion &&
    !turnIds.includes(message.messageId)
  );
}

function getRefusalCode(session: Session): ErrorCode {
  if (session.status !== 'active') return 'session_not_active';
  return canSendMessage(session) ? 'version_conflict' : 'exchange_limit_reached';
}

/** Succeeds if the message is already stored; otherwise throws the reason why it cannot be. */
function resolveUnacceptedMessage(conversation: Conversation | undefined, messageId: string): SendResult {
  if (!conversation) throw createNotFoundError();
  const { state, turnIds } = conversation;
  if (!turnIds.includes(messageId)) throw createConflictError(getRefusalCode(state.session), state);
  return { safetyVerdict: 'safe', state };
}

export function createExchangeService(
  { database, clock, model }: ServiceContext,
  tokenService: TokenService,
): ExchangeService {
  const findConversationByToken = prepareFindConversationByToken(database);

  /** Returns null if another request changed the session first. */
  async function appendExchange(
    { state, turnIds }: Conversation,
    { messageId, text }: OutgoingMessage,
    reply: CharacterReply,
  ): Promise<SessionState | null> {
    const now = clock.getNow();
    const session = applyExchange(state.session, now);
    const userTurn: Turn = {
      id: messageId,
      index: turnIds.length,
      speaker: 'user',
      text,
      emotion: null,
      createdAt: now.toISOString(),
    };
    const characterTurn = createCharacterTurn(reply, userTurn.index + 1, now);
    if (!(await saveExchange(database, { session, userTurn, characterTurn, reply }))) return null;
    const turns = [...state.turns, userTurn, characterTurn];
    return { session, turns, hint: reply.hint, isConcluded: reply.isConcluded };
  }

  return {
    async sendMessage(accessToken, sessionId, message) {
      const { credential, conversation } = await findConversationByToken(hashToken(accessToken), sessionId);
      const { userId } = await tokenService.verifyCredential(credential);
      const key = { userId, sessionId };

      if (!conversation || !canAcceptMessage(conversation, message)) {
        const isCrisis = (await model.classifySafety(message.text)) === 'crisis';
        return isCrisis
          ? endWithCrisis(database, key, clock.getNow())
          : resolveUnacceptedMessage(conversation, message.messageId);
      }

      const { safetyVerdict, reply } = await runExchange(
        model,
        createModelContext(conversation),
        message.text,
      );
      if (safetyVerdict === 'crisis') return endWithCrisis(database, key, clock.getNow());
      if (safetyVerdict !== 'safe') return { safetyVerdict, state: conversation.state };

      const state = await appendExchange(conversation, message, reply);
      return state
        ? { safetyVerdict, state }
        : resolveUnacceptedMessage(await getConversation(database, key), message.messageId);
    },
  };
}
