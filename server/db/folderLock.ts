import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

const SQLITE_BUSY = 5;

/**
 * Holds the operating system's lock on a file in the folder, and returns its release. The system drops
 * the lock when the process dies, so none is ever stale. SQLite is Node's only built-in way to take one.
 */
export function lockFolder(folder: string): () => void {
  const file = new DatabaseSync(join(folder, 'lock'));
  try {
    file.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    file.close();
    if ((error as { errcode?: number }).errcode !== SQLITE_BUSY) throw error;
    throw new Error('another server is using this folder. Stop it, or set DATABASE_URL to run several.');
  }
  return () => file.close();
}
