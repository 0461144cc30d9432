import type { Outcome } from './run';
import { MAX_TRIES } from './settle';

const SYNC_EVERY_MS = 5 * 60_000;
const FIRST_RETRY_MS = 2000;

export interface Scheduler {
  /** Resolves when a sync that began after this call has ended. */
  syncNow(): Promise<Outcome>;
  stop(): void;
}

/** Runs one sync at a time: when asked, every five minutes, and with backoff after a failure. */
export function createScheduler(sync: () => Promise<Outcome>): Scheduler {
  let latest: Promise<Outcome> = Promise.resolve('done');
  let queued = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function run(): Promise<Outcome> {
    queued = false;
    clearTimeout(timer);
    if (stopped) return 'signedOut';

    const outcome = await sync();
    failures = outcome === 'failed' || outcome === 'offline' ? failures + 1 : 0;

    const backingOff = failures > 0 && failures < MAX_TRIES;
    const wait = backingOff ? FIRST_RETRY_MS * 2 ** (failures - 1) : SYNC_EVERY_MS;
    if (!stopped) timer = setTimeout(queue, wait);

    return outcome;
  }

  function queue(): Promise<Outcome> {
    if (!queued) latest = latest.then(run);
    queued = true;
    return latest;
  }

  return {
    syncNow() {
      failures = 0;
      return queue();
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
