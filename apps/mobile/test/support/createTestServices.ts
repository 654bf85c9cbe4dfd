import { createFakeAdProvider } from '@coach/dev-mobile/src/fakes/fakeAdProvider.ts';
import { createFakeNotificationScheduler } from '@coach/dev-mobile/src/fakes/fakeNotificationScheduler.ts';
import { createFakeSpeechRecognizer } from '@coach/dev-mobile/src/fakes/fakeSpeechRecognizer.ts';
import { createFakeSpeechSynthesizer } from '@coach/dev-mobile/src/fakes/fakeSpeechSynthesizer.ts';
import { createFakeStoreClient } from '@coach/dev-mobile/src/fakes/fakeStoreClient.ts';
import { createApiClient } from '../../src/api/apiClient.ts';
import { createAuthStore } from '../../src/api/authStore.ts';
import { createHouseAdProvider } from '../../src/services/ads/houseAdProvider.ts';
import { createLocalStore } from '../../src/storage/createLocalStore.ts';
import { createEntitlement, createPracticeAccess, createTokens, createUser } from './accountFixtures.ts';
import { createFakeApi } from './fakeApi.ts';
import { createFakeNetworkMonitor, createMemoryTokenStore } from './fakeDevice.ts';
import { openMemoryDatabase } from './openMemoryDatabase.ts';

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
  const houseAds = createHouseAdProvider(0);

  return {
    api,
    apiClient: createApiClient(transport, authStore),
    authStore,
    networkMonitor: createFakeNetworkMonitor(),
    regionProvider: { getRegionCode: () => 'GB' },
    textSharer: { copyText: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    haptics: { playImpact: jest.fn() },
    localStore: { ...createLocalStore(openMemoryDatabase), isNewInstallation: async () => false },
    storeClient: createFakeStoreClient(),
    adProvider: createFakeAdProvider(houseAds, 'instant'),
    houseAds,
    speechRecognizer: createFakeSpeechRecognizer(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    notificationScheduler: createFakeNotificationScheduler(),
    loadChartRuntime: () => Promise.reject(new Error('Skia is unavailable in Jest')),
    ...overrides,
  };
}
