import type { FastifyInstance } from 'fastify';
import { StartupError } from '../startupError.ts';

/** Returns the URL of `app`. On failure, closes `app` and throws a `StartupError`. */
export function startListening(app: FastifyInstance, host: string, port: number): Promise<string> {
  return app.listen({ host, port }).catch(async (error: Error) => {
    await app.close();
    throw new StartupError(`Cannot listen on ${host}:${port}: ${error.message}`);
  });
}
