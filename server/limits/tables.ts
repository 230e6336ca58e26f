import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** In the database so that all processes count together. Its migration makes it unlogged: no disk sync. */
export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
});
