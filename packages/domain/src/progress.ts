import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInMinute,
} from 'date-fns/constants';
import { z } from 'zod';
import { AXES, axisSchema, mapAxes, type Axis } from './axis.ts';
import { DIFFICULTIES, difficultySchema, type Difficulty } from './difficulty.ts';
import type { ScoredSession } from './history.ts';
import { getMonth } from './month.ts';
import { idSchema, scenarioIdSchema, timestampSchema } from './primitives.ts';
import type { Scenario } from './scenario.ts';
import { MAX_MARK } from './scorecard.ts';
import type { Turn } from './session.ts';

export const RECENT_SESSION_COUNT = 10;
export const MIN_SESSIONS_FOR_SCORE = 3;
export const MAX_LEADERSHIP_SCORE = 100;

const MAX_TURN_GAP_MS = 2 * millisecondsInMinute;
const RECENTLY_PLAYED_MS = 14 * millisecondsInDay;
const WEAKEST_AXIS_TIE_ORDER: readonly Axis[] = ['outcome', 'firmness', 'empathy', 'clarity'];

const axisValuesSchema = z.object(mapAxes(() => z.number()));
export type AxisValues = z.infer<typeof axisValuesSchema>;

/** The part of a saved session that the progress rules read. */
export const progressRecordSchema = z.object({
  sessionId: idSchema,
  scenarioId: scenarioIdSchema,
  difficulty: difficultySchema,
  endedAt: timestampSchema,
  practiceSeconds: z.int(),
  goalAchieved: z.boolean(),
  marks: axisValuesSchema,
});
export type ProgressRecord = z.infer<typeof progressRecordSchema>;

