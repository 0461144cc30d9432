import { fitsInRecord, RECORD_TOO_LARGE, type ServerCopy } from '@triplicate/domain/sync/protocol';
import { and, eq } from 'drizzle-orm';
import { Refused } from '@/lib/api';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { readState, writeState } from './state';
import { syncedCopyOf } from './synced-copy';
import { outbox, type OutboxEntry } from './tables';

const UNTRIED = { tries: 0, problem: null, refused: false };

type NewChange = Pick<
  OutboxEntry,
  'kind' | 'recordId' | 'projectId' | 'title' | 'intent' | 'content' | 'mediaKeys'
> & {
  dependsOn?: string;
};

export function putInOutbox(
  { device }: Account,
  tx: LocalDatabase,
  change: NewChange,
  state: 'local' | 'pending',
  serverCopy: ServerCopy = null,
): void {
  const revision = readState(tx).revision + 1;
  writeState(tx, { revision });

  const entry = {
    ...change,
    ...UNTRIED,
    state,
    revision,
    changeId: device.newId(),
    updatedAt: device.now().toISOString(),
  };
  tx.insert(outbox)
    .values({ ...entry, serverCopy })
    .onConflictDoUpdate({ target: outbox.recordId, set: entry })
    .run();
}

/**
 * The only way that a user's work is written: the record and its outbox entry, or neither.
 * A saved draft is held back until its editor calls `release`.
 */
export function recordChange(
  account: Account,
  change: NewChange,
  writeRecord: (tx: LocalDatabase) => void,
): void {
  if (!fitsInRecord(change.content)) throw new Refused(413, RECORD_TOO_LARGE);

  account.db.transaction((tx) => {
    const serverCopy = syncedCopyOf(tx, change.kind, change.recordId);
    writeRecord(tx);
    putInOutbox(account, tx, change, change.intent === 'save' ? 'local' : 'pending', serverCopy);
  });
  account.changed.emit([change.kind, 'outbox']);
}

export function releaseAll(db: LocalDatabase): void {
  db.update(outbox).set({ state: 'pending' }).where(eq(outbox.state, 'local')).run();
}

function makePending({ db, changed }: Account, recordId: string, from: OutboxEntry['state']): void {
  const entries = db
    .update(outbox)
    .set({ ...UNTRIED, state: 'pending' })
    .where(and(eq(outbox.recordId, recordId), eq(outbox.state, from)))
    .returning({ kind: outbox.kind })
    .all();

  changed.emit([...entries.map((entry) => entry.kind), 'outbox']);
}

/** Lets a draft be sent, now that its editor has closed. */
export function release(account: Account, recordId: string): void {
  makePending(account, recordId, 'local');
}

export function retry(account: Account, recordId: string): void {
  makePending(account, recordId, 'error');
}
