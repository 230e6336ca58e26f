#!/usr/bin/env node
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import manifest from '../package.json' with { type: 'json' };
import { describeSettings, readSettings } from './settings.ts';

const USAGE = `Usage: shared-route-map [--help] [--version]

Serves Shared Route Map: the browser app, the API and live updates.
Settings are environment variables, shown here with their defaults.
`;

/** For a server that listens everywhere: this computer's address, then those that other devices can use. */
function hostsOf(host: string): string[] {
  if (host !== '0.0.0.0' && host !== '::') return [isIPv6(host) ? `[${host}]` : host];
  const outward = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return ['127.0.0.1', ...outward.map(({ address }) => address)];
}

async function run(): Promise<void> {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } },
  });
  if (values.help) return console.log(`${USAGE}\n${describeSettings()}`);
  if (values.version) return console.log(manifest.version);

  const settings = readSettings(process.env);
  const { startServer } = await import('./server.ts');
  const server = await startServer(settings);

  // Ctrl+C under npm arrives twice, from the terminal and from npm.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
  for (const host of hostsOf(settings.HOST))
    console.log(`Shared Route Map is at http://${host}:${server.port}`);
}

await run().catch((error: Error) => {
  console.error(`Shared Route Map did not start.\n${error.message}`);
  process.exit(1);
});