/** `sessionCount` and `minutes` cover the whole history; the other figures cover `recentSessions`. */
export const progressSchema = z.object({
  sessionCount: z.int(),
  minutes: z.int(),
  /** The last `RECENT_SESSION_COUNT` sessions, oldest first. */
  recentSessions: z.array(progressRecordSchema),
  /** Null with fewer than `MIN_SESSIONS_FOR_SCORE` sessions. */
  leadershipScore: z.int().nullable(),
  /** Null without a session. */
  axisSummary: z
    .object({
      axisAverages: axisValuesSchema,
      bestAxis: axisSchema,
      weakestAxis: axisSchema,
      suggestedScenarioId: scenarioIdSchema.nullable(),
    })
    .nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export interface ProgressSnapshot {
  month: string;
  /** The score as it stood at the end of the month. The other figures cover that month's sessions. */
  leadershipScore: number | null;
  axisAverages: AxisValues;
  sessionCount: number;
  minutes: number;
}

export interface PracticeTotals {
  sessionCount: number;
  practiceSeconds: number;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function sortOldestFirst(records: readonly ProgressRecord[]): ProgressRecord[] {
  return [...records].sort((a, b) => Number(a.endedAt > b.endedAt) - Number(a.endedAt < b.endedAt));
}

/** Sums the gaps between consecutive turns, each capped at two minutes. */
export function computePracticeSeconds(turns: readonly Pick<Turn, 'createdAt'>[]): number {
  const times = turns.map((turn) => Date.parse(turn.createdAt));
  const gaps = times.map((time, index) => Math.max(0, time - (times[index - 1] ?? time)));
  return Math.round(sumValues(gaps.map((gap) => Math.min(gap, MAX_TURN_GAP_MS))) / millisecondsInSecond);
}

/** Rounds up, so that a short first session does not read as 0 minutes. */
function convertToMinutes(practiceSeconds: number): number {
  return Math.ceil(practiceSeconds / secondsInMinute);
}

export function createProgressRecord({ session, turns, scorecard }: ScoredSession): ProgressRecord {
  return {
    sessionId: session.id,
    scenarioId: session.scenarioId,
    difficulty: session.difficulty,
    endedAt: session.endedAt,
    practiceSeconds: computePracticeSeconds(turns),
    goalAchieved: scorecard.goalAchieved,
    marks: mapAxes((axis) => scorecard[axis]),
  };
}

function computeTotals(records: readonly ProgressRecord[]): PracticeTotals {
  return {
    sessionCount: records.length,
    practiceSeconds: sumValues(records.map((record) => record.practiceSeconds)),
  };
}

function computeAxisAverages(records: readonly ProgressRecord[]): AxisValues {
  return mapAxes((axis) => sumValues(records.map((record) => record.marks[axis])) / records.length);
}

function computeLeadershipScore(recentRecords: readonly ProgressRecord[]): number | null {
  if (recentRecords.length < MIN_SESSIONS_FOR_SCORE) return null;
  const marks = recentRecords.flatMap((record) => Object.values(record.marks));
  return Math.round((sumValues(marks) * MAX_LEADERSHIP_SCORE) / (marks.length * MAX_MARK));
}

function findWeakestAxis(averages: AxisValues): Axis {
  return WEAKEST_AXIS_TIE_ORDER.reduce((weakest, axis) =>
    averages[axis] < averages[weakest] ? axis : weakest,
  );
}

export function findBestAxis(averages: AxisValues): Axis {
  return AXES.reduce((best, axis) => (averages[axis] > averages[best] ? axis : best));
}

/** The first scenario that teaches `axis` and was not played in the last 14 days, or else the least recent. */
function suggestScenarioId(
  axis: Axis,
  sortedRecords: readonly ProgressRecord[],
  playableScenarios: readonly Scenario[],
  now: Date,
): string | null {
  const lastPlayedTimes = new Map(sortedRecords.map((record) => [record.scenarioId, record.endedAt]));
  const getLastPlayedMs = ({ id }: Scenario): number => new Date(lastPlayedTimes.get(id) ?? 0).getTime();
  const candidates = playableScenarios.filter((scenario) => scenario.taughtAxis === axis);
  const suggestion =
    candidates.find((scenario) => now.getTime() - getLastPlayedMs(scenario) > RECENTLY_PLAYED_MS) ??
    candidates.sort((a, b) => getLastPlayedMs(a) - getLastPlayedMs(b))[0];
  return suggestion?.id ?? null;
}

/**
 * `records` may be in any order. With `totals`, it needs to hold only the last `RECENT_SESSION_COUNT`
 * sessions and the latest session of each scenario.
 */
export function computeProgress(
  records: readonly ProgressRecord[],
  playableScenarios: readonly Scenario[],
  now: Date,
  totals: PracticeTotals = computeTotals(records),
): Progress {
  const sortedRecords = sortOldestFirst(records);
  const recentSessions = sortedRecords.slice(-RECENT_SESSION_COUNT);
  const figures = {
    sessionCount: totals.sessionCount,
    minutes: convertToMinutes(totals.practiceSeconds),
    recentSessions,
    leadershipScore: computeLeadershipScore(recentSessions),
  };
  if (recentSessions.length === 0) return { ...figures, axisSummary: null };

  const axisAverages = computeAxisAverages(recentSessions);
  const weakestAxis = findWeakestAxis(axisAverages);
  const suggestedScenarioId = suggestScenarioId(weakestAxis, sortedRecords, playableScenarios, now);
  return {
    ...figures,
    axisSummary: { axisAverages, bestAxis: findBestAxis(axisAverages), weakestAxis, suggestedScenarioId },
  };
}

/** One snapshot for each completed UTC month that has a session, newest first. */
export function computeMonthlySnapshots(records: readonly ProgressRecord[], now: Date): ProgressSnapshot[] {
  const sortedRecords = sortOldestFirst(records);
  const months = sortedRecords.map((record) => getMonth(record.endedAt));
  const completedMonths = [...new Set(months)].filter((month) => month < getMonth(now));
  return completedMonths.reverse().map((month) => {
    const recordsToDate = sortedRecords.slice(0, months.lastIndexOf(month) + 1);
    const monthRecords = recordsToDate.slice(months.indexOf(month));
    return {
      month,
      leadershipScore: computeLeadershipScore(recordsToDate.slice(-RECENT_SESSION_COUNT)),
      axisAverages: computeAxisAverages(monthRecords),
      sessionCount: monthRecords.length,
      minutes: convertToMinutes(computeTotals(monthRecords).practiceSeconds),
    };
  });
}

/** The hardest difficulty at which the goal of `scenarioId` was reached. */
export function findHardestDifficultyAchieved(
  records: readonly ProgressRecord[],
  scenarioId: string,
): Difficulty | null {
  const achievedRecords = records.filter((record) => record.scenarioId === scenarioId && record.goalAchieved);
  const achievedDifficulties = new Set(achievedRecords.map((record) => record.difficulty));
  return DIFFICULTIES.findLast((difficulty) => achievedDifficulties.has(difficulty)) ?? null;
}
