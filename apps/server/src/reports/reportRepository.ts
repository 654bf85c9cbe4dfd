import type { Report } from '@coach/domain/report';
import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { reports } from '../database/schema/reports.ts';

/** A turn has one report. A repeat with another reason or note replaces both and reopens the review. */
export async function upsertReport(executor: Executor, report: typeof reports.$inferInsert): Promise<Report> {
  const [storedReport] = await executor
    .insert(reports)
    .values(report)
    .onConflictDoUpdate({
      target: [reports.userId, reports.sessionId, reports.turnId],
      set: {
        reason: report.reason,
        note: report.note,
        reviewedAt: sql`case
          when (${reports.reason}, ${reports.note}) is not distinct from (excluded.reason, excluded.note)
          then ${reports.reviewedAt} end`,
      },
    })
    .returning();
  if (!storedReport) throw new Error('The upsert into reports returned no row');
  const { id, sessionId, turnId, reason, note, createdAt } = storedReport;
  return { id, sessionId, turnId, reason, note, createdAt };
}
