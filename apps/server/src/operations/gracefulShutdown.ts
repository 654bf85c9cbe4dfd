import type { FastifyInstance } from 'fastify';

/** Longer than a model call and its retry. */
const SHUTDOWN_TIMEOUT_MS = 35_000;
const IDLE_CONNECTION_POLL_MS = 100;

/** On SIGTERM or SIGINT, stops accepting connections and exits once the requests in progress have finished. */
export function registerGracefulShutdown(app: FastifyInstance): void {
  async function closeServer(signal: NodeJS.Signals): Promise<void> {
    app.log.info({ signal }, 'Shutting down');
    setTimeout(() => {
      app.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    // `close` ends only the connections that are idle now; a busy one would stay open for its keep-alive time.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();
    await app.close();
  }

  for (const signal of ['SIGTERM', 'SIGINT'] as const) {
    process.on(signal, () => void closeServer(signal));
  }
}
