import { z } from 'zod';
import type { Timing } from '../../config/timing';
import type { SmallStorage } from '../device/device';
import { reportUnexpected, storageError } from '../errors';
import type { Connection } from '../live/connection';
import { backOff, createTimer, createTurns } from '../scheduling';

const errandSchema = z.tuple([z.literal('outbox'), z.enum(['withdraw', 'unsubscribe']), z.string()]);
type Errand = z.infer<typeof errandSchema>[1];

/** What the server must still be told. It lasts across restarts, and is carried out whenever the app is online. */
export interface Outbox {
  add(errand: Errand, subject: string): Promise<void>;
  waiting(errand: Errand): Promise<string[]>;
  /** Tries everything that waits. What fails is tried again later. */
  send(): Promise<void>;
}

export function createOutbox(
  small: SmallStorage,
  connection: Connection,
  timing: Timing,
  carryOut: Record<Errand, (subject: string) => Promise<void>>,
): Outbox {
  const inTurn = createTurns();
  const timer = createTimer(() => void send());
  let failures = 0;

  // An errand is a key of its own, so that two tabs cannot overwrite each other's.
  const keyOf = (errand: Errand, subject: string): string => `outbox/${errand}/${subject}`;

  async function read(): Promise<z.infer<typeof errandSchema>[]> {
    const keys = await small.getAllKeys();
    return keys.map((key) => errandSchema.safeParse(key.split('/')).data).filter((parts) => !!parts);
  }

  async function sendAll(): Promise<void> {
    const errors: unknown[] = [];
    for (const [, errand, subject] of await read()) {
      await carryOut[errand](subject)
        .then(() => small.removeItem(keyOf(errand, subject)))
        .catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  async function send(): Promise<void> {
    timer.cancel();
    try {
      await inTurn('send', sendAll);
      failures = 0;
    } catch (error) {
      reportUnexpected(error);
      if (connection.store.getState().live) timer.runIn(backOff(failures++, timing));
    }
  }

  connection.store.subscribe(({ live }, before) => {
    if (!live) timer.cancel();
    else if (!before.live) void send();
  });

  return {
    add: (errand, subject) =>
      small.setItem(keyOf(errand, subject), new Date().toISOString()).catch((error: unknown) => {
        throw storageError(error);
      }),
    waiting: async (wanted) =>
      (await read()).filter(([, errand]) => errand === wanted).map(([, , subject]) => subject),
    send,
  };
}
