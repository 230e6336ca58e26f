import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { createPool } from '../db/postgres.ts';
import type { Log } from '../log.ts';
import { repeat } from '../repeat.ts';
import { dismissUnsubscribed, missedNewsFinder } from './catchUp.ts';
import type { LiveParts } from './connections.ts';

const CHECK_PAUSE_MS = 1000;
/** The adapter listens again at most three seconds after the database is back. */
const CHECKS_AFTER_LOSS = 5;

export interface Cluster {
  adapter: ReturnType<typeof createAdapter>;
  watch(parts: LiveParts): void;
  /** Call it after Socket.IO has closed the adapter. */
  close(): Promise<void>;
}

/** Links this process to the others that use the same PostgreSQL. */
export function joinCluster(url: string, log: Log): Cluster {
  let membershipChecksDue = 0;
  let closed = false;
  let stopWatching = async (): Promise<void> => {};
  const report = (err: unknown): void => log.warn({ err }, 'The link to other processes failed');

  const config = { connectionString: url, application_name: 'route-map-adapter', max: 1 };
  // A single connection carries all messages, which keeps them in order.
  const messages = createPool(config, report);
  const listening = createPool(config, report);
  // The adapter never gives a lost connection back, and would then wait for a free one for ever.
  listening.on('connect', (client) =>
    client.once('end', () => {
      membershipChecksDue = CHECKS_AFTER_LOSS;
      if (!closed) client.release(true);
    }),
  );
  const pool = { query: messages.query.bind(messages), connect: () => listening.connect() } as Pool;

  return {
    adapter: createAdapter(pool, { errorHandler: report }),
    watch(parts) {
      const findMissedNews = missedNewsFinder(parts);
      const check = async (): Promise<void> => {
        if (membershipChecksDue > 0) {
          await dismissUnsubscribed(parts);
          membershipChecksDue -= 1;
        }
        await findMissedNews();
      };
      stopWatching = repeat(CHECK_PAUSE_MS, check, report);
    },
    async close() {
      closed = true;
      await stopWatching();
      // Not awaited: the adapter keeps a connection that it was still opening when it was closed.
      void listening.end();
      await messages.end();
    },
  };
}
