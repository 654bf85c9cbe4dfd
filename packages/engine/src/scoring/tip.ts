import { AXES, type Axis } from '@coach/domain/axis';
import type { Difficulty } from '@coach/domain/difficulty';
import type { TipDetail } from '@coach/domain/scorecard';
import { evaluateCriteria, type Criterion } from './criteria.ts';
import type { AxisResults, Cap } from './marks.ts';
import { replayConversation, type Replay, type ReplayedExchange } from './replayConversation.ts';

/** The conversation replayed with a suggested line as the user's message at `exchange.index`. */
interface Demonstration {
  replay: Replay;
  exchange: ReplayedExchange;
}

/** Each candidate position costs a replay of the rest of the conversation. */
const MAX_CANDIDATE_COUNT = 4;

const CHALLENGES: Readonly<Record<Difficulty, string>> = {
  warmup: 'Try it on Realistic, where it takes more to win them round.',
  realistic: 'Try it on Hard Mode, where the pushback lasts longer.',
  hard: 'Try it once more in fewer words, and say your opening line out loud.',
};

const CAP_RULES: Partial<Record<Cap['cause'], string>> = {
  hostility: 'Try keeping to what happened and leaving the person out of it.',
  concession: 'Try giving the same answer again when you feel the pull to give way.',
  failure: 'Try staying with your own message when the pressure rises.',
};

/** Replays the conversation with `line` in place of the message at `index`, or after the last message. */
function demonstrateLine({ dialogue, exchanges }: Replay, index: number, line: string): Demonstration {
  const laterMessages = exchanges.slice(index + 1).map(({ message }) => message);
  const replay = replayConversation(dialogue, [line, ...laterMessages], exchanges.slice(0, index));
  const exchange = replay.exchanges[index];
  if (!exchange) throw new RangeError(`index ${index} is outside the conversation`);
  return { replay, exchange };
}

/**
 * Returns the indexes at which a better line could go, missed opportunities first. Except for Clarity, which
 * rewords the message itself, a message that earned a point is replaced only where it missed an opportunity.
 */
function listCandidateIndexes({ exchanges }: Replay, results: AxisResults, axis: Axis): number[] {
  const evidenceExchanges = AXES.flatMap((name) =>
    results[name].criteria.map((criterion) => criterion.evidence?.exchange),
  );
  const isMissed = ({ reading, events }: ReplayedExchange): boolean =>
    (axis === 'firmness' && reading.flags.has('afterPushback') && !events.has('heldPushback')) ||
    (axis === 'empathy' && reading.flags.has('afterCue') && !events.has('answeredCue'));
  const isReplaceable = (exchange: ReplayedExchange): boolean =>
    !isMissed(exchange) &&
    (axis === 'clarity' || (axis !== 'firmness' && !evidenceExchanges.includes(exchange)));
  const orderedExchanges = axis === 'outcome' ? exchanges.toReversed() : exchanges;
  const indexes = [...orderedExchanges.filter(isMissed), ...orderedExchanges.filter(isReplaceable)]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ index }) => index);
  // A line that holds the position needs a pushback to answer.
  const canContinue = axis !== 'firmness' || exchanges.at(-1)?.move?.kind === 'pushback';
  return canContinue ? [...indexes, exchanges.length] : indexes;
}

/** For Firmness, the line written for the pushback at `index` is preferred to the general one. */
function listLines({ exchanges }: Replay, axis: Axis, criterion: Criterion, index: number): string[] {
  const move = exchanges[index - 1]?.move;
  const moveLines =
    axis === 'firmness' && move?.kind === 'pushback' ? (move.hint?.lines.slice(0, 1) ?? []) : [];
  return [...moveLines, criterion.tip.line];
}

function findEarningDemonstration(
  replay: Replay,
  results: AxisResults,
  axis: Axis,
  criterion: Criterion,
): Demonstration | undefined {
  for (const index of listCandidateIndexes(replay, results, axis)) {
    for (const line of listLines(replay, axis, criterion, index)) {
      const demonstration = demonstrateLine(replay, index, line);
      if (
        evaluateCriteria(demonstration.replay)[axis].some(
          ({ id, evidence }) => id === criterion.id && evidence,
        )
      )
        return demonstration;
    }
  }
  return undefined;
}

function describeTip(
  replay: Replay,
  axis: Axis,
  criterion: Criterion,
  { exchange }: Demonstration,
): TipDetail {
  return {
    kind: 'improvement',
    axis,
    criterionId: criterion.id,
    rule: criterion.tip.rule,
    userLine: (replay.exchanges[exchange.index] ?? replay.exchanges.at(-1) ?? exchange).message,
    betterLine: exchange.message,
    demonstration: {
      precedingLine: exchange.precedingLine,
      reply: exchange.replyText,
      emotion: exchange.stateAfter.emotion,
    },
  };
}

/** Replaces the line that caused the axis's cap. */
function findCapTip(replay: Replay, results: AxisResults, axis: Axis): TipDetail | undefined {
  const { cap } = results[axis];
  const rule = cap && CAP_RULES[cap.cause];
  if (!cap?.evidence || !rule) return undefined;
  const [tipAxis, criterionId] =
    cap.cause === 'hostility'
      ? (['empathy', 'acknowledgement'] as const)
      : (['firmness', 'allPushbacks'] as const);
  const criterion = results[tipAxis].criteria.find(({ id }) => id === criterionId);
  if (!criterion) return undefined;
  const { index } = cap.evidence.exchange;
  const [line = criterion.tip.line] = listLines(replay, tipAxis, criterion, index);
  return {
    ...describeTip(replay, tipAxis, criterion, demonstrateLine(replay, index, line)),
    rule,
    userLine: cap.evidence.quote,
  };
}

function findCriterionTip(replay: Replay, results: AxisResults, axis: Axis): TipDetail | undefined {
  for (const criterion of results[axis].criteria) {
    const demonstration = criterion.evidence
      ? undefined
      : findEarningDemonstration(replay, results, axis, criterion);
    if (demonstration) return describeTip(replay, axis, criterion, demonstration);
  }
  return undefined;
}

/**
 * Returns the tip for the weakest axis: the cause of its cap, or else its first unmet criterion that
 * the suggested line earns when the conversation is replayed with it.
 */
export function selectTip(replay: Replay, results: AxisResults): TipDetail {
  const axes = AXES.toSorted((first, second) => results[first].mark - results[second].mark);
  for (const axis of axes) {
    const tip = findCapTip(replay, results, axis) ?? findCriterionTip(replay, results, axis);
    if (tip) return tip;
  }

  // No single line earns what is left, so the suggestion continues the conversation.
  for (const axis of axes) {
    const criterion = results[axis].criteria.find(({ evidence }) => !evidence);
    if (criterion)
      return describeTip(
        replay,
        axis,
        criterion,
        demonstrateLine(replay, replay.exchanges.length, criterion.tip.line),
      );
  }

  const { persona, difficulty } = replay.dialogue;
  const tip = { rule: CHALLENGES[difficulty], line: persona.script.coaching.tips.coreMessage.line };
  const challenge = { id: 'challenge', label: tip.rule, evidence: undefined, tip };
  return {
    ...describeTip(replay, 'clarity', challenge, demonstrateLine(replay, 0, tip.line)),
    kind: 'challenge',
  };
}
