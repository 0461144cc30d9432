import type { Change } from '@triplicate/domain/sync/protocol';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';

const EVERY_RECORD = sql`
  select id, 'form' as kind from forms
  union all select id, 'timecard' from timecards
  union all select id, 'ticket' from tickets
  union all select id, 'changeOrder' from change_orders
  union all select id, 'materialRequest' from material_requests
  union all select id, 'purchaseOrder' from purchase_orders
  union all select id, 'receipt' from receipts`;

/**
 * Clients choose their records' ids, and signatures, links and history name a record by its id
 * alone. One that took the id of another kind of record would take those over too.
 */
export async function checkIdsAreFree(
  db: Database,
  records: Pick<Change, 'kind' | 'recordId'>[],
): Promise<void> {
  const ids = sql.param(records.map((record) => record.recordId));
  const kinds = sql.param(records.map((record) => record.kind));

  const { rowCount } = await db.execute(sql`
    select from (${EVERY_RECORD}) as stored
    join unnest(${ids}::uuid[], ${kinds}::text[]) as sent(id, kind) using (id)
    where stored.id = any(${ids}::uuid[]) and stored.kind <> sent.kind`);

  if (rowCount !== 0) throw refusal(403, 'Another record already has this id.');
}
