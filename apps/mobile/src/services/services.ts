import { createContext } from 'react';
import type { ApiClient } from '../api/apiClient.ts';
import type { AuthStore } from '../api/authStore.ts';
import { useRequiredContext } from '../ui/useRequiredContext.ts';
import type { NetworkMonitor } from './networkMonitor.ts';

/** Everything that the app needs from the device and the network. The entry point supplies it. */
export interface Services {
  apiClient: ApiClient;
  authStore: AuthStore;
  networkMonitor: NetworkMonitor;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
