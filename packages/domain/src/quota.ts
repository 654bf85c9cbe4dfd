import { z } from 'zod';
import { getMonth, getNextMonthStart, monthSchema } from './month.ts';
import { timestampSchema } from './primitives.ts';

export const FREE_SESSIONS_PER_MONTH = 3;

/** Counts free sessions only. */
export const quotaSchema = z.object({
  month: monthSchema,
  sessionsStarted: z.int(),
  sessionsRemaining: z.int(),
  resetsAt: timestampSchema,
});
export type Quota = z.infer<typeof quotaSchema>;

export function getQuota(sessionsStarted: number, now: Date): Quota {
  return {
    month: getMonth(now),
    sessionsStarted,
    sessionsRemaining: Math.max(0, FREE_SESSIONS_PER_MONTH - sessionsStarted),
    resetsAt: getNextMonthStart(now).toISOString(),
  };
}
