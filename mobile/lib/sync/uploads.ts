import { Unreachable } from '@/lib/api';
import type { Account } from '@/lib/auth/account';
import { upload } from '@/lib/media/transfer';

export const MAX_UPLOADS_AT_ONCE = 5;
/** A link that drops loses every upload in flight, so they should be over in about this long. */
const ROUND_MS = 5000;

interface WaitingFile {
  key: string;
  bytes: number;
}

export interface FailedUpload {
  key: string;
  error: unknown;
}

const bytesIn = (files: WaitingFile[]) => files.reduce((sum, file) => sum + file.bytes, 0);

/**
 * Uploads in rounds that follow the link's speed: several files at once on a good one, where the
 * round trips are most of the wait, and one at a time on a weak one.
 */
export function createUploader(account: Account) {
  let bytesPerMs = 0;

  function nextRound(waiting: WaitingFile[]): WaitingFile[] {
    const round = waiting.slice(0, MAX_UPLOADS_AT_ONCE);
    while (round.length > 1 && bytesIn(round) > bytesPerMs * ROUND_MS) round.pop();
    return round;
  }

  /** Uploads the first of these files, and gives those that failed once all have ended. */
  return async function uploadRound(waiting: WaitingFile[]) {
    const round = nextRound(waiting);
    const failures: FailedUpload[] = [];
    const startedAt = account.device.now().getTime();

    await Promise.all(
      round.map(({ key }) =>
        upload(account, key).catch((error: unknown) => failures.push({ key, error })),
      ),
    );
    // A failure can't be noted if the user signed out during the rest of its round.
    if (account.isClosed()) throw new Unreachable({ intercepted: false });

    const ms = account.device.now().getTime() - startedAt;
    bytesPerMs = failures.length === 0 ? bytesIn(round) / ms : 0;
    return failures;
  };
}

export type Uploader = ReturnType<typeof createUploader>;
