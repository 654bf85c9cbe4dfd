import { routes } from '@coach/domain/routes';
import type { NotificationSettings, User } from '@coach/domain/user';
import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { useServices } from '../services/services.ts';
import { useRequiredContext } from '../ui/useRequiredContext.ts';
import type { AuthStore } from './authStore.ts';

const USER_QUERY_KEY = ['user'];

export const UserContext = createContext<User | null>(null);

/** The last known copy of the signed-in user. It is available offline. */
export function useUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

async function saveUser(authStore: AuthStore, user: User): Promise<User> {
  const { account } = authStore.getState();
  if (account) await authStore.updateState({ account: { ...account, user } });
  return user;
}

/** Keeps the stored user current, and records the disclaimer that was accepted before sign-in. */
export function useUserSync(): void {
  const { apiClient, authStore } = useServices();
  const route = useUser().disclaimerAcceptedAt === null ? routes.acceptDisclaimer : routes.getUser;
  useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const user = await apiClient.request(route);
      return signal.aborted ? user : saveUser(authStore, user);
    },
  });
}

export function useNotificationSettingsMutation(): UseMutationResult<User, Error, NotificationSettings> {
  const { apiClient, authStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => {
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      return saveUser(authStore, await apiClient.request(routes.updateNotificationSettings, { body }));
    },
  });
}
