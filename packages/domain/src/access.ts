import { z } from 'zod';
import type { Difficulty } from './difficulty.ts';
import { tierSchema, type Tier } from './entitlement.ts';
import { scenarioIdSchema, timestampSchema } from './primitives.ts';
import { quotaSchema, type Quota } from './quota.ts';
import { isInRotation, weeklyRotationSchema, type WeeklyRotation } from './rotation.ts';
import { sessionSchema, type Mode, type SessionSetup } from './session.ts';

export const practiceAccessSchema = z.object({
  tier: tierSchema,
  rotation: weeklyRotationSchema,
  rotationEndsAt: timestampSchema,
  /** By scenario id: the start of its first free week after the current one. */
  nextFreeWeeks: z.record(scenarioIdSchema, timestampSchema),
  quota: quotaSchema,
  /** The `active` session, or else the latest one in `scoring`, whose scorecard the user has not seen. */
  resumableSession: sessionSchema.nullable(),
});
export type PracticeAccess = z.infer<typeof practiceAccessSchema>;

export type AccessDenial = 'scenario_locked' | 'difficulty_locked' | 'mode_locked' | 'quota_exhausted';

export function isScenarioLocked(tier: Tier, rotation: WeeklyRotation, scenarioId: string): boolean {
  return tier === 'free' && !isInRotation(rotation, scenarioId);
}

export function isDifficultyLocked(tier: Tier, difficulty: Difficulty): boolean {
  return tier === 'free' && difficulty === 'hard';
}

export function isModeLocked(tier: Tier, mode: Mode): boolean {
  return tier === 'free' && mode === 'voice';
}

function isQuotaExhausted(tier: Tier, quota: Quota): boolean {
  return tier === 'free' && quota.sessionsRemaining === 0;
}

/** The reason why `setup` cannot be started, or null if it can. */
export function findAccessDenial(
  { tier, rotation, quota }: Pick<PracticeAccess, 'tier' | 'rotation' | 'quota'>,
  setup: SessionSetup,
): AccessDenial | null {
  if (isScenarioLocked(tier, rotation, setup.scenarioId)) return 'scenario_locked';
  if (isDifficultyLocked(tier, setup.difficulty)) return 'difficulty_locked';
  if (isModeLocked(tier, setup.mode)) return 'mode_locked';
  return isQuotaExhausted(tier, quota) ? 'quota_exhausted' : null;
}
