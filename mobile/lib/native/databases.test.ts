import Sqlite from 'better-sqlite3';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';
import { ensureState, readState } from '@/lib/sync/state';
import { databases } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), deleteDatabaseSync: jest.fn() }));

/** Real SQLite behind the part of expo-sqlite's interface that Drizzle's driver calls. */
function sqliteBehindExpo() {
  const sqlite = new Sqlite();
  sqlite.pragma('synchronous = OFF');

  function prepareSync(query) {
    const statement = sqlite.prepare(query);
    return {
      executeSync: (params) => statement.run(params),
      executeForRawResultSync: (params) => ({ getAllSync: () => statement.raw().all(params) }),
      finalizeSync() {},
    };
  }

  openDatabaseSync.mockReturnValue({ prepareSync, execSync: (query) => sqlite.exec(query) });
  return sqlite;
}

it('migrates a new database from the bundle', async () => {
  sqliteBehindExpo();

  const { db } = await databases.open('dana');
  ensureState(db, 'this-device');

  expect(readState(db).deviceId).toBe('this-device');
});

it('flushes every commit', async () => {
  const FULL = 2;
  const sqlite = sqliteBehindExpo();

  await databases.open('dana');

  expect(sqlite.pragma('synchronous', { simple: true })).toBe(FULL);
});

it('removes the file that it opened', async () => {
  sqliteBehindExpo();
  await databases.open('dana');

  databases.remove('dana');

  expect(deleteDatabaseSync.mock.lastCall).toEqual(openDatabaseSync.mock.lastCall);
});
