import { drizzle } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import {
  deleteDatabaseSync,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { Databases } from '@/lib/device';
import migrations from '@/migrations/migrations';

/** Each commit outlives a battery that dies the next instant. Only `fullfsync` gives that on iOS. */
const DURABLE_COMMITS =
  'pragma journal_mode = WAL; pragma synchronous = FULL; pragma fullfsync = ON;';

function finalize(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // It is freed all the same. This repeats its own error, or says that the database has closed.
  }
}

/**
 * Drizzle never finalizes a statement, and expo-sqlite holds each one, with its parameters, until
 * the database closes. Here a statement lasts only until the next `await`.
 */
function freeingStatements(sqlite: SQLiteDatabase): SQLiteDatabase {
  function prepareSync(query: string) {
    const statement = sqlite.prepareSync(query);
    queueMicrotask(() => finalize(statement));
    return statement;
  }

  // Drizzle calls nothing else.
  return { prepareSync } as SQLiteDatabase;
}

export const databases: Databases = {
  async open(name) {
    const sqlite = openDatabaseSync(`${name}.db`);
    const db = drizzle(freeingStatements(sqlite));

    try {
      sqlite.execSync(DURABLE_COMMITS);
      await migrate(db, migrations);
    } catch (error) {
      // expo-sqlite counts opens, and won't remove a database until each has been closed.
      sqlite.closeSync();
      throw error;
    }

    return { db, close: () => sqlite.closeSync() };
  },
  remove: (name) => deleteDatabaseSync(`${name}.db`),
};
