import { mapAxes } from '@coach/domain/axis';
import type { Scorecard } from '@coach/domain/scorecard';
import type { Executor } from '../database/database.ts';
import { scorecards } from '../database/schema/sessions.ts';

export const markColumns = mapAxes((axis) => scorecards[axis]);

export const scorecardColumns = {
  ...markColumns,
  goalAchieved: scorecards.goalAchieved,
  feedback: scorecards.feedback,
};

type ScorecardRow = typeof scorecards.$inferSelect;

export function convertToScorecard({
  feedback,
  ...results
}: Pick<ScorecardRow, keyof typeof scorecardColumns>): Scorecard {
  return { ...results, ...feedback };
}

export async function insertScorecard(
  executor: Executor,
  { clarity, empathy, firmness, outcome, goalAchieved, ...feedback }: Scorecard,
  sessionFields: Pick<ScorecardRow, 'sessionId' | 'practiceSeconds' | 'createdAt'>,
): Promise<void> {
  await executor
    .insert(scorecards)
    .values({ ...sessionFields, clarity, empathy, firmness, outcome, goalAchieved, feedback });
}
