import { CONFIDENCE } from '../analysis/messageAnalyzer.ts';
import { findFailure, type DialogueEvent } from '../dialogue/applyReading.ts';
import { createFlagSet } from '../dialogue/dialogue.ts';
import { hasFlag } from '../dialogue/dialogueState.ts';
import { PROBE_QUERY, selectFindings, type Finding, type FindingQuery } from '../dialogue/findings.ts';
import { findCoreIntents } from '../dialogue/reactions.ts';
import { isSatisfied, listPositiveFlags, type Condition } from '../persona/condition.ts';
import type { Evidence, Replay, ReplayedExchange } from './replayConversation.ts';

/** A shorter clause is quoted with its whole message, where that message is short too. */
const MIN_QUOTE_WORD_COUNT = 4;
const MAX_WHOLE_MESSAGE_WORD_COUNT = 20;

function createEvidence(exchange: ReplayedExchange, finding?: Finding): Evidence {
  const isFragment =
    (finding?.clause.wordCount ?? 0) < MIN_QUOTE_WORD_COUNT &&
    exchange.reading.analysis.wordCount <= MAX_WHOLE_MESSAGE_WORD_COUNT;
  return { exchange, quote: finding && !isFragment ? finding.clause.quote : exchange.message };
}

function findEventSource(exchange: ReplayedExchange, event: DialogueEvent): Finding | undefined {
  const { persona, reading } = exchange;
  switch (event) {
    case 'coreMessage':
      return findCoreIntents(persona, reading)[0];
    case 'hostility':
      return reading.hostility;
    case 'concession':
      return reading.concession;
    case 'failure':
      return findFailure(reading);
    case 'disclosure':
      return selectFindings(reading, PROBE_QUERY)[0];
    default:
      return reading.hold;
  }
}

export function listEventEvidence({ exchanges }: Replay, event: DialogueEvent): Evidence[] {
  return exchanges
    .filter(({ events }) => events.has(event))
    .map((exchange) => createEvidence(exchange, findEventSource(exchange, event)));
}

/** Returns each message after the core message that keeps the user's position, whether or not it directly follows a pushback. */
export function listHoldEvidence({ exchanges }: Replay): Evidence[] {
  return exchanges
    .filter(({ index, reading, events, stateAfter }) => {
      const stateBefore = exchanges[index - 1]?.stateAfter;
      const isRestated =
        stateBefore !== undefined &&
        hasFlag(stateBefore, 'core') &&
        reading.hold !== undefined &&
        !reading.isRepetition;
      return events.has('heldPushback') || (isRestated && !hasFlag(stateAfter, 'conceded'));
    })
    .map((exchange) => createEvidence(exchange, exchange.reading.hold));
}

/** Returns, for each civil exchange, the strongest finding that matches `query` in a clause not used before. */
export function listFindingEvidence(
  exchanges: readonly ReplayedExchange[],
  query: FindingQuery,
  accepts?: (finding: Finding) => boolean,
): Evidence[] {
  return exchanges.flatMap((exchange) => {
    const finding = selectFindings(exchange.reading.unrepeated, query).find(
      (candidate) => accepts?.(candidate) ?? true,
    );
    return finding && !exchange.events.has('hostility') ? [createEvidence(exchange, finding)] : [];
  });
}

/** Returns the words that made `condition` true, provided that it still holds at the end. */
export function findConditionEvidence(
  { exchanges, finalState }: Replay,
  condition: Condition,
): Evidence | undefined {
  if (!isSatisfied(condition, createFlagSet(finalState))) return undefined;
  const flags = listPositiveFlags(condition);
  const lastIndex = exchanges.findIndex(({ stateAfter }) =>
    isSatisfied(condition, createFlagSet(stateAfter)),
  );
  const candidates = exchanges.slice(0, lastIndex + 1).reverse();
  for (const exchange of candidates) {
    const finding = exchange.reading.intents.find(
      ({ intent, score }) => score >= CONFIDENCE.inferred && flags.includes(`said:${intent.id}`),
    );
    if (finding) return createEvidence(exchange, finding);
  }
  return candidates[0] && createEvidence(candidates[0]);
}
