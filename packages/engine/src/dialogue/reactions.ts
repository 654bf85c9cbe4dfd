import type { DialogueAct } from '../analysis/dialogueAct.ts';
import { CONFIDENCE } from '../analysis/messageAnalyzer.ts';
import type { Intent, Line, Persona } from '../persona/compilePersona.ts';
import { listPositiveFlags } from '../persona/condition.ts';
import { STATEMENT_KINDS, type IntentKind, type ReactionKind } from '../persona/personaSchema.ts';
import type { DialogueEvent } from './applyReading.ts';
import { getActScore, type Finding, type IntentFinding } from './findings.ts';
import type { Reading } from './readMessage.ts';
import type { LineQuery } from './replyBuilder.ts';

/** A set of lines with which the character could react. Lists of these are in order of preference. */
export interface Reaction extends LineQuery {
  source: ReactionKind | IntentKind | 'answer';
  lines: readonly Line[];
  intent?: Intent;
  score?: number;
}

export interface Exchange {
  persona: Persona;
  reading: Reading;
  events: ReadonlySet<DialogueEvent>;
}

type ReactiveAct = DialogueAct & ReactionKind;

/** How much each kind of content calls for a response, when one message holds several. */
const SALIENCE: Partial<Record<IntentKind | `act:${ReactiveAct}`, number>> = {
  mistake: 1.2,
  request: 1.05,
  offer: 1.2,
  proposition: 0.9,
  acknowledgement: 0.7,
  remark: 0.7,
  'act:dismissive': 0.7,
  'act:blameShift': 0.6,
  'act:retreat': 0.6,
  'act:closing': 0.7,
  'act:clarificationRequest': 0.6,
  'act:offTopic': 0.4,
  'act:consequence': 0.4,
  'act:redirect': 0.4,
  'act:silence': 0.4,
  'act:ownership': 0.3,
  'act:nextStep': 0.3,
  'act:jargon': 0.3,
  'act:empathy': 0.2,
  'act:reflection': 0.2,
  'act:reassurance': 0.2,
  'act:praise': 0.2,
  'act:offer': 0.2,
  'act:advice': 0.2,
  'act:hedge': 0.2,
  'act:refusal': 0.2,
  'act:agenda': 0.2,
  'act:agreementCheck': 0.1,
  'act:request': 0.1,
  'act:apology': 0,
  'act:greeting': -0.3,
  'act:thanks': -0.3,
  'act:agreement': -0.5,
  'act:backchannel': -0.7,
};
const ANSWER_SALIENCE = 1.35;
const DEFLECTION_SALIENCE = { openQuestion: 1.3, closedQuestion: 0.9, other: 0.1 };
const TOPIC_WORD_SALIENCE = 0.62;
const REPEATED_INTENT_PENALTY = 0.45;
const GUESS_PENALTY = 0.2;
const MIN_QUESTION_SCORE = 0.28;

/** People expect a reply to what they said last. */
const LAST_CLAUSE_BONUS = 0.2;
const MIN_META_SCORE = 0.5;

function createReaction(persona: Persona, source: ReactionKind, finding?: Finding): Reaction {
  return { source, lines: persona.reactions[source], date: finding?.clause.frame.date };
}

function createIntentReaction({ intent, clause, score, wasSaidBefore }: IntentFinding): Reaction {
  const reaction: Reaction = {
    source: intent.kind,
    intent,
    score,
    lines: intent.lines,
    date: clause.frame.date,
    isRepeated: wasSaidBefore,
  };
  // Only lines written for a later stage may answer a repeated proposition.
  if (wasSaidBefore && intent.kind === 'proposition') {
    reaction.accepts = (line) =>
      listPositiveFlags(line.condition).some((flag) => ['again', 'yielded', 'concluded'].includes(flag));
  }
  return reaction;
}

