import type { ClauseFrame } from './clauseFrame.ts';
import type { ConceptMatch } from './conceptMatcher.ts';

/**
 * A pattern is a space-separated list of terms that must co-occur in one clause, in any order. A term is
 * `|`-separated alternatives: `@concept`, `word`, `two_words` or `#frameFeature`. It may start with
 * `!` (absent), `+` (asserted: neither negated nor reported) or `~` (negated).
 */
export type Pattern = readonly PatternTerm[];

interface PatternTerm {
  isExcluded: boolean;
  alternatives: string[];
  /** The alternatives with the term's polarity prefix, as `collectClauseKeys` produces them. */
  keys: string[];
}

export const FRAME_FEATURES: Readonly<Record<string, (frame: ClauseFrame) => boolean>> = {
  '#question': (frame) => frame.isInterrogative,
  '#commitment': (frame) => frame.modality === 'commitment',
  '#obligation': (frame) => frame.modality === 'obligation',
  '#speaker': (frame) => frame.subject === 'speaker',
  '#listener': (frame) => frame.subject === 'listener',
  '#conditional': (frame) => frame.isConditional,
  '#past': (frame) => frame.isPast,
  '#negated': (frame) => frame.negationMask.includes(true) || frame.text.endsWith(' not'),
  '#date': (frame) => frame.date !== undefined,
  '#number': (frame) => /\d/.test(frame.text),
};
const FRAME_FEATURE_ENTRIES = Object.entries(FRAME_FEATURES);

export function parsePattern(source: string): Pattern {
  return source
    .trim()
    .split(/\s+/)
    .map((term) => {
      const prefix = /^[!+~]/.exec(term)?.[0] ?? '';
      const alternatives = term.slice(prefix.length).split('|');
      const isExcluded = prefix === '!';
      return {
        isExcluded,
        alternatives,
        keys: alternatives.map((name) => (isExcluded || name.startsWith('#') ? name : prefix + name)),
      };
    });
}

/** Returns the literal words of `patterns` as concepts that are named after themselves. */
export function collectLiterals(patterns: readonly Pattern[]): Record<string, string> {
  const literals = patterns
    .flat()
    .flatMap((term) => term.alternatives)
    .filter((name) => !/^[@#]/.test(name));
  return Object.fromEntries(literals.map((literal) => [literal, literal.replaceAll('_', ' ')]));
}

export function collectClauseKeys(
  frame: ClauseFrame,
  concepts: readonly ConceptMatch[],
  literals: readonly ConceptMatch[],
): Set<string> {
  const keys = new Set<string>();
  const addKey = (name: string, tokenIndex: number): void => {
    keys.add(name);
    if (frame.negationMask[tokenIndex]) keys.add(`~${name}`);
    else if (tokenIndex < frame.reportedSpeechIndex) keys.add(`+${name}`);
  };
  for (const { name, tokenIndex } of concepts) addKey(`@${name}`, tokenIndex);
  for (const { name, tokenIndex } of literals) addKey(name, tokenIndex);
  for (const [name, isPresent] of FRAME_FEATURE_ENTRIES) if (isPresent(frame)) keys.add(name);
  return keys;
}

export function matchesPattern(pattern: Pattern, clauseKeys: Pick<ReadonlySet<string>, 'has'>): boolean {
  return pattern.every(({ isExcluded, keys }) => keys.some((key) => clauseKeys.has(key)) !== isExcluded);
}

/** Whether the clause would match `pattern` if its negated words were asserted. */
export function matchesWithoutNegation(pattern: Pattern, clauseKeys: ReadonlySet<string>): boolean {
  return matchesPattern(pattern, {
    has: (key) => clauseKeys.has(key) || (key.startsWith('+') && clauseKeys.has(`~${key.slice(1)}`)),
  });
}
