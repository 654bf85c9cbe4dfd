import type { CharacterModel, SafetyVerdict, TranscriptTurn } from '@coach/domain/characterModel';
import { difficultySchema } from '@coach/domain/difficulty';
import type { Emotion, Hint } from '@coach/domain/reply';
import { runExchange } from '@coach/domain/runExchange';
import { parseScorecard, type Scorecard } from '@coach/domain/scorecard';
import { BASE_EXCHANGE_LIMIT, EXTENSION_EXCHANGE_COUNT } from '@coach/domain/sessionRules';
import { messageTextSchema } from '@coach/domain/text';
import { z } from 'zod';

export const MAX_EXCHANGE_COUNT = BASE_EXCHANGE_LIMIT + EXTENSION_EXCHANGE_COUNT;

export const conversationScriptSchema = z.object({
  id: z.union([z.string(), z.number()]),
  scenarioId: z.string(),
  difficulty: difficultySchema,
  seed: z.int().default(0),
  messages: z
    .array(messageTextSchema)
    .max(MAX_EXCHANGE_COUNT, `A session has at most ${MAX_EXCHANGE_COUNT} exchanges`),
});
export type ConversationScript = z.infer<typeof conversationScriptSchema>;

interface SimulatedExchange {
  message: string;
  safetyVerdict: SafetyVerdict;
  reply: string | null;
  emotion: Emotion | null;
  dialogueActs: string[];
  isFallback: boolean;
}

export interface SimulatedConversation {
  id: ConversationScript['id'];
  openingLine: string;
  exchanges: SimulatedExchange[];
  goalAchieved: boolean;
  isConcluded: boolean;
  /** The hint for the next message. */
  hint: Hint;
  scorecard: Scorecard | null;
}

/** Plays `script` through `runExchange`, as the server does. A crisis ends the conversation unscored. */
export async function simulateConversation(
  model: CharacterModel,
  script: ConversationScript,
): Promise<SimulatedConversation> {
  const transcript: TranscriptTurn[] = [];
  const context = { ...script, transcript };
  const opening = await model.generateReply(context);
  transcript.push({ speaker: 'character', ...opening });

  const exchanges: SimulatedExchange[] = [];
  let lastReply = opening;
  for (const message of script.messages) {
    const { safetyVerdict, reply } = await runExchange(model, context, message);
    const { text = null, emotion = null, dialogueActs = [], isFallback = false } = reply ?? {};
    exchanges.push({ message, safetyVerdict, reply: text, emotion, dialogueActs, isFallback });
    if (safetyVerdict === 'crisis') break;
    if (!reply) continue;
    transcript.push({ speaker: 'user', text: message }, { speaker: 'character', ...reply });
    lastReply = reply;
  }

  const isStopped = exchanges.at(-1)?.safetyVerdict === 'crisis';
  const userMessages = transcript.filter((turn) => turn.speaker === 'user').map((turn) => turn.text);
  return {
    id: script.id,
    openingLine: opening.text,
    exchanges,
    goalAchieved: lastReply.goalAchieved && !isStopped,
    isConcluded: lastReply.isConcluded,
    hint: lastReply.hint,
    scorecard:
      isStopped || userMessages.length === 0
        ? null
        : parseScorecard(await model.scoreTranscript(context), userMessages),
  };
}