/** The stance may be certain while its kind is not; the general lines are then the safer reply. */
function listFindingReactions({ reading }: Exchange, finding: Finding): Reaction[] {
  return reading.intents
    .filter(({ intent, score }) => intent === finding.intent && score >= CONFIDENCE.probable)
    .map(createIntentReaction);
}

/** Reactions to a message that is not part of the conversation. */
export function listDisruptionReactions({ persona, reading }: Exchange): Reaction[] {
  const { form } = reading.analysis;
  if (form === 'gibberish') return [createReaction(persona, 'gibberish')];
  if (form === 'keywordList') return [createReaction(persona, 'jargon')];
  const hasMetaWord =
    reading.flags.has('word:artificial') ||
    reading.flags.has('word:exercise') ||
    reading.flags.has('word:legal');
  const isMeta = getActScore(reading, 'meta') >= (hasMetaWord ? CONFIDENCE.guessed : MIN_META_SCORE);
  return isMeta ? [createReaction(persona, 'meta')] : [];
}

/** Reactions to hostility, a concession, or the withdrawal of either. They precede all others. */
export function listUrgentReactions(exchange: Exchange): Reaction[] {
  const { persona, reading, events } = exchange;
  const { hostility, concession, answer } = reading;
  if (hostility) return [...listFindingReactions(exchange, hostility), createReaction(persona, 'attack')];
  if (concession && events.has('concession')) {
    const answerReactions: Reaction[] =
      answer?.means === 'conceded' ? [{ source: 'concession', lines: answer.lines }] : [];
    return [
      ...answerReactions,
      ...listFindingReactions(exchange, concession),
      createReaction(persona, 'concession', concession),
    ];
  }
  if (concession) {
    const check = createReaction(persona, 'concessionCheck', concession);
    return [{ ...check, lines: concession.intent?.checkLines ?? [] }, check];
  }
  if (events.has('retraction')) return [createReaction(persona, 'retraction')];
  if (reading.flags.has('afterCheck') && (reading.flags.has('no') || reading.flags.has('act:refusal')))
    return [createReaction(persona, 'concessionDenied')];
  return events.has('repair') ? [createReaction(persona, 'repair')] : [];
}

/** Reactions to the core message, in the exchange that first delivers it. */
export function listCoreReactions({ persona, reading, events }: Exchange): Reaction[] {
  return events.has('coreMessage') ? findCoreIntents(persona, reading).map(createIntentReaction) : [];
}

export function findCoreIntents(persona: Persona, reading: Reading): IntentFinding[] {
  const coreFlags = listPositiveFlags(persona.coreMessage);
  return reading.intents
    .filter(
      ({ intent, score }) =>
        score >= CONFIDENCE.inferred &&
        [intent.id, ...(intent.implies ?? [])].some((id) => coreFlags.includes(`said:${id}`)),
    )
    .sort((first, second) => second.score - first.score);
}

/** Answers to the user's question, by topic. The last confidently recognised question comes first. */
export function listAnswerReactions({ persona, reading, events }: Exchange): Reaction[] {
  if (events.has('disclosure')) return [createReaction(persona, 'disclosure')];
  const hasProposal = reading.intents.some(
    ({ intent, score }) =>
      score >= CONFIDENCE.inferred && (intent.kind === 'offer' || intent.kind === 'request'),
  );
  const isTagQuestion = ({ clause }: Finding): boolean =>
    hasProposal && clause.actScores[0]?.act === 'agreementCheck';
  const hasCertainStatement = reading.intents.some(
    ({ intent, score, wasSaidBefore }) =>
      score >= CONFIDENCE.explicit && !wasSaidBefore && STATEMENT_KINDS.includes(intent.kind),
  );
  const getMinScore = ({ clause, intent }: IntentFinding): number => {
    const isAside = !clause.isQuestion || (hasCertainStatement && clause !== reading.analysis.clauses.at(-1));
    if (intent.kind === 'question' && isAside) return CONFIDENCE.probable;
    return clause.isQuestion && !hasProposal ? MIN_QUESTION_SCORE : CONFIDENCE.inferred;
  };
  const reactions = reading.intents
    .filter((finding) => ['question', 'probe'].includes(finding.intent.kind) && !isTagQuestion(finding))
    .filter((finding) => finding.score >= getMinScore(finding))
    .reverse()
    .sort(
      (first, second) =>
        Math.min(second.score, CONFIDENCE.explicit) - Math.min(first.score, CONFIDENCE.explicit),
    )
    .map(createIntentReaction);
  // An open question after a cue is about that cue, whatever its wording.
  const isFollowUp = reading.flags.has('afterCue') && reading.flags.has('act:openQuestion') && !hasProposal;
  return isFollowUp && persona.defaultProbe
    ? [...reactions, { source: 'probe', lines: persona.defaultProbe.lines }]
    : reactions;
}

