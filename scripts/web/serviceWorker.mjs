import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { listFiles } from './files.mjs';

const WORKER = '/service-worker.js';

/** Tells the service worker its files. Any change to one changes the worker, so browsers install it anew. */
export async function stampServiceWorker(build) {
  const files = (await listFiles(build)).filter((file) => file !== WORKER);
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(await readFile(path.join(build, file)));
  const release = { id: hash.digest('hex').slice(0, 16), files };
  const worker = path.join(build, WORKER);
  await writeFile(worker, `const RELEASE = ${JSON.stringify(release)};\n${await readFile(worker, 'utf8')}`);
}
