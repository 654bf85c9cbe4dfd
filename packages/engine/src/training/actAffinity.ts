import { DIALOGUE_ACTS } from '../analysis/dialogueAct.ts';
import type { SampleClause } from '../analysis/samples.ts';

/** The number of virtual samples, distributed like all samples, that smooth each subset's act counts. */
const SMOOTHING_COUNT = 2;

function countActs(samples: readonly SampleClause[]): number[] {
  const counts = DIALOGUE_ACTS.map(() => 0);
  for (const { actIndexes } of samples)
    for (const index of actIndexes) counts[index] = (counts[index] ?? 0) + 1;
  return counts;
}

/** Returns how much more frequent each act is with each intent than overall. The last row is for no intent. */
export function computeActAffinities(
  samples: readonly SampleClause[],
  intentIds: readonly string[],
): number[][] {
  const subsets = [
    ...intentIds.map((intentId) => samples.filter((sample) => sample.intentIds.includes(intentId))),
    samples.filter((sample) => sample.intentIds.length === 0),
  ];
  const priors = countActs(samples).map((count) => (count + 1) / (samples.length + DIALOGUE_ACTS.length));
  return subsets.map((subset) => {
    const counts = countActs(subset);
    return priors.map(
      (prior, index) =>
        ((counts[index] ?? 0) + SMOOTHING_COUNT * prior) / (subset.length + SMOOTHING_COUNT) / prior,
    );
  });
}
