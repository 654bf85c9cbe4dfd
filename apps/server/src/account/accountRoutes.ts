import { routes } from '@coach/domain/routes';
import type { Router } from '../http/router.ts';
import type { AccountService } from './accountService.ts';

export function registerAccountRoutes(router: Router, accountService: AccountService): void {
  router.addRoute(routes.getUser, ({ principal }) => accountService.getUser(principal.userId));
  router.addRoute(routes.acceptDisclaimer, ({ principal }) =>
    accountService.acceptDisclaimer(principal.userId),
  );
  router.addRoute(routes.updateNotificationSettings, ({ principal, body }) =>
    accountService.updateNotificationSettings(principal.userId, body),
  );
  router.addRoute(routes.deleteUser, ({ principal }) => accountService.deleteAccount(principal.userId));
}
