import { outgoingMessageSchema, sessionStateSchema } from '@coach/domain/session';
import { z } from 'zod';
import type { ConversationStore, StoredConversation } from './localStore.ts';
import { selectJson, type SqlDatabase, type SqlStatement } from './sqlDatabase.ts';

const storedConversationSchema = z.object({
  sessionId: z.string(),
  // The server can supply the state again, so an outdated copy must not make the draft unreadable.
  state: sessionStateSchema.nullable().default(null).catch(null),
  draft: z.string().default(''),
  heldMessage: outgoingMessageSchema.nullable().default(null),
  isWrapUpPending: z.boolean().default(false),
}) satisfies z.ZodType<StoredConversation>;

export function createConversationStore(database: SqlDatabase): ConversationStore {
  return {
    async getConversation(sessionId) {
      const [conversation] = await selectJson(
        database,
        'SELECT json FROM conversations WHERE session_id = ?',
        [sessionId],
      );
      return storedConversationSchema.parse(conversation ?? { sessionId });
    },
    async listConversations() {
      return storedConversationSchema
        .array()
        .parse(await selectJson(database, 'SELECT json FROM conversations ORDER BY rowid'));
    },
    async updateConversation(sessionId, update) {
      const fieldUpdates = Object.entries<unknown>(update)
        .filter(([, value]) => value !== undefined)
        .map(([field, value]): SqlStatement => [
          'UPDATE conversations SET json = json_set(json, ?, json(?)) WHERE session_id = ?',
          [`$.${field}`, JSON.stringify(value), sessionId],
        ]);
      await database.executeBatch([
        [
          'INSERT OR IGNORE INTO conversations (session_id, json) VALUES (?, ?)',
          [sessionId, JSON.stringify({ sessionId })],
        ],
        ...fieldUpdates,
      ]);
    },
    async deleteConversation(sessionId) {
      await database.execute('DELETE FROM conversations WHERE session_id = ?', [sessionId]);
    },
  };
}
