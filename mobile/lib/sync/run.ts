import { Refused, Unreachable } from '@/lib/api';
import type { Account } from '@/lib/auth/account';
import { fetchLogo } from '@/lib/media/transfer';
import { readyToSend } from './batch';
import { pullPage } from './pull';
import { pushUnsent } from './push';
import { countFailedTry } from './settle';
import { createUploader, type Uploader } from './uploads';

export type Progress =
  | { step: 'uploading'; done: number; total: number }
  | { step: 'sending'; count: number }
  | { step: 'receiving'; count: number };

export type Outcome = 'done' | 'failed' | 'offline' | 'signedOut';

export interface Run {
  account: Account;
  onProgress(progress: Progress): void;
  uploadRound: Uploader;
  /** Changes that have used their try in this run. */
  failedChangeIds: string[];
}

async function exchange(run: Run): Promise<void> {
  let received = 0;
  let more = true;

  // Pushing before each page lets new work out during a long first download.
  while (more) {
    await pushUnsent(run);
    run.onProgress({ step: 'receiving', count: received });

    const page = await pullPage(run.account);
    received += page.rowCount;
    more = page.more;
  }
}

/** Time with no signal, or behind a Wi-Fi login page, uses up no tries. */
async function afterNoAnswer(
  { account, failedChangeIds }: Run,
  error: Unreachable,
): Promise<Outcome> {
  const online = !error.intercepted && (await account.device.network.seemsOnline());
  if (!online || account.isClosed()) return 'offline';

  const waiting = readyToSend(account.db, failedChangeIds).all();
  account.db.transaction((tx) =>
    waiting.forEach((entry) => countFailedTry(tx, entry, error.message)),
  );
  account.changed.emit([...waiting.map((entry) => entry.kind), 'outbox']);

  return 'failed';
}

/** Sends what is unsent, then fetches what changed. */
export async function syncOnce(
  account: Account,
  onProgress: Run['onProgress'] = () => {},
): Promise<Outcome> {
  const run: Run = {
    account,
    onProgress,
    uploadRound: createUploader(account),
    failedChangeIds: [],
  };

  try {
    await exchange(run);
    await fetchLogo(account);
    return run.failedChangeIds.length > 0 ? 'failed' : 'done';
  } catch (error) {
    if (error instanceof Unreachable) return afterNoAnswer(run, error);
    if (error instanceof Refused) return error.status === 401 ? 'signedOut' : 'failed';
    throw error;
  }
}
