import { hash, randomBytes } from 'node:crypto';
import type { Preferences, SignInReply } from '@route-map/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { snapshots } from '../snapshots/tables.ts';
import { sessions, users } from './tables.ts';

/** A device that loses its token to this cap signs in again with its secret. */
const SESSIONS_PER_USER = 50;

/** Tokens and secrets are long and random, so a fast hash protects them as well as a slow one. */
const digest = (credential: string): string => hash('sha256', credential, 'base64url');

export const notSignedIn = (): Refusal =>
  new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer <token>".');

export async function userOfToken(db: Database, token: string): Promise<string | undefined> {
  const [session] = await db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, digest(token)));
  return session?.userId;
}

export async function isKnownSecret(db: Database, secret: string): Promise<boolean> {
  return (await db.$count(users, eq(users.secretHash, digest(secret)))) > 0;
}

/** Opens a session for the secret's user, who is created if need be, in one statement and one disk sync. */
export async function openSession(db: Database, secret: string | undefined): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  const { rows } = await db.execute<{ user_id: string }>(sql`
    with account as (
      insert into ${users} (secret_hash) values (${secret === undefined ? null : digest(secret)})
      on conflict (secret_hash) do update set secret_hash = excluded.secret_hash
      returning id
    )
    insert into ${sessions} (token_hash, user_id) select ${digest(token)}, id from account
    returning user_id`);
  return { user_id: rows[0]!.user_id, token };
}

export async function closeOldestSessions(db: Database, userId: string): Promise<void> {
  const oldest = db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.createdAt))
    .offset(SESSIONS_PER_USER);
  await db.delete(sessions).where(and(eq(sessions.userId, userId), inArray(sessions.tokenHash, oldest)));
}

/** Runs `work` in a transaction, after any other change to this user's maps, on any process. */
export function asOwner<Result>(
  db: Database,
  userId: string,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) throw notSignedIn();
    return work(tx);
  });
}

export async function savePreferences(
  db: Database,
  userId: string,
  { notify, push_token }: Partial<Preferences>,
): Promise<Preferences> {
  const [saved] = await db
    .update(users)
    .set({ notify: notify ?? users.notify, pushToken: push_token })
    .where(eq(users.id, userId))
    .returning({ notify: users.notify, push_token: users.pushToken });
  if (!saved) throw notSignedIn();
  return saved;
}

/** Returns the codes that went with the user. */
export function eraseUser(db: Database, userId: string): Promise<string[]> {
  return asOwner(db, userId, async (tx) => {
    const gone = await tx
      .delete(snapshots)
      .where(eq(snapshots.ownerId, userId))
      .returning({ code: snapshots.code });
    await tx.delete(users).where(eq(users.id, userId));
    return gone.map(({ code }) => code);
  });
}
