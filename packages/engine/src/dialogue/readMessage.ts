import { CONFIDENCE, type MessageAnalysis } from '../analysis/messageAnalyzer.ts';
import type { Answer, Intent, Move, Persona } from '../persona/compilePersona.ts';
import { isSatisfied, type ExchangeFlag } from '../persona/condition.ts';
import { STATEMENT_KINDS } from '../persona/personaSchema.ts';
import { createFlagSet, type Dialogue } from './dialogue.ts';
import { hasFlag, listContextFlags, type DialogueState } from './dialogueState.ts';
import {
  collectFindings,
  createIntentFinding,
  restrictFindings,
  selectFindings,
  type Finding,
  type Findings,
} from './findings.ts';
import { findAnsweredConcession, findHostility, findStatedConcession } from './stance.ts';

/** What a message means at this point of the conversation. */
export interface Reading extends Findings {
  analysis: MessageAnalysis;
  flags: Set<ExchangeFlag>;
  /** The findings in clauses that the user has not used before. Only these earn points. */
  unrepeated: Findings;
  isRepetition: boolean;
  pendingMove: Move | undefined;
  answer: Answer | undefined;
  hostility: Finding | undefined;
  concession: Finding | undefined;
  hold: Finding | undefined;
}

const MAX_BRIEF_WORD_COUNT = 4;
const MIN_CONTRADICTING_SCORE = 0.5;
const MIN_UNREPEATED_WORD_RATIO = 0.25;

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

/** Right after a cue, an open question or an invitation with no other topic is about that cue, whatever its wording. */
function findCueFollowUp(
  persona: Persona,
  state: DialogueState,
  findings: Findings,
  flags: ReadonlySet<ExchangeFlag>,
): Intent | undefined {
  if (!flags.has('afterCue') || flags.has('act:dismissive') || flags.has('act:agreementCheck'))
    return undefined;
  const [topic] = selectFindings(findings, {
    kinds: [...STATEMENT_KINDS, 'question', 'probe', 'mistake', 'remark'],
    minScore: CONFIDENCE.guessed,
  });
  if (topic && (topic.intent?.kind !== 'probe' || topic.score >= CONFIDENCE.inferred)) return undefined;
  const isInviting =
    flags.has('act:openQuestion') ||
    (flags.has('question') && (topic !== undefined || flags.has('brief'))) ||
    (flags.has('brief') && flags.has('act:request')) ||
    (state.isProbePending && (flags.has('act:reassurance') || flags.has('act:silence')));
  return isInviting ? persona.defaultProbe : undefined;
}

export function readMessage(dialogue: Dialogue, state: DialogueState, message: string): Reading {
  const { persona } = dialogue;
  const analysis = dialogue.analyzeMessage(message, listContextFlags(state));
  const [firstClause] = analysis.clauses;
  const findings = collectFindings(persona, state, analysis.clauses);
  const unrepeatedClauses = analysis.clauses.filter(
    (clause) => !state.sentTextHashes.includes(clause.contentHash),
  );
  const unrepeated = restrictFindings(findings, unrepeatedClauses);
  const unrepeatedWordCount = unrepeatedClauses.reduce((sum, clause) => sum + clause.wordCount, 0);
  const flags = collectFlags(state, analysis, findings);
  const flagSet = createFlagSet(state, flags);

  const [statedHold] = selectFindings(findings, {
    acts: ['refusal', 'decision', 'redirect', 'consequence'],
    kinds: ['proposition', 'request'],
  });
  const isConcessionOpen = flags.has('afterCheck') || hasFlag(state, 'conceded');
  const isContradicted =
    (statedHold?.score ?? 0) >= MIN_CONTRADICTING_SCORE || flags.has('no') || hasFlag(state, 'yielded');
  let concession = findStatedConcession(analysis, findings, isConcessionOpen, isContradicted);
  if (!concession && (statedHold || (persona.heldBy && isSatisfied(persona.heldBy, flagSet))))
    flags.add('holds');

  const pendingMove = persona.moves.get(state.pendingMoveId ?? '');
  const answer = pendingMove?.answers.find(
    ({ condition, means }) =>
      !(means === 'conceded' && flags.has('holds')) && isSatisfied(condition, flagSet),
  );
  const hostility = findHostility(state, analysis, findings);
  const answeredConcession =
    flags.has('holds') || hostility
      ? undefined
      : findAnsweredConcession(analysis, findings, answer, isConcessionOpen);
  if (answeredConcession)
    concession = {
      ...answeredConcession,
      ...concession,
      score: answeredConcession.score + (concession?.score ?? 0),
    };

  // The meaning of a direct answer outweighs a concession that is only inferred.
  if (answer?.states && answer.means !== 'conceded' && (concession?.score ?? 1) < CONFIDENCE.explicit)
    concession = undefined;
  const statedIntent = concession
    ? undefined
    : (persona.intents.get(answer?.states ?? '') ??
      (hostility ? undefined : findCueFollowUp(persona, state, findings, flags)));
  if (statedIntent && firstClause && !flags.has(`now:${statedIntent.id}`)) {
    const clause = analysis.clauses.find(({ frame }) => frame.date) ?? firstClause;
    const finding = createIntentFinding(
      state,
      statedIntent,
      statedHold?.clause ?? clause,
      CONFIDENCE.explicit,
    );
    findings.intents.unshift(finding);
    unrepeated.intents.unshift(finding);
    flags.add(`now:${statedIntent.id}`);
  }
  if (!concession && (answer?.means === 'held' || statedIntent?.kind === 'proposition')) flags.add('holds');

  return {
    ...findings,
    analysis,
    flags,
    unrepeated,
    isRepetition:
      firstClause !== undefined &&
      !flags.has('brief') &&
      unrepeatedWordCount < analysis.wordCount * MIN_UNREPEATED_WORD_RATIO,
    pendingMove,
    answer,
    hostility,
    concession,
    hold: flags.has('holds')
      ? (statedHold ?? (firstClause && { clause: firstClause, score: CONFIDENCE.inferred }))
      : undefined,
  };
}
