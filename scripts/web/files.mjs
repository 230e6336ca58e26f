import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Every file of a build, as the path that a browser asks for. */
export async function listFiles(build) {
  const entries = await readdir(build, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => `/${path.relative(build, path.join(entry.parentPath, entry.name))}`.replaceAll('\\', '/'))
    .sort();
}
