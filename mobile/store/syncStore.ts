import { create } from 'zustand';
import type { Outcome, Progress } from '@/lib/sync/run';

interface SyncStore {
  /** Null between syncs. */
  progress: Progress | null;
  /** How the last sync ended. */
  outcome: Outcome | null;
  needsUpdate: boolean;
  syncNow(): Promise<Outcome>;
}

export const useSyncStore = create<SyncStore>(() => ({
  progress: null,
  outcome: null,
  needsUpdate: false,
  syncNow: async () => 'signedOut',
}));

export const syncNow = () => useSyncStore.getState().syncNow();
