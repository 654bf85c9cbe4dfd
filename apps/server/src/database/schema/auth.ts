import { bigint, boolean, index, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';
import { users } from './users.ts';

export const signInChallenges = pgTable(
  'sign_in_challenges',
  {
    id: text().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    linkTokenHash: text().notNull(),
    deviceSecretHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: isoTimestamp().notNull(),
    consumedAt: isoTimestamp(),
  },
  (table) => [index().on(table.email)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessTokenHash: text().primaryKey(),
    refreshTokenHash: text().notNull().unique('token_pairs_refresh_token_hash_unique'),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A family is the chain of pairs that descend from one sign-in; each refresh adds a generation. */
    familyId: text().notNull(),
    generation: integer().notNull(),
    /** The first use of a pair revokes the earlier generations of its family. */
    isUsed: boolean().notNull(),
    accessExpiresAt: isoTimestamp().notNull(),
    refreshExpiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId, table.familyId), index().on(table.refreshExpiresAt)],
);

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
