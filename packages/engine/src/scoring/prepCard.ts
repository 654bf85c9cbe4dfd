import { removeStageDirections } from '@coach/domain/reply';
import type { PrepCard } from '@coach/domain/scorecard';
import { isHedged } from './hedging.ts';
import { isCopiedFromHint } from './highlights.ts';
import type { AxisResults } from './marks.ts';
import type { Replay, ReplayedExchange } from './replayConversation.ts';

/** A shorter line of the user's ("No.") does not stand on its own as an opening. */
const MIN_OPENING_LENGTH = 25;

function isReusable({ reading, events }: ReplayedExchange): boolean {
  return !reading.hostility && !reading.flags.has('act:dismissive') && !events.has('failure');
}

function listPushbacks(replay: Replay): PrepCard['pushbacks'] {
  const { exchanges, dialogue } = replay;
  return exchanges.flatMap(({ move, moveText, index }) => {
    if (move?.kind !== 'pushback' || !moveText || exchanges[index + 1]?.move === move) return [];
    const exchange = exchanges[index + 1];
    const isOwnAnswer =
      exchange !== undefined &&
      exchange.events.has('heldPushback') &&
      isReusable(exchange) &&
      !isCopiedFromHint(replay, { exchange, quote: exchange.message });
    const suggestedAnswer = move.hint?.lines[0] ?? dialogue.persona.script.coaching.tips.hold.line;
    return [
      {
        pushback: removeStageDirections(moveText) || moveText,
        answer: isOwnAnswer ? exchange.message : suggestedAnswer,
        isOwnAnswer,
      },
    ];
  });
}

/** Collects what to take into the real conversation, in the user's own words where those worked. */
export function buildPrepCard(replay: Replay, results: AxisResults): PrepCard {
  const { prepCard, tips } = replay.dialogue.persona.script.coaching;
  const core = results.clarity.criteria.find(({ id }) => id === 'unhedgedMessage')?.evidence;
  const isOwnOpening =
    core !== undefined &&
    isReusable(core.exchange) &&
    !isHedged({ ...core, quote: core.exchange.message }) &&
    core.quote.length >= MIN_OPENING_LENGTH;
  return {
    ...prepCard,
    openingLine: isOwnOpening ? core.exchange.message : tips.coreMessage.line,
    pushbacks: listPushbacks(replay),
  };
}
