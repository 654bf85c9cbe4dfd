import { routes } from '@coach/domain/routes';
import type { HistoryStore } from '../storage/localStore.ts';
import type { ApiClient } from './apiClient.ts';
import { hasErrorCode } from './apiError.ts';

interface SyncOptions {
  apiClient: ApiClient;
  history: HistoryStore;
  /** After an abort, no further page is stored. */
  signal: AbortSignal;
  /** Called once if any page was stored, also when a later request fails. */
  onChange: () => Promise<void>;
}

/** Sends the pending deletions, then stores the server's changes page by page. An interrupted sync resumes at its cursor. */
export async function syncHistory({ apiClient, history, signal, onChange }: SyncOptions): Promise<void> {
  for (const sessionId of await history.listPendingDeletions()) {
    await apiClient.request(routes.deleteSavedSession, { params: { sessionId } }).catch((error: unknown) => {
      // A session that the server lacks would otherwise block every later sync.
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
    await history.acknowledgeDeletion(sessionId);
  }

  const initialCursor = await history.getSyncCursor();
  let cursor = initialCursor;
  let hasMore = true;
  try {
    while (hasMore) {
      const changes = await apiClient.request(routes.getHistoryChanges, { query: { cursor } });
      if (signal.aborted || changes.cursor === cursor) return;
      await history.applyChanges(changes);
      ({ cursor, hasMore } = changes);
    }
  } finally {
    if (cursor !== initialCursor) await onChange();
  }
}
