import { startServerProcess, type ServerProcess } from '../../server/testing/serverProcess';

/** The real server, on an in-memory database: the run's shared one, or with `env` one of this file's own. */
export function serverForThisFile(env?: Record<string, string>) {
  const server = { url: process.env.SHARED_SERVER_URL } as ServerProcess;
  if (env) {
    beforeAll(async () => void Object.assign(server, await startServerProcess(env)));
    afterAll(() => server.kill());
  }
  return server;
}
