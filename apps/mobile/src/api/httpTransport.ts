import { errorResponseSchema } from '@coach/domain/apiError';
import { buildRouteUrl, type RouteDefinition } from '@coach/domain/routeDefinition';
import type { z } from 'zod';
import { ApiError } from './apiError.ts';

/** Exceeds the server's worst case for one model call: a 15-second timeout and one retry. */
const WRITE_TIMEOUT_MS = 35_000;
const READ_TIMEOUT_MS = 10_000;

export type RequestParts = NonNullable<Parameters<typeof buildRouteUrl>[1]> & { body?: unknown };

/** Sends one request and resolves with its validated response body. Rejects with an `ApiError`. */
export type Transport = (
  route: RouteDefinition,
  parts: RequestParts,
  accessToken?: string,
) => Promise<unknown>;

async function fetchText(url: string, init: RequestInit): Promise<{ isOk: boolean; text: string }> {
  const timeoutMs = init.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal });
    return { isOk: response.ok, text: await response.text() };
  } catch (cause) {
    // Expo's fetch rejects with the same error type for an abort and for a network failure.
    throw new ApiError(
      signal.aborted
        ? { code: 'timeout', message: `No response within ${timeoutMs} ms` }
        : { code: 'network_error', message: 'The connection failed' },
      { cause },
    );
  }
}

function parseBody<Body>(schema: z.ZodType<Body>, text: string): Body {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new ApiError(
      { code: 'invalid_response', message: 'The response body does not match its schema' },
      { cause },
    );
  }
}

export function createHttpTransport(apiUrl: string): Transport {
  return async (route, parts, accessToken) => {
    const { isOk, text } = await fetchText(`${apiUrl}${buildRouteUrl(route, parts)}`, {
      method: route.method,
      headers: {
        ...(route.body && { 'Content-Type': 'application/json' }),
        ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      },
      body: route.body && JSON.stringify(parts.body),
    });
    if (!isOk) throw new ApiError(parseBody(errorResponseSchema, text).error);
    return route.response && parseBody(route.response, text);
  };
}
