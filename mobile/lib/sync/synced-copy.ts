import type { Kind } from '@triplicate/domain/sync/kinds';
import type { ServerCopy } from '@triplicate/domain/sync/protocol';
import { and, eq, notExists } from 'drizzle-orm';
import { approvals } from '@/lib/approvals/tables';
import type { LocalDatabase } from '@/lib/device';
import { forms } from '@/lib/forms/tables';
import { tickets } from '@/lib/tickets/tables';
import { timecards } from '@/lib/timecards/tables';
import type { Replica } from './replica';
import { outbox } from './tables';

/** The kinds that a user can change again after they have synced. */
const CHANGEABLE: Partial<Record<Kind, Replica['table']>> = {
  form: forms,
  approval: approvals,
  timecard: timecards,
  ticket: tickets,
};

/** The record as the server sent it. Null if it is new, or already has an unsent change. */
export function syncedCopyOf(db: LocalDatabase, kind: Kind, recordId: string): ServerCopy {
  const table = CHANGEABLE[kind];
  if (!table) return null;

  const unsent = db
    .select({ id: outbox.recordId })
    .from(outbox)
    .where(eq(outbox.recordId, recordId));
  const synced = and(eq(table.id, recordId), notExists(unsent));
  return db.select().from(table).where(synced).get() ?? null;
}
