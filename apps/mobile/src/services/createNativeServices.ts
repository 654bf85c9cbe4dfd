import { createApiClient } from '../api/apiClient.ts';
import { createAuthStore } from '../api/authStore.ts';
import { createHttpTransport } from '../api/httpTransport.ts';
import { createLocalStore } from '../storage/createLocalStore.ts';
import { createHouseAdProvider } from './ads/houseAdProvider.ts';
import { createNativeStoreClient } from './billing/nativeStoreClient.ts';
import { openNativeDatabase } from './nativeDatabase.ts';
import { createNativeHaptics } from './nativeHaptics.ts';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor.ts';
import { createNativeRegionProvider } from './nativeRegionProvider.ts';
import { createNativeTextSharer } from './nativeTextSharer.ts';
import { nativeTokenStore } from './nativeTokenStore.ts';
import { createNativeNotificationScheduler } from './notifications/nativeNotificationScheduler.ts';
import type { Services } from './services.ts';
import { createNativeSpeechRecognizer } from './speech/nativeSpeechRecognizer.ts';
import { createNativeSpeechSynthesizer } from './speech/nativeSpeechSynthesizer.ts';

export function createNativeServices(apiUrl: string): Services {
  const authStore = createAuthStore(nativeTokenStore);
  const apiClient = createApiClient(createHttpTransport(apiUrl), authStore);
  const houseAds = createHouseAdProvider();
  return {
    apiClient,
    authStore,
    networkMonitor: createNativeNetworkMonitor(),
    regionProvider: createNativeRegionProvider(),
    textSharer: createNativeTextSharer(),
    haptics: createNativeHaptics(),
    localStore: createLocalStore(openNativeDatabase),
    storeClient: createNativeStoreClient(),
    adProvider: houseAds,
    houseAds,
    speechRecognizer: createNativeSpeechRecognizer(),
    speechSynthesizer: createNativeSpeechSynthesizer(),
    notificationScheduler: createNativeNotificationScheduler(),
    // Skia is linked into the native app.
    loadChartRuntime: () => Promise.resolve(),
  };
}
