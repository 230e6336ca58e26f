import { createAdapter } from '@socket.io/postgres-adapter';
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
  let stopWatching = async (): Promise<void> => {};
  const report = (err: unknown): void => log.warn({ err }, 'The link to other processes failed');

  // One connection listens. A single other one carries all messages, which keeps them in order.
  const pool = createPool(
    { connectionString: url, application_name: 'route-map-adapter', max: 2 },
    (error) => {
      membershipChecksDue = CHECKS_AFTER_LOSS;
      report(error);
    },
  );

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
      await stopWatching();
      await pool.end();
    },
  };
}
