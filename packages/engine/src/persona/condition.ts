/**
 * A condition is a space-separated list of terms that must all hold. A term is `|`-separated flags, one
 * of which must be set; a leading `!` requires that none is.
 */
export interface Condition {
  terms: readonly { isNegated: boolean; flags: readonly string[] }[];
  /** Among eligible lines or moves the most specific wins. */
  specificity: number;
}

export interface FlagSet {
  has(flag: string): boolean;
}

/** Flags that describe the conversation so far. `said:intent` and `played:move` join them. */
export const CONVERSATION_FLAGS = [
  'core',
  'acknowledged',
  'disclosed',
  'persuaded',
  'yielded',
  'concluded',
  'conceded',
  'everConceded',
  'failed',
  'offended',
  'everOffended',
  'offendedTwice',
] as const;
export type ConversationFlag = (typeof CONVERSATION_FLAGS)[number] | `said:${string}` | `played:${string}`;

/** Flags that describe the current exchange. `now:intent`, `act:act`, `word:concept` and `after:move` join them. */
export const EXCHANGE_FLAGS = [
  'yes',
  'no',
  'assent',
  'date',
  'question',
  'brief',
  'holds',
  'again',
  'firstExchange',
  'afterPushback',
  'afterCue',
  'afterDisclosure',
  'afterCheck',
  'afterInterruption',
] as const;
export type ExchangeFlag = (typeof EXCHANGE_FLAGS)[number] | `${'now' | 'act' | 'word' | 'after'}:${string}`;

/** Flags that change the character's whole stance outweigh those about the message, which outweigh the rest. */
const STANCE_FLAGS: ReadonlySet<string> = new Set([
  'yielded',
  'concluded',
  'conceded',
  'offended',
  'offendedTwice',
]);

function getFlagWeight(flag: string): number {
  if (STANCE_FLAGS.has(flag)) return flag === 'concluded' || flag === 'offendedTwice' ? 4 : 3;
  return /^(now|act|word|after):/.test(flag) || EXCHANGE_FLAGS.some((name) => name === flag) ? 2 : 1;
}

export function parseCondition(source = ''): Condition {
  const terms = (source.match(/\S+/g) ?? []).map((term) => ({
    isNegated: term.startsWith('!'),
    flags: term.replace(/^!/, '').split('|'),
  }));
  const specificity = terms.reduce(
    (sum, term) => sum + (term.isNegated ? 0 : Math.min(...term.flags.map(getFlagWeight))),
    0,
  );
  return { terms, specificity };
}

export function isSatisfied(condition: Condition, flagSet: FlagSet): boolean {
  return condition.terms.every(
    ({ isNegated, flags }) => flags.some((flag) => flagSet.has(flag)) !== isNegated,
  );
}

/** Returns the flags that can make `condition` true by being set. */
export function listPositiveFlags(condition: Condition): string[] {
  return condition.terms.flatMap((term) => (term.isNegated ? [] : term.flags));
}
