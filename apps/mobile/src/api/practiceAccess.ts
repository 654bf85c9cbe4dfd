import { type PracticeAccess, practiceAccessSchema } from '@coach/domain/access';
import { routes } from '@coach/domain/routes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/services.ts';

export const PRACTICE_ACCESS_QUERY_KEY = ['practiceAccess'];

const STORAGE_KEY = { name: 'practiceAccess', schema: practiceAccessSchema };

export function usePracticeAccessQuery(): UseQueryResult<PracticeAccess> {
  const { apiClient, localStore } = useServices();
  return useQuery({
    queryKey: PRACTICE_ACCESS_QUERY_KEY,
    queryFn: async () => {
      const access = await apiClient.request(routes.getPracticeAccess);
      await localStore.values.setValue(STORAGE_KEY, access);
      return access;
    },
  });
}

/** The phone's copy of the last response, for a launch without a connection. */
export function useStoredPracticeAccess(): PracticeAccess | null {
  const { localStore } = useServices();
  const { data } = useQuery({
    queryKey: ['storedPracticeAccess'],
    queryFn: () => localStore.values.getValue(STORAGE_KEY),
    staleTime: Infinity,
  });
  return data ?? null;
}
