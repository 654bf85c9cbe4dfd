import { createApiClient } from '@coach/mobile/src/api/apiClient.ts';
import { createAuthStore } from '@coach/mobile/src/api/authStore.ts';
import { createHttpTransport } from '@coach/mobile/src/api/httpTransport.ts';
import { createNativeNetworkMonitor } from '@coach/mobile/src/services/nativeNetworkMonitor.ts';
import type { Services } from '@coach/mobile/src/services/services.ts';
import { browserTokenStore } from './fakes/browserTokenStore.ts';
import type { ServerUrls } from './serverUrls.ts';

/** The app's services, narrowed to the fakes that the panel controls. */
export interface DevServices extends Services {
  authStore: Services['authStore'];
}

export function createDevServices({ apiUrl, controlUrl }: ServerUrls): DevServices {
  const authStore = createAuthStore(browserTokenStore);
  const apiClient = createApiClient(createHttpTransport(apiUrl), authStore);
  return {
    apiClient,
    authStore,
    networkMonitor: createNativeNetworkMonitor(),
  };
}
