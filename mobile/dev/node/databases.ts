import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import type { Databases } from '@/lib/device';

/** Real SQLite in memory. A closed database opens again with all that it had committed. */
export function nodeDatabases(migrationsFolder: string): Databases & { names(): string[] } {
  const saved = new Map<string, Buffer | undefined>();

  return {
    async open(name) {
      const sqlite = new Sqlite(saved.get(name));
      const db = drizzle(sqlite);
      migrate(db, { migrationsFolder });
      saved.set(name, saved.get(name));

      function close() {
        saved.set(name, sqlite.serialize());
        sqlite.close();
      }

      return { db, close };
    },
    remove: (name) => void saved.delete(name),
    names: () => [...saved.keys()],
  };
}
