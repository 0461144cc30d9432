import { MAX_CHANGES_PER_PUSH, MAX_RECORD_BYTES } from '@triplicate/domain/limits';
import { bytesOf } from '@triplicate/domain/sync/protocol';
import { and, eq, isNull, ne, notInArray, or } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { outbox, type OutboxEntry } from './tables';

/** On a slow link, finished records shouldn't wait behind every photo in the outbox. */
const FILES_PER_BATCH = 10;

export function readyToSend(db: LocalDatabase, failedChangeIds: string[]) {
  const unsentRecords = db.select({ id: outbox.recordId }).from(outbox);

  return db
    .select()
    .from(outbox)
    .where(
      and(
        ne(outbox.state, 'local'),
        eq(outbox.refused, false),
        notInArray(outbox.changeId, failedChangeIds),
        or(isNull(outbox.dependsOn), notInArray(outbox.dependsOn, unsentRecords)),
      ),
    )
    .orderBy(outbox.position);
}

/** The oldest entries that fit in one push. */
export function nextBatch(db: LocalDatabase, failedChangeIds: string[]): OutboxEntry[] {
  const batch = [];
  let bytes = 0;
  let files = 0;

  for (const entry of readyToSend(db, failedChangeIds).limit(MAX_CHANGES_PER_PUSH).all()) {
    batch.push(entry);
    bytes += bytesOf(entry.content);
    files += entry.mediaKeys.length;
    if (bytes >= MAX_RECORD_BYTES || files >= FILES_PER_BATCH) break;
  }

  return batch;
}
