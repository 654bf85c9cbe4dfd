import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './apiError.ts';

const MAX_QUERY_RETRIES = 2;

export function createQueryClient(): QueryClient {
  // `networkMode: 'always'` lets local reads run offline and makes requests fail visibly instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRIES && error instanceof ApiError && error.isRetryable,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
