import type { Difficulty } from './difficulty.ts';
import type { Emotion, Hint } from './reply.ts';
import type { Scorecard } from './scorecard.ts';

export interface TranscriptTurn {
  speaker: 'user' | 'character';
  text: string;
  /** `CharacterReply.annotations` of this turn. Only the last character turn needs to carry it. */
  annotations?: string | null;
}

export interface ConversationContext {
  scenarioId: string;
  difficulty: Difficulty;
  seed: number;
  /** The live turns in order, starting with the character's opening line. */
  transcript: readonly TranscriptTurn[];
}

export interface CharacterReply {
  text: string;
  emotion: Emotion;
  hint: Hint;
  /** The acts recognised in the user's message. */
  dialogueActs: string[];
  isFallback: boolean;
  goalAchieved: boolean;
  /** The character has closed the conversation, with or without the goal; the app suggests Wrap up. */
  isConcluded: boolean;
  /** Opaque, versioned cache that spares the model from analysing earlier turns again. Server-side only. */
  annotations: string;
}

export type SafetyVerdict = 'safe' | 'crisis' | 'blocked';

export interface CharacterModel {
  /** Replies to the transcript's last user turn. An empty transcript gives the opening line. */
  generateReply(context: ConversationContext): Promise<CharacterReply>;
  /** The transcript must hold at least one user turn. */
  scoreTranscript(context: ConversationContext): Promise<Scorecard>;
  classifySafety(text: string): Promise<SafetyVerdict>;
}
