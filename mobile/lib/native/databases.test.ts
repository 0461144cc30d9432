import Sqlite from 'better-sqlite3';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';
import { ensureState, readState } from '@/lib/sync/state';
import { databases } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), deleteDatabaseSync: jest.fn() }));

/** Real SQLite behind the part of expo-sqlite's interface that Drizzle's driver calls. */
function sqliteBehindExpo() {
  const sqlite = new Sqlite();
  sqlite.pragma('synchronous = OFF');
  const heldStatements = new Set();
  const closeSync = jest.fn();

  function prepareSync(query) {
    const statement = sqlite.prepare(query);
    heldStatements.add(statement);

    return {
      executeSync: (params) => statement.run(params),
      executeForRawResultSync: (params) => ({ getAllSync: () => statement.raw().all(params) }),
      finalizeSync: () => heldStatements.delete(statement),
    };
  }

  openDatabaseSync.mockReturnValue({
    prepareSync,
    closeSync,
    execSync: (query) => sqlite.exec(query),
  });
  return { sqlite, heldStatements, closeSync };
}

it('migrates a new database from the bundle', async () => {
  sqliteBehindExpo();

  const { db } = await databases.open('dana');
  ensureState(db, 'this-device');

  expect(readState(db).deviceId).toBe('this-device');
});

it('flushes every commit', async () => {
  const FULL = 2;
  const { sqlite } = sqliteBehindExpo();

  await databases.open('dana');

  expect(sqlite.pragma('synchronous', { simple: true })).toBe(FULL);
});

it('flushes past the drive’s own cache on iOS', async () => {
  const { sqlite } = sqliteBehindExpo();

  await databases.open('dana');

  expect(sqlite.pragma('fullfsync', { simple: true })).toBe(1);
});

it('frees every statement after use', async () => {
  const { heldStatements } = sqliteBehindExpo();
  const { db } = await databases.open('dana');

  ensureState(db, 'this-device');
  await new Promise(queueMicrotask);

  expect(heldStatements.size).toBe(0);
});

it('closes a database that could not be migrated', async () => {
  const { sqlite, closeSync } = sqliteBehindExpo();
  sqlite.pragma('query_only = ON');

  await expect(databases.open('dana')).rejects.toThrow();

  expect(closeSync).toHaveBeenCalledTimes(1);
});

it('removes the file that it opened', async () => {
  sqliteBehindExpo();
  await databases.open('dana');

  databases.remove('dana');

  expect(deleteDatabaseSync.mock.lastCall).toEqual(openDatabaseSync.mock.lastCall);
});
