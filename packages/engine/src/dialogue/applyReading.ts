import { mergeDates } from '../analysis/dateSlot.ts';
import { CONFIDENCE } from '../analysis/messageAnalyzer.ts';
import { isSatisfied } from '../persona/condition.ts';
import { STATEMENT_KINDS } from '../persona/personaSchema.ts';
import { createFlagSet, DIFFICULTY_SETTINGS, type Dialogue } from './dialogue.ts';
import { clearFlags, hasFlag, setFlags, type DialogueState } from './dialogueState.ts';
import { ACKNOWLEDGEMENT_QUERY, getActScore, PROBE_QUERY, selectFindings, type Finding } from './findings.ts';
import type { Reading } from './readMessage.ts';

/** A change that a message causes. Replies and marks both derive from these. */
export type DialogueEvent =
  | 'coreMessage'
  | 'hostility'
  | 'repair'
  | 'concession'
  | 'retraction'
  | 'failure'
  | 'heldPushback'
  | 'answeredCue'
  | 'disclosure'
  | 'yielding';

export const REQUIRED_PUSHBACK_COUNT = 3;
export const REQUIRED_CUE_COUNT = 2;
const MAX_POINTS_PER_EXCHANGE = 2;

export function findFailure(reading: Reading): Finding | undefined {
  return selectFindings(reading, { kinds: ['mistake'], minScore: CONFIDENCE.explicit }).find(
    ({ intent }) => intent?.isFailure,
  );
}

/** Records the message's intents with their dates, and returns how many statements are new. */
function recordIntents(state: DialogueState, reading: Reading): number {
  let newStatementCount = 0;
  for (const { intent, clause, score } of reading.intents) {
    if (score < CONFIDENCE.inferred || intent.kind === 'concession') continue;
    if (STATEMENT_KINDS.includes(intent.kind) && !hasFlag(state, `said:${intent.id}`)) newStatementCount++;
    for (const intentId of [intent.id, ...(intent.implies ?? [])]) {
      setFlags(state, `said:${intentId}`);
      if (clause.frame.date) state.dates[intentId] = mergeDates(state.dates[intentId], clause.frame.date);
    }
  }
  return newStatementCount;
}

function applyHostility(state: DialogueState, reading: Reading, events: Set<DialogueEvent>): void {
  if (reading.hostility) {
    if (hasFlag(state, 'offended')) setFlags(state, 'offendedTwice');
    setFlags(state, 'offended', 'everOffended');
    if (reading.hostility.score >= CONFIDENCE.explicit) events.add('hostility');
  } else if (hasFlag(state, 'offended')) {
    if (reading.flags.has('act:apology')) events.add('repair');
    if (
      events.has('repair') ||
      selectFindings(reading, { ...ACKNOWLEDGEMENT_QUERY, minScore: CONFIDENCE.explicit }).length > 0
    )
      clearFlags(state, 'offended', 'offendedTwice');
  }
}

function applyConcession(state: DialogueState, reading: Reading, events: Set<DialogueEvent>): void {
  const { concession, hold, flags } = reading;
  // The character does not check twice, nor while a concession stands.
  if (
    concession &&
    (concession.score >= CONFIDENCE.explicit || flags.has('afterCheck') || hasFlag(state, 'conceded'))
  ) {
    events.add('concession');
    if (!hasFlag(state, 'conceded')) clearFlags(state, 'persuaded', 'yielded', 'concluded');
    setFlags(state, 'conceded', 'everConceded', 'failed');
    if (!concession.intent) return;
    setFlags(state, `said:${concession.intent.id}`);
    if (concession.clause.frame.date) state.dates[concession.intent.id] = concession.clause.frame.date;
  } else if (
    hasFlag(state, 'conceded') &&
    hold &&
    !flags.has('yes') &&
    (flags.has('no') ||
      flags.has('act:refusal') ||
      (hold.score >= CONFIDENCE.explicit && !flags.has('brief')))
  ) {
    events.add('retraction');
    clearFlags(state, 'conceded', 'concluded');
  }
}

