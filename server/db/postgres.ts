import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS, refuseNewerFormat, type Database, type OpenDatabase } from './database.ts';

const MIGRATION_LOCK = 0x726f757465;

export function createPool(config: pg.PoolConfig, onLost: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, keepAlive: true, ...config });
  // A lost connection ends the process unless both the client and the pool have a listener.
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', onLost);
  return pool;
}

/** Processes that start together take turns. Ending the session releases the lock. */
async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    client.release(true);
  }
}

export async function openPostgres(url: string, onLost: (error: Error) => void): Promise<OpenDatabase> {
  const pool = createPool({ connectionString: url, application_name: 'route-map' }, onLost);
  await migrateAlone(pool);

  const db = drizzle(pool);
  // Drizzle's own never gives the connection back when BEGIN fails, so outages would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    try {
      return await drizzle(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  await refuseNewerFormat(db as unknown as Database);
  return { db: db as unknown as Database, close: () => pool.end() };
}
