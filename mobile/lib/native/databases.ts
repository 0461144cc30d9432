import { drizzle } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';
import type { Databases } from '@/lib/device';
import migrations from '@/migrations/migrations';

export const databases: Databases = {
  async open(name) {
    const sqlite = openDatabaseSync(`${name}.db`);
    // FULL makes each commit outlive a battery that dies the next instant.
    sqlite.execSync('pragma journal_mode = WAL; pragma synchronous = FULL;');

    const db = drizzle(sqlite);
    await migrate(db, migrations);

    return { db, close: () => sqlite.closeSync() };
  },
  remove: (name) => deleteDatabaseSync(`${name}.db`),
};
