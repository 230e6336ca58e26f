// What each npm command does, after setting up what it needs.
import * as fs from 'node:fs';
import path from 'node:path';
import {
  announce,
  ensureNode,
  ensurePackages,
  ensureTestPrograms,
  ensureWebBuild,
  ROOT,
  run,
} from './setup.mjs';

const [command, ...rest] = process.argv.slice(2);

const node = (args, options) => run(process.execPath, args, options);

/** Runs an installed package's program. */
function tool(name, args, options) {
  const folder = path.join(ROOT, 'node_modules', name);
  const { bin } = JSON.parse(fs.readFileSync(path.join(folder, 'package.json'), 'utf8'));
  const program = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return node([path.join(folder, program), ...args], options);
}

const SUITES = {
  core: () => tool('vitest', ['run', '--project', 'core']),
  server: () => tool('vitest', ['run', '--project', 'server', '--maxWorkers', '3']),
  phones: () => tool('jest', ['--maxWorkers', '2'], { cwd: path.join(ROOT, 'app') }),
  browser: () => tool('@playwright/test', ['test']),
};

const COMMANDS = {
  async start() {
    await ensureWebBuild();
    announce('Starting the server');
    await node(['server/main.ts', ...rest]);
  },

  async build() {
    await ensureWebBuild();
    await node(['scripts/buildServer.mjs']);
  },

  async test() {
    const unknown = rest.find((name) => !(name in SUITES));
    if (unknown)
      throw new Error(`No suite is called ${unknown}. Choose from: ${Object.keys(SUITES).join(', ')}`);
    await ensureTestPrograms();
    await COMMANDS.build();
    for (const name of rest.length > 0 ? rest : Object.keys(SUITES)) {
      announce(`Testing: ${name}`);
      await SUITES[name]();
    }
  },

  async check() {
    announce('Prettier, ESLint and tsc');
    await Promise.all([
      tool('eslint', ['.', '--max-warnings', '0']),
      (async () => {
        await tool('prettier', ['--check', '.']);
        for (const workspace of ['core', 'server', 'app']) await tool('typescript', ['-p', workspace]);
      })(),
    ]);
    announce('The Android and iOS bundles and native projects');
    await node(['scripts/checkPhones.mjs']);
  },

  async bench() {
    await ensureTestPrograms();
    await ensureWebBuild();
    for (const file of fs.globSync('bench/**/*.bench.ts', { cwd: ROOT }).sort()) {
      if (rest.length > 0 && !rest.some((word) => file.includes(word))) continue;
      announce(file);
      await node([file]);
    }
  },

  async soak() {
    await ensureTestPrograms();
    await COMMANDS.build();
    const env = { SOAK_ROUNDS: process.env.SOAK_ROUNDS ?? '5' };
    await tool('vitest', ['run', '--project', 'server', 'faults', 'badInput', 'package'], { env });
  },
};

// A signal sent to npm alone ends only its shell, which would leave the server running and its data locked.
const shell = process.ppid;
setInterval(() => process.ppid === shell || process.kill(process.pid, 'SIGTERM'), 500).unref();

await ensureNode();
await ensurePackages();
await COMMANDS[command]();
