import { randomBytes } from 'node:crypto';
import { connect } from '@triplicate/server/database/connect';
import { createLog } from '@triplicate/server/log';
import { StartupError } from '@triplicate/server/settings';

const POSTGRES = process.env.DATABASE_URL ?? 'postgres://127.0.0.1/postgres';

/** Left on each database made here, so that no other is ever changed or dropped. */
const MARK = 'Made by Triplicate’s development tools';

async function query(text: string, values?: string[]) {
  const { pool } = await connect(POSTGRES, createLog());
  return pool.query<{ mark: string | null }>(text, values).finally(() => pool.end());
}

/** Creates the database unless an earlier run did. */
export async function ownDatabase(name: string) {
  const {
    rows: [existing],
  } = await query(
    `select shobj_description(oid, 'pg_database') as mark from pg_database where datname = $1`,
    [name],
  );

  if (!existing) {
    await query(`create database ${name} template template0 encoding 'UTF8'`);
    await query(`comment on database ${name} is '${MARK}'`);
  } else if (existing.mark !== MARK) {
    throw new StartupError(
      `The database ${name} exists and is not Triplicate’s own. Rename it first.`,
    );
  }

  const url = new URL(POSTGRES);
  url.pathname = name;

  return { url: url.href, drop: () => query(`drop database ${name} with (force)`) };
}

export function scratchDatabase() {
  return ownDatabase(`triplicate_scratch_${randomBytes(6).toString('hex')}`);
}
