import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '../../ui/StateViews.tsx';

/** The loading or error state of a query on the local history. */
export function HistoryReadState({ query }: { query: UseQueryResult }): ReactElement {
  if (!query.isError) return <LoadingState label="Loading your history" />;
  return (
    <ErrorState
      message="We couldn’t read the history on this phone. If retrying doesn’t help, sign out and back in to download it again."
      onRetry={() => void query.refetch()}
    />
  );
}
