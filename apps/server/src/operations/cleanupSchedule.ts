import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../clock.ts';
import type { CleanupService } from './cleanupService.ts';

const CLEANUP_INTERVAL_MS = MINUTE_MS;

/** Runs the cleanup while `app` listens. Runs never overlap, and closing `app` waits for the current one. */
export function scheduleCleanup(app: FastifyInstance, cleanupService: CleanupService): void {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  app.addHook('onListen', () => {
    timer = setInterval(() => {
      currentRun ??= cleanupService.runCleanup().finally(() => {
        currentRun = undefined;
      });
    }, CLEANUP_INTERVAL_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
