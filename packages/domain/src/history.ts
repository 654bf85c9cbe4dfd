import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives.ts';
import { scorecardSchema } from './scorecard.ts';
import { sessionSchema, turnSchema } from './session.ts';

/** It is part of the user's history if `session.isSaved`. */
export const scoredSessionSchema = z.object({
  session: sessionSchema.extend({ endedAt: timestampSchema }),
  turns: z.array(turnSchema),
  scorecard: scorecardSchema,
});
export type ScoredSession = z.infer<typeof scoredSessionSchema>;

/** One page of changes after a cursor. The first request passes cursor 0. */
export const historyChangesSchema = z.object({
  savedSessions: z.array(scoredSessionSchema),
  deletedSessionIds: z.array(idSchema),
  /** Store it with the changes, and pass it to the next request. */
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type HistoryChanges = z.infer<typeof historyChangesSchema>;
