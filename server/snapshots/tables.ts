import type { Payload } from '@route-map/core';
import { index, integer, json, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';

/** Rows stay for good, so that no code is issued twice. A code with no snapshot was withdrawn. */
export const issuedCodes = pgTable(
  'issued_codes',
  {
    code: text().primaryKey(),
    mapId: uuid('map_id').notNull().unique(),
    issuedTo: uuid('issued_to').references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.issuedTo)],
);

export const snapshots = pgTable(
  'snapshots',
  {
    code: text()
      .primaryKey()
      .references(() => issuedCodes.code),
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id),
    version: integer().notNull(),
    title: text().notNull(),
    // json, not jsonb: it is only ever read whole, and keeps numbers as they were written.
    payload: json().$type<Payload>().notNull(),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const subscriptions = pgTable(
  'subscriptions',
  {
    code: text()
      .notNull()
      .references(() => snapshots.code, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    addedAt: timestamp('added_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.code, table.userId] }), index().on(table.userId)],
);

/** The answer that an upload with an Idempotency-Key was given, for its retries. */
export const uploadReceipts = pgTable(
  'upload_receipts',
  {
    userId: uuid('user_id').notNull(),
    key: text().notNull(),
    requestHash: text('request_hash').notNull(),
    code: text()
      .notNull()
      .references(() => snapshots.code, { onDelete: 'cascade' }),
    version: integer().notNull(),
    recipients: integer().notNull(),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index().on(table.code),
    index().on(table.updatedAt),
  ],
);
