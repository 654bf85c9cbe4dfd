import type { ErrorCode, ErrorResponse } from '@coach/domain/apiError';
import {
  buildRouteUrl,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
} from '@coach/domain/routeDefinition';

export type CallRoute = <Route extends RouteDefinition>(
  route: Route,
  request?: RouteRequest<Route>,
) => Promise<RouteResponse<Route>>;

type RequestParts = NonNullable<Parameters<typeof buildRouteUrl>[1]> & { body?: unknown };

export class ResponseError extends Error {
  readonly code: ErrorCode;

  constructor({ method, path }: RouteDefinition, { error }: ErrorResponse) {
    super(`${method} ${path} returned ${error.code}: ${error.message}`);
    this.code = error.code;
  }
}

/** Resolves with null if `request` is refused with `code`. */
export function catchRefusal<Result>(code: ErrorCode, request: Promise<Result>): Promise<Result | null> {
  return request.catch((error: unknown) => {
    if (error instanceof ResponseError && error.code === code) return null;
    throw error;
  });
}

export function createApiClient(apiUrl: string, accessToken?: string, signal?: AbortSignal): CallRoute {
  return async (route, request) => {
    const { body, ...urlParts } = (request ?? {}) as RequestParts;
    const response = await fetch(apiUrl + buildRouteUrl(route, urlParts), {
      method: route.method,
      headers: {
        ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal,
    });
    const responseBody = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new ResponseError(route, responseBody as ErrorResponse);
    return responseBody as RouteResponse<typeof route>;
  };
}
