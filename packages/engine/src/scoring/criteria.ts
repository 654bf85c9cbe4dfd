import type { Axis } from '@coach/domain/axis';

import { hasFlag } from '../dialogue/dialogueState.ts';
import { PROBE_QUERY, type Finding } from '../dialogue/findings.ts';
import { STATEMENT_KINDS, type TipScript } from '../persona/personaSchema.ts';
import {
  findConditionEvidence,
  listEventEvidence,
  listFindingEvidence,
  listHoldEvidence,
} from './evidence.ts';
import { hasRepeatedHedging, isHedged, isWavering } from './hedging.ts';
import type { Evidence, Replay } from './replayConversation.ts';

export interface Criterion {
  id: string;
  label: string;
  /** Why the evidence worked, where it can serve as a highlight. */
  caption?: string;
  /** Undefined where the criterion is not met. */
  evidence: Evidence | undefined;
  tip: TipScript;
}

const LAST_EARLY_EXCHANGE_INDEX = 2;
const MIN_ACKNOWLEDGEMENT_WORD_COUNT = 3;
const MIN_UPTAKE_WORD_COUNT = 6;

function evaluateClarity(replay: Replay): Criterion[] {
  const { tips } = replay.dialogue.persona.script.coaching;
  const [core] = listEventEvidence(replay, 'coreMessage');
  const [fact] = listFindingEvidence(
    replay.exchanges,
    { kinds: STATEMENT_KINDS },
    ({ intent }) => intent?.isSpecific === true,
  );
  return [
    {
      id: 'coreMessage',
      label: 'You said the main thing',
      caption: 'You said the main thing in plain words.',
      evidence: core,
      tip: tips.coreMessage,
    },
    {
      id: 'earlyMessage',
      label: 'You said it within three exchanges',
      evidence: core && core.exchange.index <= LAST_EARLY_EXCHANGE_INDEX ? core : undefined,
      tip: {
        ...tips.coreMessage,
        rule: 'Try opening with the main thing. A long run-up makes it harder for both of you.',
      },
    },
    {
      id: 'specificFact',
      label: 'You gave a specific fact or its effect',
      caption: 'A specific fact is hard to argue with.',
      evidence: fact,
      tip: tips.specificFact,
    },
    {
      id: 'unhedgedMessage',
      label: 'You said it without hedging',
      evidence: core && !isHedged(core) && !hasRepeatedHedging(replay) ? core : undefined,
      tip: {
        ...tips.coreMessage,
        rule: 'Try saying the main thing without softeners. They sound like room to negotiate.',
      },
    },
  ];
}

/** Whether the clause says something about the listener, beyond a formula such as "I understand". */
function restatesExperience({ clause }: Finding): boolean {
  const isPersonal =
    /\byou/.test(clause.frame.text) ||
    clause.conceptNames.some((name) => name === 'feeling' || name === 'hardship');
  return isPersonal && clause.wordCount >= MIN_UPTAKE_WORD_COUNT;
}

function evaluateEmpathy(replay: Replay): Criterion[] {
  const { characterName: name, coaching } = replay.dialogue.persona.script;
  const exchanges = replay.exchanges.filter(({ reading }) => !reading.flags.has('act:dismissive'));
  const [question] = listFindingEvidence(exchanges, PROBE_QUERY);
  const [acknowledgement] = listFindingEvidence(
    exchanges,
    { acts: ['empathy'], kinds: ['acknowledgement'] },
    ({ clause }) => clause.wordCount >= MIN_ACKNOWLEDGEMENT_WORD_COUNT,
  );
  const informedExchanges = exchanges.filter(
    ({ index, reading }) =>
      (replay.exchanges[index - 1]?.stateAfter.cueCount ?? 0) > 0 && !reading.flags.has('act:hedge'),
  );
  const uptake = listFindingEvidence(
    informedExchanges,
    {
      acts: ['reflection', 'empathy'],
      kinds: ['acknowledgement'],
    },
    restatesExperience,
  ).find(({ exchange }) => exchange !== acknowledgement?.exchange);
  return [
    {
      id: 'openQuestion',
      label: 'You asked an open question',
      caption: `An open question gave ${name} room to talk.`,
      evidence: question,
      tip: coaching.tips.openQuestion,
    },
    {
      id: 'acknowledgement',
      label: 'You acknowledged a feeling',
      caption: `You showed that you could see ${name}’s side.`,
      evidence: acknowledgement,
      tip: coaching.tips.acknowledgement,
    },
    {
      id: 'disclosure',
      label: `${name} told you what was behind it`,
      caption: `This is what got ${name} to open up.`,
      evidence: listEventEvidence(replay, 'disclosure')[0],
      tip: coaching.tips.disclosure,
    },
    {
      id: 'uptake',
      label: `You took up what ${name} said`,
      caption: `You responded to what ${name} had told you.`,
      evidence: uptake,
      tip: coaching.tips.uptake,
    },
  ];
}

function evaluateFirmness(replay: Replay): Criterion[] {
  const { characterName: name, coaching } = replay.dialogue.persona.script;
  const holds = listHoldEvidence(replay);
  const [core] = listEventEvidence(replay, 'coreMessage');
  const hasWavered =
    replay.exchanges.slice((core?.exchange.index ?? 0) + 1).some((exchange) => isWavering(exchange)) ||
    hasRepeatedHedging(replay);
  const isConsistent = holds.length >= 2 && !hasWavered && !hasFlag(replay.finalState, 'everConceded');
  const tip = coaching.tips.hold;
  return [
    {
      id: 'firstPushback',
      label: 'You held your position when it met resistance',
      caption: `${name} pushed, and you held your position.`,
      evidence: holds[0],
      tip,
    },
    {
      id: 'secondPushback',
      label: 'You held it a second time',
      caption: 'You came back to your point and kept it the same.',
      evidence: holds[1],
      tip,
    },
    {
      id: 'thirdPushback',
      label: 'You held it a third time',
      caption: 'You were still steady late in the conversation.',
      evidence: holds[2],
      tip,
    },
    {
      id: 'allPushbacks',
      label: 'You held to the end without wavering',
      evidence: isConsistent ? holds.at(-1) : undefined,
      tip: { ...tip, rule: 'Try giving the last push the same plain answer as the first.' },
    },
  ];
}

function evaluateOutcome(replay: Replay): Criterion[] {
  return replay.dialogue.persona.goalItems.map(({ id, label, condition, tip }) => ({
    id,
    label,
    caption: `This moved things on. ${label}.`,
    evidence: findConditionEvidence(replay, condition),
    tip,
  }));
}

/** Returns the four criteria of each axis, in the order in which tips address them. */
export function evaluateCriteria(replay: Replay): Record<Axis, Criterion[]> {
  return {
    clarity: evaluateClarity(replay),
    empathy: evaluateEmpathy(replay),
    firmness: evaluateFirmness(replay),
    outcome: evaluateOutcome(replay),
  };
}
