import { useState } from 'react';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { removePicturesOfGoneRecords } from '@/lib/media/storage';
import { retry } from '@/lib/sync/outbox';
import { discard } from '@/lib/sync/settle';
import { readState } from '@/lib/sync/state';
import { countUnsent, findUnsent, listUnsent } from '@/lib/sync/unsent';
import { confirmDiscardingUnsent } from '@/store/questions';
import { syncNow } from '@/store/syncStore';
import { useLocal } from './useLocal';

export function useStoredViewer() {
  return useLocal(['state'], ['viewer'], (db) => readState(db).viewer);
}

/** Null until the first sync has finished. */
export function useLastSyncAt() {
  return useLocal(['state'], ['lastSyncAt'], (db) => readState(db).lastSyncAt);
}

export function useHasSynced() {
  return useLocal(['state'], ['hasSynced'], (db) => readState(db).lastSyncAt !== null);
}

export function useUnsentCount() {
  return useLocal(['outbox'], ['unsentCount'], countUnsent);
}

export function useUnsentList() {
  return useLocal(['outbox'], ['unsentList'], listUnsent);
}

/** A record's unsent change, or null if it is synced. */
export function useUnsent(recordId: string) {
  return useLocal(['outbox'], ['unsent', recordId], (db) => findUnsent(db, recordId));
}

export function useUnsentActions(recordId: string) {
  const account = useAccount();

  return {
    retry() {
      retry(account, recordId);
      void syncNow();
    },
    async discard() {
      if (!(await confirmDiscardingUnsent())) return;
      // A Retry or an edit may have overtaken the question.
      if (!findUnsent(account.db, recordId)?.refused) return;

      discard(account, recordId);
      account.discarded.emit(recordId);
      removePicturesOfGoneRecords(account);
    },
  };
}

/** Props for a list's pull to refresh. */
export function usePullToSync() {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    const outcome = await syncNow();
    setRefreshing(false);

    if (outcome === 'offline' || outcome === 'failed') {
      showToast('warning', 'Couldn’t refresh', 'This is what was here at the last sync.');
    }
  }

  return { refreshing, onRefresh };
}
