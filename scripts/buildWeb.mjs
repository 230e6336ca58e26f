// Builds the browser app: node scripts/buildWeb.mjs [outDir] [--quick]
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { APP_DIR, expo } from './expo.mjs';
import { shrinkFonts } from './web/fonts.mjs';
import { copyMapWorker } from './web/mapWorker.mjs';
import { precompress } from './web/precompress.mjs';
import { stampServiceWorker } from './web/serviceWorker.mjs';

const { values, positionals } = parseArgs({
  options: { quick: { type: 'boolean', default: false } },
  allowPositionals: true,
});
const outDir = path.resolve(positionals[0] ?? path.join(APP_DIR, '../dist/web'));
if (existsSync(outDir) && !existsSync(path.join(outDir, 'service-worker.js'))) {
  await rmdir(outDir).catch((cause) => {
    throw new Error(`${outDir} holds something other than a browser build. Choose another folder.`, {
      cause,
    });
  });
}

// Beside the target, so that the finished build takes its place by a rename.
await mkdir(path.dirname(outDir), { recursive: true });
const scratch = await mkdtemp(`${outDir}.building-`);
const build = path.join(scratch, 'new');
try {
  await expo(['export', '--platform', 'web', '--output-dir', build], { show: true });
  await rm(path.join(build, 'metadata.json'));
  await shrinkFonts(build);
  await copyMapWorker(build);
  await stampServiceWorker(build);
  await precompress(build, values);
  if (existsSync(outDir)) await rename(outDir, path.join(scratch, 'old'));
  await rename(build, outDir);
} finally {
  await rm(scratch, { recursive: true, force: true });
}
console.log(`The browser app is in ${outDir}`);
