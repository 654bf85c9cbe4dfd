import { parseSampleContext, parseSamples, type SampleClause } from '../analysis/samples.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';

interface TrainingMessage {
  clauses: Omit<SampleClause, 'acts'>[];
  contextFlags: string[];
  /** The message does not have the intents of its clauses, and may have any other. */
  isCounterexample: boolean;
}

const COUNTEREXAMPLE_WEIGHT = 3;

/** Returns the script's examples, counterexamples and samples in one form. */
export function listTrainingMessages({ intents, samples }: PersonaScript): TrainingMessage[] {
  const examples = Object.entries(intents).flatMap(([intentId, intent]) => {
    const createMessage = (text: string, isCounterexample: boolean): TrainingMessage => ({
      clauses: [{ text, actIndexes: [], intentIds: [intentId] }],
      contextFlags: [],
      isCounterexample,
    });
    return [
      ...intent.examples.map((text) => createMessage(text, false)),
      ...(intent.counterexamples ?? []).flatMap((text) =>
        Array<TrainingMessage>(COUNTEREXAMPLE_WEIGHT).fill(createMessage(text, true)),
      ),
    ];
  });
  return examples.concat(
    samples.split('\n').map((line) => ({
      clauses: parseSamples(line),
      contextFlags: parseSampleContext(line),
      isCounterexample: false,
    })),
  );
}
