import { and, gt, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import type { Settings } from '../settings.ts';
import { rateCounters } from './tables.ts';

export interface Caller {
  userId: string;
  address: string;
}

interface Rate {
  key: string;
  limit: number;
  /** What is counted, in the words of the refusal. */
  of: string;
}

interface Counter {
  key: string;
  used: number;
  secondsLeft: number;
}

const MINUTE = 60;
const HOUR = 3600;

const { key, used, resetsAt } = rateCounters;
const COUNTER = { key, used, secondsLeft: sql<number>`ceil(extract(epoch from ${resetsAt} - now()))::int` };

/** Adds to each counter. A counter's window opens with its first use. */
function add(db: Database, seconds: number, amounts: { key: string; used: number }[]): Promise<Counter[]> {
  const running = sql`${resetsAt} > now()`;
  return db
    .insert(rateCounters)
    .values(
      amounts.map((amount) => ({ ...amount, resetsAt: sql`now() + make_interval(secs => ${seconds})` })),
    )
    .onConflictDoUpdate({
      target: key,
      set: {
        used: sql`excluded.used + case when ${running} then ${used} else 0 end`,
        resetsAt: sql`case when ${running} then ${resetsAt} else excluded.resets_at end`,
      },
    })
    .returning(COUNTER);
}

function refuseIfSpent(rates: Rate[], counters: Counter[], usedBefore: (counter: Counter) => number): void {
  for (const { key, limit, of } of rates) {
    const counter = counters.find((candidate) => candidate.key === key);
    if (counter && usedBefore(counter) >= limit) {
      const wait = Math.max(1, counter.secondsLeft);
      throw new Refusal('rate_limited', `The limit is ${limit} ${of}. Try again in ${wait} s.`, wait);
    }
  }
}

async function spend(db: Database, seconds: number, rates: Rate[]): Promise<void> {
  const amounts = rates.map(({ key }) => ({ key, used: 1 }));
  refuseIfSpent(rates, await add(db, seconds, amounts), (counter) => counter.used - 1);
}

export function countNewUser(db: Database, settings: Settings, address: string): Promise<void> {
  const limit = settings.ADDRESS_NEW_USERS_PER_HOUR;
  return spend(db, HOUR, [{ key: `users ${address}`, limit, of: 'new users an hour from one address' }]);
}

/** Call it inside the upload's transaction, so that a refused upload uses up nothing. */
export function countUpload(tx: Database, settings: Settings, { userId, address }: Caller): Promise<void> {
  return spend(tx, MINUTE, [
    { key: `uploads ${userId}`, limit: settings.USER_UPLOADS_PER_MINUTE, of: 'uploads a minute' },
    {
      key: `uploads ${address}`,
      limit: settings.ADDRESS_UPLOADS_PER_MINUTE,
      of: 'uploads a minute from one address',
    },
  ]);
}

function guessRates(settings: Settings, { userId, address }: Caller): Rate[] {
  return [
    { key: `guesses ${userId}`, limit: settings.USER_GUESSES_PER_MINUTE, of: 'unknown codes a minute' },
    {
      key: `guesses ${address}`,
      limit: settings.ADDRESS_GUESSES_PER_MINUTE,
      of: 'unknown codes a minute from one address',
    },
  ];
}

/** Counts each different code once, so that a misprint on a poster does not shut out a whole venue. */
export function countGuess(db: Database, settings: Settings, caller: Caller, code: string): Promise<void> {
  const rates = guessRates(settings, caller);
  return db.transaction(async (tx) => {
    const marks = rates.map(({ key }) => ({ key: `${key} ${code}`, used: 1 }));
    const tries = await add(tx, MINUTE, marks);
    const cost = (key: string): number =>
      Number(tries.find((mark) => mark.key === `${key} ${code}`)?.used === 1);
    const amounts = rates.map(({ key }) => ({ key, used: cost(key) }));
    refuseIfSpent(rates, await add(tx, MINUTE, amounts), (counter) => counter.used - cost(counter.key));
  });
}

/** Past the limit a real code is refused just as an unknown one is, so that guessing learns nothing. */
export async function refuseIfGuessing(db: Database, settings: Settings, caller: Caller): Promise<void> {
  const rates = guessRates(settings, caller);
  const keys = rates.map((rate) => rate.key);
  const counters = await db
    .select(COUNTER)
    .from(rateCounters)
    .where(and(inArray(key, keys), gt(resetsAt, sql`now()`)));
  refuseIfSpent(rates, counters, (counter) => counter.used);
}

export async function forgetOldCounters(db: Database): Promise<void> {
  // Skipping rows in use keeps this from deadlocking with a request that holds two of them.
  const ended = db
    .select({ key })
    .from(rateCounters)
    .where(lt(resetsAt, sql`now()`))
    .for('update', { skipLocked: true });
  await db.delete(rateCounters).where(inArray(key, ended));
}
