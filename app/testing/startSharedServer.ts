import { startServerProcess } from '../../server/testing/serverProcess';

/** One server for the whole run, since a start takes seconds. All phones share an address, so its limits are high. */
export default async function startSharedServer() {
  const server = await startServerProcess({
    LOG_LEVEL: 'warn',
    ADDRESS_UPLOADS_PER_MINUTE: '100000',
    ADDRESS_GUESSES_PER_MINUTE: '100000',
  });
  process.env.SHARED_SERVER_URL = server.url;
  globalThis.sharedServer = server;
}
