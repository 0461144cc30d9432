import { pushAnswerSchema, type Change } from '@triplicate/domain/sync/protocol';
import { isPassing, Refused, Unreachable } from '@/lib/api';
import { filesToUpload } from '@/lib/media/transfer';
import { nextBatch } from './batch';
import type { Run } from './run';
import { noteFailure, settle } from './settle';
import { readState } from './state';
import type { OutboxEntry } from './tables';
import type { FailedUpload } from './uploads';

const TOO_WEAK = 'The connection is too weak for its photos. They go when the signal is better.';

/** Marks the entries that a refusal concerns, so that the others can go on. */
function blame({ account, failedChangeIds }: Run, entries: OutboxEntry[], error: unknown): void {
  if (!(error instanceof Refused) || error.status === 401) throw error;

  for (const entry of entries) {
    noteFailure(account.db, entry, error.status, error.message);
    if (isPassing(error.status)) failedChangeIds.push(entry.changeId);
  }
}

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
async function uploadFiles(run: Run, batch: OutboxEntry[]): Promise<OutboxEntry[]> {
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

function changeOf(entry: OutboxEntry): Change {
  const { changeId, kind, recordId, projectId, intent, revision, updatedAt, content } = entry;
  return { id: changeId, kind, recordId, projectId, intent, revision, updatedAt, content };
}

async function pushEntries({ account, failedChangeIds, onProgress }: Run, entries: OutboxEntry[]) {
  if (entries.length === 0) return;
  onProgress({ step: 'sending', count: entries.length });

  const push = {
    deviceId: readState(account.db).deviceId,
    sentAt: account.device.now().toISOString(),
    changes: entries.map(changeOf),
  };
  const { results } = await account.api.post('/sync/push', push, pushAnswerSchema);

  account.db.transaction((tx) => {
    for (const entry of entries) {
      const result = results.find(({ changeId }) => changeId === entry.changeId);
      if (!result) throw new Unreachable({ intercepted: true });

      settle(account, tx, entry, result);
      if (isPassing(result.status)) failedChangeIds.push(entry.changeId);
    }
  });
}

/** Sends all that is ready, oldest first, each record after its files. */
export async function pushUnsent(run: Run): Promise<void> {
  const { db, changed } = run.account;
  let batch = nextBatch(db, run.failedChangeIds);

  while (batch.length > 0) {
    const entries = await uploadFiles(run, batch);
    await pushEntries(run, entries).catch((error: unknown) => blame(run, entries, error));
    changed.emit([...batch.map((entry) => entry.kind), 'outbox', 'media']);

    batch = nextBatch(db, run.failedChangeIds);
  }
}
