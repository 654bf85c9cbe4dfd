import { CONFIDENCE } from '../analysis/messageAnalyzer.ts';
import type { Line } from '../persona/compilePersona.ts';
import { addReadBack, continueReply } from './continueReply.ts';
import { DIFFICULTY_SETTINGS } from './dialogue.ts';
import { hasFlag, setFlags } from './dialogueState.ts';
import {
  listAnswerReactions,
  listCoreReactions,
  listDisruptionReactions,
  listStatementReactions,
  listUrgentReactions,
  type Exchange,
  type Reaction,
} from './reactions.ts';
import type { RenderedLine, ReplyBuilder } from './replyBuilder.ts';

interface SelectedReaction extends RenderedLine {
  reaction: Reaction;
}

const MAX_REPLY_WORD_COUNT = 45;
/** The length at which a message counts as long, for a persona with an interruption factor of 1. */
const LONG_MESSAGE_WORD_COUNT = 48;
/** Up to this factor a character does not interrupt sympathy, or someone whom it has confided in. */
const MAX_POLITE_INTERRUPTION_FACTOR = 1.5;
/** Statements that deserve a reaction even when the message also asks a question. */
const NOTABLE_SOURCES: ReadonlySet<Reaction['source']> = new Set([
  'proposition',
  'request',
  'offer',
  'mistake',
]);

function selectReaction(
  builder: ReplyBuilder,
  reactions: readonly Reaction[],
  accepts?: (line: Line) => boolean,
): SelectedReaction | undefined {
  for (const reaction of reactions) {
    const query = {
      ...reaction,
      accepts: (line: Line) => reaction.accepts?.(line) !== false && accepts?.(line) !== false,
    };
    const renderedLine = builder.findLine(reaction.lines, query);
    if (renderedLine) return { ...renderedLine, reaction };
  }
  return undefined;
}

/** Selects a reaction that can precede `main`: one that asks nothing and fits within the reply's length. */
function selectLeadIn(
  builder: ReplyBuilder,
  reactions: readonly Reaction[],
  main: SelectedReaction,
): SelectedReaction | undefined {
  return selectReaction(
    builder,
    reactions,
    (line) =>
      !line.asks && !line.text.endsWith('?') && line.wordCount + main.line.wordCount <= MAX_REPLY_WORD_COUNT,
  );
}

/** Returns at most two reactions, by the priorities of the dialogue policy. */
function selectReactions(builder: ReplyBuilder, exchange: Exchange): SelectedReaction[] {
  const disruption = selectReaction(builder, listDisruptionReactions(exchange));
  if (disruption) return [disruption];

  const { reading, events } = exchange;
  const coreReactions = listCoreReactions(exchange);
  const isQuestionHeard = !reading.isRepetition && !reading.hostility && !reading.concession;
  const answer = isQuestionHeard ? selectReaction(builder, listAnswerReactions(exchange)) : undefined;
  const urgentReactions = listUrgentReactions(exchange);
  const statementReactions = listStatementReactions(exchange);
  const notableReactions = statementReactions.filter(
    ({ source, score = 0, isRepeated }) =>
      score >= CONFIDENCE.inferred && !isRepeated && NOTABLE_SOURCES.has(source),
  );

  if (answer) {
    const leadIns = [
      ...urgentReactions,
      ...coreReactions,
      ...notableReactions.filter(
        ({ score = 0 }) => score >= CONFIDENCE.probable && !events.has('disclosure'),
      ),
    ];
    const leadIn = selectLeadIn(builder, leadIns, answer);
    return leadIn ? [leadIn, answer] : [answer];
  }

  const isNeutral = !reading.hostility && !reading.concession;
  const statement = reading.concession
    ? undefined
    : selectReaction(builder, [...coreReactions, ...(isNeutral ? notableReactions : [])]);
  const leadIn = statement && selectLeadIn(builder, urgentReactions, statement);
  // The reaction to the core message already shows that the concession is withdrawn.
  if (leadIn)
    return leadIn.reaction.source === 'retraction' && events.has('coreMessage')
      ? [statement]
      : [leadIn, statement];

  const main = selectReaction(
    builder,
    [
      ...urgentReactions,
      ...coreReactions,
      ...(statementReactions[0]?.source === 'closing' ? notableReactions : []),
      ...statementReactions,
    ],
    (line) => !(events.has('yielding') && line.asks),
  );
  if (!main) return [];
  // A firm line and a proposal in one message each get their answer.
  const secondPoints = NOTABLE_SOURCES.has(main.reaction.source)
    ? notableReactions.filter(
        ({ source, score = 0 }) =>
          score >= CONFIDENCE.explicit && (source === 'offer') !== (main.reaction.source === 'offer'),
      )
    : [];
  const secondPoint = selectLeadIn(builder, secondPoints, main);
  if (!secondPoint || events.has('yielding')) return [main];
  const isOfferLast = secondPoint.reaction.source === 'offer' && !main.line.asks;
  return isOfferLast ? [main, secondPoint] : [secondPoint, main];
}

function addInterruption(builder: ReplyBuilder, { persona, reading, events }: Exchange): void {
  const { state, dialogue } = builder;
  const { interruptionFactor } = persona.script;
  const interval = DIFFICULTY_SETTINGS[dialogue.difficulty].interruptionInterval / interruptionFactor;
  const isDue = state.exchangeCount - (state.lastInterruptionIndex ?? -1) >= interval;
  const isProvoked =
    reading.flags.has('act:hedge') ||
    reading.analysis.wordCount >= LONG_MESSAGE_WORD_COUNT / Math.max(1, interruptionFactor);
  const isReceptive =
    hasFlag(state, 'yielded') ||
    events.has('disclosure') ||
    reading.flags.has('afterDisclosure') ||
    (interruptionFactor <= MAX_POLITE_INTERRUPTION_FACTOR &&
      (hasFlag(state, 'disclosed') || reading.flags.has('act:empathy')));
  if (
    isDue &&
    isProvoked &&
    !isReceptive &&
    !reading.hostility &&
    builder.addEligibleLine(persona.reactions.interruption)
  ) {
    state.lastInterruptionIndex = state.exchangeCount;
    state.replyFlags.push('afterInterruption');
  }
}

function recordReaction(builder: ReplyBuilder, { source }: Reaction): void {
  const { state } = builder;
  if (source === 'concessionCheck') state.replyFlags.push('afterCheck');
  if (source === 'disclosure') {
    state.replyFlags.push('afterDisclosure');
    setFlags(state, 'disclosed');
  }
  // A guarded answer to a probing question hints at the hidden fact, as a cue does.
  if (source === 'probe' && !hasFlag(state, 'disclosed')) builder.recordCue();
}

/** Adds the whole reply to `builder`, and returns whether it is a fallback: one that recognised nothing in the message. */
export function composeReply(builder: ReplyBuilder, exchange: Exchange): boolean {
  const { state } = builder;
  addInterruption(builder, exchange);
  const reactions = selectReactions(builder, exchange);
  const main = reactions.at(-1);
  if (
    main?.reaction.source === 'closing' &&
    hasFlag(state, 'yielded') &&
    !hasFlag(state, 'concluded') &&
    addReadBack(builder)
  )
    return false;

  for (const selected of reactions) {
    builder.addLine(selected);
    recordReaction(builder, selected.reaction);
  }
  if (!main) builder.addEligibleLine(exchange.persona.reactions.fallback);
  continueReply(builder, exchange, main?.reaction, main?.line);
  return !main || ['gibberish', 'topicWord', 'openQuestion', 'closedQuestion'].includes(main.reaction.source);
}
