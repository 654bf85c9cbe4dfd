import { combineHashes } from '../learning/featureHash.ts';
import { trainLinearClassifier, type TrainingExample } from '../learning/linearClassifier.ts';
import type { Token } from '../text/tokenizer.ts';

export type ClauseSplitter = (tokens: readonly Token[]) => Token[][];

const BOUNDARY_THRESHOLD = 0.4;
/** A writer who ends sentences with punctuation has probably marked every boundary. */
const UNMARKED_BOUNDARY_THRESHOLD = 0.8;

/** Features of the gap before `tokens[index]`. */
function extractGapFeatures(tokens: readonly Token[], index: number, hasComma: boolean): number[] {
  const getHash = (offset: number): number => tokens[index + offset]?.lemmaHash ?? 0;
  const left = combineHashes(getHash(-2), getHash(-1));
  const right = combineHashes(getHash(0), getHash(1));
  const values = [
    getHash(-2),
    getHash(-1),
    getHash(0),
    getHash(1),
    left,
    right,
    combineHashes(getHash(-1), getHash(0)),
    combineHashes(right, getHash(2)),
    combineHashes(getHash(1), getHash(2)),
    Number(hasComma),
    hasComma ? getHash(0) : 0,
  ];
  return values.map((value, templateIndex) => combineHashes(templateIndex, value));
}

/** Learns where clauses begin from the sequence `sampleClauses`, so that dictated text is split too. */
export function trainClauseSplitter(sampleClauses: readonly (readonly Token[])[]): ClauseSplitter {
  const initialTokens = new Set(sampleClauses.map((clause) => clause[0]));
  const initialLemmas = new Set(sampleClauses.map((clause) => clause[0]?.lemmaHash));
  const examples: TrainingExample[] = [];
  sampleClauses.flat().forEach((token, index, tokens) => {
    if (!initialLemmas.has(token.lemmaHash)) return;
    const labelIndexes = initialTokens.has(token) ? [0] : [];
    examples.push({ features: extractGapFeatures(tokens, index, false), labelIndexes });
    if (tokens[index - 1]?.punctuation === ',') {
      examples.push({ features: extractGapFeatures(tokens, index, true), labelIndexes });
    }
  });
  const classifyGap = trainLinearClassifier(examples, {
    labelCount: 1,
    activation: 'sigmoid',
    epochCount: 3,
    learningRate: 2,
    dropoutRate: 0,
  });

  return (tokens) => {
    const isPunctuated = tokens.some(({ punctuation }) => punctuation === '.' || punctuation === '?');
    const isBoundary = (token: Token, index: number): boolean => {
      const punctuation = tokens[index - 1]?.punctuation ?? '.';
      if (punctuation === '.' || punctuation === '?') return true;
      const isInsideContraction = tokens[index - 1]?.start === token.start;
      if (!initialLemmas.has(token.lemmaHash) || isInsideContraction || index === tokens.length - 1)
        return false;
      const [probability = 0] = classifyGap(extractGapFeatures(tokens, index, punctuation === ','));
      const isUnmarked = isPunctuated && punctuation === '' && token.word !== 'but';
      return probability >= (isUnmarked ? UNMARKED_BOUNDARY_THRESHOLD : BOUNDARY_THRESHOLD);
    };

    const clauses: Token[][] = [];
    tokens.forEach((token, index) => {
      if (isBoundary(token, index)) clauses.push([]);
      clauses.at(-1)?.push(token);
    });
    return clauses;
  };
}
