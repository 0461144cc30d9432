import type { ChangeResult, ServerCopy } from '@triplicate/domain/sync/protocol';
import { eq } from 'drizzle-orm';
import { isPassing } from '@/lib/api';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { allowFreeing } from '@/lib/media/storage';
import { forgetIfHidden } from './access';
import { replicas } from './subjects';
import { outbox, type OutboxEntry } from './tables';

export const MAX_TRIES = 5;

const replicaOf = (entry: OutboxEntry) => replicas.find(({ kind }) => kind === entry.kind);

/** Matches nothing once the record has been edited again, which leaves that edit pending. */
const sameChange = (entry: OutboxEntry) => eq(outbox.changeId, entry.changeId);

export function countFailedTry(db: LocalDatabase, entry: OutboxEntry, problem: string): void {
  const tries = entry.tries + 1;
  const state = tries < MAX_TRIES ? 'pending' : 'error';

  db.update(outbox).set({ tries, state, problem }).where(sameChange(entry)).run();
}

export function noteFailure(
  db: LocalDatabase,
  entry: OutboxEntry,
  status: number,
  problem: string,
): void {
  if (isPassing(status)) return countFailedTry(db, entry, problem);

  db.update(outbox).set({ state: 'error', refused: true, problem }).where(sameChange(entry)).run();
}

function replaceWithServerCopy(tx: LocalDatabase, entry: OutboxEntry, copy: ServerCopy): void {
  const replica = replicaOf(entry);
  if (!replica) throw new Error(`The phone keeps no ${entry.kind}`);

  if (copy) replica.store(tx, [copy]);
  else tx.delete(replica.table).where(eq(replica.table.id, entry.recordId)).run();
  forgetIfHidden(tx, replica, entry.recordId);

  tx.delete(outbox).where(sameChange(entry)).run();
}

/** An answer with no record may only mean that the user has no access just now. */
function isDeleted({ intent }: OutboxEntry, { status, record }: ChangeResult): boolean {
  return record === null && (status === 409 || (status === 200 && intent === 'delete'));
}

/** Whether the change can leave the outbox without anything being lost unseen. */
function isSettled(entry: OutboxEntry, status: number, serverCopy: ServerCopy): boolean {
  if (status === 200) return true;
  if (status === 409) return replicaOf(entry)?.recover !== undefined;

  const nothingToDelete = entry.intent === 'delete' && serverCopy === null;
  return nothingToDelete && !isPassing(status);
}

/** Acts on the server's answer to one change. */
export function settle(
  account: Account,
  tx: LocalDatabase,
  entry: OutboxEntry,
  result: ChangeResult,
): void {
  const { status, record, message } = result;

  const [current] = tx
    .update(outbox)
    .set({ serverCopy: isDeleted(entry, result) ? null : (record ?? outbox.serverCopy) })
    .where(eq(outbox.recordId, entry.recordId))
    .returning({ changeId: outbox.changeId, serverCopy: outbox.serverCopy })
    .all();
  if (current?.changeId !== entry.changeId) return;

  if (!isSettled(entry, status, current.serverCopy)) {
    return noteFailure(tx, entry, status, message ?? '');
  }

  if (status === 409 && entry.intent !== 'delete') {
    replicaOf(entry)?.recover?.(account, tx, entry, record);
  }
  if (status === 200 && entry.intent === 'submit') allowFreeing(tx, entry.mediaKeys);
  replaceWithServerCopy(tx, entry, current.serverCopy);
}

/** Gives up a change that the server refused. Only the user can ask for this. */
export function discard({ db, changed }: Account, recordId: string): void {
  const entry = db.select().from(outbox).where(eq(outbox.recordId, recordId)).get();
  if (!entry?.refused) return;

  db.transaction((tx) => replaceWithServerCopy(tx, entry, entry.serverCopy));
  changed.emit([entry.kind, 'outbox']);
}
