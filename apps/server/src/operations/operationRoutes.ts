import { REACHABILITY_PATH } from '@coach/domain/routes';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database.ts';

/** Probes are frequent, so they are neither rate-limited nor logged when they succeed. */
const PROBE_OPTIONS = { config: { rateLimit: false }, logLevel: 'warn' } as const;

export function registerOperationRoutes(app: FastifyInstance, database: Database): void {
  app.get('/health', PROBE_OPTIONS, () => ({ status: 'ok' }));
  app.get('/ready', PROBE_OPTIONS, async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });
  app.head(REACHABILITY_PATH, PROBE_OPTIONS, (_request, reply) =>
    reply.code(204).header('cache-control', 'no-store').send(),
  );
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
