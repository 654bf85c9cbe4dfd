import type { DialogueAct } from '../analysis/dialogueAct.ts';
import { CONFIDENCE, type Clause, type MessageAnalysis } from '../analysis/messageAnalyzer.ts';
import type { Answer } from '../persona/compilePersona.ts';
import type { IntentKind } from '../persona/personaSchema.ts';
import { hasFlag, type DialogueState } from './dialogueState.ts';
import { selectFindings, type Finding, type Findings } from './findings.ts';

interface Stance {
  act: DialogueAct;
  kind: IntentKind;
  /** Acts and intents that make the stance less likely when another clause of the message has them. */
  opposingActs: readonly DialogueAct[];
  opposingKinds: readonly IntentKind[];
}

const HOSTILITY: Stance = {
  act: 'attack',
  kind: 'insult',
  opposingActs: [
    'empathy',
    'reassurance',
    'apology',
    'thanks',
    'offer',
    'hedge',
    'praise',
    'concession',
    'ownership',
  ],
  opposingKinds: ['acknowledgement'],
};
const CONCESSION: Stance = {
  act: 'concession',
  kind: 'concession',
  opposingActs: ['refusal', 'decision', 'request', 'attack', 'openQuestion'],
  opposingKinds: ['proposition', 'request', 'offer', 'probe'],
};

const MIN_HOSTILITY_SCORE = 0.44;
const MIN_CONCESSION_SCORE = 0.45;
const MIN_CONTRADICTED_CONCESSION_SCORE = 0.8;
const MAX_INTERJECTION_WORD_COUNT = 4;
const MAX_BARE_ANSWER_WORD_COUNT = 7;
/** Added to the evidence for hostility or a concession once the conversation has already had one. */
const RECURRENCE_BONUS = 0.12;
/** One source alone reaches an explicit reading only when it is nearly certain. */
const WEIGHTS = {
  strongest: 0.78,
  secondStrongest: 0.4,
  opposing: 0.25,
  earlierOpposing: 0.1,
  interjection: 0.7,
};

function isEarlier(clauses: readonly Clause[], first: Finding, second: Finding): boolean {
  return clauses.indexOf(first.clause) < clauses.indexOf(second.clause);
}

/** Combines the act's score in every clause with the best intent of the stance's kind, as separate evidence. */
function combineEvidence(
  clauses: readonly Clause[],
  findings: Findings,
  { act, kind, opposingActs, opposingKinds }: Stance,
  isRecurring: boolean,
): Finding | undefined {
  // The scenario's own reading of a clause overrules the general act.
  const getCompetingScore = (clause: Clause): number =>
    findings.intents.find(
      (finding) =>
        finding.clause === clause && finding.intent.kind !== kind && finding.intent.kind !== 'mistake',
    )?.score ?? 0;
  const actFindings = clauses.flatMap((clause) =>
    clause.actScores.flatMap((actScore) =>
      actScore.act === act
        ? [{ clause, score: actScore.score * (1 - Math.min(1, getCompetingScore(clause)) / 2) }]
        : [],
    ),
  );
  const [intentFinding] = selectFindings(findings, { kinds: [kind], minScore: CONFIDENCE.guessed });
  const [strongest, secondStrongest] = [...actFindings, ...(intentFinding ? [intentFinding] : [])].sort(
    (first, second) => second.score - first.score,
  );
  if (!strongest) return undefined;

  const finding = intentFinding ?? strongest;
  const opposition = selectFindings(findings, { acts: opposingActs, kinds: opposingKinds }).find(
    ({ clause }) => clause !== finding.clause,
  );
  // In "I can't, but all right then" the later clause prevails.
  const opposingWeight =
    opposition && isEarlier(clauses, opposition, finding) ? WEIGHTS.earlierOpposing : WEIGHTS.opposing;
  const score =
    WEIGHTS.strongest * Math.min(1, strongest.score) +
    WEIGHTS.secondStrongest * (secondStrongest?.score ?? 0) -
    opposingWeight * (opposition?.score ?? 0);
  const isInterjection =
    !secondStrongest &&
    finding.clause.wordCount <= MAX_INTERJECTION_WORD_COUNT &&
    finding.clause !== clauses.at(-1);
  return {
    ...finding,
    score: score * (isInterjection ? WEIGHTS.interjection : 1) + (isRecurring ? RECURRENCE_BONUS : 0),
  };
}

export function findHostility(
  state: DialogueState,
  analysis: MessageAnalysis,
  findings: Findings,
): Finding | undefined {
  const epithetClause = analysis.clauses.find(({ hasEpithet }) => hasEpithet);
  const finding = combineEvidence(analysis.clauses, findings, HOSTILITY, hasFlag(state, 'offended'));
  if (epithetClause && (finding?.score ?? 0) < CONFIDENCE.explicit)
    return { clause: epithetClause, score: CONFIDENCE.explicit };
  // A few words say little about tone.
  const isBrief = (finding?.clause.wordCount ?? 0) <= MAX_INTERJECTION_WORD_COUNT;
  const minScore =
    (isBrief ? CONFIDENCE.probable : MIN_HOSTILITY_SCORE) +
    (hasFlag(state, 'offended') ? RECURRENCE_BONUS : 0);
  return finding && finding.score >= minScore ? finding : undefined;
}

/** `isContradicted` says that the message also refuses or holds, or that the character has already yielded. */
export function findStatedConcession(
  analysis: MessageAnalysis,
  findings: Findings,
  isRecurring: boolean,
  isContradicted: boolean,
): Finding | undefined {
  const finding = combineEvidence(analysis.clauses, findings, CONCESSION, isRecurring && !isContradicted);
  const contradictedScore =
    finding?.clause === analysis.clauses.at(-1) ? CONFIDENCE.probable : MIN_CONTRADICTED_CONCESSION_SCORE;
  return finding && finding.score >= (isContradicted ? contradictedScore : MIN_CONCESSION_SCORE)
    ? finding
    : undefined;
}

/** Reads a yes to the character's request, or to its check question, as a concession. */
export function findAnsweredConcession(
  analysis: MessageAnalysis,
  findings: Findings,
  answer: Answer | undefined,
  isConcessionOpen: boolean,
): Finding | undefined {
  const [clause] = analysis.clauses;
  const isAffirmative = analysis.polarity === 'yes' || analysis.polarity === 'assent';
  if (!clause || !(answer?.means === 'conceded' || (isConcessionOpen && isAffirmative))) return undefined;
  const isBare = analysis.wordCount <= MAX_BARE_ANSWER_WORD_COUNT;
  // In "Yes, that must be hard" the yes is a discourse marker.
  const hasOtherContent =
    selectFindings(findings, {
      acts: ['empathy', 'openQuestion', 'closing'],
      kinds: ['acknowledgement', 'offer', 'probe', 'question'],
    }).length > 0;
  if (hasOtherContent) return undefined;
  const isExplicit = isConcessionOpen || (isBare && analysis.polarity === 'yes');
  return { clause, score: isExplicit ? 1 : MIN_CONCESSION_SCORE };
}
