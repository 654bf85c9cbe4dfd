import { createApiClient } from '../api/apiClient.ts';
import { createAuthStore } from '../api/authStore.ts';
import { createHttpTransport } from '../api/httpTransport.ts';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor.ts';
import { nativeTokenStore } from './nativeTokenStore.ts';
import type { Services } from './services.ts';

export function createNativeServices(apiUrl: string): Services {
  const authStore = createAuthStore(nativeTokenStore);
  const apiClient = createApiClient(createHttpTransport(apiUrl), authStore);
  return {
    apiClient,
    authStore,
    networkMonitor: createNativeNetworkMonitor(),
  };
}
