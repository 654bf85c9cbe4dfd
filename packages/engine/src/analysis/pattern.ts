import type { ClauseFrame } from './clauseFrame.ts';
import type { ConceptMatch } from './conceptMatcher.ts';

/**
 * A pattern is a space-separated list of terms that must co-occur in one clause, in any order. A term is
 * `|`-separated alternatives: `@concept`, `word`, `two_words` or `#frameFeature`. It may start with
 * `!` (absent), `+` (asserted: neither negated nor reported) or `~` (negated).
 */
export type Pattern = readonly PatternTerm[];

interface PatternTerm {
  prefix: string;
  alternatives: string[];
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

export function parsePattern(source: string): Pattern {
  return source
    .trim()
    .split(/\s+/)
    .map((term) => {
      const prefix = /^[!+~]/.exec(term)?.[0] ?? '';
      return { prefix, alternatives: term.slice(prefix.length).split('|') };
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

/** What a pattern is matched against. */
export interface PatternSubject {
  frame: ClauseFrame;
  concepts: readonly ConceptMatch[];
  literals: readonly ConceptMatch[];
}

function matchesAlternative(
  alternative: string,
  prefix: string,
  { frame, concepts, literals }: PatternSubject,
): boolean {
  if (alternative.startsWith('#')) return FRAME_FEATURES[alternative]?.(frame) ?? false;
  const isConcept = alternative.startsWith('@');
  for (const { name, tokenIndex } of isConcept ? concepts : literals) {
    if (alternative.length !== name.length + Number(isConcept) || !alternative.endsWith(name)) continue;
    const isNegated = frame.negationMask[tokenIndex];
    if (prefix === '~' ? isNegated : prefix !== '+' || (!isNegated && tokenIndex < frame.reportedSpeechIndex))
      return true;
  }
  return false;
}

function matchesTerm({ alternatives }: PatternTerm, prefix: string, subject: PatternSubject): boolean {
  return (
    alternatives.some((alternative) => matchesAlternative(alternative, prefix, subject)) !== (prefix === '!')
  );
}

export function matchesPattern(pattern: Pattern, subject: PatternSubject): boolean {
  return pattern.every((term) => matchesTerm(term, term.prefix, subject));
}

/** Whether the clause would match `pattern` if its negated words were asserted. */
export function matchesWithoutNegation(pattern: Pattern, subject: PatternSubject): boolean {
  return pattern.every(
    (term) =>
      matchesTerm(term, term.prefix, subject) || (term.prefix === '+' && matchesTerm(term, '~', subject)),
  );
}
