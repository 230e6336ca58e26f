import type { PushEvent, Snapshot } from '@route-map/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../db/database.ts';
import type { Announce } from '../live/news.ts';
import { subscriptions } from '../snapshots/tables.ts';

export interface PushTarget {
  userId: string;
  pushToken: string;
}

/** All that a push vendor would have to implement. It is called once for each upload. */
export interface PushSender {
  send(targets: PushTarget[], event: PushEvent): Promise<void>;
}

/** With no vendor, a push is the `push` event on each of the user's open connections. */
export function socketPushSender(announce: Announce): PushSender {
  return {
    send: (targets, event) => announce({ kind: 'push', userIds: targets.map((to) => to.userId), event }),
  };
}

/** An owner cannot subscribe to their own map, and so gets none. */
export async function pushToSubscribers(db: Database, sender: PushSender, snapshot: Snapshot): Promise<void> {
  const { code, version, title } = snapshot;
  const targets = await db
    .select({ userId: users.id, pushToken: sql<string>`${users.pushToken}` })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(and(eq(subscriptions.code, code), eq(users.notify, true), isNotNull(users.pushToken)));
  if (targets.length > 0) await sender.send(targets, { code, version, title });
}
