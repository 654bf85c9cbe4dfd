import { DIALOGUE_ACTS } from '../analysis/dialogueAct.ts';
import { parseSamples } from '../analysis/samples.ts';
import { SHARED_CONCEPTS } from '../analysis/sharedConcepts.ts';
import {
  createClauseParser,
  extractActFeatures,
  removeVocatives,
  type SharedWeights,
} from '../analysis/sharedModels.ts';
import { trainLinearClassifier } from '../learning/linearClassifier.ts';
import { generateExamples } from '../learning/trainingSet.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import { countWords, createTokenizer, type Token } from '../text/tokenizer.ts';
import { trainSplitterWeights } from './trainSplitterWeights.ts';

interface ScenarioSample {
  script: PersonaScript;
  text: string;
  actIndexes: number[];
}

const PASSAGE_LENGTH = 20;
/** Bounds the training time and size of the clause splitter. */
const MAX_SPLITTER_SAMPLE_COUNT = 30_000;

function* generatePassages(
  samples: readonly ScenarioSample[],
  tokenizeSample: (sample: ScenarioSample) => Token[],
): Generator<Token[][]> {
  const stride = PASSAGE_LENGTH * Math.ceil(samples.length / MAX_SPLITTER_SAMPLE_COUNT);
  for (let index = 0; index < samples.length; index += stride)
    yield samples.slice(index, index + PASSAGE_LENGTH).map(tokenizeSample);
}

export function trainSharedWeights(scripts: readonly PersonaScript[]): SharedWeights {
  const samples = scripts.flatMap((script) =>
    parseSamples(script.samples).map(({ text, actIndexes }) => ({ script, text, actIndexes })),
  );
  const wordCounts = countWords([
    ...Object.values(SHARED_CONCEPTS),
    ...scripts.flatMap((script) => [script.characterName, ...Object.values(script.concepts)]),
    ...samples.map((sample) => sample.text),
  ]);
  const tokenize = createTokenizer(wordCounts);
  const parseClause = createClauseParser(tokenize);
  const tokenizeSample = ({ script, text }: ScenarioSample): Token[] =>
    removeVocatives(tokenize(text), script.characterName);
  const acts = trainLinearClassifier(
    generateExamples(samples, (sample) => ({
      features: extractActFeatures(parseClause(tokenizeSample(sample)), sample.script.scenarioId),
      labelIndexes: sample.actIndexes,
    })),
    {
      labelCount: DIALOGUE_ACTS.length,
      activation: 'softmax',
      epochCount: 4,
      learningRate: 2.5,
      dropoutRate: 0.3,
      minFeatureCount: 2,
    },
  );
  return { wordCounts, acts, splitter: trainSplitterWeights(generatePassages(samples, tokenizeSample)) };
}
