import { routes } from '@coach/domain/routes';
import type { Router } from '../http/router.ts';
import type { BillingService } from './billingService.ts';

export function registerBillingRoutes(router: Router, service: BillingService): void {
  router.addRoute(routes.getEntitlement, ({ principal }) => service.getEntitlement(principal));
  router.addRoute(routes.verifyPurchase, ({ principal, body }) =>
    service.verifyPurchase(principal.userId, body),
  );
}
