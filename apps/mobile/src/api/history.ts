import type { Difficulty } from '@coach/domain/difficulty';
import type { ScoredSession } from '@coach/domain/history';
import { findHardestDifficultyAchieved, type ProgressRecord } from '@coach/domain/progress';
import type { TipDetail } from '@coach/domain/scorecard';
import {
  type QueryClient,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../services/services.ts';
import { syncHistory } from './syncHistory.ts';

const LOCAL_HISTORY_QUERY_KEY = ['history', 'local'];
const HISTORY_SYNC_QUERY_KEY = ['history', 'sync'];

/** The cancellation matters during a query's first read, which an invalidation alone would not repeat. */
async function restartQueries(queryClient: QueryClient, queryKey: readonly string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Syncs on mount, on reconnection and when the app returns to the foreground. */
export function useHistorySync(): UseQueryResult<null> {
  const { apiClient, localStore } = useServices();
  return useQuery({
    queryKey: HISTORY_SYNC_QUERY_KEY,
    queryFn: async ({ client, signal }) => {
      const onChange = (): Promise<void> => restartQueries(client, LOCAL_HISTORY_QUERY_KEY);
      await syncHistory({ apiClient, history: localStore.history, signal, onChange });
      return null;
    },
  });
}

/** The returned function replaces a sync in progress, whose response may predate the latest change. */
export function useRestartHistorySync(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void restartQueries(queryClient, HISTORY_SYNC_QUERY_KEY), [queryClient]);
}

/** The saved sessions on this device, newest first. */
export function useHistoryRecordsQuery(): UseQueryResult<ProgressRecord[]> {
  const { localStore } = useServices();
  return useQuery({
    queryKey: [...LOCAL_HISTORY_QUERY_KEY, 'records'],
    queryFn: () => localStore.history.listRecords(),
    staleTime: Infinity,
  });
}

export function useSavedSessionQuery(sessionId: string | undefined): UseQueryResult<ScoredSession | null> {
  const { localStore } = useServices();
  return useQuery({
    queryKey: [...LOCAL_HISTORY_QUERY_KEY, 'session', sessionId],
    queryFn: sessionId === undefined ? skipToken : () => localStore.history.getSession(sessionId),
    staleTime: Infinity,
  });
}

export function useLastTip(scenarioId: string): TipDetail | null {
  const lastRecord = useHistoryRecordsQuery().data?.find((record) => record.scenarioId === scenarioId);
  return useSavedSessionQuery(lastRecord?.sessionId).data?.scorecard.tipDetail ?? null;
}

/** The hardest difficulty at which a saved session reached the scenario's goal. */
export function useHardestDifficulty(scenarioId: string): Difficulty | null {
  return findHardestDifficultyAchieved(useHistoryRecordsQuery().data ?? [], scenarioId);
}

/** The returned function stores a new scorecard without waiting for a sync. It ignores an unsaved session. */
export function useSaveToHistory(): (scoredSession: ScoredSession) => Promise<void> {
  const { localStore } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (scoredSession) => {
      if (!scoredSession.session.isSaved) return;
      await localStore.history.saveSession(scoredSession);
      await restartQueries(queryClient, LOCAL_HISTORY_QUERY_KEY);
    },
    [localStore, queryClient],
  );
}

/** Succeeds offline: the next sync sends the deletion to the server. */
export function useDeleteSavedSessionMutation(): UseMutationResult<void, Error, string> {
  const { localStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId) => localStore.history.deleteSession(sessionId),
    onSuccess: () => {
      void restartQueries(queryClient, LOCAL_HISTORY_QUERY_KEY);
      void restartQueries(queryClient, HISTORY_SYNC_QUERY_KEY);
    },
  });
}
