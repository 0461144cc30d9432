import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Databases, LocalDatabase } from '@/lib/device';
import migrations from '@/migrations/migrations';

/** SQLite in WebAssembly, copied to IndexedDB after each write so that it outlives a reload. */
export const browserDatabases: Databases = {
  async open(name) {
    const { Database } = await initSqlJs();
    const sqlite = new Database(await get<Uint8Array>(name));
    let saveSoon: ReturnType<typeof setTimeout> | undefined;

    const save = () => void set(name, sqlite.export());

    function logQuery(query: string) {
      if (query.startsWith('select')) return;

      clearTimeout(saveSoon);
      saveSoon = setTimeout(save);
    }

    const db: LocalDatabase = drizzle(sqlite, { logger: { logQuery } });
    // Only Expo's migrator reads migrations from the bundle, and it runs on any SQLite driver.
    await migrate(db as ExpoSQLiteDatabase, migrations);

    function close() {
      clearTimeout(saveSoon);
      save();
      sqlite.close();
    }

    return { db, close };
  },
  remove: (name) => void del(name),
};
