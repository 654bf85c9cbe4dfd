import { routes } from '@coach/domain/routes';
import type { Router } from '../http/router.ts';
import { getSessionKey } from '../sessions/conversation.ts';
import type { HistoryService } from './historyService.ts';

export function registerHistoryRoutes(router: Router, historyService: HistoryService): void {
  router.addRoute(routes.getHistoryChanges, ({ principal, query }) =>
    historyService.getHistoryChanges(principal.userId, query.cursor),
  );
  router.addRoute(routes.deleteSavedSession, (request) =>
    historyService.deleteSavedSession(getSessionKey(request)),
  );
  router.addRoute(routes.getFollowUp, async ({ principal, params }) => ({
    previousAttempt: await historyService.findLatestAttempt(principal, params.scenarioId),
  }));
}
