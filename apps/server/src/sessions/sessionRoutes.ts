import { routes } from '@coach/domain/routes';
import type { Services } from '../createServices.ts';
import type { Router } from '../http/router.ts';
import { getSessionKey } from './conversation.ts';

export function registerSessionRoutes(
  router: Router,
  { accessService, exchangeService, sessionService, scoringService }: Services,
): void {
  router.addRoute(routes.getPracticeAccess, ({ principal }) => accessService.getPracticeAccess(principal));
  router.addRoute(routes.createSession, ({ principal, body }) =>
    accessService.createSession(principal, body),
  );
  router.addRoute(routes.activateSession, ({ principal, params }) =>
    accessService.activateSession(principal, params.sessionId),
  );
  router.addTokenRoute(routes.sendMessage, ({ accessToken, params, body }) =>
    exchangeService.sendMessage(accessToken, params.sessionId, body),
  );
  router.addRoute(routes.getSession, (request) => sessionService.getSession(getSessionKey(request)));
  router.addRoute(routes.rewindSession, (request) =>
    sessionService.rewindSession(getSessionKey(request), request.body.expectedVersion),
  );
  router.addRoute(routes.extendSession, (request) => sessionService.extendSession(getSessionKey(request)));
  router.addRoute(routes.wrapUpSession, (request) =>
    sessionService.wrapUpSession(getSessionKey(request), request.body.heldMessage),
  );
  router.addRoute(routes.scoreSession, ({ principal, params }) =>
    scoringService.scoreSession(principal, params.sessionId),
  );
}
