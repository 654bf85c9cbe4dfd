import type { Difficulty } from '@coach/domain/difficulty';
import type { ReportReason } from '@coach/domain/report';
import { pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';
import { users } from './users.ts';

/** A report outlives its session, so it copies the reply and has no foreign key to `sessions` or `turns`. */
export const reports = pgTable(
  'reports',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: text().notNull(),
    turnId: text().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    replyText: text().notNull(),
    scenarioId: text().notNull(),
    difficulty: text().$type<Difficulty>().notNull(),
    createdAt: isoTimestamp().notNull(),
    reviewedAt: isoTimestamp(),
  },
  (table) => [uniqueIndex().on(table.userId, table.sessionId, table.turnId)],
);

export const adReports = pgTable(
  'ad_reports',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    creativeId: text().notNull(),
    reason: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.creativeId] })],
);
