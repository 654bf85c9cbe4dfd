import { AXES, type Axis } from '@coach/domain/axis';
import type { DialogueAct } from '../analysis/dialogueAct.ts';
import type { Clause } from '../analysis/messageAnalyzer.ts';
import { stripFormatting } from '../dialogue/selectHint.ts';
import type { AxisResults } from './marks.ts';
import type { Evidence, Replay } from './replayConversation.ts';

export interface Highlight extends Evidence {
  caption: string;
  isPraise: boolean;
}

interface Candidate extends Highlight {
  axis?: Axis;
  rank: number;
}

const NEUTRAL_CAPTION = 'One of your lines, for reference.';
const IDEAL_QUOTE_LENGTH = 65;
/** A shorter quote, such as "No", can occur in a hint by chance. */
const MIN_COPIED_LENGTH = 12;
const FAULT_ACTS: ReadonlySet<DialogueAct> = new Set([
  'attack',
  'dismissive',
  'concession',
  'blameShift',
  'retreat',
  'hedge',
]);
const CRITERION_BONUSES: Readonly<Record<string, number>> = {
  coreMessage: 0.5,
  disclosure: 0.45,
  uptake: 0.3,
  acknowledgement: 0.2,
  thirdPushback: 0.2,
};
/** Each rank step outweighs all later ones together. */
const RANK = { ownWords: 100, praise: 10, otherTurn: 4, otherAxis: 1 };

/** Whether the quote was copied from a hint that had been on offer by then. */
export function isCopiedFromHint(replay: Replay, { exchange, quote }: Evidence): boolean {
  const text = stripFormatting(quote);
  const message = stripFormatting(exchange.message);
  return replay.exchanges.slice(0, exchange.index + 1).some(({ hintLine }) => {
    const hintText = stripFormatting(hintLine);
    if (text.includes(hintText)) return true;
    return hintText.includes(text) && (text.length >= MIN_COPIED_LENGTH || message.includes(hintText));
  });
}

function rateLength(quote: string): number {
  return Math.min(quote.length / IDEAL_QUOTE_LENGTH, IDEAL_QUOTE_LENGTH / quote.length);
}

function sumFaultScores(clauses: readonly Clause[]): number {
  return clauses
    .flatMap((clause) => clause.actScores)
    .reduce((sum, { act, score }) => sum + (FAULT_ACTS.has(act) ? score : 0), 0);
}

function isPraiseworthy({ exchange: { reading, events }, quote }: Evidence): boolean {
  const quotedClauses = reading.analysis.clauses.filter((clause) => quote.includes(clause.quote));
  return (
    !reading.hostility &&
    !events.has('concession') &&
    !events.has('failure') &&
    quotedClauses.length > 0 &&
    sumFaultScores(quotedClauses) === 0
  );
}

function listPraiseCandidates(results: AxisResults): Candidate[] {
  // Much sarcasm goes undetected, so nothing from a hostile conversation is praised as empathy or progress.
  const axes = AXES.filter(
    (axis) => results[axis].cap?.cause !== 'hostility' && results[axis].cap?.cause !== 'noSubstance',
  );
  const isHedged = results.clarity.criteria.some(({ id, evidence }) => id === 'unhedgedMessage' && !evidence);
  return axes.flatMap((axis) =>
    results[axis].criteria.flatMap(({ id, caption, evidence }) =>
      evidence && caption && isPraiseworthy(evidence) && !(id === 'coreMessage' && isHedged)
        ? [
            {
              ...evidence,
              axis,
              caption,
              isPraise: true,
              rank: RANK.praise + rateLength(evidence.quote) + (CRITERION_BONUSES[id] ?? 0),
            },
          ]
        : [],
    ),
  );
}

function listNeutralCandidates({ exchanges }: Replay): Candidate[] {
  return exchanges.flatMap((exchange) => {
    const { clauses } = exchange.reading.analysis;
    const base = { exchange, caption: NEUTRAL_CAPTION, isPraise: false };
    if (clauses.length === 0) return [{ ...base, quote: exchange.message, rank: 0 }];
    return clauses.map((clause) => ({
      ...base,
      quote: clause.quote,
      rank: rateLength(clause.quote) - sumFaultScores([clause]) * RANK.otherTurn,
    }));
  });
}

/** Returns the two strongest pieces of evidence, from different turns and axes where possible. */
export function selectHighlights(replay: Replay, results: AxisResults): [Highlight, Highlight] {
  const candidates = [...listPraiseCandidates(results), ...listNeutralCandidates(replay)]
    .map((candidate) => ({
      ...candidate,
      rank: candidate.rank + (isCopiedFromHint(replay, candidate) ? 0 : RANK.ownWords),
    }))
    .sort((first, second) => second.rank - first.rank);
  const [best] = candidates;
  if (!best) throw new Error('A scorecard needs a transcript with at least one user turn');

  const rankBesideBest = ({ rank, exchange, axis }: Candidate): number =>
    rank + (exchange === best.exchange ? 0 : RANK.otherTurn) + (axis === best.axis ? 0 : RANK.otherAxis);
  const hasOwnWords = !isCopiedFromHint(replay, best);
  const [second] = candidates
    .filter((candidate) => !candidate.quote.includes(best.quote) && !best.quote.includes(candidate.quote))
    .filter((candidate) => !(hasOwnWords && isCopiedFromHint(replay, candidate)))
    .sort((first, other) => rankBesideBest(other) - rankBesideBest(first));
  return [best, second ?? { ...best, caption: NEUTRAL_CAPTION, isPraise: false }];
}
