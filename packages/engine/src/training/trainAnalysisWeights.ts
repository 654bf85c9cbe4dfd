import { createClauseParser, removeVocatives } from '../analysis/clauseParser.ts';
import { DIALOGUE_ACTS } from '../analysis/dialogueAct.ts';
import type { IntentWeights } from '../analysis/intentRecognizer.ts';
import { FRAME_FEATURES } from '../analysis/pattern.ts';
import { listSampleMessages } from '../analysis/samples.ts';
import { SHARED_CONCEPTS } from '../analysis/sharedConcepts.ts';
import type { HeadWeights } from '../learning/embeddingModel.ts';
import { hashText } from '../learning/featureHash.ts';
import {
  createUntrainedHead,
  trainEmbeddingModel,
  type HeadTarget,
} from '../learning/trainEmbeddingModel.ts';
import type { TrainingExample } from '../learning/trainingSet.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import type { EngineData } from '../ruleBasedModel.ts';
import { createTokenizer, type Tokenizer } from '../text/tokenizer.ts';
import { buildVocabulary } from './dictionary.ts';
import { listTrainingMessages } from './trainingMessages.ts';
import { trainSplitterWeights } from './trainSplitterWeights.ts';

const LEARNING_RATES = { intent: 0.1, act: 0.03 };
/** Negation and question order reverse or suspend a statement. */
const MARKED_FORMS = ['#negated', '#question'];

/** Yields one example per clause, and counts the clause's forms in its intents' statistics. */
function* generateExamples(
  scenarios: EngineData['scenarios'],
  actHead: HeadWeights,
  tokenize: Tokenizer,
): Generator<TrainingExample<HeadTarget>> {
  for (const { script, intentWeights } of scenarios) {
    const allIntentIds = Object.keys(script.intents);
    const parseClauses = createClauseParser(script, tokenize);
    for (const message of listTrainingMessages(script)) {
      const clauses = parseClauses(
        message.clauses.map(({ text }) => removeVocatives(tokenize(text), script.characterName)),
        message.contextFlags,
      );
      for (const [clauseIndex, { frame, features }] of clauses.entries()) {
        const { actIndexes = [], intentIds = [] } = message.clauses[clauseIndex] ?? {};
        const intentIndexes = intentIds.map((intentId) => allIntentIds.indexOf(intentId));
        for (const statistics of intentIndexes.flatMap((index) => intentWeights.statistics[index] ?? [])) {
          if (message.isCounterexample) break;
          statistics.sampleCount++;
          for (const form of statistics.forms) if (FRAME_FEATURES[form.name]?.(frame)) form.sampleCount++;
        }
        const labels: HeadTarget[] = [
          {
            head: intentWeights.head,
            labelIndexes: intentIndexes.length > 0 ? intentIndexes : [allIntentIds.length],
            isExclusion: message.isCounterexample,
            learningRate: LEARNING_RATES.intent,
          },
          { head: actHead, labelIndexes: actIndexes, learningRate: LEARNING_RATES.act },
        ];
        yield { features, labels: labels.filter(({ labelIndexes }) => labelIndexes.length > 0) };
      }
    }
  }
}

function createUntrainedIntentWeights({ scenarioId, intents }: PersonaScript): IntentWeights {
  const statistics = Object.keys(intents).map(() => ({
    sampleCount: 0,
    forms: MARKED_FORMS.map((name) => ({ name, sampleCount: 0 })),
  }));
  return { head: createUntrainedHead(statistics.length + 1, hashText(scenarioId)), statistics };
}

/** Trains the dialogue acts and every scenario's intents together, so that each scenario gains from the others' samples. */
export function trainAnalysisWeights(scripts: readonly PersonaScript[]): Omit<EngineData, 'crisisWeights'> {
  const vocabulary = buildVocabulary([
    ...Object.values(SHARED_CONCEPTS),
    ...scripts.flatMap(({ characterName, concepts, samples }) => [
      characterName,
      ...Object.values(concepts),
      ...listSampleMessages(samples),
    ]),
  ]);
  const tokenize = createTokenizer(vocabulary);
  const actHead = createUntrainedHead(DIALOGUE_ACTS.length, 1);
  const scenarios = scripts.map((script) => ({
    script,
    intentWeights: createUntrainedIntentWeights(script),
  }));
  const embedding = trainEmbeddingModel(generateExamples(scenarios, actHead, tokenize));
  return {
    sharedWeights: { vocabulary, embedding, actHead, splitter: trainSplitterWeights(scripts, tokenize) },
    // The samples are most of a script's size, and only training reads them.
    scenarios: scenarios.map(({ script, intentWeights }) => ({
      script: { ...script, samples: '' },
      intentWeights,
    })),
  };
}
