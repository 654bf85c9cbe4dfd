import type { Axis } from '@coach/domain/axis';
import type { Difficulty } from '@coach/domain/difficulty';
import type { Tier } from '@coach/domain/entitlement';
import type { Emotion, Hint } from '@coach/domain/reply';
import type { Scorecard } from '@coach/domain/scorecard';
import type { EndReason, Mode, SessionStatus, Turn } from '@coach/domain/session';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';
import { users } from './users.ts';

/** No index covers a column that an ordinary exchange changes, which allows heap-only updates. */
export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    scenarioId: text().notNull(),
    difficulty: text().$type<Difficulty>().notNull(),
    mode: text().$type<Mode>().notNull(),
    status: text().$type<SessionStatus>().notNull(),
    tier: text().$type<Tier>().notNull(),
    startedAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp(),
    endReason: text().$type<EndReason>(),
    exchangeLimit: smallint().notNull(),
    exchangesUsed: smallint().notNull(),
    rewindUsed: boolean().notNull(),
    isSaved: boolean().notNull(),
    version: integer().notNull(),
    seed: integer().notNull(),
    updatedAt: isoTimestamp().notNull(),
    /** The user's `historyRevision` at which the session was saved. */
    historyRevision: integer(),
  },
  (table) => [
    index().on(table.userId, table.status),
    uniqueIndex('sessions_active_index')
      .on(table.userId)
      .where(sql`status = 'active'`),
    index('sessions_scoring_index')
      .on(table.endedAt)
      .where(sql`status = 'scoring'`),
    index('sessions_purge_index')
      .on(sql`coalesce(ended_at, started_at)`)
      .where(sql`not is_saved`),
    index('sessions_history_revision_index')
      .on(table.userId, table.historyRevision)
      .where(sql`is_saved`),
    index('sessions_history_time_index')
      .on(table.userId, table.endedAt)
      .where(sql`is_saved`),
    index('sessions_history_scenario_index')
      .on(table.userId, table.scenarioId, table.endedAt)
      .where(sql`is_saved`),
    check('sessions_exchange_limit_check', sql`exchanges_used between 0 and exchange_limit`),
  ],
);

export const turns = pgTable(
  'turns',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    index: smallint().notNull(),
    id: text().notNull(),
    speaker: text().$type<Turn['speaker']>().notNull(),
    text: text().notNull(),
    rewound: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
    // The remaining columns come from `CharacterReply` and are null for a user turn.
    emotion: text().$type<Emotion>(),
    hint: jsonb().$type<Hint>(),
    isConcluded: boolean(),
    annotations: text(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.index] })],
);

export const scorecards = pgTable('scorecards', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  clarity: smallint().notNull(),
  empathy: smallint().notNull(),
  firmness: smallint().notNull(),
  outcome: smallint().notNull(),
  goalAchieved: boolean().notNull(),
  practiceSeconds: integer().notNull(),
  /** The text of the scorecard, which progress does not read. */
  feedback: jsonb().$type<Omit<Scorecard, Axis | 'goalAchieved'>>().notNull(),
  createdAt: isoTimestamp().notNull(),
});

export const monthlyUsage = pgTable(
  'monthly_usage',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    sessionsStarted: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month] })],
);

/** Tombstones that carry a deletion to the user's other devices. */
export const historyDeletions = pgTable(
  'history_deletions',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    historyRevision: integer().notNull(),
    sessionId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.historyRevision] }), index().on(table.sessionId)],
);
