import { pushAnswerSchema, type Change } from '@triplicate/domain/sync/protocol';
import { isPassing, Unreachable } from '@/lib/api';
import { nextBatch } from './batch';
import { uploadFiles } from './batch-files';
import { blame } from './blame';
import type { Run } from './run';
import { settle } from './settle';
import { readState } from './state';
import type { OutboxEntry } from './tables';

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
