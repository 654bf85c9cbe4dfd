import { createConceptMatcher } from '../analysis/conceptMatcher.ts';
import { extractIntentFeatures, type IntentWeights } from '../analysis/intentRecognizer.ts';
import { FRAME_FEATURES } from '../analysis/pattern.ts';
import { parseSamples } from '../analysis/samples.ts';
import { removeVocatives, type SharedModels } from '../analysis/sharedModels.ts';
import { trainLinearClassifier } from '../learning/linearClassifier.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import { computeActAffinities } from './actAffinity.ts';

/** Negation and question order reverse or suspend a statement, so they count against an intent that is rarely worded so. */
const MARKED_FORMS = ['#negated', '#question'];
const MIN_MARKED_FORM_RATIO = 0.07;

export function trainIntentWeights(script: PersonaScript, models: SharedModels): IntentWeights {
  const intentIds = Object.keys(script.intents);
  const matchConcepts = createConceptMatcher(script.concepts, models.tokenize);
  const samples = parseSamples(script.samples);
  const examples = Object.entries(script.intents).flatMap(([intentId, intent]) =>
    intent.examples.map((text) => ({ text, intentIds: [intentId] })),
  );
  const rows = [...examples, ...samples].map((sample) => {
    const clause = models.parseClause(removeVocatives(models.tokenize(sample.text), script.characterName));
    const labelIndexes = sample.intentIds.map((intentId) => intentIds.indexOf(intentId));
    return {
      frame: clause.frame,
      features: extractIntentFeatures(clause, matchConcepts(clause.tokens)),
      labelIndexes: labelIndexes.length > 0 ? labelIndexes : [intentIds.length],
    };
  });

  return {
    classifier: trainLinearClassifier(rows, {
      labelCount: intentIds.length + 1,
      activation: 'softmax',
      epochCount: 6,
      learningRate: 4,
      dropoutRate: 0.3,
      minFeatureCount: 2,
    }),
    actAffinities: computeActAffinities(samples, intentIds),
    unusualForms: intentIds.map((_intentId, index) => {
      const frames = rows.filter((row) => row.labelIndexes.includes(index)).map((row) => row.frame);
      return MARKED_FORMS.filter(
        (form) =>
          frames.filter((frame) => FRAME_FEATURES[form]?.(frame)).length <
          frames.length * MIN_MARKED_FORM_RATIO,
      );
    }),
  };
}
