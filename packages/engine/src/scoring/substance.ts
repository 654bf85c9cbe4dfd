import { CONFIDENCE } from '../analysis/messageAnalyzer.ts';
import type { Replay } from './replayConversation.ts';

const MIN_JARGON_MESSAGE_COUNT = 2;

/**
 * Whether a recognised clause names something that belongs to this scenario. Where half of the messages
 * use stock coaching phrases, only a specific fact counts: one that is past or has a number.
 */
export function hasSubstance({ dialogue, exchanges }: Replay): boolean {
  const { specificConcepts } = dialogue.persona.script;
  const jargonCount = exchanges.filter(
    ({ reading: { flags, analysis } }) =>
      flags.has('act:jargon') || flags.has('word:stockPhrase') || analysis.form === 'keywordList',
  ).length;
  const needsFact = jargonCount >= Math.max(MIN_JARGON_MESSAGE_COUNT, exchanges.length / 2);
  return exchanges.some(({ reading }) =>
    reading.intents.some(
      ({ intent, clause, score }) =>
        score >= CONFIDENCE.inferred &&
        (!needsFact || (intent.isSpecific && (clause.frame.isPast || /\d/.test(clause.frame.text)))) &&
        clause.conceptNames.some((name) => specificConcepts.includes(name)),
    ),
  );
}
