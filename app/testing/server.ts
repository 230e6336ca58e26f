import { startServerProcess, type ServerProcess } from '../../server/testing/serverProcess';

/** Runs the real server, on an in-memory database, for the tests of one file. */
export function serverForThisFile(env?: Record<string, string>) {
  const server = {} as ServerProcess;
  beforeAll(async () => void Object.assign(server, await startServerProcess(env)));
  afterAll(() => server.kill());
  return server;
}
