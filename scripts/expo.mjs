import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIR = path.join(import.meta.dirname, '../app');
export const fromApp = createRequire(path.join(APP_DIR, 'package.json'));

/** Runs one of Expo's programs with no call to Expo's servers. Gives its output; a failure's message has its errors. */
export async function expo(args, { env = {}, cwd = APP_DIR, program = 'cli', show = false } = {}) {
  const run = promisify(execFile)(process.execPath, [fromApp.resolve(`expo/bin/${program}`), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    maxBuffer: Infinity,
  });
  if (show) {
    run.child.stdout.pipe(process.stdout);
    run.child.stderr.pipe(process.stderr);
  }
  return (await run).stdout;
}
