import { routes } from '@coach/domain/routes';
import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { adReports } from '../database/schema/reports.ts';
import type { Router } from '../http/router.ts';

export function registerAdReportRoutes(
  router: Router,
  { database, clock }: { database: Database; clock: Clock },
): void {
  router.addRoute(routes.reportAd, async ({ principal: { userId }, body }) => {
    const report = { ...body, userId, createdAt: clock.getNow().toISOString() };
    await database
      .insert(adReports)
      .values(report)
      .onConflictDoUpdate({ target: [adReports.userId, adReports.creativeId], set: report });
  });
}
