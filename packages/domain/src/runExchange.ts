import type { CharacterModel, CharacterReply, ConversationContext, SafetyVerdict } from './characterModel.ts';

export type ExchangeResult =
  | { safetyVerdict: 'safe'; reply: CharacterReply }
  | { safetyVerdict: Exclude<SafetyVerdict, 'safe'>; reply: null };

/** Classifies `message`, generates the reply to it, then classifies the reply. */
export async function runExchange(
  model: CharacterModel,
  context: ConversationContext,
  message: string,
): Promise<ExchangeResult> {
  const messageVerdict = await model.classifySafety(message);
  if (messageVerdict !== 'safe') return { safetyVerdict: messageVerdict, reply: null };

  const reply = await model.generateReply({
    ...context,
    transcript: [...context.transcript, { speaker: 'user', text: message }],
  });
  const replyVerdict = await model.classifySafety(reply.text);
  return replyVerdict === 'safe'
    ? { safetyVerdict: 'safe', reply }
    : { safetyVerdict: replyVerdict, reply: null };
}
