import { useEffect, useEffectEvent } from 'react';
import { ZodError } from 'zod';
import { useAccount } from '@/context/AccountContext';
import type { Account } from '@/lib/auth/account';
import { syncOnce, type Outcome } from '@/lib/sync/run';
import { createScheduler } from '@/lib/sync/scheduler';
import { syncNow, useSyncStore } from '@/store/syncStore';
import { useAppState } from './useAppState';
import { useSignOut } from './useSession';

async function syncWithBadge(account: Account): Promise<Outcome> {
  let outcome: Outcome = 'failed';
  let needsUpdate = false;

  try {
    outcome = await syncOnce(account, (progress) => useSyncStore.setState({ progress }));
  } catch (error) {
    // The server sent a record that this release can't read. Sending goes on, and no row is skipped.
    needsUpdate = error instanceof ZodError;
    account.device.reportError(error);
  }

  if (!account.isClosed()) useSyncStore.setState({ progress: null, outcome, needsUpdate });
  return outcome;
}

/** Syncs at start, on reconnecting, on coming to the front and on a timer. */
export function useSyncTriggers(): void {
  const account = useAccount();
  const signInEnded = useSyncStore((sync) => sync.outcome === 'signedOut');
  const warnAndSignOut = useEffectEvent(useSignOut().becauseItEnded);

  useEffect(() => {
    const scheduler = createScheduler(() => syncWithBadge(account));
    useSyncStore.setState({ syncNow: scheduler.syncNow });
    void scheduler.syncNow();

    const stopWatching = account.device.network.onChange((online) => {
      if (online) void scheduler.syncNow();
      else useSyncStore.setState({ outcome: 'offline' });
    });

    return () => {
      stopWatching();
      scheduler.stop();
      useSyncStore.setState(useSyncStore.getInitialState());
    };
  }, [account]);

  useAppState('foreground', syncNow);

  useEffect(() => {
    if (signInEnded) void warnAndSignOut();
  }, [signInEnded]);
}
