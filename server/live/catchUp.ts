import { eq, sql } from 'drizzle-orm';
import { readSnapshot } from '../snapshots/queries.ts';
import { issuedCodes, snapshots, subscriptions } from '../snapshots/tables.ts';
import type { LiveParts } from './connections.ts';

/**
 * News between processes is lost while the adapter's connection is down, and when a process dies right
 * after a commit. Each call compares the rooms with the database. It acts only on what was also behind at
 * the call before, because news may still be on its way.
 */
export function missedNewsFinder({ db, rooms }: LiveParts): () => Promise<void> {
  /** The stored version of each code whose room was behind; Infinity where the map was withdrawn. */
  let behind = new Map<string, number>();

  return async () => {
    const codes = [...rooms.knownVersions().keys()];
    if (codes.length === 0) return;
    const rows = await db
      .select({ code: issuedCodes.code, version: snapshots.version })
      .from(issuedCodes)
      .leftJoin(snapshots, eq(snapshots.code, issuedCodes.code))
      .where(sql`${issuedCodes.code} = any(${sql.param(codes)})`);

    const known = rooms.knownVersions();
    const isBehind = ([code, version]: [string, number]): boolean => version > (known.get(code) ?? Infinity);
    const overdue = [...behind].filter(isBehind);
    const stored = new Map(rows.map(({ code, version }) => [code, version ?? Infinity]));
    behind = new Map([...stored].filter(isBehind));

    for (const [code] of overdue) {
      const snapshot = await readSnapshot(db, code);
      if (snapshot) rooms.sendVersion(snapshot);
      else if (stored.get(code) === Infinity) rooms.sendRemoval(code);
    }
  };
}

/** Takes out of the rooms whoever unsubscribed while this process was not listening. */
export async function dismissUnsubscribed({ db, rooms }: LiveParts): Promise<void> {
  for (const code of rooms.knownVersions().keys()) {
    const viewers = rooms.viewersOf(code);
    const rows = await db
      .select({ userId: subscriptions.userId })
      .from(snapshots)
      .leftJoin(subscriptions, eq(subscriptions.code, snapshots.code))
      .where(eq(snapshots.code, code));
    // With no snapshot, the viewers stay to be told of its removal.
    if (rows.length === 0) continue;
    const subscribers = new Set(rows.map((row) => row.userId));
    for (const socket of viewers) if (!subscribers.has(socket.data.userId)) rooms.leave(socket, code);
  }
}
