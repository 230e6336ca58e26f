import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

type Env = Record<string, string | undefined>;

export interface ServerProcess {
  url: string;
  /** A clean shutdown. Resolves with the exit code. */
  stop(): Promise<number | null>;
  /** kill -9. */
  kill(): Promise<void>;
  /** Stops the server if it is running, and starts it on the same port and data. Needs DATA_DIR or DATABASE_URL. */
  restart(changes?: Env): Promise<void>;
  /** Everything that it has printed and logged, across restarts. */
  output(): string;
  pid(): number;
}

/** Found from the working folder, because Jest has no import.meta and ES modules have no __dirname. */
export function projectRoot(folder = process.cwd()): string {
  if (existsSync(join(folder, 'server', 'main.ts'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run the tests from inside the project');
  return projectRoot(dirname(folder));
}

/** Ends the server when the test process goes away without stopping it. */
const END_WITH_PARENT =
  'data:text/javascript,import{isMainThread as m}from"node:worker_threads";' +
  'm&&process.stdin.on("end",()=>process.kill(process.pid,"SIGKILL")).resume()';

/**
 * Runs the real server on a free port, with an in-memory database unless `env` says otherwise.
 * Only `env` configures it: a developer's own DATABASE_URL never reaches a test.
 */
export async function startServerProcess(
  env: Env = {},
  nodeArgs = [join(projectRoot(), 'server', 'main.ts')],
): Promise<ServerProcess> {
  const system = Object.entries(process.env).filter(([name]) => /^(PATH|SystemRoot|TMPDIR)$/i.test(name));
  let settings: Env = {
    ...Object.fromEntries(system),
    NODE_COMPILE_CACHE: join(projectRoot(), 'node_modules', '.cache', 'server'),
    PORT: '0',
    DATA_DIR: 'memory://',
    ...env,
  };
  let output = '';
  let child: ChildProcess;
  let ended: Promise<number | null>;

  function launch(): Promise<string> {
    const from = output.length;
    child = spawn(process.execPath, ['--import', END_WITH_PARENT, ...nodeArgs], {
      env: settings as NodeJS.ProcessEnv,
    });
    ended = new Promise((resolve) => child.on('close', resolve));
    return new Promise((resolve, reject) => {
      child.stderr!.on('data', (chunk) => (output += chunk));
      child.stdout!.on('data', (chunk) => {
        output += chunk;
        const url = / is at (http:\S+)\n/.exec(output.slice(from))?.[1];
        if (url) resolve(url);
      });
      child.on('error', reject);
      void ended.then((code) => reject(new Error(`The server exited with ${code}:\n${output.slice(from)}`)));
    });
  }

  function end(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return ended;
  }

  const url = await launch();
  return {
    url,
    stop: () => end('SIGTERM'),
    kill: async () => void (await end('SIGKILL')),
    async restart(changes = {}) {
      if (!env.DATA_DIR && !env.DATABASE_URL) {
        throw new Error('A restart would lose the in-memory database: start the server with a DATA_DIR');
      }
      await end('SIGTERM');
      settings = { ...settings, ...changes, PORT: new URL(url).port };
      await launch();
    },
    output: () => output,
    pid: () => child.pid!,
  };
}
