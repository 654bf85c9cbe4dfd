import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { z } from 'zod';
import { MINUTE_MS } from '../clock.ts';
import type { ServerSettings } from '../configuration.ts';
import { PRODUCT_NAME } from '../productName.ts';
import { createRateLimitError } from './apiError.ts';
import { registerErrorHandlers, sendErrorResponse } from './errorHandler.ts';
import { createLoggerOptions, registerRequestLog, type LogDestination } from './logging.ts';

/** The largest valid body is an App Store purchase token. */
const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const PREFLIGHT_MAX_AGE_SECONDS = 3_600;

/** Validates a response and strips undeclared fields. The type provider's serializer encodes, which zod cannot compile. */
function compileSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
}

/** `@fastify/helmet` would rebuild this middleware for every request. */
function registerSecurityHeaders(app: FastifyInstance): void {
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
}

/** A Fastify instance with the middleware that every route shares. */
export async function createHttpServer(
  settings: ServerSettings,
  logDestination?: LogDestination,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: createLoggerOptions(settings.logLevel, logDestination),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // Requests on open connections are served during shutdown; Fastify's own 503 has another error format.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendErrorResponse(error, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  registerErrorHandlers(app);
  registerRequestLog(app);
  registerSecurityHeaders(app);

  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  await app.register(rateLimit, {
    max: settings.requestsPerIpPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError('requestsPerIp', ttl),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${PRODUCT_NAME} API`, version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
