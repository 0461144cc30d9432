import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { workerLogger } from '../mail/worker-logger.ts';
import { installLibrary } from '../templates/library.ts';
import type { Database } from './connect.ts';

const MIGRATIONS = path.join(import.meta.dirname, '../../migrations');

/** Brings the database up to this release. Servers that start together take turns. */
export async function migrateDatabase(db: Database, pool: Pool, log: Logger): Promise<void> {
  const client = await pool.connect();

  try {
    await client.query(`select pg_advisory_lock(hashtext('triplicate migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    await installLibrary(db);
  } finally {
    // Closing the connection also frees the lock.
    client.release(true);
  }
}
