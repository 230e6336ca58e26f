import type { AddressInfo } from 'node:net';
import type { OpenDatabase } from './db/database.ts';
import { addRoutes, createApp } from './http/app.ts';
import { forgetOldCounters } from './limits/rates.ts';
import { startLive } from './live/liveServer.ts';
import { createLog, type Log } from './log.ts';
import { socketPushSender } from './push/sender.ts';
import { repeat } from './repeat.ts';
import type { Settings } from './settings.ts';
import { forgetOldReceipts } from './snapshots/upload.ts';

const TIDY_PAUSE_MS = 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

/** Puts the setting that the operator should look at in front of a failure's message. */
function blame(setting: string): (error: Error) => never {
  return (error) => {
    const cause = error instanceof AggregateError ? error.errors[0] : (error.cause ?? error);
    throw new Error(`${setting}: ${(cause as Error).message}`);
  };
}

async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<OpenDatabase> {
  if (DATABASE_URL) {
    const { openPostgres } = await import('./db/postgres.ts');
    const onLost = (err: Error): void => log.warn({ err }, 'A database connection was lost');
    return openPostgres(DATABASE_URL, onLost).catch(blame('DATABASE_URL'));
  }
  const { openEmbedded } = await import('./db/embedded.ts');
  return openEmbedded(DATA_DIR).catch(blame(`DATA_DIR (${DATA_DIR})`));
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const log = createLog(settings.LOG_LEVEL);
  const database = await openDatabase(settings, log);
  const { db } = database;

  const app = createApp(settings, log);
  const announce = startLive(app, db, settings);
  await addRoutes(app, { db, settings, announce, pushSender: socketPushSender(announce) });
  await app.ready();
  // A long queue, because after a restart every viewer connects within a second or two.
  await app.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 }).catch(blame('HOST and PORT'));

  const tidy = async (): Promise<void> => {
    await forgetOldCounters(db);
    await forgetOldReceipts(db);
    await database.maintain?.();
  };
  const stopTidying = repeat(TIDY_PAUSE_MS, tidy, (err) => log.warn({ err }, 'Tidying the database failed'));

  return {
    port: (app.server.address() as AddressInfo).port,
    async close() {
      // Node closes idle connections only once, and a client may keep its own open after its last reply.
      const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([app.close(), stopTidying()]);
      clearInterval(closingIdle);
      clearTimeout(deadline);
      await database.close();
    },
  };
}
