import type { SignInResult } from '@coach/domain/auth';
import type { RouteDefinition, RouteRequest, RouteResponse } from '@coach/domain/routeDefinition';
import { routes } from '@coach/domain/routes';
import { ApiError, hasErrorCode } from './apiError.ts';
import type { AuthStore } from './authStore.ts';
import type { RequestParts, Transport } from './httpTransport.ts';

type RequestArguments<Route extends RouteDefinition> = keyof RouteRequest<Route> extends never
  ? []
  : [parts: RouteRequest<Route>];

export interface ApiClient {
  /** Rejects with an `ApiError`. An expired access token is refreshed without the caller noticing. */
  request: <Route extends RouteDefinition>(
    route: Route,
    ...parts: RequestArguments<Route>
  ) => Promise<RouteResponse<Route>>;
}

export function createApiClient(transport: Transport, authStore: AuthStore): ApiClient {
  const request = sendRequest as ApiClient['request'];
  let pendingRefresh: Promise<void> | null = null;

  /** Throws unless `userId` is still signed in, so that no response outlives its user's sign-out. */
  function requireAccount(userId: string | undefined): SignInResult {
    const { account } = authStore.getState();
    if (!account || account.user.id !== userId)
      throw new ApiError({ code: 'unauthenticated', message: 'The user is signed out' });
    return account;
  }

  async function refreshTokens({ user, tokens: { refreshToken } }: SignInResult): Promise<void> {
    try {
      const tokens = await request(routes.refreshTokens, { body: { refreshToken } });
      await authStore.updateState({ account: { ...requireAccount(user.id), tokens } });
    } catch (error) {
      requireAccount(user.id);
      if (hasErrorCode(error, 'refresh_token_invalid')) await authStore.updateState({ account: null });
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendAuthenticatedRequest(
    route: RouteDefinition,
    parts: RequestParts,
    account: SignInResult,
  ): Promise<unknown> {
    try {
      return await transport(route, parts, account.tokens.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      // Concurrent requests share one refresh, and a late 401 reuses the result of a finished one.
      if (requireAccount(account.user.id).tokens === account.tokens)
        pendingRefresh ??= refreshTokens(account);
      await pendingRefresh;
      return transport(route, parts, requireAccount(account.user.id).tokens.accessToken);
    }
  }

  async function sendRequest(route: RouteDefinition, parts: RequestParts = {}): Promise<unknown> {
    if (route.isPublic) return transport(route, parts);
    const account = requireAccount(authStore.getState().account?.user.id);
    const response = await sendAuthenticatedRequest(route, parts, account);
    requireAccount(account.user.id);
    return response;
  }

  return { request };
}
