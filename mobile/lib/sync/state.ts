import type { Viewer } from '@triplicate/domain/auth/access';
import type { LocalDatabase } from '@/lib/device';
import { syncState } from './tables';

type State = typeof syncState.$inferSelect;

export function ensureState(db: LocalDatabase, deviceId: string): void {
  db.insert(syncState).values({ id: 1, deviceId }).onConflictDoNothing().run();
}

export function readState(db: LocalDatabase): State {
  const state = db.select().from(syncState).get();
  if (!state) throw new Error('The sync state is missing');
  return state;
}

export function writeState(db: LocalDatabase, changes: Partial<State>): void {
  db.update(syncState).set(changes).run();
}

/** For code that only runs once the user's company is known. */
export function readViewer(db: LocalDatabase): Viewer {
  const { viewer } = readState(db);
  if (!viewer) throw new Error('The user has no company');
  return viewer;
}
