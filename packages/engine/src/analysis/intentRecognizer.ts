import { trainLinearClassifier } from '../learning/linearClassifier.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import { extractConceptFeatures } from './clauseFeatures.ts';
import { createConceptMatcher, type ConceptMatch } from './conceptMatcher.ts';
import { collectClauseKeys, collectLiterals, matchesPattern, parsePattern } from './pattern.ts';
import { parseSamples } from './samples.ts';
import { removeVocatives, type ParsedClause, type SharedModels } from './sharedModels.ts';

export interface IntentScore {
  intentId: string;
  score: number;
}

interface RecognitionResult {
  /** In descending order of score. */
  intentScores: IntentScore[];
  scenarioConcepts: ConceptMatch[];
}

export type IntentRecognizer = (clause: ParsedClause) => RecognitionResult;

const MIN_SCORE = 0.15;
const PATTERN_BONUS = 0.4;
/** A pattern match earns its full bonus once the classifier gives the intent this probability. */
const PATTERN_SUPPORT_PROBABILITY = 0.04;

/** Scores a scenario's intents by two kinds of evidence: their patterns, and a classifier trained on their examples. */
export function trainIntentRecognizer(script: PersonaScript, models: SharedModels): IntentRecognizer {
  const intents = Object.entries(script.intents).map(([intentId, intent]) => ({
    intentId,
    examples: intent.examples,
    patterns: intent.patterns.map(parsePattern),
  }));
  const intentIds = intents.map((intent) => intent.intentId);
  const noIntentIndex = intents.length;
  const matchConcepts = createConceptMatcher(script.concepts, models.tokenize);
  const matchLiterals = createConceptMatcher(
    collectLiterals(intents.flatMap((intent) => intent.patterns)),
    models.tokenize,
  );
  const extractFeatures = (clause: ParsedClause, concepts: readonly ConceptMatch[]): number[] =>
    clause.features.concat(extractConceptFeatures(concepts, clause.frame));

  const labelledTexts = [
    ...intents.flatMap(({ intentId, examples }) => examples.map((text) => ({ text, intentIds: [intentId] }))),
    ...parseSamples(script.samples).flat(),
  ];
  const classifier = trainLinearClassifier(
    labelledTexts.map((sample) => {
      const clause = models.parseClause(removeVocatives(models.tokenize(sample.text), script.characterName));
      return {
        features: extractFeatures(clause, matchConcepts(clause.tokens)),
        labelIndexes:
          sample.intentIds.length > 0
            ? sample.intentIds.map((intentId) => intentIds.indexOf(intentId))
            : [noIntentIndex],
      };
    }),
    {
      labelCount: intents.length + 1,
      activation: 'softmax',
      epochCount: 12,
      learningRate: 3,
      dropoutRate: 0.3,
    },
  );

  return (clause) => {
    const scenarioConcepts = matchConcepts(clause.tokens);
    const probabilities = classifier(extractFeatures(clause, scenarioConcepts));
    const clauseKeys = collectClauseKeys(
      clause.frame,
      clause.sharedConcepts.concat(scenarioConcepts),
      matchLiterals(clause.tokens),
    );
    const intentScores: IntentScore[] = [];
    intents.forEach(({ intentId, patterns }, index) => {
      const probability = probabilities[index] ?? 0;
      const bonus = PATTERN_BONUS * Math.min(1, probability / PATTERN_SUPPORT_PROBABILITY);
      if (probability + bonus < MIN_SCORE) return;
      const score = patterns.some((pattern) => matchesPattern(pattern, clauseKeys))
        ? probability + bonus
        : probability;
      if (score >= MIN_SCORE) intentScores.push({ intentId, score });
    });
    return {
      intentScores: intentScores.sort((first, second) => second.score - first.score),
      scenarioConcepts,
    };
  };
}
