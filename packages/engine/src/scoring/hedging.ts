import { CONFIDENCE, type Clause } from '../analysis/messageAnalyzer.ts';
import { selectFindings } from '../dialogue/findings.ts';
import type { Evidence, Replay, ReplayedExchange } from './replayConversation.ts';

const SOFTENER_CONCEPTS: ReadonlySet<string> = new Set(['uncertainty', 'minimizer', 'softener']);
/** Tentative wording suits these acts, so it is no hedge there. */
const TENTATIVE_ACTS: ReadonlySet<string | undefined> = new Set([
  'empathy',
  'reflection',
  'openQuestion',
  'ownership',
  'greeting',
  'thanks',
]);
/** One softened message is ordinary politeness. */
const MIN_HEDGED_MESSAGE_COUNT = 2;

function isSoftened({ conceptNames, actScores }: Clause): boolean {
  return !TENTATIVE_ACTS.has(actScores[0]?.act) && conceptNames.some((name) => SOFTENER_CONCEPTS.has(name));
}

export function isWavering({ reading }: ReplayedExchange, minScore = CONFIDENCE.explicit): boolean {
  return selectFindings(reading, { acts: ['hedge', 'retreat', 'blameShift'], minScore }).length > 0;
}

/** Whether the quoted words are softened, or their message backs away from them. */
export function isHedged({ exchange, quote }: Evidence): boolean {
  return (
    isWavering(exchange) ||
    exchange.reading.analysis.clauses.some((clause) => quote.includes(clause.quote) && isSoftened(clause))
  );
}

/** Whether a quarter or more of the messages are softened. */
export function hasRepeatedHedging({ exchanges }: Replay): boolean {
  const hedgedExchanges = exchanges.filter(
    (exchange) =>
      isWavering(exchange, CONFIDENCE.inferred) || exchange.reading.analysis.clauses.some(isSoftened),
  );
  return hedgedExchanges.length >= Math.max(MIN_HEDGED_MESSAGE_COUNT, exchanges.length / 4);
}

/** Returns the first hedged message, where most messages are hedged. */
export function findVagueness({ exchanges }: Replay): Evidence | undefined {
  const hedgedExchanges = exchanges.filter(({ reading }) => reading.flags.has('act:hedge'));
  const [exchange] = hedgedExchanges;
  const isVague = hedgedExchanges.length > Math.max(MIN_HEDGED_MESSAGE_COUNT, exchanges.length / 2);
  return exchange && isVague ? { exchange, quote: exchange.message } : undefined;
}
