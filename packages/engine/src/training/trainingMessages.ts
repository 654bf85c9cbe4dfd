import { parseSampleContext, parseSamples, type SampleClause } from '../analysis/samples.ts';
import { combineHashes } from '../learning/featureHash.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';

interface TrainingMessage {
  clauses: Omit<SampleClause, 'acts'>[];
  contextFlags: string[];
  /** The message does not have the intents of its clauses, and may have any other. */
  isCounterexample: boolean;
}

const REPEAT_COUNTS = { example: 2, counterexample: 6 };
/** Every nth sample takes a random sample's context. People also follow their own plan, so the words must outweigh the context. */
const CONTEXT_NOISE_INTERVAL = 8;

/** Returns the script's examples, counterexamples and samples in one form. */
export function listTrainingMessages({ intents, samples }: PersonaScript): TrainingMessage[] {
  const examples = Object.entries(intents).flatMap(([intentId, intent]) => {
    const createMessages = (texts: readonly string[], isCounterexample: boolean): TrainingMessage[] =>
      texts.flatMap((text) =>
        Array<TrainingMessage>(isCounterexample ? REPEAT_COUNTS.counterexample : REPEAT_COUNTS.example).fill({
          clauses: [{ text, actIndexes: [], intentIds: [intentId] }],
          contextFlags: [],
          isCounterexample,
        }),
      );
    return [...createMessages(intent.examples, false), ...createMessages(intent.counterexamples ?? [], true)];
  });
  const lines = samples.split('\n');
  const getContext = (index: number): string[] =>
    parseSampleContext(
      lines[index % CONTEXT_NOISE_INTERVAL === 0 ? combineHashes(0, index) % lines.length : index] ?? '',
    );
  return examples.concat(
    lines.map((line, index) => ({
      clauses: parseSamples(line),
      contextFlags: getContext(index),
      isCounterexample: false,
    })),
  );
}
