import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../db/embedded.ts';
import { openPostgres } from '../db/postgres.ts';
import { startPostgres } from './postgres.ts';

export const DATABASES = ['PGlite', 'PostgreSQL'] as const;
export type DatabaseKind = (typeof DATABASES)[number];

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'route-map-'));
export const removeFolder = (folder: string) => rmSync(folder, { recursive: true, force: true });

/** An empty database on disk. Backing up, restoring and opening it are for while no server runs. */
export async function createStorage(kind: DatabaseKind) {
  if (kind === 'PostgreSQL') {
    const postgres = await startPostgres();
    const restore = ['--clean', '--if-exists', '--single-transaction', '-d', postgres.url, 'backup.dump'];
    return {
      env: { DATABASE_URL: postgres.url },
      open: () => openPostgres(postgres.url, () => {}),
      backUp: () => postgres.run('pg_dump', '-Fc', '-f', 'backup.dump', postgres.url),
      restore: () => postgres.run('pg_restore', ...restore),
      destroy: postgres.destroy,
    };
  }

  const folder = temporaryFolder();
  const [data, backup] = [join(folder, 'data'), join(folder, 'backup')];
  return {
    env: { DATA_DIR: data },
    open: () => openEmbedded(data),
    backUp: async () => cpSync(data, backup, { recursive: true }),
    async restore() {
      removeFolder(data);
      cpSync(backup, data, { recursive: true });
    },
    destroy: async () => removeFolder(folder),
  };
}
