import { errorResponseSchema } from '@coach/domain/apiError';
import type { RouteDefinition, RouteRequest, RouteResponse } from '@coach/domain/routeDefinition';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Principal } from '../auth/principal.ts';
import { ApiError } from './apiError.ts';

type PublicRoute = RouteDefinition & { isPublic: true };
type ProtectedRoute = RouteDefinition & { isPublic?: false };

type RouteRegistrar<Kind extends RouteDefinition, Caller> = <Route extends Kind>(
  route: Route,
  handle: (request: RouteRequest<Route> & Caller) => Promise<RouteResponse<Route>>,
) => void;

/** Attaches handlers to the shared route definitions. */
export interface Router {
  /** Authenticates the bearer token before it calls the handler. */
  addRoute: RouteRegistrar<ProtectedRoute, { principal: Principal }>;
  /** Leaves the verification of `accessToken` to the handler. */
  addTokenRoute: RouteRegistrar<ProtectedRoute, { accessToken: string }>;
  addPublicRoute: RouteRegistrar<PublicRoute, { ipAddress: string }>;
}

function getAccessToken(request: FastifyRequest): string {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken)
    throw new ApiError('unauthenticated', 'Expected the header "Authorization: Bearer <accessToken>"');
  return accessToken;
}

function createRouteSchema({
  summary,
  isPublic,
  params,
  query,
  body,
  response,
}: RouteDefinition): FastifySchema {
  return {
    summary,
    security: isPublic ? [] : [{ bearerToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response ? { 200: response } : { 204: z.undefined() }), default: errorResponseSchema },
  };
}

export function createRouter(
  app: FastifyInstance,
  authenticateToken: (accessToken: string) => Promise<Principal>,
): Router {
  function createRegistrar<Caller>(
    identifyCaller: (request: FastifyRequest) => Caller | Promise<Caller>,
  ): RouteRegistrar<RouteDefinition, Caller> {
    return (route, handle) => {
      app.route({
        method: route.method,
        url: route.path,
        schema: createRouteSchema(route),
        // Defers a validation error, so that 401 takes precedence over 400.
        attachValidation: true,
        handler: async (request, reply) => {
          const caller = await identifyCaller(request);
          if (request.validationError) throw request.validationError;
          const { params, query, body } = request;
          const response = await handle({
            ...({ params, query, body } as RouteRequest<typeof route>),
            ...caller,
          });
          return reply
            .code(route.response ? 200 : 204)
            .header('cache-control', 'no-store')
            .send(response);
        },
      });
    };
  }

  return {
    addRoute: createRegistrar(async (request) => ({
      principal: await authenticateToken(getAccessToken(request)),
    })),
    addTokenRoute: createRegistrar((request) => ({ accessToken: getAccessToken(request) })),
    addPublicRoute: createRegistrar((request) => ({ ipAddress: request.ip })),
  };
}
