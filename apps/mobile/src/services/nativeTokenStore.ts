import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { TokenStore } from './tokenStore.ts';

const STORAGE_KEY = 'auth-state';

export const nativeTokenStore: TokenStore = {
  readValue: () => getItemAsync(STORAGE_KEY),
  writeValue: (value) =>
    setItemAsync(STORAGE_KEY, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
};
