import { computeProgress, type ProgressRecord } from '@coach/domain/progress';

const EXAMPLE_MARKS = [
  [3, 3, 2, 2],
  [3, 4, 2, 3],
  [4, 3, 3, 3],
  [3, 4, 2, 3],
  [4, 4, 3, 4],
  [4, 4, 3, 3],
  [5, 4, 2, 4],
  [4, 5, 3, 4],
  [5, 4, 4, 4],
  [5, 4, 3, 4],
] as const;
const EXAMPLE_PRACTICE_SECONDS = 290;

const exampleRecords = EXAMPLE_MARKS.map(([clarity, empathy, firmness, outcome], index): ProgressRecord => ({
  sessionId: `example-${index}`,
  scenarioId: 'example',
  difficulty: 'realistic',
  endedAt: new Date(index).toISOString(),
  practiceSeconds: EXAMPLE_PRACTICE_SECONDS,
  goalAchieved: true,
  marks: { clarity, empathy, firmness, outcome },
}));

/** The invented figures of the locked preview, which labels them as an example. */
export const exampleProgress = computeProgress(exampleRecords, [], new Date(0));
