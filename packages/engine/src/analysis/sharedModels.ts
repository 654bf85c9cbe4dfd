import type { EmbeddingWeights, HeadWeights } from '../learning/embeddingModel.ts';
import type { ClassifierWeights } from '../learning/linearClassifier.ts';
import { createTokenizer, type Tokenizer, type Vocabulary } from '../text/tokenizer.ts';
import { createClauseSplitter, type ClauseSplitter } from './clauseSplitter.ts';

export interface SharedWeights {
  vocabulary: Vocabulary;
  splitter: ClassifierWeights;
  embedding: EmbeddingWeights;
  /** Has one label per entry of `DIALOGUE_ACTS`. */
  actHead: HeadWeights;
}

/** The parts of the analysis that learn from the samples of all scenarios together. */
export interface SharedModels extends Pick<SharedWeights, 'embedding' | 'actHead'> {
  tokenize: Tokenizer;
  splitClauses: ClauseSplitter;
}

export function createSharedModels({
  vocabulary,
  splitter,
  embedding,
  actHead,
}: SharedWeights): SharedModels {
  return {
    embedding,
    actHead,
    tokenize: createTokenizer(vocabulary),
    splitClauses: createClauseSplitter(splitter),
  };
}
