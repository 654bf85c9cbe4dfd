import { routes } from '@coach/domain/routes';
import { createApiClient } from '../../src/api/apiClient.ts';
import { createAuthStore } from '../../src/api/authStore.ts';
import { createHttpTransport } from '../../src/api/httpTransport.ts';
import { createTokens, createUser } from '../support/accountFixtures.ts';
import { createMemoryTokenStore } from '../support/fakeDevice.ts';

const user = createUser();

function createResponse(body) {
  return { ok: !body.error, text: async () => JSON.stringify(body) };
}

function createErrorResponse(code) {
  return createResponse({ error: { code, message: code } });
}

async function setUpClient(handleRequest) {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, init) => handleRequest(url, init));
  const tokenStore = createMemoryTokenStore();
  const authStore = createAuthStore(tokenStore);
  await authStore.updateState({ account: { user, tokens: createTokens('old') } });
  const { request } = createApiClient(createHttpTransport('http://localhost'), authStore);
  return { request, authStore, tokenStore, fetchMock };
}

function setUpExpiredClient(handleRefresh) {
  return setUpClient((url, { headers }) => {
    if (url.endsWith(routes.refreshTokens.path)) return handleRefresh();
    return headers.Authorization === 'Bearer access-new'
      ? createResponse(user)
      : createErrorResponse('unauthenticated');
  });
}

afterEach(() => jest.restoreAllMocks());

test('concurrent requests with an expired token share one refresh, and the new pair is stored', async () => {
  const handleRefresh = jest.fn(() => createResponse(createTokens('new')));
  const { request, tokenStore } = await setUpExpiredClient(handleRefresh);

  expect(await Promise.all([request(routes.getUser), request(routes.getUser)])).toEqual([user, user]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
  expect(await tokenStore.readValue()).toContain('refresh-new');
});

test('an invalid refresh token signs the user out', async () => {
  const { request, authStore } = await setUpExpiredClient(() => createErrorResponse('refresh_token_invalid'));
  await expect(request(routes.getUser)).rejects.toMatchObject({
    code: 'refresh_token_invalid',
    isRetryable: false,
  });
  expect(authStore.getState().account).toBeNull();
});

test.each([
  ['network_error', () => Promise.reject(new Error('fetch failed'))],
  ['database_unavailable', () => createErrorResponse('database_unavailable')],
  ['invalid_response', () => ({ ok: true, text: async () => '<html>Hotel Wi-Fi</html>' })],
  ['invalid_response', () => createResponse({ accessToken: 1 })],
])('%s during a refresh is retryable and signs nobody out', async (code, handleRefresh) => {
  const { request, authStore } = await setUpExpiredClient(handleRefresh);
  await expect(request(routes.getUser)).rejects.toMatchObject({ code, isRetryable: true });
  expect(authStore.getState().account.tokens).toEqual(createTokens('old'));
});

test.each([
  ['success', createResponse(user)],
  ['401', createErrorResponse('unauthenticated')],
])('a %s that arrives after the user changed is neither delivered nor retried', async (_name, response) => {
  const { request, authStore, fetchMock } = await setUpClient(async () => {
    await authStore.updateState({
      account: { user: createUser({ id: 'user-0002' }), tokens: createTokens('other') },
    });
    return response;
  });
  await expect(request(routes.getUser)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('an aborted request is reported as a timeout', async () => {
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  const { request } = await setUpClient(() => Promise.reject(new Error('fetch failed')));
  await expect(request(routes.getUser)).rejects.toMatchObject({ code: 'timeout', isRetryable: true });
});
