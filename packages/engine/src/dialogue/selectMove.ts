import type { Move } from '../persona/compilePersona.ts';
import { isSatisfied } from '../persona/condition.ts';
import { REQUIRED_CUE_COUNT, REQUIRED_PUSHBACK_COUNT } from './applyReading.ts';
import { hasFlag } from './dialogueState.ts';
import { selectFindings } from './findings.ts';
import type { Reading } from './readMessage.ts';
import type { ReplyBuilder } from './replyBuilder.ts';

/** One tier outweighs a condition on the conversation, but not one on the message. */
const TIER_WEIGHT = 1.5;

/** Returns the kinds of move that suit the state, in order of preference. */
function listMoveKinds({ state, dialogue }: ReplyBuilder, reading: Reading): Move['kind'][] {
  if (hasFlag(state, 'concluded')) return [];
  if (hasFlag(state, 'conceded')) return ['escalation'];
  if (!hasFlag(state, 'core')) return ['prompt'];
  if (hasFlag(state, 'yielded')) return ['question'];

  // No cue follows a hostile or dismissive message.
  if (hasFlag(state, 'offended') || reading.flags.has('act:dismissive')) return ['pushback', 'question'];

  const followsPushback = dialogue.persona.moves.get(state.lastMoveId ?? '')?.kind === 'pushback';
  const needsPushback = state.pushbackCount < REQUIRED_PUSHBACK_COUNT;
  if (state.cueCount >= REQUIRED_CUE_COUNT) {
    return !needsPushback && (followsPushback || hasFlag(state, 'persuaded'))
      ? ['question', 'pushback']
      : ['pushback', 'question'];
  }
  const isRequested = selectFindings(reading, { kinds: ['request'] }).length > 0;
  return !needsPushback || (followsPushback && !isRequested)
    ? ['cue', 'pushback', 'question']
    : ['pushback', 'cue', 'question'];
}

export function isMoveAvailable(builder: ReplyBuilder, move: Move): boolean {
  return !hasFlag(builder.state, `played:${move.id}`) && isSatisfied(move.condition, builder.flagSet);
}

/** Selects the character's next move: the most specific one of the lowest tier, with ties broken by seed. */
export function selectMove(builder: ReplyBuilder, reading: Reading): Move | undefined {
  for (const kind of listMoveKinds(builder, reading)) {
    let bestMove: Move | undefined;
    let bestRank = -Infinity;
    for (const move of builder.dialogue.persona.moves.values()) {
      if (move.kind !== kind) continue;
      const rank = move.condition.specificity - move.tier * TIER_WEIGHT + builder.getTieBreaker(move.idHash);
      if (rank > bestRank && isMoveAvailable(builder, move) && builder.findLine(move.lines))
        [bestMove, bestRank] = [move, rank];
    }
    if (bestMove) return bestMove;
  }
  return undefined;
}
