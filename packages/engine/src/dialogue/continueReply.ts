import { CONFIDENCE } from '../analysis/messageAnalyzer.ts';
import type { Line } from '../persona/compilePersona.ts';
import { isSatisfied, listPositiveFlags } from '../persona/condition.ts';
import { isGoalAchieved } from './dialogue.ts';
import { hasFlag, setFlags } from './dialogueState.ts';
import { getActScore } from './findings.ts';
import type { Exchange, Reaction } from './reactions.ts';
import type { ReplyBuilder } from './replyBuilder.ts';
import { isMoveAvailable, selectMove } from './selectMove.ts';

/** A reaction longer than this leaves no room for a move within about 45 words. */
const MAX_WORD_COUNT_BEFORE_MOVE = 27;

/** After these the character waits for the user. */
const FINAL_SOURCES: ReadonlySet<Reaction['source']> = new Set([
  'attack',
  'insult',
  'concessionCheck',
  'disclosure',
  'meta',
  'closing',
]);
/** These leave the pending move unanswered, so it is made once more in other words. */
const UNRESPONSIVE_SOURCES: ReadonlySet<Reaction['source']> = new Set([
  'gibberish',
  'offTopic',
  'jargon',
  'clarificationRequest',
  'backchannel',
]);

const termListFormat = new Intl.ListFormat('en-GB');

/** Reads back what was agreed and closes the conversation. Returns whether it did. */
export function addReadBack(builder: ReplyBuilder): boolean {
  const { persona } = builder.dialogue;
  const readBack = builder.findLine(persona.reactions.readBack);
  const terms = persona.agreedTerms.flatMap((lines) => builder.findLine(lines)?.text ?? []);
  if (!readBack || terms.length === 0) return false;
  builder.addLine({ ...readBack, text: readBack.text.replace('{terms}', termListFormat.format(terms)) });
  setFlags(builder.state, 'concluded');
  return true;
}

/** Adds what follows the reaction `line`: the character's yielding, its next move or its closing. */
export function continueReply(
  builder: ReplyBuilder,
  exchange: Exchange,
  reaction: Reaction | undefined,
  line: Line | undefined,
): void {
  const source = reaction?.source ?? 'fallback';
  const { state } = builder;
  const { persona, reading, events } = exchange;
  if (events.has('yielding')) {
    const hasAgreed =
      reaction?.intent?.kind === 'request' &&
      line !== undefined &&
      listPositiveFlags(line.condition).includes('yielded');
    if (!hasAgreed) builder.addEligibleLine(persona.reactions.yielding);
    if (!hasAgreed || isGoalAchieved(persona, state)) return;
  }
  if (builder.move || hasFlag(state, 'concluded')) return;

  const nextMove = persona.moves.get(line?.next ?? '');
  if (nextMove && isMoveAvailable(builder, nextMove) && builder.addMove(nextMove)) return;
  if (FINAL_SOURCES.has(source) || builder.wordCount > MAX_WORD_COUNT_BEFORE_MOVE) return;
  if (isGoalAchieved(persona, state) && addReadBack(builder)) return;
  const isLeaving = getActScore(reading, 'closing') >= CONFIDENCE.explicit && !hasFlag(state, 'yielded');
  if (isLeaving || line?.next === 'none' || state.replyFlags.includes('afterCue')) return;

  const { pendingMove } = reading;
  const isRepeatable = pendingMove && !['opening', 'cue', 'followUp'].includes(pendingMove.kind);
  if (
    UNRESPONSIVE_SOURCES.has(source) &&
    isRepeatable &&
    isSatisfied(pendingMove.condition, builder.flagSet)
  ) {
    const wasRepeated = pendingMove.lines.filter(({ id }) => state.usedLineIds.includes(id)).length > 1;
    if (!wasRepeated && builder.addMove(pendingMove)) return;
  }
  if (builder.addMove(selectMove(builder, reading))) return;
  if (hasFlag(state, 'conceded') && builder.addEligibleLine(persona.reactions.concededClosing))
    setFlags(state, 'concluded');
}
