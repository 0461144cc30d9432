import type { Badge } from '@triplicate/domain/look/tokens';
import { count, eq, sql } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { outbox, type OutboxEntry } from './tables';

export type SyncState = OutboxEntry['state'] | 'synced';

export const syncBadges: Record<SyncState, Badge> = {
  local: { label: 'on this device', tone: 'grey' },
  pending: { label: 'pending', tone: 'orange' },
  synced: { label: 'synced', tone: 'green' },
  error: { label: 'error', tone: 'red' },
};

/** Select this beside a record, with the outbox left-joined on the record's id. */
export const syncStateColumn = sql<SyncState>`coalesce(${outbox.state}, 'synced')`;

const { recordId, kind, title, intent, state, refused, updatedAt, dependsOn } = outbox;

/** A change that is held up by a refused or open record has no problem of its own, so it names that record. */
const problem = sql<string | null>`coalesce(
  (select 'Waiting for ' || needed.title || ' to sync' from outbox as needed
    where needed.recordId = outbox.dependsOn and needed.state <> 'pending'),
  outbox.problem
)`;

const unsentColumns = {
  recordId,
  kind,
  title,
  intent,
  state,
  problem,
  refused,
  updatedAt,
  dependsOn,
};

export type Unsent = Pick<OutboxEntry, keyof typeof unsentColumns>;

export function listUnsent(db: LocalDatabase): Unsent[] {
  return db.select(unsentColumns).from(outbox).orderBy(outbox.position).all();
}

export function findUnsent(db: LocalDatabase, id: string): Unsent | null {
  return db.select(unsentColumns).from(outbox).where(eq(recordId, id)).get() ?? null;
}

export function countUnsent(db: LocalDatabase): { total: number; failed: number } {
  const failed = count(sql`case when ${state} = 'error' then 1 end`);
  return db.select({ total: count(), failed }).from(outbox).get() ?? { total: 0, failed: 0 };
}
