import { createContext } from 'react';
import type { ApiClient } from '../api/apiClient.ts';
import type { AuthStore } from '../api/authStore.ts';
import type { LocalStore } from '../storage/localStore.ts';
import { useRequiredContext } from '../ui/useRequiredContext.ts';
import type { Haptics } from './haptics.ts';
import type { AdProvider } from './ads/adProvider.ts';
import type { HouseAdProvider } from './ads/houseAdProvider.ts';
import type { StoreClient } from './billing/storeClient.ts';
import type { NetworkMonitor } from './networkMonitor.ts';
import type { NotificationScheduler } from './notifications/notificationScheduler.ts';
import type { RegionProvider } from './regionProvider.ts';
import type { SpeechRecognizer } from './speech/speechRecognizer.ts';
import type { SpeechSynthesizer } from './speech/speechSynthesizer.ts';
import type { TextSharer } from './textSharer.ts';

/** Everything that the app needs from the device and the network. The entry point supplies it. */
export interface Services {
  apiClient: ApiClient;
  authStore: AuthStore;
  networkMonitor: NetworkMonitor;
  regionProvider: RegionProvider;
  textSharer: TextSharer;
  haptics: Haptics;
  localStore: LocalStore;
  storeClient: StoreClient;
  adProvider: AdProvider;
  /** The source of the ads that the app draws itself. */
  houseAds: HouseAdProvider;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  notificationScheduler: NotificationScheduler;
  /** Resolves once Skia can be imported. */
  loadChartRuntime: () => Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
