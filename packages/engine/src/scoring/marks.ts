import { mapAxes, type Axis } from '@coach/domain/axis';

import { hasFlag } from '../dialogue/dialogueState.ts';
import { evaluateCriteria, type Criterion } from './criteria.ts';
import { listEventEvidence } from './evidence.ts';
import { findVagueness } from './hedging.ts';
import type { Evidence, Replay } from './replayConversation.ts';
import { hasSubstance } from './substance.ts';

export interface Cap {
  cause:
    | 'hostility'
    | 'concession'
    | 'failure'
    | 'vagueness'
    | 'noAcknowledgement'
    | 'noCoreMessage'
    | 'noSubstance';
  maximumMark: number;
  reason: string;
  evidence: Evidence | undefined;
}

export interface AxisResult {
  mark: number;
  criteria: Criterion[];
  /** The lowest cap that applies, whether or not it lowered the mark. */
  cap: Cap | undefined;
}

export type AxisResults = Record<Axis, AxisResult>;

type CapRule = Omit<Cap, 'maximumMark'> & { maximumMarks: Partial<Record<Axis, number>> };

function listCapRules(replay: Replay): CapRule[] {
  const { characterName, coaching } = replay.dialogue.persona.script;
  const eventRules = [
    {
      cause: 'hostility',
      reason: `${characterName} took this as a personal attack`,
      maximumMarks: { clarity: 3, empathy: 2, firmness: 3, outcome: 2 },
    },
    {
      cause: 'concession',
      reason: 'You gave way here',
      maximumMarks: { clarity: 3, firmness: 2, outcome: 2 },
    },
    { cause: 'failure', reason: coaching.failureLabel, maximumMarks: { outcome: 2 } },
  ] as const;
  const rules: CapRule[] = eventRules.flatMap((rule) =>
    listEventEvidence(replay, rule.cause)
      .slice(0, 1)
      .map((evidence) => ({ ...rule, evidence })),
  );
  if (!hasFlag(replay.finalState, 'core')) {
    rules.push({
      cause: 'noCoreMessage',
      reason: 'The main message did not come across',
      evidence: undefined,
      maximumMarks: { clarity: 2 },
    });
  }
  const vagueness = findVagueness(replay);
  if (vagueness)
    rules.push({
      cause: 'vagueness',
      reason: 'Most of what you said was hedged, like this',
      evidence: vagueness,
      maximumMarks: { clarity: 2, firmness: 2, outcome: 2 },
    });
  if (!hasFlag(replay.finalState, 'acknowledged'))
    rules.push({
      cause: 'noAcknowledgement',
      reason: `${characterName} went along with it without feeling heard`,
      evidence: undefined,
      maximumMarks: { outcome: 4 },
    });
  if (!hasSubstance(replay)) {
    rules.push({
      cause: 'noSubstance',
      reason: 'Nothing specific to this situation came across',
      evidence: undefined,
      maximumMarks: mapAxes(() => 2),
    });
  }
  return rules;
}

export function countPoints(criteria: readonly Criterion[]): number {
  return 1 + criteria.filter((criterion) => criterion.evidence).length;
}

/** Each mark is 1 plus the criteria met, limited by the axis's lowest cap. */
export function computeMarks(replay: Replay): AxisResults {
  const criteria = evaluateCriteria(replay);
  const capRules = listCapRules(replay);
  return mapAxes((axis) => {
    const [cap] = capRules
      .flatMap(({ maximumMarks: { [axis]: maximumMark }, ...rule }) =>
        maximumMark === undefined ? [] : [{ ...rule, maximumMark }],
      )
      .sort((first, second) => first.maximumMark - second.maximumMark);
    return {
      criteria: criteria[axis],
      cap,
      mark: Math.min(countPoints(criteria[axis]), cap?.maximumMark ?? Infinity),
    };
  });
}
