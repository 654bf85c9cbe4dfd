import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { ApiError } from './apiError.ts';

export interface LogDestination {
  write(line: string): void;
}

type SerializedError = { type: string; message: string; stack: string } & Record<string, unknown>;

/**
 * Keeps only the message of an `ApiError`. Other messages can quote SQL parameters, email addresses or
 * conversation text, and `stack` repeats them before its frames.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, constraint, responseCode } = error as Error & Record<string, unknown>;
  const stackLines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  return {
    type: error.constructor.name,
    message: error instanceof ApiError ? error.message : '',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    code,
    constraint,
    responseCode,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLoggerOptions(
  level: string,
  destination?: LogDestination,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream: destination,
    serializers: { err: serializeError, req: ({ method }) => ({ method }) },
  };
}

/** Logs the route pattern and never the URL, which holds a token for the sign-in page. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
}
