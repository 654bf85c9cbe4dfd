import { routes } from '@coach/domain/routes';
import type { Router } from '../http/router.ts';
import { getSessionKey } from '../sessions/conversation.ts';
import type { ReportService } from './reportService.ts';

export function registerReportRoutes(router: Router, reportService: ReportService): void {
  router.addRoute(routes.reportTurn, (request) =>
    reportService.reportTurn(getSessionKey(request), request.body),
  );
}
