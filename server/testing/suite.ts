import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';
import { signIn } from './client.ts';
import { startPostgres, type Postgres } from './postgres.ts';
import { startServerProcess, type ServerProcess } from './serverProcess.ts';
import { createStorage, DATABASES, type DatabaseKind } from './storage.ts';

/** How many times over the fault tests run. `npm run soak` raises it. */
export const ROUNDS = Number(process.env.SOAK_ROUNDS ?? 1);
export const FAULT_TEST = { timeout: 180_000 * ROUNDS };

export class Setup {
  server!: ServerProcess;
  postgres?: Postgres;

  get url() {
    return this.server.url;
  }

  user = (options?: Parameters<typeof signIn>[1]) => signIn(this.url, options);

  /** A maker with an uploaded map. */
  sharedMap = async (...payload: Parameters<Awaited<ReturnType<typeof signIn>>['share']>) => {
    const maker = await this.user();
    return { maker, ...(await maker.share(...payload)) };
  };
}

/** Runs the tests against a real server on each database. */
export function onEachDatabase(tests: (setup: Setup, kind: DatabaseKind) => void, env = {}) {
  describe.each(DATABASES)('on %s', (kind) => {
    const setup = new Setup();
    beforeAll(async () => {
      if (kind === 'PostgreSQL') setup.postgres = await startPostgres();
      setup.server = await startServerProcess({ DATABASE_URL: setup.postgres?.url, ...env });
    });
    afterAll(async () => {
      await setup.server?.kill();
      await setup.postgres?.destroy();
    });
    tests(setup, kind);
  });
}

export async function serverForTest(...args: Parameters<typeof startServerProcess>) {
  const server = await startServerProcess(...args);
  onTestFinished(() => server.kill());
  return server;
}

export async function storageForTest(kind: DatabaseKind) {
  const storage = await createStorage(kind);
  onTestFinished(() => storage.destroy());
  return storage;
}

export async function postgresForTest() {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.destroy());
  return postgres;
}

export const times = <Item>(count: number, make: (index: number) => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
