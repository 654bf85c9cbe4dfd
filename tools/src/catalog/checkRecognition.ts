import { CONFIDENCE, createMessageAnalyzer } from '@coach/engine/analysis/messageAnalyzer';
import { createSharedModels } from '@coach/engine/analysis/sharedModels';
import type { EngineData } from '@coach/engine/ruleBasedModel';

const MIN_RECOGNIZED_EXAMPLE_RATIO = 0.75;

/** Yields a fault for each intent whose examples are missed, or whose counterexamples are recognised, without any context. */
export function* checkRecognition(
  { sharedWeights, scenarios }: EngineData,
  scenarioId: string,
): Generator<string> {
  for (const { script, intentWeights } of scenarios.filter(
    (scenario) => scenario.script.scenarioId === scenarioId,
  )) {
    const analyzeMessage = createMessageAnalyzer(script, createSharedModels(sharedWeights), intentWeights);
    for (const [intentId, { examples, counterexamples = [] }] of Object.entries(script.intents)) {
      const isRecognized = (text: string): boolean =>
        analyzeMessage(`${text}.`, []).clauses.some(({ intentScores }) =>
          intentScores.some((entry) => entry.intentId === intentId && entry.score >= CONFIDENCE.inferred),
        );
      const missedExamples = examples.filter((text) => !isRecognized(text));
      if (missedExamples.length > examples.length * (1 - MIN_RECOGNIZED_EXAMPLE_RATIO))
        yield `intents.${intentId}.examples: not recognised: ${JSON.stringify(missedExamples)}`;
      const falseMatches = counterexamples.filter(isRecognized);
      if (falseMatches.length > 0)
        yield `intents.${intentId}.counterexamples: recognised: ${JSON.stringify(falseMatches)}`;
    }
  }
}
