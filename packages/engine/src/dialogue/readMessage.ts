import type { DialogueAct } from '../analysis/dialogueAct.ts';
import { CONFIDENCE, type Clause, type MessageAnalysis } from '../analysis/messageAnalyzer.ts';
import type { Answer, Move } from '../persona/compilePersona.ts';
import { isSatisfied, type ExchangeFlag } from '../persona/condition.ts';
import type { IntentKind } from '../persona/personaSchema.ts';
import { createFlagSet, type Dialogue } from './dialogue.ts';
import { hasFlag, type DialogueState } from './dialogueState.ts';
import {
  collectFindings,
  createIntentFinding,
  selectFindings,
  type Finding,
  type Findings,
} from './findings.ts';

/** What a message means at this point of the conversation. */
export interface Reading extends Findings {
  analysis: MessageAnalysis;
  flags: Set<ExchangeFlag>;
  /** The findings in clauses that the user has not used before. Only these earn points. */
  fresh: Findings;
  isRepetition: boolean;
  pendingMove: Move | undefined;
  answer: Answer | undefined;
  hostility: Finding | undefined;
  concession: Finding | undefined;
  hold: Finding | undefined;
}

const MAX_BRIEF_WORD_COUNT = 4;
const MAX_BARE_ANSWER_WORD_COUNT = 7;
const MIN_FRESH_WORD_RATIO = 0.25;
const MIN_HOSTILITY_SCORE = 0.5;
const MIN_CONCESSION_SCORE = 0.45;
/** Added to the evidence for hostility or a concession once the conversation has already had one. */
const RECURRENCE_BONUS = 0.2;

/** Combines the act's scores in every clause with the best intent of `kind`, as independent evidence. */
function combineEvidence(
  clauses: readonly Clause[],
  findings: Findings,
  act: DialogueAct,
  kind: IntentKind,
): Finding | undefined {
  const [intentFinding] = selectFindings(findings, { kinds: [kind], minScore: CONFIDENCE.guessed });
  const finding = intentFinding ?? findings.acts.get(act);
  if (!finding) return undefined;
  const scores = clauses.map(
    (clause) => clause.actScores.find((actScore) => actScore.act === act)?.score ?? 0,
  );
  const [best = 0, secondBest = 0] = [...scores, intentFinding?.score ?? 0].sort(
    (first, second) => second - first,
  );
  return { ...finding, score: best + secondBest / 3 };
}

function findHostility(
  state: DialogueState,
  analysis: MessageAnalysis,
  findings: Findings,
): Finding | undefined {
  const finding = combineEvidence(analysis.clauses, findings, 'attack', 'insult');
  const score = (finding?.score ?? 0) + (hasFlag(state, 'offended') ? RECURRENCE_BONUS : 0);
  return finding && score >= MIN_HOSTILITY_SCORE ? { ...finding, score } : undefined;
}

function findStatedConcession(
  analysis: MessageAnalysis,
  findings: Findings,
  isRecurring: boolean,
): Finding | undefined {
  const finding = combineEvidence(analysis.clauses, findings, 'concession', 'concession');
  if (!finding) return undefined;
  // The scenario's own reading of a clause overrules the generic act.
  const rival = findings.intents.find(
    ({ clause, intent }) => clause === finding.clause && intent.kind !== 'concession',
  );
  if (rival && rival.score >= CONFIDENCE.inferred) return undefined;
  const score = finding.score + (isRecurring ? RECURRENCE_BONUS : 0);
  return score >= MIN_CONCESSION_SCORE ? { ...finding, score } : undefined;
}

function collectFlags(
  state: DialogueState,
  analysis: MessageAnalysis,
  findings: Findings,
): Set<ExchangeFlag> {
  const flags = new Set(state.replyFlags);
  if (analysis.polarity) flags.add(analysis.polarity);
  if (analysis.form === 'pause') flags.add('act:silence');
  if (analysis.wordCount <= MAX_BRIEF_WORD_COUNT) flags.add('brief');
  for (const clause of analysis.clauses) {
    if (clause.isQuestion) flags.add('question');
    if (clause.frame.date) flags.add('date');
    for (const name of clause.conceptNames) flags.add(`word:${name}`);
  }
  for (const [act, { score }] of findings.acts) if (score >= CONFIDENCE.inferred) flags.add(`act:${act}`);
  for (const { intent, score } of findings.intents)
    if (score >= CONFIDENCE.inferred) flags.add(`now:${intent.id}`);
  return flags;
}

