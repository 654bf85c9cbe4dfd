import { routes } from '@coach/domain/routes';
import type { Router } from '../http/router.ts';
import type { ProgressService } from './progressService.ts';

export function registerProgressRoutes(router: Router, progressService: ProgressService): void {
  router.addRoute(routes.getProgress, ({ principal }) => progressService.getProgress(principal));
}
