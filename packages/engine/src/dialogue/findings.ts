import type { DialogueAct } from '../analysis/dialogueAct.ts';
import { CONFIDENCE, type Clause } from '../analysis/messageAnalyzer.ts';
import type { Intent, Persona } from '../persona/compilePersona.ts';
import { STATEMENT_KINDS, type IntentKind } from '../persona/personaSchema.ts';
import { isSatisfied } from '../persona/condition.ts';
import { createFlagSet } from './dialogue.ts';
import { hasFlag, type DialogueState } from './dialogueState.ts';

/** A clause, and the strength of the evidence that it performs some act or intent. */
export interface Finding {
  clause: Clause;
  score: number;
  intent?: Intent;
}

export interface IntentFinding extends Finding {
  intent: Intent;
  wasSaidBefore: boolean;
}

export interface Findings {
  acts: Map<DialogueAct, Finding>;
  intents: IntentFinding[];
}

/** Keeps an unexpected intent uncertain, however well the words fit it. */
const MIN_TOTAL_WEIGHT = 0.6;
/** These multiply an intent's odds. */
const CONTEXT_FACTORS = { expected: 1.4, unexpected: 0.35 };

export function createIntentFinding(
  state: DialogueState,
  intent: Intent,
  clause: Clause,
  score: number,
): IntentFinding {
  return { intent, clause, score, wasSaidBefore: hasFlag(state, `said:${intent.id}`) };
}

/** Weighs an intent by how likely it is at this point of the conversation. */
function getContextFactor(persona: Persona, state: DialogueState, intent: Intent): number {
  if (persona.moves.get(state.pendingMoveId ?? '')?.expects?.includes(intent.id))
    return CONTEXT_FACTORS.expected;
  return isSatisfied(intent.expectedWhen, createFlagSet(state)) ? 1 : CONTEXT_FACTORS.unexpected;
}

function findClauseIntents(persona: Persona, state: DialogueState, clause: Clause): IntentFinding[] {
  const candidates: IntentFinding[] = [];
  let totalWeight = 1;
  for (const { intentId, score } of clause.intentScores) {
    const intent = persona.intents.get(intentId);
    if (!intent) continue;
    const factor = getContextFactor(persona, state, intent);
    totalWeight += Math.min(1, score) * (factor - 1);
    candidates.push(createIntentFinding(state, intent, clause, score * factor));
  }
  for (const candidate of candidates) candidate.score /= Math.max(totalWeight, MIN_TOTAL_WEIGHT);
  const findings = candidates
    .filter(({ score }) => score >= CONFIDENCE.guessed)
    .sort((first, second) => second.score - first.score);
  // A question states no fact, and a concession is not also an offer.
  const isExclusive = ['question', 'concession'].includes(findings[0]?.intent.kind ?? '');
  return findings.filter(
    ({ intent, score }, index) =>
      index === 0 || (!isExclusive && score >= CONFIDENCE.inferred && STATEMENT_KINDS.includes(intent.kind)),
  );
}

function collectActs(clauses: readonly Clause[]): Findings['acts'] {
  const acts = new Map<DialogueAct, Finding>();
  for (const clause of clauses) {
    for (const { act, score } of clause.actScores) {
      if (score > (acts.get(act)?.score ?? 0)) acts.set(act, { clause, score });
    }
  }
  return acts;
}

/** Returns the strongest finding for each act, and the intents in message order. */
export function collectFindings(
  persona: Persona,
  state: DialogueState,
  clauses: readonly Clause[],
): Findings {
  return {
    acts: collectActs(clauses),
    intents: clauses.flatMap((clause) => findClauseIntents(persona, state, clause)),
  };
}

/** Returns the findings of `clauses`, a subset of those from which `findings` were collected. */
export function restrictFindings(findings: Findings, clauses: readonly Clause[]): Findings {
  return {
    acts: collectActs(clauses),
    intents: findings.intents.filter(({ clause }) => clauses.includes(clause)),
  };
}

export function getActScore({ acts }: Findings, act: DialogueAct): number {
  return acts.get(act)?.score ?? 0;
}

export interface FindingQuery {
  acts?: readonly DialogueAct[];
  kinds?: readonly IntentKind[];
  minScore?: number;
}

/** Returns the matching findings, strongest first. */
export function selectFindings(
  findings: Findings,
  { acts = [], kinds = [], minScore = CONFIDENCE.inferred }: FindingQuery,
): Finding[] {
  return [
    ...findings.intents.filter(({ intent }) => kinds.includes(intent.kind)),
    ...acts.flatMap((act) => findings.acts.get(act) ?? []),
  ]
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score);
}

export const ACKNOWLEDGEMENT_QUERY: FindingQuery = {
  acts: ['empathy', 'reflection', 'reassurance', 'silence'],
  kinds: ['acknowledgement'],
};
export const PROBE_QUERY: FindingQuery = { acts: ['openQuestion'], kinds: ['probe'] };