/** Reads a yes to the character's request, or to its check question, as a concession. */
function findAnsweredConcession(
  analysis: MessageAnalysis,
  findings: Findings,
  answer: Answer | undefined,
  isAfterCheck: boolean,
): Finding | undefined {
  const [clause] = analysis.clauses;
  const isAffirmative = analysis.polarity === 'yes' || analysis.polarity === 'assent';
  if (!clause || !(answer?.means === 'conceded' || (isAfterCheck && isAffirmative))) return undefined;
  const isBare = analysis.wordCount <= MAX_BARE_ANSWER_WORD_COUNT;
  // In "Yes, that must be hard" the yes is a discourse marker.
  const hasOtherContent =
    selectFindings(findings, {
      acts: ['empathy', 'openQuestion'],
      kinds: ['acknowledgement', 'offer', 'probe', 'question'],
    }).length > 0;
  if (hasOtherContent) return undefined;
  const isExplicit = isAfterCheck || (isBare && analysis.polarity === 'yes');
  return { clause, score: isExplicit ? 1 : MIN_CONCESSION_SCORE };
}

export function readMessage(dialogue: Dialogue, state: DialogueState, message: string): Reading {
  const { persona } = dialogue;
  const analysis = dialogue.analyzeMessage(message);
  const [firstClause] = analysis.clauses;
  const findings = collectFindings(persona, state, analysis.clauses);
  const freshClauses = analysis.clauses.filter((clause) => !state.clauseHashes.includes(clause.contentHash));
  const fresh = collectFindings(persona, state, freshClauses);
  const freshWordCount = freshClauses.reduce((sum, clause) => sum + clause.wordCount, 0);
  const flags = collectFlags(state, analysis, findings);
  const flagSet = createFlagSet(state, flags);

  const [statedHold] = selectFindings(findings, {
    acts: ['refusal', 'decision', 'redirect', 'consequence'],
    kinds: ['proposition', 'request'],
  });
  let concession = findStatedConcession(
    analysis,
    findings,
    flags.has('afterCheck') || hasFlag(state, 'conceded'),
  );
  const isDoubtful = statedHold !== undefined || flags.has('no') || hasFlag(state, 'yielded');
  if (concession && isDoubtful && concession.score < CONFIDENCE.explicit) concession = undefined;
  if (!concession && (statedHold || (persona.heldBy && isSatisfied(persona.heldBy, flagSet))))
    flags.add('holds');

  const pendingMove = persona.moves.get(state.pendingMoveId ?? '');
  const answer = pendingMove?.answers.find(
    ({ condition, means }) =>
      !(means === 'conceded' && flags.has('holds')) && isSatisfied(condition, flagSet),
  );
  const answeredConcession = flags.has('holds')
    ? undefined
    : findAnsweredConcession(analysis, findings, answer, flags.has('afterCheck'));
  if (answeredConcession)
    concession = {
      ...answeredConcession,
      ...concession,
      score: answeredConcession.score + (concession?.score ?? 0),
    };

  const statedIntent = concession ? undefined : persona.intents.get(answer?.states ?? '');
  if (statedIntent && firstClause && !flags.has(`now:${statedIntent.id}`)) {
    const clause = analysis.clauses.find(({ frame }) => frame.date) ?? firstClause;
    const finding = createIntentFinding(
      state,
      statedIntent,
      statedHold?.clause ?? clause,
      CONFIDENCE.explicit,
    );
    findings.intents.unshift(finding);
    fresh.intents.unshift(finding);
    flags.add(`now:${statedIntent.id}`);
  }
  if (!concession && answer?.means === 'held') flags.add('holds');

  return {
    ...findings,
    analysis,
    flags,
    fresh,
    isRepetition:
      firstClause !== undefined &&
      !flags.has('brief') &&
      freshWordCount < analysis.wordCount * MIN_FRESH_WORD_RATIO,
    pendingMove,
    answer,
    hostility: findHostility(state, analysis, findings),
    concession,
    hold: flags.has('holds')
      ? (statedHold ?? (firstClause && { clause: firstClause, score: CONFIDENCE.inferred }))
      : undefined,
  };
}
