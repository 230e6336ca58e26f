import type { Payload, Snapshot } from '@route-map/core';
import { and, desc, eq, type Column } from 'drizzle-orm';
import { asOwner } from '../accounts/queries.ts';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { issuedCodes, snapshots, subscriptions } from './tables.ts';

const { code, version, title, payload, ownerId, updatedAt } = snapshots;

export interface OwnMap {
  id: string;
  code: string;
  version: number;
  title: string;
  recipients: number;
  updatedAt: Date;
}

export function recipientCount(db: Database, ofCode: string | Column): ReturnType<Database['$count']> {
  return db.$count(subscriptions, eq(subscriptions.code, ofCode));
}

export function listOwnMaps(db: Database, userId: string, mapId?: string): Promise<OwnMap[]> {
  return db
    .select({ id: issuedCodes.mapId, code, version, title, updatedAt, recipients: recipientCount(db, code) })
    .from(snapshots)
    .innerJoin(issuedCodes, eq(issuedCodes.code, code))
    .where(and(eq(ownerId, userId), mapId ? eq(issuedCodes.mapId, mapId) : undefined))
    .orderBy(desc(updatedAt));
}

export async function readSnapshot(db: Database, ofCode: string): Promise<Snapshot | undefined> {
  const [row] = await db
    .select({ version, title, updatedAt, payload })
    .from(snapshots)
    .where(eq(code, ofCode));
  return row && toSnapshot({ ...row, code: ofCode });
}

export function toSnapshot(row: Omit<OwnMap, 'id' | 'recipients'> & { payload: Payload }): Snapshot {
  const { code, version, title, payload } = row;
  return { code, version, title, updated_at: row.updatedAt.toISOString(), payload };
}

/** Deletes the snapshot with its subscriptions and receipts. False if it was gone already. */
export function withdraw(db: Database, userId: string, ofCode: string): Promise<boolean> {
  return asOwner(db, userId, async (tx) => {
    const issuedToCaller = and(eq(issuedCodes.code, ofCode), eq(issuedCodes.issuedTo, userId));
    if ((await tx.$count(issuedCodes, issuedToCaller)) === 0) {
      throw new Refusal('not_owner', 'Only the maker of a map can delete it.');
    }
    return (await tx.delete(snapshots).where(eq(code, ofCode)).returning({ code })).length > 0;
  });
}
