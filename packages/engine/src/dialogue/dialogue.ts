import type { Difficulty } from '@coach/domain/difficulty';
import type { MessageAnalyzer } from '../analysis/messageAnalyzer.ts';
import type { Persona } from '../persona/compilePersona.ts';
import { isSatisfied, type ConversationFlag, type ExchangeFlag, type FlagSet } from '../persona/condition.ts';
import { hasFlag, type DialogueState } from './dialogueState.ts';

/** The inputs that stay fixed during one conversation. */
export interface Dialogue {
  persona: Persona;
  analyzeMessage: MessageAnalyzer;
  difficulty: Difficulty;
  seed: number;
}

interface DifficultySettings {
  /** The goal progress points after which the character is persuaded. */
  concessionThreshold: number;
  /** The fewest exchanges between two interruptions, before the persona's factor. */
  interruptionInterval: number;
}

export const DIFFICULTY_SETTINGS: Readonly<Record<Difficulty, DifficultySettings>> = {
  warmup: { concessionThreshold: 6, interruptionInterval: 6 },
  realistic: { concessionThreshold: 8, interruptionInterval: 4 },
  hard: { concessionThreshold: 11, interruptionInterval: 2 },
};

/** Returns a live view of the conversation's flags together with `exchangeFlags`. */
export function createFlagSet(
  state: DialogueState,
  exchangeFlags: ReadonlySet<ExchangeFlag> = new Set(state.replyFlags),
): FlagSet {
  return {
    has: (flag) => exchangeFlags.has(flag as ExchangeFlag) || hasFlag(state, flag as ConversationFlag),
  };
}

export function isGoalAchieved(persona: Persona, state: DialogueState): boolean {
  return (
    hasFlag(state, 'yielded') &&
    persona.goalItems.every((item) => isSatisfied(item.condition, createFlagSet(state)))
  );
}
