import { advanceDialogue, startDialogue, type ExchangeOutcome } from '../dialogue/advanceDialogue.ts';
import type { Dialogue } from '../dialogue/dialogue.ts';
import { copyState, type DialogueState } from '../dialogue/dialogueState.ts';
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

/** Plays `messages` after `earlierExchanges`, which an earlier replay of the same dialogue supplies. */
export function replayConversation(
  dialogue: Dialogue,
  messages: readonly string[],
  earlierExchanges: readonly ReplayedExchange[] = [],
): Replay {
  const { state: initialState, openingLine } = startDialogue(dialogue);
  const state = copyState(earlierExchanges.at(-1)?.stateAfter ?? initialState);
  const exchanges = [...earlierExchanges];
  for (const message of messages) {
    const precedingLine = exchanges.at(-1)?.replyText ?? openingLine;
    const hintLine = selectHint(dialogue.persona, state).fullLine;
    const outcome = advanceDialogue(dialogue, state, message);
    exchanges.push({
      ...outcome,
      index: exchanges.length,
      message,
      precedingLine,
      hintLine,
      stateAfter: copyState(state),
    });
  }
  return { dialogue, exchanges, finalState: state };
}
