import { challengeSchema, signInResultSchema } from '@coach/domain/auth';
import { z } from 'zod';
import type { TokenStore } from '../services/tokenStore.ts';
import { createSerialQueue } from '../storage/serialQueue.ts';

const pendingSignInSchema = challengeSchema.extend({ email: z.string() });

const authStateSchema = z.object({
  isDisclaimerAccepted: z.boolean(),
  /** Persisted, because the system may end the app while the user is reading the email. */
  pendingSignIn: pendingSignInSchema.nullable(),
  /** Null while signed out. `user` is the last known copy, so that the app opens offline. */
  account: signInResultSchema.nullable(),
});
export type AuthState = z.infer<typeof authStateSchema>;

export const INITIAL_AUTH_STATE: AuthState = {
  isDisclaimerAccepted: false,
  pendingSignIn: null,
  account: null,
};

export interface AuthStore {
  loadState: () => Promise<void>;
  getState: () => AuthState;
  /** Applies `changes` synchronously and resolves once they are persisted. */
  updateState: (changes: Partial<AuthState>) => Promise<void>;
  addListener: (listener: () => void) => () => void;
}

export function createAuthStore(tokenStore: TokenStore): AuthStore {
  const listeners = new Set<() => void>();
  // A slow earlier write must not restore the tokens after a sign-out.
  const enqueueTask = createSerialQueue();
  let state = INITIAL_AUTH_STATE;

  function setState(nextState: AuthState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  return {
    loadState: async () => {
      const storedValue = await enqueueTask(tokenStore.readValue);
      if (storedValue !== null)
        setState(authStateSchema.catch(INITIAL_AUTH_STATE).parse(JSON.parse(storedValue)));
    },
    getState: () => state,
    updateState: (changes) => {
      setState({ ...state, ...changes });
      const serializedState = JSON.stringify(state);
      return enqueueTask(() => tokenStore.writeValue(serializedState));
    },
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
