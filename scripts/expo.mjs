import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_DIR = path.join(import.meta.dirname, '../app');
export const fromApp = createRequire(path.join(APP_DIR, 'package.json'));

/** Runs Expo's command line with no call to Expo's servers. */
export async function expo(args, { env = {}, cwd = APP_DIR } = {}) {
  const child = spawn(process.execPath, [fromApp.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
