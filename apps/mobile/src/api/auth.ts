import type { SignInResult } from '@coach/domain/auth';
import { routes } from '@coach/domain/routes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { clearLocalData } from '../services/clearLocalData.ts';
import { type Services, useServices } from '../services/services.ts';
import { ApiError } from './apiError.ts';
import type { AuthState } from './authStore.ts';

/** How long sign-out waits for the server before it completes on the phone alone. */
const REVOCATION_TIMEOUT_MS = 3000;

type SignInCredential = { code: string } | { linkToken: string };

export function useAuthState(): AuthState {
  const { authStore } = useServices();
  return useSyncExternalStore(authStore.addListener, authStore.getState);
}

/** Takes the normalised email address. */
export function useRequestSignInMutation(): UseMutationResult<void, Error, string> {
  const { apiClient, authStore } = useServices();
  return useMutation({
    mutationFn: async (email) => {
      const challenge = await apiClient.request(routes.requestSignIn, { body: { email } });
      await authStore.updateState({ pendingSignIn: { ...challenge, email } });
    },
  });
}

function redeemCredential(
  { apiClient, authStore }: Services,
  credential: SignInCredential,
): Promise<SignInResult> {
  const { pendingSignIn } = authStore.getState();
  if (!pendingSignIn)
    throw new ApiError({ code: 'link_invalid', message: 'This device has no pending challenge' });
  const proof = { challengeId: pendingSignIn.challengeId, deviceSecret: pendingSignIn.deviceSecret };
  return 'code' in credential
    ? apiClient.request(routes.redeemCode, { body: { ...proof, ...credential } })
    : apiClient.request(routes.redeemLink, { body: { ...proof, ...credential } });
}

export function useSignInMutation(): UseMutationResult<void, Error, SignInCredential> {
  const services = useServices();
  return useMutation({
    mutationFn: async (credential) => {
      // Sign-out also clears the phone, but that can be interrupted.
      await clearLocalData(services);
      const account = await redeemCredential(services, credential);
      await services.authStore.updateState({ account, pendingSignIn: null });
    },
  });
}

/** Works offline: the phone discards its tokens even if the server cannot be told to revoke them. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { apiClient, authStore } = useServices();
  return useMutation({
    mutationFn: async () => {
      await Promise.race([
        Promise.allSettled([apiClient.request(routes.signOut)]),
        new Promise((resolve) =>
          AbortSignal.timeout(REVOCATION_TIMEOUT_MS).addEventListener('abort', resolve),
        ),
      ]);
      await authStore.updateState({ account: null });
    },
  });
}

export function useDeleteUserMutation(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { apiClient, authStore } = useServices();
  return useMutation({
    mutationFn: async () => {
      await apiClient.request(routes.deleteUser);
      await authStore.updateState({ account: null });
    },
    onSuccess: onDeleted,
  });
}
