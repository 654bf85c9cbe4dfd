import { emailSchema } from '@coach/domain/auth';
import type { Clock } from '@coach/server/clock';
import type { Database } from '@coach/server/database/database';
import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { setPro } from './billing/fakeStore.ts';
import type { Inbox } from './inbox.ts';
import { LOOPBACK_ORIGIN } from './loopback.ts';

const proRequestSchema = z.object({ email: emailSchema, isPro: z.boolean() });

interface ControlDependencies {
  inbox: Inbox;
  database: Database;
  clock: Clock;
}

/** The dev panel's API. It is a separate server, so the real one has no dev route. */
export async function createControlApi({
  inbox,
  database,
  clock,
}: ControlDependencies): Promise<FastifyInstance> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(cors, { origin: LOOPBACK_ORIGIN });
  // The API has no authentication, so it refuses a foreign host name that resolves to loopback.
  app.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK_ORIGIN.test(`http://${request.host}`))
      await reply.code(403).send({ message: 'Expected a loopback Host header' });
  });

  app.get<{ Querystring: { to?: string } }>('/emails/latest', ({ query }) => ({
    email: inbox.findLatestEmail(query.to) ?? null,
  }));

  app.post('/pro', async ({ body }, reply) => {
    const request = proRequestSchema.safeParse(body);
    if (!request.success) return reply.code(400).send({ message: z.prettifyError(request.error) });
    const hasUser = await setPro(database, clock, request.data);
    return hasUser ? reply.code(204).send() : reply.code(404).send({ message: 'email matches no user' });
  });
  return app;
}
