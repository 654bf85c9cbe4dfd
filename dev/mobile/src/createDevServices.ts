import { createApiClient } from '@coach/mobile/src/api/apiClient.ts';
import { createAuthStore } from '@coach/mobile/src/api/authStore.ts';
import { createHttpTransport } from '@coach/mobile/src/api/httpTransport.ts';
import { createNativeHaptics } from '@coach/mobile/src/services/nativeHaptics.ts';
import { createHouseAdProvider } from '@coach/mobile/src/services/ads/houseAdProvider.ts';
import { createNativeNetworkMonitor } from '@coach/mobile/src/services/nativeNetworkMonitor.ts';
import { createNativeRegionProvider } from '@coach/mobile/src/services/nativeRegionProvider.ts';
import { createNativeTextSharer } from '@coach/mobile/src/services/nativeTextSharer.ts';
import type { Services } from '@coach/mobile/src/services/services.ts';
import { createLocalStore } from '@coach/mobile/src/storage/createLocalStore.ts';
import { openAsync } from '@op-engineering/op-sqlite';
import { browserTokenStore } from './fakes/browserTokenStore.ts';
import { createFakeAdProvider, type FakeAdProvider } from './fakes/fakeAdProvider.ts';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakes/fakeNotificationScheduler.ts';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './fakes/fakeSpeechRecognizer.ts';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './fakes/fakeSpeechSynthesizer.ts';
import { createFakeStoreClient, type FakeStoreClient } from './fakes/fakeStoreClient.ts';
import { loadChartRuntime } from './loadChartRuntime.ts';
import type { ServerUrls } from './serverUrls.ts';

/** The app's services, narrowed to the fakes that the panel controls. */
export interface DevServices extends Services {
  storeClient: FakeStoreClient;
  adProvider: FakeAdProvider;
  speechRecognizer: FakeSpeechRecognizer;
  speechSynthesizer: FakeSpeechSynthesizer;
  notificationScheduler: FakeNotificationScheduler;
}

export function createDevServices({ apiUrl }: ServerUrls): DevServices {
  const authStore = createAuthStore(browserTokenStore);
  const apiClient = createApiClient(createHttpTransport(apiUrl), authStore);
  const houseAds = createHouseAdProvider();
  return {
    apiClient,
    authStore,
    networkMonitor: createNativeNetworkMonitor(),
    regionProvider: createNativeRegionProvider(),
    textSharer: createNativeTextSharer(),
    haptics: createNativeHaptics(),
    localStore: createLocalStore(() => openAsync({ name: 'coach.sqlite' })),
    storeClient: createFakeStoreClient(localStorage),
    adProvider: createFakeAdProvider(houseAds, 'house'),
    houseAds,
    speechRecognizer: createFakeSpeechRecognizer(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    notificationScheduler: createFakeNotificationScheduler(localStorage),
    loadChartRuntime,
  };
}
