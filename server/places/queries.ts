import type { FoundPlace } from '@route-map/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { PlaceQuery } from './ranking.ts';
import { placeExtracts, places } from './tables.ts';
import { likelyQueries, matchQuery } from './terms.ts';

export type Extract = typeof placeExtracts.$inferSelect;
export type StoredPlace = FoundPlace & { names: string[]; importance: number };

const ROWS_A_QUERY = 40;
const ROWS_A_DELETE = 1000;

async function takeFromEach(db: Database, tsqueries: string[]): Promise<StoredPlace[]> {
  const wanted = tsqueries.map((text) => sql`${text}::text::tsquery`);
  // MATERIALIZED keeps the planner on the index: under a bare LIMIT it may bet on scanning the whole table.
  const { rows } = await db.execute<StoredPlace>(sql`
    select found.*
    from unnest(array[${sql.join(wanted, sql`, `)}]) as wanted,
    lateral (
      with matches as materialized (
        select lat, lng, label, names, importance from ${places} where terms @@ wanted
      )
      select * from matches limit ${ROWS_A_QUERY}
    ) as found`);
  return rows;
}

/** A common word can match a million places, too many to rank. Then only the likeliest are taken. */
export async function findPlaces(db: Database, query: PlaceQuery): Promise<StoredPlace[]> {
  const some = await takeFromEach(db, [matchQuery(query.words)]);
  return some.length < ROWS_A_QUERY ? some : [...some, ...(await takeFromEach(db, likelyQueries(query)))];
}

export async function chooseExtract(db: Database, sha256: string): Promise<Extract> {
  const [extract] = await db
    .insert(placeExtracts)
    .values({ sha256 })
    .onConflictDoUpdate({ target: placeExtracts.sha256, set: { chosenAt: sql`now()` } })
    .returning();
  return extract!;
}

/**
 * Stores the places that follow `extract.stored`, unless another process has done so meanwhile. Gives the
 * extract as it now stands, or nothing if a newer one has replaced it.
 */
export function storeBatch(db: Database, extract: Extract, batch: string): Promise<Extract | undefined> {
  const thisOne = eq(placeExtracts.id, extract.id);
  return db.transaction(async (tx) => {
    const [claimed] = await tx
      .update(placeExtracts)
      .set({ total: extract.total, stored: sql`stored + jsonb_array_length(${batch}::text::jsonb)` })
      .where(and(thisOne, eq(placeExtracts.stored, extract.stored)))
      .returning();
    if (!claimed) return (await tx.select().from(placeExtracts).where(thisOne))[0];
    await tx.execute(sql`
      insert into ${places} (extract_id, number, lat, lng, label, names, importance, terms)
      select ${extract.id}, ${extract.stored} + ordinality, lat, lng, label, names, importance, array_to_tsvector(terms)
      from rows from (jsonb_to_recordset(${batch}::text::jsonb)
        as (lat float8, lng float8, label text, names text[], importance real, terms text[])) with ordinality`);
    return claimed;
  });
}

/** Removes a few places of an extract that was chosen before this one. False once there is none left. */
export function trimEarlierExtracts(db: Database, { id }: Extract): Promise<boolean> {
  const chosenAt = sql`(select chosen_at from ${placeExtracts} where id = ${id})`;
  return db.transaction(async (tx) => {
    const [earlier] = await tx
      .select()
      .from(placeExtracts)
      .where(lt(placeExtracts.chosenAt, chosenAt))
      .for('update');
    if (!earlier) return false;
    // From the end, so that what is left is an import cut short, should that file be chosen again.
    const stored = Math.max(0, earlier.stored - ROWS_A_DELETE);
    await tx.delete(places).where(and(eq(places.extractId, earlier.id), gt(places.number, stored)));
    if (stored > 0) await tx.update(placeExtracts).set({ stored }).where(eq(placeExtracts.id, earlier.id));
    else await tx.delete(placeExtracts).where(eq(placeExtracts.id, earlier.id));
    return true;
  });
}
