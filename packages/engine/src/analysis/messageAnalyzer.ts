import { classifyEmbedding, DIMENSION_COUNT, embedFeatures } from '../learning/embeddingModel.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import type { Token } from '../text/tokenizer.ts';
import { findAnswerPolarity, type AnswerPolarity } from './answerPolarity.ts';
import type { ClauseFrame } from './clauseFrame.ts';
import { createClauseParser, removeVocatives, type ParsedClause } from './clauseParser.ts';
import { DIALOGUE_ACTS, type DialogueAct } from './dialogueAct.ts';
import { createIntentRecognizer, type IntentScore, type IntentWeights } from './intentRecognizer.ts';
import { classifyMessageForm, hashContentWords, type MessageForm } from './messageForm.ts';
import type { SharedModels } from './sharedModels.ts';

/**
 * A `guessed` reading may only choose a reply, an `inferred` one may earn a point, a `probable` one may
 * get a reaction where a safer one exists, and an `explicit` one may cost a point.
 */
export const CONFIDENCE = { guessed: 0.2, inferred: 0.38, probable: 0.58, explicit: 0.72 };

export interface ActScore {
  act: DialogueAct;
  score: number;
}

export interface Clause {
  /** The verbatim source text, with its closing punctuation. */
  quote: string;
  wordCount: number;
  /** Equal for clauses that have the same content words in any order. */
  contentHash: number;
  frame: ClauseFrame;
  isQuestion: boolean;
  /** The clause ends by calling the listener a name, as in "you idiot". */
  hasEpithet: boolean;
  conceptNames: string[];
  /** In descending order of score. */
  actScores: ActScore[];
  intentScores: IntentScore[];
}

export interface MessageAnalysis {
  form: MessageForm;
  polarity: AnswerPolarity | undefined;
  wordCount: number;
  clauses: Clause[];
}

export type MessageAnalyzer = (message: string, contextFlags: readonly string[]) => MessageAnalysis;

const QUESTION_ACTS: ReadonlySet<DialogueAct | undefined> = new Set([
  'openQuestion',
  'closedQuestion',
  'agreementCheck',
]);

/** A quote does not begin with one of these. */
const CONJUNCTIONS: ReadonlySet<string> = new Set(['and', 'but', 'so', 'because']);

/** "You" as a form of address before the last word. In "it doesn't make you stupid" it is an object instead. */
const ADDRESS_PATTERN =
  /(?<!\b(?:makes?|made|calls?|called|calling|finds?|thinks?|are) )\byou (?:(?:absolute|complete|total|utter|little|bloody|fucking|stupid|lazy|useless|old) )*\w+$/;

function endsInEpithet({ tokens, concepts, frame }: ParsedClause): boolean {
  return (
    concepts.some(({ name, tokenIndex }) => name === 'insult' && tokenIndex === tokens.length - 1) &&
    ADDRESS_PATTERN.test(frame.text)
  );
}

function extractQuote(message: string, tokens: readonly Token[]): string {
  const end = tokens.at(-1)?.end ?? 0;
  const closingPunctuation = /^["”’']?[.!?…]*/.exec(message.slice(end))?.[0] ?? '';
  const firstToken = tokens.find(({ word }) => !CONJUNCTIONS.has(word)) ?? tokens[0];
  return message.slice(firstToken?.start, end + closingPunctuation.length);
}

export function createMessageAnalyzer(
  script: PersonaScript,
  models: SharedModels,
  intentWeights: IntentWeights,
): MessageAnalyzer {
  const parseClauses = createClauseParser(script, models.tokenize);
  const recognizeIntents = createIntentRecognizer(script, models.tokenize, intentWeights);
  const vector = new Float64Array(DIMENSION_COUNT);

  function analyzeClause(message: string, clause: ParsedClause): Clause {
    const { tokens, frame, concepts, features } = clause;
    embedFeatures(models.embedding, features, vector);
    const probabilities = classifyEmbedding(models.actHead, vector);
    const actScores = DIALOGUE_ACTS.map((act, index) => ({ act, score: probabilities[index] ?? 0 }))
      .filter(({ score }) => score >= CONFIDENCE.guessed)
      .sort((first, second) => second.score - first.score);
    const isQuestion =
      frame.isInterrogative || tokens.at(-1)?.punctuation === '?' || QUESTION_ACTS.has(actScores[0]?.act);

    return {
      quote: extractQuote(message, tokens),
      wordCount: tokens.length,
      contentHash: hashContentWords(tokens),
      frame,
      isQuestion,
      hasEpithet: endsInEpithet(clause),
      conceptNames: concepts.map((concept) => concept.name),
      actScores,
      intentScores: recognizeIntents(clause, vector),
    };
  }

  return (message, contextFlags) => {
    const tokens = removeVocatives(models.tokenize(message), script.characterName);
    const form = classifyMessageForm(message, tokens);
    const clauses =
      form === 'speech'
        ? parseClauses(models.splitClauses(tokens), contextFlags).map((clause) =>
            analyzeClause(message, clause),
          )
        : [];
    return {
      form,
      clauses,
      wordCount: tokens.length,
      polarity: findAnswerPolarity(clauses.map((clause) => clause.frame.text)),
    };
  };
}
