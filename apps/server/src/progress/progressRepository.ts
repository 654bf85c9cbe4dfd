import { RECENT_SESSION_COUNT, type ProgressRecord } from '@coach/domain/progress';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { scorecards, sessions } from '../database/schema/sessions.ts';
import { matchHistory, scoredEndedAtColumn } from '../history/historyRepository.ts';
import { markColumns } from '../sessions/scorecardRepository.ts';

/** The most recent sessions and the latest one of each of `scenarioIds`: a bounded read of any history. */
export function listProgressRecords(
  executor: Executor,
  userId: string,
  scenarioIds: string[],
): Promise<ProgressRecord[]> {
  const selectedIds = sql`
    (select id from sessions where ${matchHistory(userId)} order by ended_at desc limit ${RECENT_SESSION_COUNT})
    union
    select (
      select id from sessions where ${matchHistory(userId)} and scenario_id = candidate_id
      order by ended_at desc limit 1
    ) from unnest(${sql.param(scenarioIds)}::text[]) as candidate_id`;
  return executor
    .select({
      sessionId: sessions.id,
      scenarioId: sessions.scenarioId,
      difficulty: sessions.difficulty,
      endedAt: scoredEndedAtColumn,
      practiceSeconds: scorecards.practiceSeconds,
      goalAchieved: scorecards.goalAchieved,
      marks: markColumns,
    })
    .from(sessions)
    .innerJoin(scorecards, eq(scorecards.sessionId, sessions.id))
    .where(sql`${sessions.id} = any(array(${selectedIds}))`);
}
