import { routes } from '@coach/domain/routes';
import { ApiError } from '../../src/api/apiError.ts';

/** Returns a route handler that fails with `code`. */
export function rejectWith(code, details = {}) {
  return () => Promise.reject(new ApiError({ code, message: code, ...details }));
}

/**
 * A transport that answers from `api`: one Jest mock per route name, called with `{params, query, body}`.
 * Bodies and responses must match the contract. A route without a handler fails with `not_found`.
 */
export function createFakeApi(handlers) {
  const routeNames = Object.keys(routes);
  const api = Object.fromEntries(
    routeNames.map((name) => [name, jest.fn(handlers[name] ?? rejectWith('not_found'))]),
  );

  async function sendRequest(route, parts) {
    route.body?.parse(parts.body);
    const response = await api[routeNames.find((name) => routes[name] === route)](parts);
    return route.response?.parse(response);
  }

  return { api, transport: sendRequest };
}
