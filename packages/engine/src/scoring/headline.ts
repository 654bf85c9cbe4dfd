import { isGoalAchieved } from '../dialogue/dialogue.ts';
import { hasFlag } from '../dialogue/dialogueState.ts';
import { listHoldEvidence } from './evidence.ts';
import type { AxisResults } from './marks.ts';
import type { Replay } from './replayConversation.ts';

const COUNT_WORDS = ['once', 'twice', 'three times'];

function describeConcession(replay: Replay): string {
  const heldCount = listHoldEvidence(replay).filter(
    ({ exchange }) => !hasFlag(exchange.stateAfter, 'everConceded'),
  ).length;
  if (heldCount === 0) return 'You gave way before you had held your ground';
  return `You held it ${COUNT_WORDS[heldCount - 1] ?? 'again and again'}, then left the door open`;
}

/** Says in one line how the conversation went, from its final state. */
export function composeHeadline(replay: Replay, results: AxisResults): string {
  const { dialogue, finalState: state } = replay;
  const name = dialogue.persona.script.characterName;
  if (results.empathy.cap?.cause === 'hostility') {
    return hasFlag(state, 'offended')
      ? `It got personal, and ${name} stopped listening`
      : 'It got personal before you pulled it back';
  }
  if (hasFlag(state, 'conceded')) return describeConcession(replay);
  if (!hasFlag(state, 'core')) return `${name} didn’t hear the main thing`;
  if (results.clarity.cap?.cause === 'noSubstance') return `${name} heard your position, but no specifics`;
  if (results.clarity.cap?.cause === 'vagueness') return 'You said it, but it got lost in the hedging';
  if (hasFlag(state, 'everConceded')) return 'You gave way, then took it back';
  if (hasFlag(state, 'failed')) return 'You said it, but one line undercut it';
  if (isGoalAchieved(dialogue.persona, state)) {
    return hasFlag(state, 'disclosed')
      ? `You got there, and ${name} opened up`
      : `You got there, but ${name} kept something back`;
  }
  if (results.firmness.mark >= 4 && results.empathy.mark <= 2)
    return `You stood firm, but ${name} didn’t feel heard`;
  if (hasFlag(state, 'persuaded')) return `${name} was coming round`;
  if (hasFlag(state, 'disclosed')) return `${name} opened up, but it isn’t settled yet`;
  return state.heldCount > 0
    ? 'You held your ground, but it isn’t settled yet'
    : 'You said it, but it isn’t settled yet';
}
