import type { TokenStore } from '@coach/mobile/src/services/tokenStore.ts';

const STORAGE_KEY = 'auth-state';

export const browserTokenStore: TokenStore = {
  readValue: () => Promise.resolve(localStorage.getItem(STORAGE_KEY)),
  writeValue: (value) => Promise.resolve(localStorage.setItem(STORAGE_KEY, value)),
};
