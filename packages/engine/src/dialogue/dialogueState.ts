import type { Emotion } from '@coach/domain/reply';
import type { ConversationFlag, ExchangeFlag } from '../persona/condition.ts';

/** Everything that the policy remembers. It is a pure function of persona, difficulty, seed and messages. */
export interface DialogueState {
  exchangeCount: number;
  flags: ConversationFlag[];
  /** Flags that describe the character's last reply, and apply to the next exchange only. */
  replyFlags: ExchangeFlag[];
  pendingMoveId: string | null;
  lastMoveId: string | null;
  emotion: Emotion;
  /** The latest date that the user gave with each intent. */
  dates: Record<string, string>;
  progressPoints: number;
  pushbackCount: number;
  heldCount: number;
  cueCount: number;
  /** The user asked what is behind the character's behaviour and has not been told yet. */
  isProbePending: boolean;
  lastInterruptionIndex: number | null;
  usedLineIds: number[];
  sentTextHashes: number[];
}

const STAGE_FLAGS: readonly ConversationFlag[] = [
  'core',
  'disclosed',
  'yielded',
  'concluded',
  'conceded',
  'offended',
];

export function createInitialState(): DialogueState {
  return {
    exchangeCount: 0,
    flags: [],
    replyFlags: [],
    pendingMoveId: null,
    lastMoveId: null,
    emotion: 'neutral',
    dates: {},
    progressPoints: 0,
    pushbackCount: 0,
    heldCount: 0,
    cueCount: 0,
    isProbePending: false,
    lastInterruptionIndex: null,
    usedLineIds: [],
    sentTextHashes: [],
  };
}

/** Returns a deep copy. Scoring makes many, and `structuredClone` is several times slower. */
export function copyState(state: DialogueState): DialogueState {
  const { flags, replyFlags, dates, usedLineIds, sentTextHashes } = state;
  return {
    ...state,
    flags: [...flags],
    replyFlags: [...replyFlags],
    dates: { ...dates },
    usedLineIds: [...usedLineIds],
    sentTextHashes: [...sentTextHashes],
  };
}

export function hasFlag(state: DialogueState, flag: ConversationFlag): boolean {
  return state.flags.includes(flag);
}

export function setFlags(state: DialogueState, ...flags: ConversationFlag[]): void {
  state.flags.push(...flags.filter((flag) => !hasFlag(state, flag)));
}

export function clearFlags(state: DialogueState, ...flags: ConversationFlag[]): void {
  state.flags = state.flags.filter((flag) => !flags.includes(flag));
}

/** Returns the flags on which the reading of the next message depends. */
export function listContextFlags(state: DialogueState): string[] {
  return [...state.replyFlags, ...STAGE_FLAGS.filter((flag) => hasFlag(state, flag))];
}
