import { lt, sql } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { mailWorkers } from './tables.ts';

export const HEARTBEAT_MS = 10_000;

const aMinuteAgo = sql`now() - interval '1 minute'`;

/**
 * Says that this worker is alive, and frees the jobs of those that have gone quiet. Left alone,
 * the queue would hold a killed server's mail for four hours.
 */
export async function heartbeat(db: Database, workerId: string): Promise<void> {
  const alive = { id: workerId, seenAt: sql`now()` };
  await db
    .insert(mailWorkers)
    .values(alive)
    .onConflictDoUpdate({ target: mailWorkers.id, set: alive });
  await db.delete(mailWorkers).where(lt(mailWorkers.seenAt, aMinuteAgo));

  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < ${aMinuteAgo} and locked_by not in (select id from ${mailWorkers})
    ))`);
}
