import { Refused } from '@/lib/api';
import type { LocalDatabase } from '@/lib/device';
import { findUnsent } from '@/lib/sync/unsent';

/** A refused record can be retried while a correction of it waits as a draft. It is then too late. */
export function checkCorrectable(db: LocalDatabase, stored: { id: string } | null): void {
  if (stored && !findUnsent(db, stored.id)?.refused) {
    throw new Refused(409, 'It was sent meanwhile without these changes. Tell the office of them.');
  }
}
