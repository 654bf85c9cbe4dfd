import type { ScoringResult } from '@coach/domain/followUp';
import { routes } from '@coach/domain/routes';
import type { SessionSetup, SessionState } from '@coach/domain/session';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../services/services.ts';
import { useSaveToHistory } from './history.ts';
import { PRACTICE_ACCESS_QUERY_KEY } from './practiceAccess.ts';

export function useCreateSessionMutation(): UseMutationResult<
  SessionState,
  Error,
  SessionSetup & { id: string }
> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => apiClient.request(routes.createSession, { body }),
    // A denial means that the cached rotation or quota is out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: PRACTICE_ACCESS_QUERY_KEY }),
  });
}

/** Stores the opening state, so that the Conversation screen opens without another request. */
export function useActivateSessionMutation(): UseMutationResult<SessionState, Error, string> {
  const { apiClient, localStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId) => apiClient.request(routes.activateSession, { params: { sessionId } }),
    // If the write fails, the screen fetches the state.
    onSuccess: (state, sessionId) =>
      Promise.allSettled([localStore.conversations.updateConversation(sessionId, { state })]),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: PRACTICE_ACCESS_QUERY_KEY }),
  });
}

/** Scores an ended session. The route is idempotent and the server has already retried a failure once. */
export function useScoringQuery(sessionId: string, isEnabled = true): UseQueryResult<ScoringResult> {
  const { apiClient } = useServices();
  const saveToHistory = useSaveToHistory();
  return useQuery({
    queryKey: ['scoring', sessionId],
    queryFn: async ({ client }) => {
      const result = await apiClient.request(routes.scoreSession, { params: { sessionId } });
      // The write must not delay the scorecard. If it fails, the next history sync repeats it.
      void Promise.allSettled([saveToHistory(result)]);
      void client.invalidateQueries({ queryKey: PRACTICE_ACCESS_QUERY_KEY });
      return result;
    },
    enabled: isEnabled,
    staleTime: Infinity,
    retry: false,
  });
}
