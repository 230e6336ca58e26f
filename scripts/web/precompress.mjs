import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { listFiles } from './files.mjs';

const COMPRESSIBLE = /\.(html|m?js|css|json|svg|ttf|ico)$/;
const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

/** Gzip as well as Brotli, because browsers ask for Brotli only over HTTPS and on localhost. */
export async function precompress(build, { quick }) {
  const files = (await listFiles(build)).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const target = path.join(build, file);
      const bytes = await readFile(target);
      await writeFile(`${target}.gz`, await gzip(bytes, { level: 9 }));
      if (!quick) await writeFile(`${target}.br`, await brotli(bytes));
    }),
  );
}
