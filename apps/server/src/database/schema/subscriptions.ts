import type { EntitlementSource } from '@coach/domain/entitlement';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';
import { users } from './users.ts';

/** The primary key binds each subscription to one user. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    source: text().$type<EntitlementSource>().notNull(),
    /** Apple's original transaction id, Google's purchase token, or the user id for an operator's grant. */
    externalId: text().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: text(),
    isSandbox: boolean().notNull().default(false),
    willRenew: boolean().notNull().default(false),
    expiresAt: isoTimestamp().notNull(),
    recheckAt: isoTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.source, table.externalId] }), index().on(table.userId)],
);
