import { trainLinearClassifier } from '../learning/linearClassifier.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import { extractConceptFeatures } from './clauseFeatures.ts';
import { createConceptMatcher, type ConceptMatch } from './conceptMatcher.ts';
import {
  collectClauseKeys,
  collectLiterals,
  FRAME_FEATURES,
  matchesPattern,
  parsePattern,
} from './pattern.ts';
import { parseSamples } from './samples.ts';
import { removeVocatives, type ParsedClause, type SharedModels } from './sharedModels.ts';

export interface IntentScore {
  intentId: string;
  score: number;
}

interface RecognitionResult {
  intentScores: IntentScore[];
  scenarioConcepts: ConceptMatch[];
}

export type IntentRecognizer = (clause: ParsedClause) => RecognitionResult;

const MIN_SCORE = 0.12;
const PATTERN_BONUS = 0.4;
/** A pattern match earns its full bonus once the classifier gives the intent this probability. */
const PATTERN_SUPPORT_PROBABILITY = 0.04;

/** Negation and question order reverse or suspend a statement, so they count against an intent that is rarely worded so. */
const MARKED_FORMS = ['#negated', '#question'];
const MIN_MARKED_FORM_RATIO = 0.07;
const UNUSUAL_FORM_FACTOR = 0.45;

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
    ...parseSamples(script.samples),
  ];
  const labelledClauses = labelledTexts.map((sample) => ({
    intentIds: sample.intentIds,
    clause: models.parseClause(removeVocatives(models.tokenize(sample.text), script.characterName)),
  }));
  const classifier = trainLinearClassifier(
    labelledClauses.map(({ clause, intentIds: labels }) => ({
      features: extractFeatures(clause, matchConcepts(clause.tokens)),
      labelIndexes:
        labels.length > 0 ? labels.map((intentId) => intentIds.indexOf(intentId)) : [noIntentIndex],
    })),
    {
      labelCount: intents.length + 1,
      activation: 'softmax',
      epochCount: 12,
      learningRate: 3,
      dropoutRate: 0.3,
    },
  );
  const unusualForms = intentIds.map((intentId) => {
    const frames = labelledClauses
      .filter((sample) => sample.intentIds.includes(intentId))
      .map(({ clause }) => clause.frame);
    return MARKED_FORMS.filter(
      (form) =>
        frames.filter((frame) => FRAME_FEATURES[form]?.(frame)).length <
        frames.length * MIN_MARKED_FORM_RATIO,
    );
  });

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
      const isMatched = patterns.some((pattern) => matchesPattern(pattern, clauseKeys));
      const isUnusual = unusualForms[index]?.some((form) => clauseKeys.has(form));
      const score = (probability + (isMatched ? bonus : 0)) * (isUnusual ? UNUSUAL_FORM_FACTOR : 1);
      if (score >= MIN_SCORE) intentScores.push({ intentId, score });
    });
    return { intentScores, scenarioConcepts };
  };
}
