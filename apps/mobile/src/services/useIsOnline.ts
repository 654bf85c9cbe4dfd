import { useSyncExternalStore } from 'react';
import { useServices } from './services.ts';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.addListener, networkMonitor.isOnline);
}
