import { classifyEmbedding, type HeadWeights } from '../learning/embeddingModel.ts';
import { STATEMENT_KINDS, type PersonaScript } from '../persona/personaSchema.ts';
import type { Tokenizer } from '../text/tokenizer.ts';
import type { ParsedClause } from './clauseParser.ts';
import { createConceptMatcher } from './conceptMatcher.ts';
import {
  collectLiterals,
  FRAME_FEATURES,
  matchesPattern,
  matchesWithoutNegation,
  parsePattern,
} from './pattern.ts';

export interface IntentScore {
  intentId: string;
  score: number;
}

interface IntentStatistics {
  sampleCount: number;
  /** How many of the samples have each of these frame features. */
  forms: { name: string; sampleCount: number }[];
}

export interface IntentWeights {
  /** Has one label per intent, and a last one for no intent. */
  head: HeadWeights;
  statistics: IntentStatistics[];
}

type IntentRecognizer = (clause: ParsedClause, vector: Float64Array) => IntentScore[];

/** The classifier favours frequent intents more than unseen text warrants, so rare ones are weighted up. */
const RARITY_EXPONENT = 0.4;
const TYPICAL_SAMPLE_COUNT = 100;
const MIN_PROBABILITY = 0.02;
const ADDITIONAL_STATEMENT_FACTOR = 0.4;
const MIN_SCORE = 0.08;
const PATTERN_BONUS = 0.3;
/** A pattern match earns its full bonus once the classifier gives the intent this probability. */
const PATTERN_SUPPORT_PROBABILITY = 0.1;
/** A negation or question counts against an intent that has that form in a smaller share of its samples. */
const MIN_USUAL_FORM_RATIO = 0.07;
const UNUSUAL_FORM_FACTOR = 0.45;

function listUnusualForms(statistics: IntentStatistics | undefined): string[] {
  const minSampleCount = (statistics?.sampleCount ?? 0) * MIN_USUAL_FORM_RATIO;
  return statistics?.forms.filter((form) => form.sampleCount < minSampleCount).map((form) => form.name) ?? [];
}

/** Scores a scenario's intents from the clause's embedding and from their patterns. */
export function createIntentRecognizer(
  script: PersonaScript,
  tokenize: Tokenizer,
  { head, statistics }: IntentWeights,
): IntentRecognizer {
  const intents = Object.entries(script.intents).map(([intentId, { kind, patterns }], index) => ({
    intentId,
    isStatement: STATEMENT_KINDS.includes(kind),
    patterns: patterns.map(parsePattern),
    unusualForms: listUnusualForms(statistics[index]),
  }));
  const labelWeights = statistics.map(
    ({ sampleCount }) => (TYPICAL_SAMPLE_COUNT / sampleCount) ** RARITY_EXPONENT,
  );
  const matchLiterals = createConceptMatcher(
    collectLiterals(intents.flatMap((intent) => intent.patterns)),
    tokenize,
  );

  return ({ tokens, frame, concepts }, vector) => {
    const probabilities = classifyEmbedding(head, vector, labelWeights);

    const topProbability = Math.max(...probabilities);
    const isStatementClause = intents[probabilities.indexOf(topProbability)]?.isStatement;
    const subject = { frame, concepts, literals: matchLiterals(tokens) };

    const intentScores: IntentScore[] = [];
    intents.forEach(({ intentId, patterns, unusualForms, isStatement }, index) => {
      const ownProbability = probabilities[index] ?? 0;
      // A second statement that a pattern finds in the clause does not compete with the first.
      const isAdditional = isStatement && isStatementClause && ownProbability < topProbability;
      const matchedProbability = isAdditional
        ? (ownProbability / (1 - topProbability)) * ADDITIONAL_STATEMENT_FACTOR
        : 0;
      if (Math.max(ownProbability, matchedProbability) < MIN_PROBABILITY) return;
      const isMatched = patterns.some((pattern) => matchesPattern(pattern, subject));
      const probability = Math.max(ownProbability, isMatched ? matchedProbability : 0);
      const bonus = isMatched ? PATTERN_BONUS * Math.min(1, probability / PATTERN_SUPPORT_PROBABILITY) : 0;
      const isUnusual = unusualForms.some((form) => FRAME_FEATURES[form]?.(frame));
      const isDenied =
        !isMatched &&
        frame.negationMask.includes(true) &&
        patterns.some((pattern) => matchesWithoutNegation(pattern, subject));
      const score = (probability + bonus) * (isUnusual || isDenied ? UNUSUAL_FORM_FACTOR : 1);
      if (score >= MIN_SCORE) intentScores.push({ intentId, score });
    });
    return intentScores;
  };
}
