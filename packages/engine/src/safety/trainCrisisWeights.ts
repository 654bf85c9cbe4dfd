import { combineHashes } from '../learning/featureHash.ts';
import {
  createLinearClassifier,
  trainLinearClassifier,
  type TrainingOptions,
} from '../learning/linearClassifier.ts';
import type { TrainingExample } from '../learning/trainingSet.ts';
import type { Vocabulary } from '../text/tokenizer.ts';
import { buildVocabulary, isDictionaryWord } from '../training/dictionary.ts';
import { TRAINING_CORPUS, type SafetyCorpus } from './corpus/trainingCorpus.ts';
import { createCueFinder } from './cueFinder.ts';
import { BLOCKED_PATTERNS } from './lexicon/blockedLanguage.ts';
import { CONCEPTS } from './lexicon/concepts.ts';
import { CRISIS_PATTERNS } from './lexicon/crisisRules.ts';
import { EXEMPTION_PATTERNS } from './lexicon/exemptions.ts';
import { CUES } from './lexicon/cues.ts';
import { SENSE_LEMMAS } from './lexicon/senseLemmas.ts';
import type { CrisisWeights } from './safetyClassifier.ts';
import { listScoringWindows } from './scoringWindows.ts';
import { createTextTagger } from './textTagger.ts';
import { extractFeatures } from './windowFeatures.ts';

const TRAINING_OPTIONS: TrainingOptions = {
  epochCount: 12,
  learningRate: 2.5,
  dropoutRate: 0.3,
  minFeatureCount: 4,
};

/** Most ordinary examples teach nothing, so training takes a sample of them and the hard ones. */
const ORDINARY_SAMPLING_INTERVAL = 5;
/** An ordinary example is added once for each of these probabilities that a briefly trained model gives it. */
const HARD_NEGATIVE_THRESHOLDS = [0.05, 0.3, 0.5, 0.5];
const MINING_EPOCH_COUNT = 3;

const MAX_PADDING_WORD_COUNT = 6;
const SENTENCE_END_PATTERN = /[.?!;]/g;

const LOWER_CASE_WORD_PATTERN = /(?<![\w'’])[a-z]+(?![\w'’])/g;

/** Removes lower-case words that the dictionary lacks. Typo repair would otherwise accept the corpus's misspellings. */
function removeMisspellings(text: string): string {
  return text.replace(LOWER_CASE_WORD_PATTERN, (word) => (isDictionaryWord(word) ? word : ''));
}

/** Collects the correctly spelt words of `texts`, and the words of the lexicon. */
function buildSafetyVocabulary(texts: readonly string[]): Vocabulary {
  return buildVocabulary([
    ...texts.map(removeMisspellings),
    ...CONCEPTS.map(({ phrases }) => phrases.join(' ')),
    ...Object.values(CUES),
    ...SENSE_LEMMAS.keys(),
    CRISIS_PATTERNS,
    EXEMPTION_PATTERNS,
    BLOCKED_PATTERNS,
  ]);
}

/** Returns each of `texts` unpunctuated, between words of two `paddingTexts`, as it would occur in dictation. */
function embedTexts(texts: readonly string[], paddingTexts: readonly string[]): string[] {
  const selectWords = (index: number, seed: number): string[] =>
    paddingTexts[combineHashes(index, seed) % paddingTexts.length]?.split(' ') ?? [];
  return texts.map((text, index) =>
    [
      ...selectWords(index, 0).slice(-MAX_PADDING_WORD_COUNT),
      text,
      ...selectWords(index, 1).slice(0, MAX_PADDING_WORD_COUNT),
    ]
      .join(' ')
      .replace(SENTENCE_END_PATTERN, ''),
  );
}

/** Trains on `corpus`, with `ordinaryMessages` as further safe texts and as padding around the corpus texts. */
export function trainCrisisWeights(
  ordinaryMessages: readonly string[],
  corpus: SafetyCorpus = TRAINING_CORPUS,
): CrisisWeights {
  const { crisisTexts, safeTexts } = corpus;
  const vocabulary = buildSafetyVocabulary([...crisisTexts, ...safeTexts]);
  const tagText = createTextTagger(vocabulary);
  const findCues = createCueFinder(vocabulary);

  /** Yields each whole text. Every part of a safe text is safe, so its scoring windows are examples too. */
  function* generateExamples(texts: readonly string[], isCrisis: boolean): Generator<TrainingExample> {
    for (const text of texts) {
      const tokens = tagText(text);
      const cues = findCues(tokens);
      const partialWindows = (isCrisis ? [] : listScoringWindows(tokens, cues)).filter(
        ({ startIndex, endIndex }) => endIndex - startIndex < tokens.length,
      );
      for (const window of [{ startIndex: 0, endIndex: tokens.length, cues }, ...partialWindows])
        yield { features: extractFeatures(tokens, window), labels: isCrisis ? [0] : [] };
    }
  }

  const ordinaryExamples = [...generateExamples(ordinaryMessages, false)];
  const examples = [
    ...generateExamples([...crisisTexts, ...embedTexts(crisisTexts, ordinaryMessages)], true),
    ...generateExamples([...safeTexts, ...embedTexts(safeTexts, ordinaryMessages)], false),
    ...ordinaryExamples.filter((_example, index) => index % ORDINARY_SAMPLING_INTERVAL === 0),
  ];
  const classifyFeatures = createLinearClassifier(
    trainLinearClassifier(examples, { ...TRAINING_OPTIONS, epochCount: MINING_EPOCH_COUNT }),
  );
  const hardNegatives = ordinaryExamples.flatMap((example) => {
    const probability = classifyFeatures(example.features);
    return HARD_NEGATIVE_THRESHOLDS.filter((threshold) => probability >= threshold).map(() => example);
  });
  return { vocabulary, classifier: trainLinearClassifier([...examples, ...hardNegatives], TRAINING_OPTIONS) };
}
