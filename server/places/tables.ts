import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** An .osm.pbf file, and how far its import has come. */
export const placeExtracts = pgTable('place_extracts', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  sha256: text().notNull().unique(),
  /** When a process last started with this file. The latest one replaces the others. */
  chosenAt: timestamp('chosen_at', { withTimezone: true }).notNull().defaultNow(),
  stored: integer().notNull().default(0),
  /** Null until the file has been read. */
  total: integer(),
});

export const places = pgTable(
  'places',
  {
    extractId: integer('extract_id')
      .notNull()
      .references(() => placeExtracts.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    label: text().notNull(),
    /** The words of each of its names. */
    names: text().array().notNull(),
    importance: real().notNull(),
    /** See terms.ts. */
    terms: tsvector().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.extractId, table.number] }),
    // A short pending list keeps each insert short, and the embedded database shares the server's thread.
    index('places_terms').using('gin', table.terms).with({ gin_pending_list_limit: 128 }),
  ],
);
