import { Refused, Unreachable } from '@/lib/api';
import { filesToUpload } from '@/lib/media/transfer';
import { blame } from './blame';
import type { Run } from './run';
import type { OutboxEntry } from './tables';
import type { FailedUpload } from './uploads';

const TOO_WEAK = 'The connection is too weak for its photos. They go when the signal is better.';

/** An upload that gets no answer ends the sync, unless it has failed before and the server answers. */
async function isTooMuchForLink({ account }: Run, holders: OutboxEntry[], error: unknown) {
  const unansweredAgain = error instanceof Unreachable && holders.some((entry) => entry.tries > 0);
  if (unansweredAgain) await account.api.checkInReach();
  return unansweredAgain;
}

/** Gives the entries that can go on without the file that failed. */
async function afterFailedUpload(run: Run, entries: OutboxEntry[], { key, error }: FailedUpload) {
  const holders = entries.filter((entry) => entry.mediaKeys.includes(key));
  if (holders.length === 0) return entries;

  const tooMuch = await isTooMuchForLink(run, holders, error);
  const hasFilesLeft = (entry: OutboxEntry) =>
    filesToUpload(run.account.db, entry.mediaKeys).length > 0;
  const heldUp = tooMuch ? entries.filter(hasFilesLeft) : holders;

  blame(run, heldUp, tooMuch ? new Refused(503, TOO_WEAK) : error);
  return entries.filter((entry) => !heldUp.includes(entry));
}

/** Gives the entries whose files are all on the server. */
export async function uploadFiles(run: Run, batch: OutboxEntry[]): Promise<OutboxEntry[]> {
  const { account, onProgress, uploadRound } = run;
  let entries = batch;

  function waitingFiles() {
    const keys = entries.flatMap((entry) => entry.mediaKeys);
    return filesToUpload(account.db, keys);
  }

  const total = waitingFiles().length;
  for (let waiting = waitingFiles(); waiting.length > 0; waiting = waitingFiles()) {
    onProgress({ step: 'uploading', done: total - waiting.length, total });

    const failures = await uploadRound(waiting);
    for (const failure of failures) entries = await afterFailedUpload(run, entries, failure);
  }

  return entries;
}
