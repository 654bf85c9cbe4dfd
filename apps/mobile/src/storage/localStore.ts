import type { HistoryChanges, ScoredSession } from '@coach/domain/history';
import type { ProgressRecord } from '@coach/domain/progress';
import type { OutgoingMessage, SessionState } from '@coach/domain/session';
import type { z } from 'zod';

/** Declared by the module that owns the value. */
export interface ValueKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** Single JSON values, such as the practice access and the entitlement. */
export interface ValueStore {
  /** Null if the value is absent or does not match `key.schema`. */
  getValue: <Value>(key: ValueKey<Value>) => Promise<Value | null>;
  setValue: <Value>(key: ValueKey<Value>, value: Value) => Promise<void>;
}

export interface StoredConversation {
  sessionId: string;
  /** The last state received from the server. */
  state: SessionState | null;
  draft: string;
  /** A sent message that the server has not acknowledged. */
  heldMessage: OutgoingMessage | null;
  isWrapUpPending: boolean;
}

export type ConversationUpdate = Partial<Omit<StoredConversation, 'sessionId'>>;

/** What an unscored session needs to survive a restart. */
export interface ConversationStore {
  /** Returns empty fields for an unknown `sessionId`. */
  getConversation: (sessionId: string) => Promise<StoredConversation>;
  listConversations: () => Promise<StoredConversation[]>;
  /** Creates the conversation if necessary, and changes only the fields that `update` has. */
  updateConversation: (sessionId: string, update: ConversationUpdate) => Promise<void>;
  deleteConversation: (sessionId: string) => Promise<void>;
}

/** The offline copy of the user's saved sessions. */
export interface HistoryStore {
  /** Newest first. */
  listRecords: () => Promise<ProgressRecord[]>;
  getSession: (sessionId: string) => Promise<ScoredSession | null>;
  saveSession: (scoredSession: ScoredSession) => Promise<void>;
  getSyncCursor: () => Promise<number>;
  /** Stores one page of changes and its cursor atomically. */
  applyChanges: (changes: HistoryChanges) => Promise<void>;
  /** Deletes the local copy and records a pending deletion, which prevents a sync from restoring it. */
  deleteSession: (sessionId: string) => Promise<void>;
  listPendingDeletions: () => Promise<string[]>;
  /** Records that the server has deleted `sessionId`. */
  acknowledgeDeletion: (sessionId: string) => Promise<void>;
}

/** Operations run in call order, so a read sees every earlier write, awaited or not. */
export interface LocalStore {
  values: ValueStore;
  conversations: ConversationStore;
  history: HistoryStore;
  /** True if this process created the database. Secure storage may then hold an earlier installation's tokens. */
  isNewInstallation: () => Promise<boolean>;
  /** Makes `isNewInstallation` false. */
  acknowledgeInstallation: () => Promise<void>;
  /** Deletes every row of every table. */
  clearAll: () => Promise<void>;
}
