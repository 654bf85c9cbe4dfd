import { createLinearClassifier, type ClassifierWeights } from '../learning/linearClassifier.ts';
import { STATEMENT_KINDS, type PersonaScript } from '../persona/personaSchema.ts';
import { extractConceptFeatures } from './clauseFeatures.ts';
import { createConceptMatcher, type ConceptMatch } from './conceptMatcher.ts';
import {
  collectClauseKeys,
  collectLiterals,
  matchesPattern,
  matchesWithoutNegation,
  parsePattern,
} from './pattern.ts';
import { removeVocatives, type ParsedClause, type SharedModels } from './sharedModels.ts';

export interface IntentScore {
  intentId: string;
  score: number;
}

export interface IntentWeights {
  classifier: ClassifierWeights;
  /** Per intent, and last for no intent: how much more frequent each dialogue act is than overall. */
  actAffinities: number[][];
  /** Per intent: the frame features with which it is rarely worded. */
  unusualForms: string[][];
}

interface RecognitionResult {
  intentScores: IntentScore[];
  scenarioConcepts: ConceptMatch[];
}

type IntentRecognizer = (clause: ParsedClause, actProbabilities: readonly number[]) => RecognitionResult;

const MIN_PROBABILITY = 0.02;
const ADDITIONAL_STATEMENT_FACTOR = 0.4;
const MIN_SCORE = 0.12;
const PATTERN_BONUS = 0.3;
/** A pattern match earns its full bonus once the classifier gives the intent this probability. */
const PATTERN_SUPPORT_PROBABILITY = 0.1;
/** Clauses without an intent are the largest class, and would otherwise absorb every unusual wording. */
const NO_INTENT_WEIGHT = 0.35;
const UNUSUAL_FORM_FACTOR = 0.45;

export function extractIntentFeatures(
  clause: ParsedClause,
  scenarioConcepts: readonly ConceptMatch[],
): number[] {
  return clause.features.concat(extractConceptFeatures(scenarioConcepts, clause.frame));
}

/**
 * Scores a scenario's intents by three kinds of evidence: a classifier trained on its examples and samples,
 * the clause's dialogue acts, which all scenarios' samples inform, and its patterns.
 */
export function createIntentRecognizer(
  script: PersonaScript,
  models: SharedModels,
  intentWeights: IntentWeights,
): IntentRecognizer {
  const intents = Object.entries(script.intents).map(([intentId, { kind, patterns }], index) => ({
    intentId,
    isStatement: STATEMENT_KINDS.includes(kind),
    patterns: patterns.map(parsePattern),
    unusualForms: intentWeights.unusualForms[index] ?? [],
  }));
  const noIntentIndex = intents.length;
  const matchConcepts = createConceptMatcher(script.concepts, models.tokenize);
  const matchLiterals = createConceptMatcher(
    collectLiterals(intents.flatMap((intent) => intent.patterns)),
    models.tokenize,
  );
  const classifier = createLinearClassifier(intentWeights.classifier);
  const { actAffinities } = intentWeights;

  return (clause, actProbabilities) => {
    const scenarioConcepts = matchConcepts(clause.tokens);
    const affinities = new Float64Array(intents.length + 1).fill(MIN_PROBABILITY);
    actProbabilities.forEach((probability, actIndex) => {
      if (probability < MIN_PROBABILITY) return;
      actAffinities.forEach(
        (row, index) => (affinities[index] = (affinities[index] ?? 0) + probability * (row[actIndex] ?? 0)),
      );
    });
    const weights = classifier(extractIntentFeatures(clause, scenarioConcepts)).map(
      (probability, index) =>
        probability * Math.sqrt(affinities[index] ?? 1) * (index === noIntentIndex ? NO_INTENT_WEIGHT : 1),
    );
    const totalWeight = weights.reduce((sum, weight) => sum + weight);
    const topWeight = Math.max(...weights);
    const isStatementClause = intents[weights.indexOf(topWeight)]?.isStatement;
    const clauseKeys = collectClauseKeys(
      clause.frame,
      clause.sharedConcepts.concat(scenarioConcepts),
      matchLiterals(clause.tokens),
    );

    const intentScores: IntentScore[] = [];
    intents.forEach(({ intentId, patterns, unusualForms, isStatement }, index) => {
      const weight = weights[index] ?? 0;
      // A second statement that a pattern finds in the clause does not compete with the first.
      const isAdditional = isStatement && isStatementClause && weight < topWeight;
      const matchedProbability = isAdditional
        ? (weight / (totalWeight - topWeight)) * ADDITIONAL_STATEMENT_FACTOR
        : 0;
      if (Math.max(weight / totalWeight, matchedProbability) < MIN_PROBABILITY) return;
      const isMatched = patterns.some((pattern) => matchesPattern(pattern, clauseKeys));
      const probability = Math.max(weight / totalWeight, isMatched ? matchedProbability : 0);
      const bonus = isMatched ? PATTERN_BONUS * Math.min(1, probability / PATTERN_SUPPORT_PROBABILITY) : 0;
      const isUnusual = unusualForms.some((form) => clauseKeys.has(form));
      const isDenied =
        !isMatched &&
        clauseKeys.has('#negated') &&
        patterns.some((pattern) => matchesWithoutNegation(pattern, clauseKeys));
      const score = (probability + bonus) * (isUnusual || isDenied ? UNUSUAL_FORM_FACTOR : 1);
      if (score >= MIN_SCORE) intentScores.push({ intentId, score });
    });
    return { intentScores, scenarioConcepts };
  };
}
