import { createApiClient } from '../../src/api/apiClient.ts';
import { createAuthStore } from '../../src/api/authStore.ts';
import { createEntitlement, createPracticeAccess, createTokens, createUser } from './accountFixtures.ts';
import { createFakeApi } from './fakeApi.ts';
import { createFakeNetworkMonitor, createMemoryTokenStore } from './fakeDevice.ts';

/** `handlers` answers API routes by name, and the returned `api` holds their mocks. Other keys replace services. */
export function createTestServices({ tier = 'free', isSignedIn = true, handlers = {}, ...overrides } = {}) {
  const user = createUser({ tier });
  const { api, transport } = createFakeApi({
    getUser: () => user,
    getEntitlement: () => createEntitlement(tier),
    getPracticeAccess: () => createPracticeAccess({ tier }),
    getHistoryChanges: () => ({ savedSessions: [], deletedSessionIds: [], cursor: 0, hasMore: false }),
    ...handlers,
  });
  const authStore = createAuthStore(createMemoryTokenStore());
  if (isSignedIn)
    void authStore.updateState({ isDisclaimerAccepted: true, account: { user, tokens: createTokens() } });

  return {
    api,
    apiClient: createApiClient(transport, authStore),
    authStore,
    networkMonitor: createFakeNetworkMonitor(),
    ...overrides,
  };
}
