import { utc } from '@date-fns/utc';
import { millisecondsInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { z } from 'zod';
import { scenarioIdSchema } from './primitives.ts';
import type { Scenario } from './scenario.ts';

/** A Monday, 00:00 UTC. Counting weeks from here keeps the cycle intact across New Year and week 53. */
const ROTATION_EPOCH_MS = Date.UTC(2024, 0, 1);

export const weeklyRotationSchema = z.object({
  /** For example `2026-W53`. */
  isoWeek: z.string(),
  originalScenarioId: scenarioIdSchema,
  managerScenarioId: scenarioIdSchema,
});
export type WeeklyRotation = z.infer<typeof weeklyRotationSchema>;

function getWeekIndex(now: Date): number {
  return Math.floor((now.getTime() - ROTATION_EPOCH_MS) / millisecondsInWeek);
}

function getWeekStart(weekIndex: number): Date {
  return new Date(ROTATION_EPOCH_MS + weekIndex * millisecondsInWeek);
}

function getFreeScenarioId(
  scenarios: readonly Scenario[],
  group: Scenario['group'],
  weekIndex: number,
): string {
  const candidates = scenarios.filter((scenario) => scenario.group === group);
  const freeScenario = candidates.at(weekIndex % candidates.length);
  if (!freeScenario) throw new Error(`scenarios has no entry with group "${group}"`);
  return freeScenario.id;
}

export function getWeeklyRotation(playableScenarios: readonly Scenario[], now: Date): WeeklyRotation {
  const weekIndex = getWeekIndex(now);
  return {
    isoWeek: format(now, "RRRR-'W'II", { in: utc }),
    originalScenarioId: getFreeScenarioId(playableScenarios, 'original', weekIndex),
    managerScenarioId: getFreeScenarioId(playableScenarios, 'newManager', weekIndex),
  };
}

export function isInRotation(rotation: WeeklyRotation, scenarioId: string): boolean {
  return scenarioId === rotation.originalScenarioId || scenarioId === rotation.managerScenarioId;
}

export function getRotationEnd(now: Date): Date {
  return getWeekStart(getWeekIndex(now) + 1);
}

/** Maps each scenario id to the start of its first free week after the current one. */
export function getNextFreeWeeks(playableScenarios: readonly Scenario[], now: Date): Record<string, string> {
  const weekStarts: Record<string, string> = {};
  for (let offset = 1; offset <= playableScenarios.length; offset += 1) {
    const weekIndex = getWeekIndex(now) + offset;
    for (const group of ['original', 'newManager'] as const) {
      weekStarts[getFreeScenarioId(playableScenarios, group, weekIndex)] ??=
        getWeekStart(weekIndex).toISOString();
    }
  }
  return weekStarts;
}
