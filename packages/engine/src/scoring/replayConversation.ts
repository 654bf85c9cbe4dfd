import { advanceDialogue, startDialogue, type ExchangeOutcome } from '../dialogue/advanceDialogue.ts';
import type { Dialogue } from '../dialogue/dialogue.ts';
import type { DialogueState } from '../dialogue/dialogueState.ts';
import { selectHint } from '../dialogue/selectHint.ts';

export interface ReplayedExchange extends ExchangeOutcome {
  index: number;
  message: string;
  /** The character's line to which `message` responds. */
  precedingLine: string;
  /** The full line of the hint that was on offer for this message. */
  hintLine: string;
  stateAfter: DialogueState;
}

export interface Replay {
  dialogue: Dialogue;
  exchanges: ReplayedExchange[];
  finalState: DialogueState;
}

/** Something that the user said, as a verbatim substring of one message. */
export interface Evidence {
  exchange: ReplayedExchange;
  quote: string;
}

export function replayConversation(dialogue: Dialogue, messages: readonly string[]): Replay {
  const { state, openingLine } = startDialogue(dialogue);
  const exchanges: ReplayedExchange[] = [];
  for (const [index, message] of messages.entries()) {
    const precedingLine = exchanges.at(-1)?.replyText ?? openingLine;
    const hintLine = selectHint(dialogue.persona, state).fullLine;
    const outcome = advanceDialogue(dialogue, state, message);
    exchanges.push({
      ...outcome,
      index,
      message,
      precedingLine,
      hintLine,
      stateAfter: structuredClone(state),
    });
  }
  return { dialogue, exchanges, finalState: state };
}