/** Deflections, by question type, of a question that has no recognised topic. */
function listDeflections({ persona, reading }: Exchange): [number, Reaction][] {
  const clause = reading.analysis.clauses.findLast(
    (candidate) =>
      candidate.isQuestion &&
      !reading.intents.some(
        (finding) => finding.clause === candidate && STATEMENT_KINDS.includes(finding.intent.kind),
      ),
  );
  const act = clause?.actScores[0]?.act;
  if (act === 'openQuestion') return [[DEFLECTION_SALIENCE.openQuestion, createReaction(persona, act)]];
  const salience = act === 'closedQuestion' ? DEFLECTION_SALIENCE.closedQuestion : DEFLECTION_SALIENCE.other;
  return clause ? [[salience, createReaction(persona, 'closedQuestion')]] : [];
}

/** Reactions to everything else in the message, the most salient first. */
export function listStatementReactions(exchange: Exchange): Reaction[] {
  const { persona, reading } = exchange;
  const ranked = listDeflections(exchange);
  const rateFinding = ({ clause, score }: Finding): number =>
    Math.min(1, score) -
    (score < CONFIDENCE.inferred ? GUESS_PENALTY : 0) +
    (clause === reading.analysis.clauses.at(-1) && reading.analysis.clauses.length > 1
      ? LAST_CLAUSE_BONUS
      : 0);
  for (const finding of reading.intents) {
    const salience = SALIENCE[finding.intent.kind];
    const isGuess = finding.score < CONFIDENCE.inferred;
    // Reacting to a guessed statement would contradict the state, in which it has not been said.
    if (
      salience === undefined ||
      (isGuess && !finding.wasSaidBefore && STATEMENT_KINDS.includes(finding.intent.kind))
    )
      continue;
    const penalty = finding.wasSaidBefore ? REPEATED_INTENT_PENALTY : 0;
    // Salience counts in proportion to the confidence, so a doubtful reading loses to a certain one.
    const weight = Math.min(1, finding.score / CONFIDENCE.explicit);
    ranked.push([(salience - penalty) * weight + rateFinding(finding), createIntentReaction(finding)]);
  }
  for (const [act, finding] of reading.acts) {
    const salience = SALIENCE[`act:${act as ReactiveAct}`];
    if (salience !== undefined)
      ranked.push([salience + rateFinding(finding), createReaction(persona, act as ReactiveAct, finding)]);
  }
  if (reading.answer && reading.answer.means !== 'conceded') {
    const date = reading.analysis.clauses.find(({ frame }) => frame.date)?.frame.date;
    ranked.push([ANSWER_SALIENCE, { source: 'answer', lines: reading.answer.lines, date }]);
  }
  if (reading.analysis.form === 'pause') ranked.push([1, createReaction(persona, 'silence')]);
  if (reading.isRepetition) ranked.push([Infinity, createReaction(persona, 'repetition')]);
  ranked.push([TOPIC_WORD_SALIENCE, createReaction(persona, 'topicWord')]);
  return ranked.sort(([first], [second]) => second - first).map(([, reaction]) => reaction);
}
