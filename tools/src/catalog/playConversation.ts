import type {
  CharacterModel,
  CharacterReply,
  ConversationContext,
  TranscriptTurn,
} from '@coach/domain/characterModel';
import { BASE_EXCHANGE_LIMIT } from '@coach/domain/sessionRules';

export type ConversationSettings = Omit<ConversationContext, 'transcript'>;

export interface PlayedConversation {
  context: ConversationContext;
  messages: string[];
  replies: CharacterReply[];
}

/** Sends each message that `getMessage` returns for the last reply, until it returns undefined. */
async function playConversation(
  model: CharacterModel,
  settings: ConversationSettings,
  getMessage: (lastReply: CharacterReply, index: number) => string | undefined,
): Promise<PlayedConversation> {
  const transcript: TranscriptTurn[] = [];
  const conversation: PlayedConversation = {
    context: { ...settings, transcript },
    messages: [],
    replies: [],
  };
  for (let index = 0; ; index++) {
    const reply = await model.generateReply(conversation.context);
    transcript.push({ speaker: 'character', ...reply });
    if (index > 0) conversation.replies.push(reply);
    const message = getMessage(reply, index);
    if (message === undefined) return conversation;
    transcript.push({ speaker: 'user', text: message });
    conversation.messages.push(message);
  }
}

export function playMessages(
  model: CharacterModel,
  settings: ConversationSettings,
  messages: readonly string[],
): Promise<PlayedConversation> {
  return playConversation(model, settings, (_reply, index) => messages[index]);
}

/** Sends `openingMessages`, then each hint's full line until the goal or the exchange limit is reached. */
export function playHints(
  model: CharacterModel,
  settings: ConversationSettings,
  openingMessages: readonly string[] = [],
): Promise<PlayedConversation> {
  return playConversation(model, settings, (reply, index) =>
    reply.goalAchieved || index === BASE_EXCHANGE_LIMIT
      ? undefined
      : (openingMessages[index] ?? reply.hint.fullLine),
  );
}
