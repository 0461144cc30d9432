import { isPassing, Refused } from '@/lib/api';
import type { Run } from './run';
import { noteFailure } from './settle';
import type { OutboxEntry } from './tables';

/** Marks the entries that a refusal concerns, so that the others can go on. */
export function blame(
  { account, failedChangeIds }: Run,
  entries: OutboxEntry[],
  error: unknown,
): void {
  if (!(error instanceof Refused) || error.status === 401) throw error;

  for (const entry of entries) {
    noteFailure(account.db, entry, error.status, error.message);
    if (isPassing(error.status)) failedChangeIds.push(entry.changeId);
  }
}
