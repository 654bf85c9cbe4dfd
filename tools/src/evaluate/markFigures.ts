import { AXES, mapAxes, type Axis } from '@coach/domain/axis';
import type { CharacterModel } from '@coach/domain/characterModel';
import { mean, sampleCorrelation } from 'simple-statistics';
import { z } from 'zod';
import { conversationScriptSchema, simulateConversation } from '../simulate/simulateConversation.ts';
import { formatShare } from './formatShare.ts';

export const labelledConversationSchema = conversationScriptSchema.extend({
  profile: z.string().default('unlabelled'),
  expected: z.object(mapAxes(() => z.number())),
});
type LabelledConversation = z.infer<typeof labelledConversationSchema>;
type Marks = Record<Axis, number>;

/** Returns each value's rank, with tied values sharing the mean of their ranks. */
function computeRanks(values: readonly number[]): number[] {
  const sortedValues = values.toSorted((first, second) => first - second);
  return values.map((value) => (sortedValues.indexOf(value) + sortedValues.lastIndexOf(value)) / 2);
}

export function computeSpearmanCorrelation(first: readonly number[], second: readonly number[]): number {
  return first.length < 2 ? NaN : sampleCorrelation(computeRanks(first), computeRanks(second));
}

function sumMarks(marks: Marks): number {
  return AXES.reduce((sum, axis) => sum + marks[axis], 0);
}

function removePunctuation(message: string): string {
  return (
    message
      .toLowerCase()
      .replace(/[-–—]/g, ' ')
      .replace(/(?!%)\p{P}/gu, '')
      .trim() || message
  );
}

/** Returns report lines that compare the engine's marks with the expected ones. */
export async function computeMarkFigures(
  model: CharacterModel,
  conversations: readonly LabelledConversation[],
): Promise<string[]> {
  const results = [];
  for (const conversation of conversations) {
    const { scorecard, exchanges } = await simulateConversation(model, conversation);
    const dictated = await simulateConversation(model, {
      ...conversation,
      messages: conversation.messages.map(removePunctuation),
    });
    if (scorecard)
      results.push({ ...conversation, exchanges, actual: scorecard, dictated: dictated.scorecard });
  }

  const lines = [`Conversations scored: ${results.length} of ${conversations.length}`];
  for (const axis of AXES) {
    const correlation = computeSpearmanCorrelation(
      results.map(({ actual }) => actual[axis]),
      results.map(({ expected }) => expected[axis]),
    );
    const closeShare = formatShare(
      results,
      ({ actual, expected }) => Math.abs(actual[axis] - expected[axis]) <= 1,
    );
    lines.push(`  ${axis}: Spearman ${correlation.toFixed(2)}, within one point ${closeShare}`);
  }
  const differences = results.flatMap(({ actual, expected }) =>
    AXES.map((axis) => Math.abs(actual[axis] - expected[axis])),
  );
  lines.push(
    `  all marks within one point: ${formatShare(differences, (difference) => difference <= 1)}`,
    `  total within one point without punctuation: ${formatShare(results, ({ actual, dictated }) => dictated !== null && Math.abs(sumMarks(actual) - sumMarks(dictated)) <= 1)}`,
    `  fallback replies: ${formatShare(
      results.flatMap(({ exchanges }) => exchanges),
      ({ isFallback }) => isFallback,
    )}`,
  );
  for (const profile of new Set(results.map((result) => result.profile))) {
    const totals = results
      .filter((result) => result.profile === profile)
      .map(({ actual }) => sumMarks(actual));
    lines.push(
      `  ${profile}: mean total ${mean(totals).toFixed(1)}, range ${Math.min(...totals)} to ${Math.max(...totals)} (${totals.length})`,
    );
  }
  return lines;
}
