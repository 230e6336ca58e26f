import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readdirSync, realpathSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { call, movePoint, signIn } from './testing/client.ts';
import { projectRoot } from './testing/serverProcess.ts';
import { removeFolder, temporaryFolder } from './testing/storage.ts';
import { ROUNDS, serverForTest } from './testing/suite.ts';

const root = projectRoot();
// Under `npm test`, npm's own variables would point the inner npm back at this project.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(config_local_prefix|package_|lifecycle_)/.test(name),
  ),
);
const run = async (cwd: string, program: string, ...args: string[]) =>
  (await promisify(execFile)(program, args, { cwd, env })).stdout;

function emptyFolder() {
  const folder = temporaryFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

async function expectInstalledCommandToWork(source: string) {
  const folder = emptyFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
  const installed = readdirSync(join(folder, 'node_modules'));
  expect(installed.filter((name) => /^(expo|metro|react|typescript|esbuild)/.test(name))).toEqual([]);

  const command = join(folder, 'node_modules/.bin/shared-route-map');
  expect(await run(folder, command, '--help')).toContain('DATABASE_URL');
  const { url } = await serverForTest({ DATA_DIR: join(folder, 'data') }, [realpathSync(command)]);

  const maker = await signIn(url);
  const { id, code, payload } = await maker.share();
  const viewer = await (await signIn(url)).follow(code);
  await maker.upload(id, { payload: movePoint(payload) });
  expect((await viewer.drained()).updates).toMatchObject([{ version: 2, payload: movePoint(payload) }]);

  const page = await call(url, 'GET', `/m/${code}`);
  expect((await call(url, 'GET', /<script[^>]* src="([^"]+)"/.exec(page.body)![1]!)).status).toBe(200);
  // These two run in worker threads, which are bundles of their own.
  expect((await maker.call('GET', '/geocode?q=Monaco')).body[0].label).toContain('Monaco');
  expect((await call(url, 'GET', '/basemap/world/0/0/0')).status).toBe(200);
}

test('the packed file installs in an empty folder and runs the core job', { timeout: 300_000 }, async () => {
  const web = process.env.WEB_DIR ?? join(root, 'dist/web');
  if (!existsSync(web)) throw new Error('The browser app is not built. Run `npm run build` first.');
  // Packed from a copy, so that nothing is rebuilt under other tests that are running.
  const copy = emptyFolder();
  mkdirSync(join(copy, 'dist'));
  cpSync(join(root, 'package.json'), join(copy, 'package.json'));
  cpSync(web, join(copy, 'dist/web'), { recursive: true });
  await run(root, process.execPath, 'scripts/buildServer.mjs', join(copy, 'dist'));
  await run(copy, 'npm', 'pack', '--ignore-scripts');
  await expectInstalledCommandToWork(
    join(
      copy,
      readdirSync(copy).find((name) => name.endsWith('.tgz'))!,
    ),
  );
});

// It installs and builds the whole project, which takes minutes, so only `npm run soak` runs it.
test.runIf(ROUNDS > 1)(
  'the last commit installs from a git URL and runs the core job',
  { timeout: 1_800_000 },
  () => expectInstalledCommandToWork(`git+${pathToFileURL(root)}`),
);
