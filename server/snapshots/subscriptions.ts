import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { sqlStateOf } from '../db/failures.ts';
import { Refusal } from '../http/refusal.ts';
import { issuedCodes, snapshots, subscriptions } from './tables.ts';

const FOREIGN_KEY_VIOLATION = '23503';

export interface CodeLookup {
  /** Null once the maker has withdrawn the code. */
  head: { ownerId: string; version: number; updatedAt: Date } | null;
  subscribedAt: Date | null;
}

/** All that is needed to answer for a code, short of its payload. Undefined if it was never issued. */
export async function lookUpCode(
  db: Database,
  userId: string,
  code: string,
): Promise<CodeLookup | undefined> {
  const { ownerId, version, updatedAt } = snapshots;
  const [found] = await db
    .select({ head: { ownerId, version, updatedAt }, subscribedAt: subscriptions.addedAt })
    .from(issuedCodes)
    .leftJoin(snapshots, eq(snapshots.code, issuedCodes.code))
    .leftJoin(subscriptions, and(eq(subscriptions.code, issuedCodes.code), eq(subscriptions.userId, userId)))
    .where(eq(issuedCodes.code, code));
  return found;
}

/** The map's version, or undefined if the user has no subscription to it. */
export async function subscribedVersion(
  db: Database,
  userId: string,
  code: string,
): Promise<number | undefined> {
  const [found] = await db
    .select({ version: snapshots.version })
    .from(subscriptions)
    .innerJoin(snapshots, eq(snapshots.code, subscriptions.code))
    .where(and(eq(subscriptions.code, code), eq(subscriptions.userId, userId)));
  return found?.version;
}

export async function subscribe(db: Database, userId: string, code: string, limit: number): Promise<void> {
  const { rows } = await db
    .execute<{ allowed: boolean }>(
      sql`
      with quota as (select count(*) < ${limit} as allowed from ${subscriptions} where user_id = ${userId}),
      added as (
        insert into ${subscriptions} (code, user_id) select ${code}, ${userId} from quota where allowed
        on conflict do nothing
      )
      select allowed from quota`,
    )
    .catch((error: unknown) => {
      // The map or the user was deleted a moment ago, which would have ended the subscription anyway.
      if (sqlStateOf(error) === FOREIGN_KEY_VIOLATION) return { rows: [{ allowed: true }] };
      throw error;
    });
  if (!rows[0]?.allowed)
    throw new Refusal('limit_reached', `The limit is ${limit} received maps. Remove one first.`);
}

/** False if there was no such subscription. */
export async function unsubscribe(db: Database, userId: string, code: string): Promise<boolean> {
  const ended = await db
    .delete(subscriptions)
    .where(and(eq(subscriptions.code, code), eq(subscriptions.userId, userId)))
    .returning({ code: subscriptions.code });
  return ended.length > 0;
}
