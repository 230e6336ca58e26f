import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Every file of a build, as the path that a browser asks for. */
export async function listFiles(build) {
  const entries = await readdir(build, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => `/${path.relative(build, path.join(entry.parentPath, entry.name))}`.replaceAll('\\', '/'))
    .sort();
}

const HASH_AND_ENDING = /[0-9a-f]{32}\.\w+$/;

/**
 * Gives a file new contents, and so a new hash in its name, because browsers keep such files for good.
 * The same then goes for each script that names it.
 */
export async function replaceHashedFile(build, file, contents, ending = path.extname(file)) {
  const renamed = file.replace(HASH_AND_ENDING, createHash('md5').update(contents).digest('hex') + ending);
  await rm(path.join(build, file));
  await writeFile(path.join(build, renamed), contents);

  const [oldName, newName] = [path.basename(file), path.basename(renamed)];
  for (let user; (user = await findText(build, (text) => text.includes(oldName)));) {
    const text = user.text.replaceAll(oldName, newName);
    if (HASH_AND_ENDING.test(user.file)) await replaceHashedFile(build, user.file, text);
    else await writeFile(path.join(build, user.file), text);
  }
}

/** The first script or page whose text passes the test. */
export async function findText(build, test) {
  for (const file of (await listFiles(build)).filter((other) => /\.(js|html)$/.test(other))) {
    const text = await readFile(path.join(build, file), 'utf8');
    if (test(text)) return { file, text };
  }
  return undefined;
}
