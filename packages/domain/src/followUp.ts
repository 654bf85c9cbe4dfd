import { z } from 'zod';
import { mapAxes, type Axis } from './axis.ts';
import { difficultySchema } from './difficulty.ts';
import { scoredSessionSchema } from './history.ts';
import { idSchema, timestampSchema } from './primitives.ts';
import { scorecardSchema, type Scorecard } from './scorecard.ts';

/** An earlier saved session of the same scenario. */
export const previousAttemptSchema = z.object({
  sessionId: idSchema,
  difficulty: difficultySchema,
  endedAt: timestampSchema,
  scorecard: scorecardSchema,
});
export type PreviousAttempt = z.infer<typeof previousAttemptSchema>;

/** `previousAttempt` is null for an unsaved session and for a first attempt. */
export const scoringResultSchema = scoredSessionSchema.extend({
  previousAttempt: previousAttemptSchema.nullable(),
});
export type ScoringResult = z.infer<typeof scoringResultSchema>;

export interface FollowUpComparison {
  /** Whether the criterion behind the previous tip is met. Null if `current` has no such criterion. */
  isTipApplied: boolean | null;
  /** The user's line that applied the tip. */
  quote: string | null;
  markChanges: Record<Axis, number>;
}

export function compareScorecards(previous: Scorecard, current: Scorecard): FollowUpComparison {
  const { axis: tipAxis, criterionId } = previous.tipDetail;
  const criterion = current.axisDetails[tipAxis].criteria.find(({ id }) => id === criterionId);
  return {
    isTipApplied: criterion?.isMet ?? null,
    quote: criterion?.isMet ? criterion.quote : null,
    markChanges: mapAxes((axis) => current[axis] - previous[axis]),
  };
}
