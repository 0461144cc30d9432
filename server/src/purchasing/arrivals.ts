import { editOf } from '@triplicate/domain/sync/conflicts';
import type { Change } from '@triplicate/domain/sync/protocol';
import { inArray } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { refusal } from '../http/refusals.ts';
import { checkNoConflict, type Push } from '../sync/receiver.ts';
import type { materialRequests, receipts } from './tables.ts';

/** Requests and receipts are sent once, when they are finished. The server holds no drafts of them. */
export function checkSubmitted(changes: Change[]): void {
  if (changes.some((change) => change.intent !== 'submit')) {
    throw refusal(422, 'Material requests and receipts can only be submitted.');
  }
}

export async function checkNotStored(
  push: Push,
  { tx }: Write,
  table: typeof materialRequests | typeof receipts,
  changes: Change[],
): Promise<void> {
  const { id, createdBy, projectId } = table;
  const ids = changes.map((change) => change.recordId);
  const rows = await tx.select({ id, createdBy, projectId }).from(table).where(inArray(id, ids));

  for (const change of changes) {
    const stored = rows.find((row) => row.id === change.recordId);
    if (!stored) continue;

    checkNoConflict(push, change, {
      ...stored,
      ...editOf(change, push.sender),
      editable: false,
      deleted: false,
    });
  }
}
