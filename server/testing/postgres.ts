import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findBinaries() {
  if (process.env.PG_BIN) return process.env.PG_BIN;
  const onPath = (process.env.PATH ?? '').split(delimiter);
  const hasPgConfig = onPath.some((folder) => existsSync(join(folder, 'pg_config')));
  const found = [
    ...onPath,
    ...(hasPgConfig ? [execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim()] : []),
    ...(existsSync(DEBIAN_FOLDER)
      ? readdirSync(DEBIAN_FOLDER).map((v) => join(DEBIAN_FOLDER, v, 'bin'))
      : []),
  ].find((folder) => existsSync(join(folder, 'initdb')));
  if (!found) throw new Error('PostgreSQL was not found. Install it, or set PG_BIN to the folder of initdb.');
  // Where initdb is only linked onto the PATH, the other programs are beside its target.
  return dirname(realpathSync(join(found, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export type Postgres = Awaited<ReturnType<typeof startPostgres>>;

/** A PostgreSQL server of its own, with default settings, in a temporary folder. */
export async function startPostgres() {
  const binaries = findBinaries();
  const folder = mkdtempSync(join(tmpdir(), 'route-map-pg-'));
  const owner = unprivileged();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid!);
  const options = { ...owner, cwd: folder, env: { PATH: process.env.PATH, LC_ALL: 'C' } };
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(binaries, program), args, options);
  await run('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let child: ChildProcess;
  let ended: Promise<unknown>;

  function start() {
    const args = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', ''];
    child = spawn(join(binaries, 'postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    ended = once(child, 'exit');
    let log = '';
    return new Promise<void>((resolve, reject) => {
      child.stderr!.on('data', (chunk) => {
        log = (log + chunk).slice(-20_000);
        if (log.includes('ready to accept connections')) resolve();
      });
      ended.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)), reject);
    });
  }

  /** "fast" is an ordinary restart's stop. "immediate" is a crash, and needs recovery. */
  async function stop(mode: 'fast' | 'immediate' = 'fast') {
    child.kill(mode === 'fast' ? 'SIGINT' : 'SIGQUIT');
    await ended;
  }

  async function query(text: string, values?: unknown[]) {
    const client = new pg.Client(url);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  const stopAtExit = () => child.kill('SIGQUIT');
  process.once('exit', stopAtExit);
  await start();
  return {
    url,
    start,
    stop,
    query,
    /** Runs one of PostgreSQL's programs in the temporary folder. */
    run,
    async destroy() {
      await stop('immediate');
      process.off('exit', stopAtExit);
      rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
