import { buildRouteUrl } from '@coach/domain/routeDefinition';
import { routes } from '@coach/domain/routes';

/** One method per route. A failure rejects with the response's `error` fields and its `statusCode`. */
export function createApiClient(app, getAccessToken = () => undefined) {
  async function callRoute(route, parts = {}) {
    const accessToken = await getAccessToken();
    const response = await app.inject({
      method: route.method,
      url: buildRouteUrl(route, parts),
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      payload: parts.body,
    });
    const body = response.body === '' ? undefined : response.json();
    if (response.statusCode < 400) return body;
    throw Object.assign(new Error(), body.error, { statusCode: response.statusCode });
  }

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, (parts) => callRoute(route, parts)]),
  );
}

/** Resolves with `'ok'` or the error code of `request`. */
export function getOutcome(request) {
  return request.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );
}

/** Sends `count` requests at once and returns how many had each outcome. */
export async function countOutcomes(count, sendRequest) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => getOutcome(sendRequest(index))),
  );
  return outcomes.reduce((counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});
}
