import type { z } from 'zod';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is a key of `params`. */
  path: string;
  summary: string;
  /** A public route takes no bearer token. */
  isPublic?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  /** Without it, the request must have no body and no JSON content type. */
  body?: z.ZodType;
  /** The body of the 200 response. Without it, success is 204. */
  response?: z.ZodType;
}

type RequestPart<Route> = Extract<keyof Route, 'params' | 'query' | 'body'>;

/** An object with those of `params`, `query` and `body` that the route declares. */
export type RouteRequest<Route extends RouteDefinition> = {
  [Part in RequestPart<Route>]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = Route extends { response: z.ZodType }
  ? z.output<Route['response']>
  : void;

type UrlValues = Record<string, string | number>;

/** The route's path with `params` substituted and `query` appended. */
export function buildRouteUrl(
  route: RouteDefinition,
  { params = {}, query = {} }: { params?: UrlValues; query?: UrlValues } = {},
): string {
  const path = route.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required for ${route.path}`);
    return encodeURIComponent(value);
  });
  const queryPairs = Object.entries(query).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return queryPairs.length === 0 ? path : `${path}?${queryPairs.join('&')}`;
}
