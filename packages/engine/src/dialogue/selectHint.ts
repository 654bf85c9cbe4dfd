import type { Hint } from '@coach/domain/reply';
import { hashText } from '../learning/featureHash.ts';
import type { Persona } from '../persona/compilePersona.ts';
import { isSatisfied } from '../persona/condition.ts';
import { memoizeByText } from '../text/memoizeByText.ts';
import { createFlagSet } from './dialogue.ts';
import type { DialogueState } from './dialogueState.ts';

const MAX_OPENING_WORD_COUNT = 6;

/** Returns `text` as lower-case letters and digits, for comparisons that ignore punctuation and spacing. */
export function stripFormatting(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Identifies a whole message, so that a hint line which the user has sent is not offered again. */
export function hashMessage(text: string): number {
  return hashText(stripFormatting(text));
}

const analyzeHintLine = memoizeByText((fullLine) => {
  const words = fullLine.split(' ');
  const opening = words.slice(0, Math.min(MAX_OPENING_WORD_COUNT, Math.ceil(words.length / 2))).join(' ');
  return { hash: hashMessage(fullLine), openingPhrase: `${opening.replace(/\W+$/, '')}…` };
});

/** Returns the first hint that suits the state and has a line which the user has not sent. */
export function selectHint(persona: Persona, state: DialogueState): Hint {
  const flagSet = createFlagSet(state);
  const moveHint = persona.moves.get(state.pendingMoveId ?? '')?.hint;
  let sentHint: Hint | undefined;
  for (const { condition, aim, lines } of [
    ...persona.urgentHints,
    ...(moveHint ? [moveHint] : []),
    ...persona.generalHints,
  ]) {
    if (!isSatisfied(condition, flagSet)) continue;
    for (const fullLine of lines) {
      const { hash, openingPhrase } = analyzeHintLine(fullLine);
      const hint = { aim, openingPhrase, fullLine };
      if (!state.sentTextHashes.includes(hash)) return hint;
      sentHint ??= hint;
    }
  }
  if (!sentHint)
    throw new Error(
      `No hint of scenario ${persona.script.scenarioId} applies; the last general hint must have no condition`,
    );
  return sentHint;
}
