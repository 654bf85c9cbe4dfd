import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';

export const users = pgTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  createdAt: isoTimestamp().notNull(),
  disclaimerAcceptedAt: isoTimestamp(),
  notifyMonthly: boolean().notNull().default(false),
  notifyNudge: boolean().notNull().default(false),
  /** Identifies the user to the stores, which require a UUID. */
  accountToken: uuid().notNull().unique('users_account_token_unique').defaultRandom(),
  /** The two entitlement columns summarise `subscriptions`, so that authentication needs no second query. */
  entitlementExpiresAt: isoTimestamp(),
  entitlementRecheckAt: isoTimestamp(),
  /** Counts saves and deletions of history. It changes under the row lock, so revisions commit in order. */
  historyRevision: integer().notNull().default(0),
  /** Running totals of the history, so that progress does not scan it. */
  savedSessionCount: integer().notNull().default(0),
  savedPracticeSeconds: integer().notNull().default(0),
});

export type UserRow = typeof users.$inferSelect;
