import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../settings.ts';

/** The database, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 15_000;

// An address without a user means the system user, as it does for psql.
pg.defaults.user ??= userInfo().username;

export async function connect(url: string, log: Logger): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });

  // Without these listeners, a restart of PostgreSQL would end the process.
  const noteLostConnection = (error: Error) => log.warn({ error }, 'Lost a database connection');
  pool.on('error', noteLostConnection);
  pool.on('connect', (client) => client.on('error', noteLostConnection));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const cause = (error instanceof Error && error.message) || 'connection refused';
    throw new StartupError(`Can't reach PostgreSQL (${cause}). Start it, or check DATABASE_URL.`);
  }

  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}
