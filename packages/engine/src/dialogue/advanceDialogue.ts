import type { Move } from '../persona/compilePersona.ts';
import { applyReading } from './applyReading.ts';
import { composeReply } from './composeReply.ts';
import type { Dialogue } from './dialogue.ts';
import { createInitialState, type DialogueState } from './dialogueState.ts';
import type { Exchange } from './reactions.ts';
import { readMessage } from './readMessage.ts';
import { ReplyBuilder } from './replyBuilder.ts';
import { hashMessage } from './selectHint.ts';

export interface ExchangeOutcome extends Exchange {
  replyText: string;
  isFallback: boolean;
  move: Move | undefined;
  moveText: string | undefined;
}

export function startDialogue(dialogue: Dialogue): { state: DialogueState; openingLine: string } {
  const state = createInitialState();
  const builder = new ReplyBuilder(dialogue, state, new Set());
  builder.addMove([...dialogue.persona.moves.values()].find((move) => move.kind === 'opening'));
  state.replyFlags.push('firstExchange');
  return { state, openingLine: builder.buildText() };
}

/** Replies to `message`, and updates `state` in place. */
export function advanceDialogue(dialogue: Dialogue, state: DialogueState, message: string): ExchangeOutcome {
  const reading = readMessage(dialogue, state, message);
  const exchange = { persona: dialogue.persona, reading, events: applyReading(dialogue, state, reading) };
  const builder = new ReplyBuilder(dialogue, state, reading.flags);
  const isFallback = composeReply(builder, exchange);
  state.sentTextHashes.push(hashMessage(message));
  state.exchangeCount++;
  return {
    ...exchange,
    isFallback,
    replyText: builder.buildText(),
    move: builder.move,
    moveText: builder.moveText,
  };
}
