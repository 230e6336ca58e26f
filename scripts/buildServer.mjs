// Bundles the server and core into dist/, or into the folder given, for the `shared-route-map` command.
//
// `npm pack` builds through "prepack". An install from a git URL runs only "prepare", as a plain
// `npm install` does too, so that script builds only where npm has set _PACOTE_NO_PREPARE_: in its clone.
import { deepStrictEqual } from 'node:assert';
import { cpSync, globSync, readFileSync, rmSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { build } from 'esbuild';

const root = join(import.meta.dirname, '..');
const outdir = resolve(process.argv[2] ?? join(root, 'dist'));
const dependenciesIn = (folder) =>
  JSON.parse(readFileSync(join(root, folder, 'package.json'), 'utf8')).dependencies;

const libraries = dependenciesIn('server');
delete libraries['@route-map/core'];
deepStrictEqual(
  dependenciesIn('.'),
  libraries,
  'package.json must list the same dependencies as server/package.json',
);

const workers = globSync('server/*/*.worker.ts', { cwd: root });
await build({
  absWorkingDir: root,
  entryPoints: [
    { in: 'server/main.ts', out: 'server' },
    ...workers.map((file) => ({ in: file, out: basename(file, '.ts') })),
  ],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node24',
  external: Object.keys(libraries),
});

rmSync(join(outdir, 'migrations'), { recursive: true, force: true });
cpSync(join(root, 'server/db/migrations'), join(outdir, 'migrations'), { recursive: true });
