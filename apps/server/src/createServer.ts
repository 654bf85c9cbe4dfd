import type { FastifyInstance } from 'fastify';
import { registerAccountRoutes } from './account/accountRoutes.ts';
import { registerAdReportRoutes } from './ads/adReportRoutes.ts';
import { registerAuthRoutes } from './auth/authRoutes.ts';
import { registerBillingRoutes } from './billing/billingRoutes.ts';
import { createServices, type ServiceDependencies, type Services } from './createServices.ts';
import { createDatabase, type Database } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { registerHistoryRoutes } from './history/historyRoutes.ts';
import { createHttpServer } from './http/createHttpServer.ts';
import type { LogDestination } from './http/logging.ts';
import { createRouter } from './http/router.ts';
import { scheduleCleanup } from './operations/cleanupSchedule.ts';
import { registerOperationRoutes } from './operations/operationRoutes.ts';
import { registerPages } from './pages/registerPages.ts';
import { registerProgressRoutes } from './progress/progressRoutes.ts';
import { registerReportRoutes } from './reports/reportRoutes.ts';
import { registerSessionRoutes } from './sessions/sessionRoutes.ts';

export interface ServerDependencies extends ServiceDependencies {
  /** Defaults to standard output. */
  logDestination?: LogDestination;
}

export interface Server {
  /** Not yet listening. Closing it also stops the cleanup job and closes `database`. */
  app: FastifyInstance;
  database: Database;
  services: Services;
}

/** Migrates the database and assembles the server. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { settings, logDestination } = dependencies;
  await migrateDatabase(settings.databaseUrl);

  const app = await createHttpServer(settings, logDestination);
  const database = createDatabase({
    databaseUrl: settings.databaseUrl,
    poolSize: settings.databasePoolSize,
    onConnectionError: (error) => app.log.warn({ err: error }, 'Database connection lost'),
  });
  // `onClose` hooks run in reverse order of registration, so the pool closes last.
  app.addHook('onClose', () => database.$client.end());

  const services = createServices(dependencies, database, app.log);
  const router = createRouter(app, (accessToken) => services.tokenService.authenticateToken(accessToken));
  registerAuthRoutes(router, services);
  registerAccountRoutes(router, services.accountService);
  registerBillingRoutes(router, services.billingService);
  registerAdReportRoutes(router, { database, clock: dependencies.clock });
  registerSessionRoutes(router, services);
  registerReportRoutes(router, services.reportService);
  registerHistoryRoutes(router, services.historyService);
  registerProgressRoutes(router, services.progressService);
  registerOperationRoutes(app, database);
  registerPages(app, services, settings);
  scheduleCleanup(app, services.cleanupService);
  return { app, database, services };
}
