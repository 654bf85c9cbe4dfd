import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from './networkMonitor.ts';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // Only `isConnected` is read, so the reachability probe, which contacts a third-party host, is disabled.
  configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