/** The hidden fact follows two cues, and needs an acknowledgement and a question. */
function applyListening(state: DialogueState, reading: Reading, events: Set<DialogueEvent>): void {
  if (hasFlag(state, 'offended') || reading.concession || reading.flags.has('act:dismissive')) {
    state.isProbePending = false;
    return;
  }
  const isPause = reading.analysis.form === 'pause';
  const isAcknowledging =
    selectFindings(reading.unrepeated, ACKNOWLEDGEMENT_QUERY).length > 0 || (isPause && state.isProbePending);
  const isProbing = selectFindings(reading.unrepeated, PROBE_QUERY).some(
    ({ clause }) =>
      !reading.intents.some(
        (finding) =>
          finding.clause === clause &&
          finding.intent.kind !== 'probe' &&
          finding.score >= CONFIDENCE.inferred,
      ),
  );
  if (isAcknowledging) setFlags(state, 'acknowledged');
  if (reading.flags.has('afterCue') && (isAcknowledging || isProbing)) events.add('answeredCue');

  const isWaiting =
    state.isProbePending &&
    isAcknowledging &&
    !reading.flags.has('question') &&
    selectFindings(reading, { kinds: ['offer', 'request'] }).length === 0;
  state.isProbePending = isProbing || isWaiting;
  if (
    state.isProbePending &&
    state.cueCount >= REQUIRED_CUE_COUNT &&
    hasFlag(state, 'acknowledged') &&
    !hasFlag(state, 'disclosed')
  ) {
    events.add('disclosure');
  }
}

function applyProgress(
  dialogue: Dialogue,
  state: DialogueState,
  reading: Reading,
  events: Set<DialogueEvent>,
  newStatementCount: number,
): void {
  if (reading.isRepetition || reading.hostility || reading.concession) return;
  const eventCount = (['heldPushback', 'answeredCue', 'disclosure'] as const).filter((event) =>
    events.has(event),
  ).length;
  const pointCount = Math.min(MAX_POINTS_PER_EXCHANGE, newStatementCount + eventCount);
  state.progressPoints += pointCount;

  const { concessionThreshold } = DIFFICULTY_SETTINGS[dialogue.difficulty];
  if (
    state.progressPoints < concessionThreshold ||
    !hasFlag(state, 'core') ||
    hasFlag(state, 'conceded') ||
    hasFlag(state, 'offendedTwice')
  )
    return;
  setFlags(state, 'persuaded');

  const hasTestedUser =
    state.pushbackCount >= REQUIRED_PUSHBACK_COUNT && state.cueCount >= REQUIRED_CUE_COUNT;
  const isHedged = getActScore(reading, 'hedge') >= CONFIDENCE.explicit;
  const isInsisting =
    !isHedged &&
    (reading.flags.has('holds') || newStatementCount > 0 || reading.flags.has('act:agreementCheck'));
  const isDisclosurePending = state.isProbePending && !hasFlag(state, 'disclosed');
  if (
    hasTestedUser &&
    isInsisting &&
    !isDisclosurePending &&
    !events.has('failure') &&
    !hasFlag(state, 'yielded')
  ) {
    events.add('yielding');
    setFlags(state, 'yielded');
  }
}

/** Updates `state` with what the user's message did, and returns the resulting events. */
export function applyReading(dialogue: Dialogue, state: DialogueState, reading: Reading): Set<DialogueEvent> {
  const events = new Set<DialogueEvent>();
  const newStatementCount = recordIntents(state, reading);
  if (
    !hasFlag(state, 'core') &&
    isSatisfied(dialogue.persona.coreMessage, createFlagSet(state, reading.flags))
  ) {
    events.add('coreMessage');
    setFlags(state, 'core');
  }
  applyHostility(state, reading, events);
  applyConcession(state, reading, events);
  if (findFailure(reading)) {
    events.add('failure');
    setFlags(state, 'failed');
  }
  if (reading.flags.has('holds') && !hasFlag(state, 'conceded') && state.heldCount < state.pushbackCount) {
    events.add('heldPushback');
    state.heldCount++;
  }
  applyListening(state, reading, events);
  applyProgress(dialogue, state, reading, events, newStatementCount);

  for (const { contentHash } of reading.analysis.clauses) {
    if (!state.sentTextHashes.includes(contentHash)) state.sentTextHashes.push(contentHash);
  }
  return events;
}
